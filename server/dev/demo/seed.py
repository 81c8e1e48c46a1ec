from sqlalchemy import select

from dev.demo.cascades import seed_cascades
from dev.demo.goals import seed_goals
from dev.demo.meetings import seed_meetings
from dev.demo.organizations import seed_organizations
from dev.demo.pulses import seed_pulses
from dev.demo.tasks import seed_tasks
from throughline.core.runtime import Runtime
from throughline.models.organizations import Organization


def seed_empty_database(runtime: Runtime) -> None:
    with runtime.begin_as_system() as session:
        if session.scalar(select(Organization.id).limit(1)):
            return
    demo = seed_organizations(runtime)
    seed_tasks(runtime, demo)
    seed_cascades(runtime, demo)
    seed_goals(runtime, demo)
    seed_pulses(runtime, demo)
    seed_meetings(runtime, demo)
