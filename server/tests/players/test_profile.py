import pytest

from tests.game_api.factories import (
    BAIT_DECK,
    HOG_DECK,
    PLAYER_TAG,
    get_card_ids,
    make_battle,
    make_card,
    make_participant,
    make_player,
)

PLAYER_PATH = f"/players/{PLAYER_TAG}"
LOG_PATH = f"{PLAYER_PATH}/battlelog"
KNIGHT, EXECUTIONER, HOG_RIDER = get_card_ids("Knight, Executioner, Hog Rider")


@pytest.fixture
def fetch_profile(client, http_stub):
    async def fetch_with_fields(**fields):
        http_stub.add_json(PLAYER_PATH, make_player(**fields))
        response = await client.get("/players/2PP")
        assert response.status_code == 200
        return response.json()

    return fetch_with_fields


def get_deck_card_ids(profile):
    return [card["cardId"] for card in profile["currentDeck"]["cards"]]


async def test_profile_has_the_figures_of_the_game_api(fetch_profile):
    profile = await fetch_profile(name="<c2>Ann</c>", trophies=7100, wins=30, losses=10)

    expected = {"tag": PLAYER_TAG, "name": "Ann", "trophies": 7100, "trophyBand": "from5000"}
    expected |= {"arenaName": "Dragon Spa", "arenaNumber": 19, "winRate": 0.75, "isStale": False}
    assert {name: profile[name] for name in expected} == expected


async def test_beginner_has_no_clan_deck_or_win_rate(fetch_profile):
    profile = await fetch_profile(clan=None, current_deck=[], wins=0, losses=0)

    assert (profile["clan"], profile["currentDeck"], profile["winRate"]) == (None, None, None)


async def test_owned_card_has_its_forms_and_next_upgrade(fetch_profile):
    profile = await fetch_profile(cards=[make_card(KNIGHT, level=13, form=3, count=40)])

    assert profile["cards"] == [
        {
            "cardId": KNIGHT,
            "level": 13,
            "maxLevel": 16,
            "evolutionLevel": 1,
            "isHero": True,
            "masteryLevel": 0,
            "count": 40,
            "nextUpgrade": {"copies": 3500, "gold": 60000},
        }
    ]


async def test_card_at_the_maximum_level_has_no_upgrade(fetch_profile):
    profile = await fetch_profile(cards=[make_card(EXECUTIONER, level=16)])

    assert profile["cards"][0]["nextUpgrade"] is None


async def test_mastery_is_matched_by_internal_card_name(fetch_profile):
    badges = [{"name": "MasteryAxeMan", "level": 7}, {"name": "MasteryHogRider", "level": 2}]

    profile = await fetch_profile(cards=[EXECUTIONER, HOG_RIDER, 26999999], badges=badges)

    assert [card["masteryLevel"] for card in profile["cards"]] == [7, 2, 0]


async def test_current_deck_is_that_of_the_latest_ladder_or_ranked_battle(fetch_profile, http_stub):
    war_battle = make_battle(kind="war", battleTime="20260311T120000.000Z")
    ranked_battle = make_battle(kind="ranked", player=make_participant(cards=BAIT_DECK))
    http_stub.add_json(LOG_PATH, [war_battle, ranked_battle])

    assert get_deck_card_ids(await fetch_profile()) == BAIT_DECK


@pytest.mark.parametrize("log_status", [200, 404, 503])
async def test_current_deck_falls_back_to_the_profile(fetch_profile, http_stub, log_status):
    http_stub.add_json(LOG_PATH, [], status_code=log_status)

    assert get_deck_card_ids(await fetch_profile()) == HOG_DECK


async def test_profile_deck_plays_owned_forms_only_in_special_slots(fetch_profile):
    profile = await fetch_profile(cards=[make_card(card_id, form=3) for card_id in HOG_DECK])

    forms = [(card["evolutionLevel"], card["isHero"]) for card in profile["currentDeck"]["cards"]]
    assert forms == [(1, False), (0, True), (1, False)] + [(0, False)] * 5


async def test_maintenance_gives_the_earlier_profile_with_its_age(fetch_profile, client, http_stub):
    earlier_profile = await fetch_profile()
    http_stub.add_json(PLAYER_PATH, {"reason": "inMaintenance"}, status_code=503)

    response = await client.get("/players/2PP")

    assert response.json() == earlier_profile | {"isStale": True}


async def test_tag_is_normalized_before_the_request(client, http_stub):
    http_stub.add_json("/players/#2P0", make_player("#2P0"))

    assert (await client.get("/players/%20%232po%20")).json()["tag"] == "#2P0"


async def test_invalid_tag_sends_no_request(client, http_stub):
    response = await client.get("/players/ABC")

    assert (response.status_code, http_stub.requests) == (422, [])


async def test_unknown_tag_gives_player_not_found(client):
    response = await client.get("/players/2PP")

    assert (response.status_code, response.json()["code"]) == (404, "player_not_found")
