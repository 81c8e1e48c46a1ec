from sqlalchemy import select

from dev.demo.organizations import seed_organizations
from dev.demo.tasks import seed_tasks
from throughline.core.runtime import Runtime
from throughline.models.organizations import Organization


def seed_empty_database(runtime: Runtime) -> None:
    with runtime.begin_as_system() as session:
        if session.scalar(select(Organization.id).limit(1)):
            return
    demo = seed_organizations(runtime)
    seed_tasks(runtime, demo)
