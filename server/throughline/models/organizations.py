from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from throughline.core.clock import get_now
from throughline.core.schemas import Language, SignInMethod
from throughline.models.base import Base, Entity, OrganizationEntity


class Organization(Entity):
    __tablename__ = "organizations"

    name: Mapped[str]
    timezone: Mapped[str]
    allowed_sign_in: Mapped[list[SignInMethod]] = mapped_column(ARRAY(Text))
    notes_language: Mapped[Language] = mapped_column(Text)


class Membership(OrganizationEntity):
    """`display_name` is per organization, so an admin cannot rename a user elsewhere."""

    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("user_id", "org_id"),
        Index(None, "org_id", "display_name", "id"),
        Index(None, "manager_id", "display_name", "id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    manager_id: Mapped[UUID | None] = mapped_column(ForeignKey("memberships.id"))
    display_name: Mapped[str]
    is_admin: Mapped[bool] = mapped_column(default=False)
    active: Mapped[bool] = mapped_column(default=True)


class ReportingLine(Base):
    """The transitive closure of `Membership.manager_id` over active members. Depth 0 is self."""

    __tablename__ = "reporting_lines"
    __table_args__ = (Index(None, "descendant_id", "depth"),)

    ancestor_id: Mapped[UUID] = mapped_column(primary_key=True)
    descendant_id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    depth: Mapped[int]


class Pair(OrganizationEntity):
    """A manager and a direct report. An ended pair keeps its private history."""

    __tablename__ = "pairs"
    __table_args__ = (
        Index(
            "pairs_current_report_idx",
            "report_id",
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
    )

    manager_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), index=True)
    report_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), index=True)
    started_at: Mapped[datetime] = mapped_column(default=get_now)
    ended_at: Mapped[datetime | None]
