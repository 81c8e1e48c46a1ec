"""The production API, plus the CORS headers that the browser preview needs."""

from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from throughline.app import create_production_app


def create_dev_app() -> ASGIApp:
    return CORSMiddleware(
        create_production_app(),
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
