import pytest

from tests.auth.factories import create_free_headers
from tests.billing.factories import create_expired_headers, create_pro_headers
from tests.game_api.factories import BAIT_DECK, HOG_DECK, make_player
from tests.meta.factories import make_battles, publish_battles

COLLECTION_PATHS = ["/players/2PP/suggestions", "/players/2PP/fill"]


@pytest.fixture(autouse=True)
async def snapshot(resources):
    return await publish_battles(resources, [make_battles(wins=180, losses=120)])


async def test_suggestions_complete_the_chosen_cards(client):
    response = await client.get("/meta/suggestions", params={"cardIds": HOG_DECK[:7]})

    first = response.json()["items"][0]
    assert (first["cardId"], first["winRate"], first["battles"]) == (HOG_DECK[7], 0.6, 300)


async def test_a_repeated_card_id_counts_once(client):
    once, twice = [
        await client.get("/meta/suggestions", params={"cardIds": HOG_DECK[:1] * count})
        for count in (1, 2)
    ]

    assert twice.json() == once.json()


async def test_a_mode_without_battles_uses_ladder_and_says_so(client):
    body = (await client.get("/meta/suggestions?mode=classic")).json()

    assert (body["mode"], body["items"][0]["battles"]) == ("ladder", 300)


async def test_fill_leaves_out_excluded_cards(client):
    response = await client.get("/meta/fill", params={"excludedCardIds": HOG_DECK})

    card_ids = {card["cardId"] for card in response.json()["deck"]["cards"]}
    assert len(card_ids - set(HOG_DECK)) == 8


@pytest.mark.parametrize(
    "params", [{"cardIds": HOG_DECK}, {"cardIds": 10**30}, {"cardIds": "n/a"}, {"mode": "2v2"}]
)
async def test_an_invalid_query_is_rejected(client, params):
    assert (await client.get("/meta/suggestions", params=params)).status_code == 422


@pytest.mark.parametrize("path", COLLECTION_PATHS)
@pytest.mark.parametrize("create_headers", [create_free_headers, create_expired_headers])
async def test_collection_routes_require_pro(client, session, path, create_headers):
    response = await client.get(path, headers=await create_headers(session))

    assert (response.status_code, response.json()["code"]) == (403, "pro_required")


@pytest.mark.parametrize("path", COLLECTION_PATHS)
async def test_collection_routes_require_sign_in(client, path):
    assert (await client.get(path)).status_code == 401


async def test_collection_routes_use_the_players_cards(client, session, http_stub):
    http_stub.add_json("/players/#2PP", make_player(cards=BAIT_DECK))
    headers = await create_pro_headers(session)

    suggestions, filled = [
        (await client.get(path, headers=headers)).json() for path in COLLECTION_PATHS
    ]

    assert set(suggestions["rankedCardIds"]) == set(BAIT_DECK)
    assert {card["cardId"] for card in filled["deck"]["cards"]} == set(BAIT_DECK)


async def test_unchanged_suggestions_give_304(client):
    etag = (await client.get("/meta/suggestions")).headers["ETag"]

    response = await client.get("/meta/suggestions", headers={"If-None-Match": etag})

    assert response.status_code == 304


async def test_cached_suggestions_respect_excluded_cards(client):
    await client.get("/meta/suggestions")

    response = await client.get("/meta/suggestions", params={"excludedCardIds": HOG_DECK})

    assert set(response.json()["rankedCardIds"]).isdisjoint(HOG_DECK)
