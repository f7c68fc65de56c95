import pytest

from deckhand.players.live_win_chance import estimate_live_win_chance
from tests.game_api.factories import BAIT_DECK, HOG_DECK
from tests.meta.factories import (
    build_test_snapshot,
    make_battles,
    make_level_battles,
    publish_snapshot,
)
from tests.players.battle_factories import convert_log, make_log, request_battles


@pytest.fixture(scope="module")
def snapshot():
    return build_test_snapshot(
        [
            make_level_battles(),
            make_battles(HOG_DECK, wins=6000, losses=4000),
            make_battles(BAIT_DECK, opponent_deck=HOG_DECK, wins=4000, losses=6000),
        ]
    )


def estimate_chance(log, snapshot):
    return estimate_live_win_chance(convert_log(log), snapshot)


def test_needs_five_battles(snapshot):
    assert estimate_chance(make_log("WWWW"), snapshot) is None
    assert estimate_chance(make_log("WWWWW"), snapshot) is not None


def test_uses_the_last_deck_played(snapshot):
    log = make_log("W", start_minute=9, player={"cards": BAIT_DECK}) + make_log("WLWL")

    assert estimate_chance(log, snapshot).deck_win_rate == pytest.approx(0.4, abs=0.01)


def test_ten_wins_or_losses_differ_by_a_sixth(snapshot):
    best, worst = (estimate_chance(make_log(result * 10), snapshot) for result in "WL")

    assert best.win_chance - worst.win_chance == pytest.approx(1 / 6)


def test_lower_levels_lower_the_chance(snapshot):
    even = estimate_chance(make_log("WLWLW"), snapshot)
    outleveled = estimate_chance(make_log("WLWLW", opponent={"level": 12}), snapshot)

    assert even.win_chance - outleveled.win_chance == pytest.approx(0.11, abs=0.02)


def test_level_gap_comes_from_the_last_mode_only(snapshot):
    log = make_log("W", start_minute=9, kind="classic") + make_log("WLWL", opponent={"level": 14})

    assert estimate_chance(log, snapshot).level_gap == 0


async def test_route_uses_the_last_ten_rated_battles(client, http_stub, resources, snapshot):
    await publish_snapshot(resources, snapshot)
    log = make_log("LL", start_minute=20, kind="friendly") + make_log("LL" + "W" * 10)

    estimate = (await request_battles(client, http_stub, log, limit=1))["liveWinChance"]

    assert (estimate["recentWins"], estimate["recentBattleCount"]) == (10, 10)
    assert estimate["margin"] == pytest.approx(0.12, abs=0.005)
