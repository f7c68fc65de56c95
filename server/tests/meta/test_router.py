import pytest

from deckhand.cards.deck_rules import build_deck_key
from tests.game_api.factories import BAIT_DECK, HOG_DECK, get_card_ids
from tests.meta.factories import GOLEM_DECK, make_battles, publish_battles

HOG_KEY = build_deck_key(HOG_DECK)
[HOG_RIDER] = get_card_ids("Hog Rider")
ROUTES = [
    "/meta/decks",
    f"/meta/decks/{HOG_KEY}",
    "/meta/archetypes",
    "/meta/cards",
    f"/cards/{HOG_RIDER}",
    f"/cards/{HOG_RIDER}/daily",
]


@pytest.fixture
async def snapshot(resources):
    return await publish_battles(
        resources,
        [
            make_battles(HOG_DECK, wins=60, losses=40, draws=2),
            make_battles(GOLEM_DECK, wins=5, losses=15, mode="ranked"),
        ],
    )


async def test_deck_list_has_the_spec_fields(client, snapshot):
    [deck] = (await client.get("/meta/decks?mode=ladder")).json()["items"]

    assert (
        deck
        | {
            "deckKey": HOG_KEY,
            "mode": "ladder",
            "winRate": 0.6,
            "battles": 102,
            "archetype": "Hog Cycle",
            "periodEnd": "2026-03-10",
            "name": "Hog 2.6",
            "avgElixir": 2.6,
        }
        == deck
    )


async def test_deck_list_is_split_by_mode(client, snapshot):
    response = await client.get("/meta/decks?mode=ranked")

    assert [deck["deckKey"] for deck in response.json()["items"]] == [build_deck_key(GOLEM_DECK)]


@pytest.mark.parametrize("path", ROUTES)
async def test_mode_without_battles_answers_with_no_figures(client, snapshot, path):
    response = await client.get(path, params={"mode": "classic"})

    assert (response.status_code, response.json()["battleCount"]) == (200, 0)


@pytest.mark.parametrize("path", ROUTES)
async def test_route_names_the_cause_before_the_first_refresh(client, path):
    response = await client.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "meta_not_ready")


@pytest.mark.parametrize("path", ROUTES)
async def test_unchanged_response_is_304(client, snapshot, path):
    etag = (await client.get(path)).headers["etag"]

    response = await client.get(path, headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_new_snapshot_invalidates_the_etag(client, resources, snapshot):
    etag = (await client.get("/meta/decks")).headers["etag"]
    await publish_battles(resources, [make_battles(BAIT_DECK, wins=10)])

    response = await client.get("/meta/decks", headers={"If-None-Match": etag})

    assert response.json()["items"][0]["name"] == "Log Bait"


async def test_response_is_compressed_only_for_clients_that_accept_it(client, snapshot):
    compressed = await client.get("/meta/cards", headers={"Accept-Encoding": "gzip"})
    plain = await client.get("/meta/cards", headers={"Accept-Encoding": "identity"})

    assert compressed.headers["content-encoding"] == "gzip"
    assert "content-encoding" not in plain.headers
    assert compressed.json() == plain.json()


async def test_sample_data_is_flagged(client, resources):
    await publish_battles(resources, [make_battles(wins=10)], is_sample_data=True)

    assert (await client.get("/meta/decks")).json()["isSampleData"] is True


async def test_deck_key_may_be_in_any_order(client, snapshot):
    response = await client.get(f"/meta/decks/{'-'.join(map(str, HOG_DECK))}")

    assert (response.json()["deckKey"], response.json()["record"]["wins"]) == (HOG_KEY, 60)


async def test_unknown_card_ids_do_not_fail_the_deck_detail(client, snapshot):
    response = await client.get("/meta/decks/1-2-3-4-5-6-7-8")

    assert (response.status_code, response.json()["record"]) == (200, None)


@pytest.mark.parametrize(
    "path",
    [
        "/meta/decks?mode=duel",
        "/meta/decks?trophyBand=top",
        "/meta/decks/1-2-3",
        "/meta/decks/1-1-2-3-4-5-6-7",
        f"/meta/decks/{HOG_KEY}/at-levels?meanLevel=nan&trophies=1",
        f"/cards/{10**30}",
    ],
)
async def test_invalid_input_is_422(client, snapshot, path):
    response = await client.get(path)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


async def test_unknown_card_is_404(client, snapshot):
    response = await client.get("/cards/1/daily")

    assert (response.status_code, response.json()["code"]) == (404, "card_not_found")


async def test_level_estimate_compares_with_the_opposing_level(client, snapshot):
    response = await client.get(f"/meta/decks/{HOG_KEY}/at-levels?meanLevel=12.5&trophies=7000")

    assert (response.json()["opponentLevel"], response.json()["levelGap"]) == (11, 1.5)
