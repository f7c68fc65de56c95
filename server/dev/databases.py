"""Creates, migrates and drops the databases of the dev stack, tests and benchmarks."""

from alembic import command
from alembic.config import Config
from psycopg.sql import Identifier
from redis import Redis
from sqlalchemy import Engine, NullPool, create_engine, make_url, text

from deckhand.settings import SERVER_DIRECTORY, Settings


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def create_database(settings: Settings) -> None:
    """Create the database if it is missing, then migrate it to the newest revision."""
    database_name = make_url(settings.database_url).database
    with _create_maintenance_engine(settings).connect() as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": database_name}) is None:
            connection.execute(text(f"CREATE DATABASE {_quote_database_name(settings)}"))
    config = Config(SERVER_DIRECTORY / "alembic.ini")
    config.attributes["database_url"] = settings.database_url
    command.upgrade(config, "head")


def drop_database(settings: Settings) -> None:
    """Drop the database and its Redis keys."""
    with _create_maintenance_engine(settings).connect() as connection:
        connection.execute(
            text(f"DROP DATABASE IF EXISTS {_quote_database_name(settings)} WITH (FORCE)")
        )
    delete_redis_keys(settings)


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        keys = list(redis.scan_iter(f"{settings.redis_prefix}*", count=10_000))
        if keys:
            redis.delete(*keys)


def _create_maintenance_engine(settings: Settings) -> Engine:
    maintenance_url = replace_database_name(settings.database_url, "postgres")
    return create_engine(maintenance_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)


def _quote_database_name(settings: Settings) -> str:
    return Identifier(make_url(settings.database_url).database or "").as_string()
