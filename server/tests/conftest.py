"""Fixtures on real PostgreSQL and Redis. Each run migrates its own database."""

import uuid

import httpx
import pytest
from sqlalchemy import text

from deckhand.database import Base
from deckhand.main import create_app
from deckhand.resources import Resources
from deckhand.settings import Settings
from dev.databases import create_database, delete_redis_keys, drop_database, replace_database_name
from tests.http_stub import HttpStub


@pytest.fixture(scope="session")
def database_settings():
    local_settings = Settings()
    database_name = f"deckhand_test_{uuid.uuid4().hex[:12]}"
    settings = Settings(
        database_url=replace_database_name(local_settings.database_url, database_name),
        game_api_url="http://game-api.test",
        game_api_token="test-token",
        meta_min_battles=500,
        meta_period_days=7,
        forwarded_allow_ips=None,
    )
    create_database(settings)
    yield settings
    drop_database(settings)


@pytest.fixture
def settings(database_settings):
    """A copy that the test may modify."""
    return database_settings.model_copy()


@pytest.fixture
def http_stub():
    return HttpStub()


@pytest.fixture
async def resources(settings, http_stub, database_settings):
    resources = Resources(settings, http_transport=http_stub.transport)
    async with resources.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(text(f'DELETE FROM "{table.name}"'))
    delete_redis_keys(database_settings)
    yield resources
    await resources.close()


@pytest.fixture
async def session(resources):
    """Commit before calling a route: requests use their own session."""
    async with resources.session_factory() as session:
        yield session


@pytest.fixture
def app(resources):
    return create_app(resources)


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://deckhand.test") as client:
        yield client
