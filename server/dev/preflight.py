"""Turns an unreachable PostgreSQL or Redis into one line that says what to do."""

from collections.abc import Iterator
from contextlib import contextmanager

import psycopg.errors
from redis import Redis, RedisError
from sqlalchemy.exc import OperationalError, ProgrammingError

from deckhand.console import exit_with_error
from deckhand.resources import REDIS_TIMEOUT_SECONDS
from deckhand.settings import Settings


@contextmanager
def report_unavailable_services(settings: Settings) -> Iterator[None]:
    try:
        with Redis.from_url(settings.redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS) as redis:
            redis.ping()
    except (RedisError, ValueError) as error:
        exit_with_error(f"start Redis, or set REDIS_URL in .env ({error})")
    try:
        yield
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        exit_with_error(f"start PostgreSQL, or set DATABASE_URL in .env ({cause})")
    except ProgrammingError as error:
        if not isinstance(error.orig, psycopg.errors.InsufficientPrivilege):
            raise
        exit_with_error("grant CREATEDB to your PostgreSQL role, or set DATABASE_URL in .env.")
