import asyncio
from functools import partial

import httpx
import pytest
from sqlalchemy import make_url

from deckhand.main import create_app
from deckhand.resources import Resources
from tests.faults.tcp_relay import TcpRelay
from tests.meta.factories import make_battles, publish_battles


@pytest.fixture
async def relays(resources):
    async with resources.engine.connect() as connection:
        info = (await connection.get_raw_connection()).driver_connection.info
        host, port = info.host, info.port
    redis_url = make_url(resources.settings.redis_url)
    relays = {
        "database": TcpRelay(
            partial(asyncio.open_unix_connection, f"{host}/.s.PGSQL.{port}")
            if host.startswith("/")
            else partial(asyncio.open_connection, host, port)
        ),
        "redis": TcpRelay(partial(asyncio.open_connection, redis_url.host, redis_url.port or 6379)),
    }
    for relay in relays.values():
        await relay.start()
    yield relays
    for relay in relays.values():
        relay.stop()


def redirect_url(url, relay):
    return (
        make_url(url).set(host="127.0.0.1", port=relay.port).render_as_string(hide_password=False)
    )


@pytest.fixture
async def client(resources, settings, relays, http_stub):
    """A client of a process that has loaded a snapshot and holds open connections to both."""
    await publish_battles(resources, [make_battles(wins=300, losses=300)])
    relayed_urls = {
        "database_url": redirect_url(settings.database_url, relays["database"]),
        "redis_url": redirect_url(settings.redis_url, relays["redis"]),
    }
    relayed_resources = Resources(
        settings.model_copy(update=relayed_urls), http_transport=http_stub.transport
    )
    transport = httpx.ASGITransport(create_app(relayed_resources))
    async with httpx.AsyncClient(transport=transport, base_url="http://deckhand.test") as client:
        (await client.get("/meta/decks")).raise_for_status()
        (await client.post("/auth/installations")).raise_for_status()
        yield client
    await relayed_resources.close()


@pytest.mark.parametrize("service", ["database", "redis"])
class TestStorageOutage:
    async def test_meta_decks_are_still_served(self, client, relays, service):
        relays[service].stop()

        response = await client.get("/meta/decks")

        assert len(response.json()["items"]) == 1

    async def test_write_is_refused_with_503(self, client, relays, service):
        relays[service].stop()

        response = await client.post("/auth/installations")

        assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")

    async def test_health_names_the_service(self, client, relays, service):
        relays[service].stop()

        response = await client.get("/health")

        assert response.json()[service] == "down"

    async def test_first_write_after_a_restart_succeeds(self, client, relays, service):
        await relays[service].restart()

        response = await client.post("/auth/installations")

        assert response.is_success
