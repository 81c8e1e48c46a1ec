"""Sends and withdraws cascades."""

from uuid import UUID, uuid4

from sqlalchemy import func, select, text, update

from throughline.cascades.queries import CAN_WITHDRAW
from throughline.cascades.schemas import CascadeCreate
from throughline.cascades.submissions import cancel_unfinished_tasks
from throughline.cascades.tree import lock_cascade, lock_organization_cascades
from throughline.core.clock import get_now
from throughline.core.database import use_system_role
from throughline.core.errors import ConflictError, NotFoundError, require_permission
from throughline.core.member import MemberContext
from throughline.core.outbox import publish_event
from throughline.core.rows import insert_with_client_id
from throughline.models.cascades import Cascade
from throughline.models.organizations import ReportingLine
from throughline.models.tasks import Task
from throughline.notifications.delivery import build_notification_insert, insert_notifications
from throughline.organizations.service import get_member

# Path order keeps the rows of a subtree on adjacent pages, for its totals.
INSERT_TASKS = text("""
    WITH RECURSIVE node (id, parent_id, owner_id, path) AS (
        SELECT root_task_id, CAST(NULL AS uuid), creator_id, creator_id || '/'
        FROM cascades WHERE id = :cascade_id
        UNION ALL
        SELECT generate_ordered_uuid(), node.id, report.id, node.path || report.id || '/'
        FROM node JOIN memberships report ON report.manager_id = node.owner_id AND report.active
    )
    INSERT INTO tasks (id, org_id, title, description, owner_id, creator_id, due_date, status,
        created_at, cascade_id, parent_task_id, cascade_path, needs_approval)
    SELECT node.id, org_id, :title, :description, node.owner_id, creator_id, due_date, 'open',
        created_at, cascades.id, node.parent_id, node.path,
        requires_approval AND node.parent_id IS NOT NULL
    FROM node JOIN cascades ON cascades.id = :cascade_id
    ORDER BY node.path
    RETURNING owner_id
""")

INSERT_ASSIGNMENTS = build_notification_insert(
    "SELECT owner_id, id, creator_id, '' FROM tasks WHERE cascade_id = :cascade_id"
)


def require_top_leader(context: MemberContext) -> None:
    require_permission(get_member(context).is_top_leader, "send a cascade")


def count_recipients(context: MemberContext) -> int:
    require_top_leader(context)
    statement = select(func.count()).where(
        ReportingLine.ancestor_id == context.membership_id, ReportingLine.depth > 0
    )
    return context.session.scalars(statement).one()


def create_cascade(context: MemberContext, body: CascadeCreate) -> None:
    session = context.session
    lock_organization_cascades(session, context.org_id)
    require_top_leader(context)
    cascade = Cascade(
        id=body.id,
        org_id=context.org_id,
        root_task_id=uuid4(),
        creator_id=context.membership_id,
        requires_approval=body.requires_approval,
        due_date=body.due_date,
    )
    parameters = {"cascade_id": body.id, "title": body.title, "description": body.description}
    with use_system_role(session):
        insert_with_client_id(session, cascade)
        owner_ids = session.scalars(INSERT_TASKS, parameters).all()
    insert_notifications(session, "task_assigned", INSERT_ASSIGNMENTS, {"cascade_id": body.id})
    publish_event(session, "task:updated", None, owner_ids)


def withdraw_cascade(context: MemberContext, cascade_id: UUID) -> None:
    session = context.session
    lock_cascade(session, cascade_id)
    cascade = session.execute(
        select(Cascade.creator_id, CAN_WITHDRAW.label("can_withdraw")).where(
            Cascade.id == cascade_id
        )
    ).one_or_none()
    if cascade is None:
        raise NotFoundError("Cascade")
    require_permission(cascade.creator_id == context.membership_id, "withdraw this cascade")
    if not cascade.can_withdraw:
        raise ConflictError("cascade_finished", "The cascade is done or already withdrawn")
    with use_system_role(session):
        session.execute(
            update(Cascade).where(Cascade.id == cascade_id).values(withdrawn_at=get_now())
        )
        cancel_unfinished_tasks(session, Task.cascade_id == cascade_id)
