import pytest

from tests.coach.factories import get_even_snapshot
from tests.game_api.factories import PLAYER_TAG, make_player
from tests.meta.factories import publish_snapshot
from tests.players.battle_factories import LOG_PATH, make_log


@pytest.fixture
async def post_report(resources, client, http_stub):
    """Publishes a snapshot and a player with 12 battles; returns a function that asks the coach."""
    await publish_snapshot(resources, get_even_snapshot())
    http_stub.add_json(f"/players/{PLAYER_TAG}", make_player())
    http_stub.add_json(LOG_PATH, make_log("WWL" * 4))

    async def post(headers, *, player_tag=PLAYER_TAG):
        body = {"playerTag": player_tag, "sessionId": "5b0e7f0c-3c1d-4a5e-9b1a-2f6d8c4e7a10"}
        return await client.post("/coach/reports", json=body, headers=headers)

    return post
