from sqlalchemy import select

from throughline.core.runtime import Job, Runtime
from throughline.models.organizations import Organization
from throughline.teams.statistics import find_stale_member_ids, refresh_unlocked_statistics

BATCH_SIZE = 500


def refresh_statistics(runtime: Runtime) -> None:
    """Regularity changes without any write, as due times enter and leave its period."""
    with runtime.begin_as_system() as session:
        org_ids = session.scalars(select(Organization.id)).all()
    for org_id in org_ids:
        with runtime.begin_as_system() as session:
            stale_ids = find_stale_member_ids(session, org_id)
        for offset in range(0, len(stale_ids), BATCH_SIZE):
            with runtime.begin_as_system() as session:
                refresh_unlocked_statistics(session, stale_ids[offset : offset + BATCH_SIZE])


JOBS = [Job("teams.refresh_statistics", refresh_statistics, interval_seconds=300)]
