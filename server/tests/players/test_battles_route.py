from datetime import timedelta

import pytest

from tests.game_api.factories import (
    BAIT_DECK,
    BATTLE_TIME,
    HOG_DECK,
    make_battle,
    make_card,
    make_duel,
    make_participant,
)
from tests.players.battle_factories import BATTLES_PATH, make_log, make_result, request_battles


@pytest.fixture
def request_battle(client, http_stub):
    async def request_only_item(raw_battle):
        [battle] = (await request_battles(client, http_stub, [raw_battle]))["items"]
        return battle

    return request_only_item


async def test_battle_has_levels_forms_and_trophies(request_battle):
    cards = [make_card(HOG_DECK[0], level=14, form=1), *HOG_DECK[1:]]

    battle = await request_battle(make_result("W", player={"cards": cards, "trophyChange": 30}))

    assert battle["myCards"][0] == {
        "cardId": HOG_DECK[0],
        "level": 14,
        "evolutionLevel": 1,
        "isHero": False,
    }
    assert battle["myTowerTroop"]["level"] == 11
    assert (battle["result"], battle["trophies"], battle["trophyChange"]) == ("win", 7000, 30)


@pytest.mark.parametrize(("milliseconds", "suffix"), [(0, ".000Z"), (403, ".403Z")])
async def test_time_and_id_always_have_milliseconds(request_battle, milliseconds, suffix):
    battle = await request_battle(
        make_battle(time=BATTLE_TIME + timedelta(milliseconds=milliseconds))
    )

    assert battle["time"] == f"2026-03-10T12:00:00{suffix}"
    assert battle["id"] == f"#2PP-{battle['time']}"


async def test_challenge_wins_are_not_trophies(request_battle):
    battle = await request_battle(make_result("W", kind="classic", player={"trophyChange": 1}))

    assert (battle["trophies"], battle["trophyChange"]) == (None, None)


async def test_duel_is_decided_and_explained_by_rounds(request_battle):
    duel = await request_battle(make_duel([(0, 3), (1, 0), (1, 0)]))

    assert (duel["result"], duel["myCrowns"], duel["oppCrowns"]) == ("win", 2, 1)
    assert [item["insight"]["leakSeconds"] for item in duel["rounds"]] == [2.1, 4.2, 12.6]
    assert duel["insight"]["takeaways"][0] == "Came back from a round down to win the duel 2–1."


async def test_two_vs_two_compares_the_levels_of_both_teams(request_battle):
    raw_battle = make_battle(kind="twoVsTwo")
    raw_battle["team"].insert(0, make_participant("#9UU", level=15))
    raw_battle["opponent"].append(make_participant("#9VV", cards=BAIT_DECK, crowns=0))

    battle = await request_battle(raw_battle)

    assert (battle["teammate"]["tag"], battle["oppTeammate"]["tag"]) == ("#9UU", "#9VV")
    assert battle["insight"]["levelDiff"] == 2


async def test_boat_defense_has_no_leak_and_no_judgement(request_battle):
    battle = await request_battle(
        make_battle(kind="boat", boatBattleSide="defender", boatBattleWon=False)
    )

    assert battle["elixirLeaked"] is None
    assert battle["insight"]["takeaways"] == [
        "The clan’s boat defended itself; nobody played this side."
    ]


async def test_battle_without_cards_has_no_level_differences(request_battle):
    battle = await request_battle(
        make_result("W", kind="event", player={"cards": []}, opponent={"cards": []})
    )

    assert (battle["insight"]["levelDiff"], battle["insight"]["myLevelDiffs"]) == (0, [])


async def test_works_without_a_snapshot(client, http_stub):
    body = await request_battles(client, http_stub, make_log("WWWWW", opponent={"level": 12}))

    insight = body["items"][0]["insight"]
    assert (body["liveWinChance"], insight["winChance"], insight["elixirScore"]) == (None,) * 3
    assert insight["takeaways"][0] == "Won against cards 1.0 levels higher."


async def test_unknown_player_is_404(client):
    response = await client.get(BATTLES_PATH)

    assert (response.status_code, response.json()["code"]) == (404, "player_not_found")


@pytest.mark.parametrize(
    "params", [{"limit": 0}, {"limit": 1001}, {"since": "yesterday"}, {"since": "2026-03-10T12:00"}]
)
async def test_invalid_query_is_422(client, params):
    assert (await client.get(BATTLES_PATH, params=params)).status_code == 422


@pytest.mark.parametrize("since", ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"])
async def test_extreme_since_is_no_server_error(client, http_stub, since):
    await request_battles(client, http_stub, make_log("W"))

    assert (await client.get(BATTLES_PATH, params={"since": since})).status_code < 500
