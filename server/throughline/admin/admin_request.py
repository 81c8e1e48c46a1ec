"""A request to an organization's admin pages."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response

from throughline.admin.pages import FORM_ERRORS, SESSION_COOKIE, PageRoute, redirect_to, render_page
from throughline.auth.sessions import authenticate_member
from throughline.core.dependencies import CurrentRuntime, ReservedConnection
from throughline.core.errors import ForbiddenError
from throughline.core.member import MemberContext
from throughline.core.runtime import Runtime
from throughline.organizations.service import get_organization

NOTICES = {
    "invited": "The invitation is on its way.",
    "revoked": "The invitation is revoked.",
    "deactivated": "The person is deactivated.",
    "imported": "The import is saved. New people get their invitations by email.",
    "saved": "Your changes are saved.",
    "deleted": "The template is deleted.",
}


@dataclass(frozen=True)
class AdminRequest:
    """A route opens its own transactions, so that it can show a form again after a rollback."""

    request: Request
    runtime: Runtime
    org_id: UUID

    @property
    def base_path(self) -> str:
        return f"/admin/{self.org_id}"

    @contextmanager
    def begin_transaction(self) -> Iterator[MemberContext]:
        token = self.request.cookies.get(SESSION_COOKIE, "")
        with self.runtime.begin_transaction() as session:
            context = authenticate_member(session, self.runtime.settings, token, str(self.org_id))
            if not context.is_admin:
                raise ForbiddenError("not_permitted", "The member is not an admin")
            yield context

    def render_page(
        self, template: str, error: Exception | None = None, **values: object
    ) -> Response:
        with self.begin_transaction() as context:
            organization = get_organization(context)
        values |= {
            "organization": organization,
            "base_path": self.base_path,
            "notice": NOTICES.get(self.request.query_params.get("notice", "")),
        }
        return render_page(self.request, template, error, **values)

    def redirect_with_notice(self, path: str, notice: str) -> Response:
        return redirect_to(f"{self.base_path}/{path}?notice={notice}")

    def submit_form(
        self,
        write: Callable[[MemberContext], object],
        *,
        next_path: str,
        notice: str,
        render_error: Callable[[Exception], Response],
    ) -> Response:
        try:
            with self.begin_transaction() as context:
                write(context)
        except FORM_ERRORS as error:
            return render_error(error)
        return self.redirect_with_notice(next_path, notice)


def get_admin_request(
    request: Request, runtime: CurrentRuntime, org_id: UUID, _connection: ReservedConnection
) -> AdminRequest:
    """Refuses anyone but an admin before a body is read."""
    admin = AdminRequest(request, runtime, org_id)
    with admin.begin_transaction():
        return admin


Admin = Annotated[AdminRequest, Depends(get_admin_request)]


def create_admin_router() -> APIRouter:
    return APIRouter(prefix="/admin/{org_id:uuid}", route_class=PageRoute)
