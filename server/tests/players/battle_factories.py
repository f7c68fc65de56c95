"""Converted battles, and calls of the battles route."""

from datetime import timedelta

from deckhand.game_api.battle_conversion import convert_battle
from deckhand.game_api.battle_payloads import BATTLE_ADAPTER
from tests.game_api.factories import (
    BAIT_DECK,
    BATTLE_TIME,
    OPPONENT_TAG,
    PLAYER_TAG,
    make_battle,
    make_participant,
)

LOG_PATH = f"/players/{PLAYER_TAG}/battlelog"
BATTLES_PATH = f"/players/{PLAYER_TAG[1:]}/battles"


def make_result(result, *, player=None, opponent=None, **fields):
    """A raw battle won ("W"), lost ("L") or drawn ("D"). Sides are `make_participant` fields."""
    opponent_fields = {"cards": BAIT_DECK, "crowns": int(result == "L"), **(opponent or {})}
    return make_battle(
        player=make_participant(**{"crowns": int(result == "W"), **(player or {})}),
        opponent=make_participant(OPPONENT_TAG, **opponent_fields),
        **fields,
    )


def make_log(results, *, start_minute=0, **fields):
    """`results` is in the order played, one a minute. The log is newest first."""
    return [
        make_result(result, time=BATTLE_TIME + timedelta(minutes=start_minute + index), **fields)
        for index, result in enumerate(results)
    ][::-1]


def convert_log(raw_battles):
    return [convert_battle(BATTLE_ADAPTER.validate_python(raw), PLAYER_TAG) for raw in raw_battles]


async def request_battles(client, http_stub, log, **params):
    """Return the route's body while the game API serves `log`."""
    http_stub.add_json(LOG_PATH, log)
    response = await client.get(BATTLES_PATH, params=params)
    assert response.status_code == 200
    return response.json()
