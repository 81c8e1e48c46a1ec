"""FastAPI dependencies that identify the caller."""

from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.security import APIKeyHeader, HTTPAuthorizationCredentials, HTTPBearer

from throughline.auth.sessions import UserContext, authenticate_member, authenticate_user
from throughline.core.dependencies import CurrentRuntime, DatabaseSession
from throughline.core.idempotency import IdempotentWrite
from throughline.core.member import MemberContext

bearer_scheme = HTTPBearer(auto_error=False)
org_id_scheme = APIKeyHeader(name="X-Org-Id", scheme_name="OrgId", auto_error=False)


BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]
OrgIdHeader = Annotated[str | None, Depends(org_id_scheme)]
IdempotencyKeyHeader = Annotated[
    str | None, Header(max_length=200, pattern=r"^[!-~]+$", include_in_schema=False)
]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


def extract_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    return credentials.credentials if credentials else ""


async def get_bearer_token(credentials: BearerCredentials) -> str:
    return extract_token(credentials)


ClientAddress = Annotated[str, Depends(get_client_address)]
BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_current_user(
    session: DatabaseSession, runtime: CurrentRuntime, token: BearerToken
) -> UserContext:
    return authenticate_user(session, runtime.settings, token)


def get_current_member(
    request: Request, session: DatabaseSession, credentials: BearerCredentials, org_id: OrgIdHeader
) -> MemberContext:
    """Takes few dependencies, because FastAPI resolves each of them on every request."""
    settings = request.app.state.runtime.settings
    return authenticate_member(session, settings, extract_token(credentials), org_id)


async def get_idempotent_write(
    request: Request, session: DatabaseSession, idempotency_key: IdempotencyKeyHeader = None
) -> IdempotentWrite:
    return IdempotentWrite(session, idempotency_key, f"{request.method} {request.scope['path']}")


CurrentUser = Annotated[UserContext, Depends(get_current_user)]
CurrentMember = Annotated[MemberContext, Depends(get_current_member)]
Write = Annotated[IdempotentWrite, Depends(get_idempotent_write)]
