from contextlib import contextmanager

from pydantic import SecretStr

from dev.mocks.identity_provider import MockIdentityProvider
from tests.support.servers import serve_in_thread
from throughline.gateways.identity_providers import signing_keys_by_url
from throughline.settings import GoogleSignInSettings, MicrosoftSignInSettings

CLIENT_ID = "client"


def build_urls(url):
    return {
        "authorize_url": f"{url}/authorize",
        "token_url": f"{url}/token",
        "jwks_url": f"{url}/keys",
    }


@contextmanager
def run_identity_providers():
    """Yields the mocks by name, and the settings that point at them."""
    google, microsoft = MockIdentityProvider("google"), MockIdentityProvider("microsoft")
    signing_keys_by_url.clear()
    with serve_in_thread(google.app) as google_url, serve_in_thread(microsoft.app) as microsoft_url:
        yield (
            {"google": google, "microsoft": microsoft},
            {
                "google_sign_in": GoogleSignInSettings(
                    ios_client_id=CLIENT_ID,
                    android_client_id="android",
                    web_client_id="web",
                    web_client_secret=SecretStr("secret"),
                    **build_urls(google_url),
                ),
                "microsoft_sign_in": MicrosoftSignInSettings(
                    client_id=CLIENT_ID,
                    client_secret=SecretStr("secret"),
                    android_signature_hash="hash=",
                    **build_urls(microsoft_url),
                ),
            },
        )
