"""Runs migrations against `DATABASE_URL`, or the URL that the caller put in `config.attributes`."""

from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from deckhand.database import Base
from deckhand.settings import SERVER_DIRECTORY, Settings

for models_path in sorted(SERVER_DIRECTORY.glob("deckhand/*/models.py")):
    import_module(f"deckhand.{models_path.parent.name}.models")

database_url = context.config.attributes.get("database_url") or Settings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
