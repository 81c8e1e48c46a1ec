"""The toggle of each notification kind, per membership. Every kind starts enabled."""

from typing import get_args

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from throughline.core.member import CURRENT_MEMBERSHIP_ID, MemberContext
from throughline.models.notifications import NotificationKind, NotificationOptOut
from throughline.notifications.schemas import NotificationPreference, NotificationPreferences

IS_OWN_OPT_OUT = NotificationOptOut.membership_id == CURRENT_MEMBERSHIP_ID


def get_preferences(context: MemberContext) -> NotificationPreferences:
    statement = select(NotificationOptOut.kind).where(IS_OWN_OPT_OUT)
    disabled_kinds = set(context.session.scalars(statement))
    return NotificationPreferences(
        items=[
            NotificationPreference(kind=kind, enabled=kind not in disabled_kinds)
            for kind in get_args(NotificationKind)
        ]
    )


def update_preferences(context: MemberContext, changes: NotificationPreferences) -> None:
    enabled_kinds = [item.kind for item in changes.items if item.enabled]
    context.session.execute(
        delete(NotificationOptOut).where(IS_OWN_OPT_OUT, NotificationOptOut.kind.in_(enabled_kinds))
    )
    opt_outs = [
        {"membership_id": context.membership_id, "kind": item.kind}
        for item in changes.items
        if not item.enabled
    ]
    if opt_outs:
        context.session.execute(insert(NotificationOptOut).on_conflict_do_nothing(), opt_outs)
