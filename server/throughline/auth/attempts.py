"""Rate limits of the requests that need no session."""

from limits import parse

from throughline.core.rate_limit import AttemptCounter
from throughline.settings import Settings

PASSWORD_ATTEMPTS_PER_EMAIL = parse("10 per 15 minutes")
RESETS_PER_EMAIL = parse("5 per hour")
# High enough for an office that shares one address.
REQUESTS_PER_ADDRESS = parse("300 per 5 minutes")


def count_anonymous_request(settings: Settings, client_address: str) -> None:
    AttemptCounter(settings, REQUESTS_PER_ADDRESS, client_address).count_attempt()
