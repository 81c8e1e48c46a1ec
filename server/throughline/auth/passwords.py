"""Password identities. These functions run under AUTH_ROLE."""

from uuid import UUID

from passlib.context import CryptContext
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from throughline.models.accounts import Identity, User

# Plain bcrypt refuses passwords over 72 bytes.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def find_user_by_password(session: Session, email: str, password: str) -> User | None:
    """Takes the same time for an unknown email as for a wrong password."""
    row = session.execute(
        select(User, Identity.password_hash)
        .join(Identity, Identity.user_id == User.id)
        .where(User.email == email, Identity.provider == "password")
    ).one_or_none()
    user, password_hash = row or (None, None)
    return user if password_context.verify(password, password_hash) else None


def store_password_hash(session: Session, user_id: UUID, password_hash: str) -> None:
    session.execute(
        insert(Identity)
        .values(
            user_id=user_id, provider="password", subject=str(user_id), password_hash=password_hash
        )
        .on_conflict_do_update(
            index_elements=["provider", "subject"], set_={"password_hash": password_hash}
        )
    )
