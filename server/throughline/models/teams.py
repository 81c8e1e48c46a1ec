from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from throughline.models.base import Base


class MemberStatistics(Base):
    """Counts of one member's own public goals and Pulses. A missing row counts as zeros."""

    __tablename__ = "member_statistics"

    membership_id: Mapped[UUID] = mapped_column(primary_key=True)
    on_track_count: Mapped[int] = mapped_column(server_default="0")
    uncertain_count: Mapped[int] = mapped_column(server_default="0")
    at_risk_count: Mapped[int] = mapped_column(server_default="0")
    due_pulse_count: Mapped[int] = mapped_column(server_default="0")
    answered_pulse_count: Mapped[int] = mapped_column(server_default="0")
    people_led_count: Mapped[int] = mapped_column(server_default="0")
