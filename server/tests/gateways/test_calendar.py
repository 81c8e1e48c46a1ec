from fastapi import FastAPI, Request, Response

from tests.support.servers import serve_in_thread
from throughline.gateways.calendar import get_token_client


def test_token_client_returns_no_cookie_to_the_provider():
    provider = FastAPI()

    @provider.post("/token")
    def set_cookie(request: Request, response: Response):
        response.set_cookie("account", "first user")
        return request.cookies

    with serve_in_thread(provider) as url:
        received_cookies = [get_token_client().post(f"{url}/token").json() for _ in range(2)]

    assert received_cookies == [{}, {}]
