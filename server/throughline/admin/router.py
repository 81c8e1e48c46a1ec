from pathlib import Path

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from throughline.admin import (
    import_pages,
    link_pages,
    people_pages,
    settings_pages,
    sign_in_pages,
    template_pages,
)

PAGE_MODULES = (
    sign_in_pages,
    link_pages,
    people_pages,
    import_pages,
    template_pages,
    settings_pages,
)


def mount_pages(api: FastAPI) -> None:
    for module in PAGE_MODULES:
        api.include_router(module.router, include_in_schema=False)
    api.mount("/static", StaticFiles(directory=Path(__file__).parent / "static"))
