"""Creates organizations and people who can sign in, for the demo data and for tests."""

import unicodedata
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from throughline.auth.passwords import password_context, store_password_hash
from throughline.core.database import AUTH_ROLE, use_role
from throughline.core.runtime import Runtime
from throughline.core.schemas import Language, SignInMethod
from throughline.models.accounts import User
from throughline.models.organizations import Membership, Pair
from throughline.organizations.reporting_lines import sync_reporting_lines
from throughline.organizations.service import create_organization

PASSWORD = "throughline-demo"
PASSWORD_HASH = password_context.handler().using(rounds=4).hash(PASSWORD)


@dataclass(frozen=True)
class SeededPerson:
    """`id` is the membership ID. `pair_id` is the pair with this person's manager."""

    id: UUID
    user_id: UUID
    org_id: UUID
    name: str
    email: str
    pair_id: UUID | None


def build_email(name: str, domain: str) -> str:
    letters = unicodedata.normalize("NFKD", name.lower().replace("ø", "o").replace("æ", "ae"))
    return f"{letters.encode('ascii', 'ignore').decode().replace(' ', '.')}@{domain}"


def find_or_create_user(session: Session, name: str, email: str) -> User:
    user = session.scalar(select(User).where(User.email == email))
    if user is None:
        user = User(email=email, display_name=name)
        session.add(user)
        with use_role(session, AUTH_ROLE):
            store_password_hash(session, user.id, PASSWORD_HASH)
    return user


def seed_organization(
    runtime: Runtime,
    name: str,
    manager_by_name: Mapping[str, str | None],
    *,
    email_domain: str,
    admins: Sequence[str] = (),
    timezone: str = "Europe/Oslo",
    notes_language: Language = "en",
    allowed_sign_in: Sequence[SignInMethod] = ("password", "google", "microsoft"),
) -> dict[str, SeededPerson]:
    """Managers precede their reports. The same name and `email_domain` mean the same user."""
    with runtime.begin_as_system() as session:
        org_id = create_organization(
            session,
            name=name,
            timezone=timezone,
            notes_language=notes_language,
            allowed_sign_in=list(allowed_sign_in),
        ).id
        memberships: dict[str, Membership] = {}
        for person_name, manager_name in manager_by_name.items():
            user = find_or_create_user(session, person_name, build_email(person_name, email_domain))
            memberships[person_name] = Membership(
                org_id=org_id,
                user_id=user.id,
                manager_id=memberships[manager_name].id if manager_name else None,
                display_name=person_name,
                is_admin=person_name in admins,
            )
            session.add(memberships[person_name])
            session.flush()
        sync_reporting_lines(session, org_id)
        pairs = session.scalars(select(Pair).where(Pair.org_id == org_id))
        pair_ids = {pair.report_id: pair.id for pair in pairs}
    return {
        person_name: SeededPerson(
            id=membership.id,
            user_id=membership.user_id,
            org_id=org_id,
            name=person_name,
            email=build_email(person_name, email_domain),
            pair_id=pair_ids.get(membership.id),
        )
        for person_name, membership in memberships.items()
    }
