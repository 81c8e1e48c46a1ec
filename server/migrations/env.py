"""Runs migrations as the login role of DATABASE_URL, which owns the tables."""

import importlib
import os
import pkgutil

from alembic import context
from sqlalchemy import NullPool, create_engine

from throughline import models
from throughline.models.base import Base

for module in pkgutil.iter_modules(models.__path__, "throughline.models."):
    importlib.import_module(module.name)

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
