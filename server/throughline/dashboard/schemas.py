from throughline.core.schemas import Schema
from throughline.organizations.schemas import MemberRead, OrganizationRead, PairRead
from throughline.tasks.schemas import TaskRead


class Snapshot(Schema):
    """The member's working set, which the app keeps readable offline."""

    member: MemberRead
    organization: OrganizationRead
    pairs: list[PairRead]
    tasks: list[TaskRead]
