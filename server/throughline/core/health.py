from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from throughline.core.dependencies import DatabaseSession
from throughline.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: DatabaseSession) -> Health:
    """Answers 503 while PostgreSQL is unreachable. Requests do not depend on Redis."""
    session.execute(select(1))
    return Health(status="ok")
