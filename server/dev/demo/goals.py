from dev.demo.organizations import DemoOrganizations
from throughline.core.runtime import Runtime


def seed_goals(runtime: Runtime, demo: DemoOrganizations) -> None:
    pass
