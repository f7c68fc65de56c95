import pytest

from deckhand.game_api.client import GameApi
from deckhand.resources import Resources


@pytest.fixture
def game_api(resources):
    return GameApi(resources, client_address="192.0.2.1")


@pytest.fixture
async def other_process(resources, http_stub):
    """Resources that share only Redis and PostgreSQL with `resources`."""
    other_resources = Resources(resources.settings, http_transport=http_stub.transport)
    yield other_resources
    await other_resources.close()
