from typing import Literal

from sqlalchemy import select

from throughline.core.dependencies import DatabaseSession
from throughline.core.routing import create_router
from throughline.core.schemas import Schema

router = create_router("health")


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: DatabaseSession) -> Health:
    """Answers 503 while PostgreSQL is unreachable. Requests do not depend on Redis."""
    session.execute(select(1))
    return Health(status="ok")
