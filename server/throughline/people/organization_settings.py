"""An admin's changes to the organization's name, timezone, language and sign-in policy."""

from sqlalchemy import select

from throughline.auth.provider_sign_in import list_sign_in_methods
from throughline.core.errors import InvalidFieldError
from throughline.core.member import MemberContext
from throughline.core.outbox import publish_access_change
from throughline.models.organizations import Membership, Organization
from throughline.people.schemas import OrganizationSettings
from throughline.settings import Settings


def update_settings(context: MemberContext, settings: Settings, body: OrganizationSettings) -> None:
    if context.sign_in_method not in body.allowed_sign_in:
        raise InvalidFieldError(
            "allowedSignIn", "own_method_excluded", f"allowedSignIn lacks {context.sign_in_method}"
        )
    organization = context.session.get_one(Organization, context.org_id)
    if set(organization.allowed_sign_in) - set(body.allowed_sign_in):
        members = select(Membership.id).where(
            Membership.org_id == context.org_id, Membership.active
        )
        publish_access_change(context.session, context.session.scalars(members))
    organization.name = body.name
    organization.timezone = body.timezone
    organization.notes_language = body.notes_language
    organization.allowed_sign_in = [
        method for method in list_sign_in_methods(settings) if method in body.allowed_sign_in
    ]
