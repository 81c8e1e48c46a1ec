"""Creates development and test databases on the server that DATABASE_URL names."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import redis
from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Connection, NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError

SERVER_DIRECTORY = Path(__file__).parent.parent
SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://"))
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379")


def get_database_url(database_name: str, server_url: URL = SERVER_URL) -> str:
    return server_url.set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def connect_as_owner(
    database_name: str = "postgres", server_url: URL = SERVER_URL
) -> Iterator[Connection]:
    url = get_database_url(database_name, server_url)
    with create_engine(url, poolclass=NullPool, isolation_level="AUTOCOMMIT").connect() as owner:
        yield owner


def check_servers() -> None:
    """Exits with an instruction when PostgreSQL or Redis is unreachable."""
    try:
        with connect_as_owner():
            redis.Redis.from_url(REDIS_URL, socket_timeout=2).ping()
    except OperationalError as error:
        raise SystemExit(f"Start PostgreSQL, or set DATABASE_URL: {error.orig}") from None
    except redis.RedisError as error:
        raise SystemExit(f"Start Redis, or set REDIS_URL: {error}") from None


def get_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def drop_database(database_name: str, server_url: URL = SERVER_URL) -> None:
    with connect_as_owner(server_url=server_url) as owner:
        owner.execute(text(f'DROP DATABASE IF EXISTS "{database_name}" WITH (FORCE)'))


def prepare_database(database_name: str, server_url: URL = SERVER_URL) -> None:
    """Creates the database unless it exists, and migrates it."""
    with connect_as_owner(server_url=server_url) as owner:
        # Parallel test processes would otherwise race to create the cluster-wide roles.
        owner.execute(text("SELECT pg_advisory_lock(hashtext('throughline migrations'))"))
        find_database = text("SELECT true FROM pg_database WHERE datname = :name")
        if not owner.scalar(find_database, {"name": database_name}):
            owner.execute(text(f'CREATE DATABASE "{database_name}"'))
        command.upgrade(get_alembic_config(get_database_url(database_name, server_url)), "head")
