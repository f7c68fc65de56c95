from datetime import UTC, datetime
from urllib.parse import quote

import httpx
import pytest
import time_machine

from dev.databases import delete_redis_keys
from dev.fake_game_api.main import create_app


@pytest.fixture
def clock():
    with time_machine.travel(datetime(2027, 1, 10, 12, tzinfo=UTC), tick=False) as traveller:
        yield traveller


@pytest.fixture
async def fake_api(settings, clock):
    delete_redis_keys(settings)
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(create_app(settings)),
        base_url="http://game-api.test/v1",
        headers={"Authorization": "Bearer test-token"},
    ) as client:
        yield client


@pytest.fixture
def fetch_json(fake_api):
    async def fetch(path):
        response = await fake_api.get(quote(path))
        return response.raise_for_status().json()

    return fetch
