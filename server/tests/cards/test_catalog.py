import json
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from deckhand.cards.catalog import get_bundled_catalog
from deckhand.cards.refresh import refresh_catalog_if_due
from deckhand.cards.service import query_catalog
from deckhand.cards.trophy_bands import get_trophy_band
from deckhand.game_api.client import create_background_game_api
from deckhand.settings import SERVER_DIRECTORY
from tests.battles.factories import store_battles
from tests.game_api.factories import HOG_DECK, make_battle, make_card, make_participant

KNIGHT = 26000000
HOG_RIDER = 26000021
NEW_CARD = 26999999


@pytest.fixture
def refresh_catalog(resources, session):
    async def commit_refresh():
        await refresh_catalog_if_due(session, create_background_game_api(resources))
        await session.commit()

    return commit_refresh


async def test_app_bundles_the_response_of_the_cards_route(client):
    app_catalog = json.loads((SERVER_DIRECTORY.parent / "src/assets/cards.json").read_bytes())

    assert (await client.get("/cards")).json() == app_catalog


async def test_new_card_is_listed_after_a_refresh(client, http_stub, refresh_catalog):
    http_stub.add_json("/cards", {"items": [make_card(NEW_CARD, elixirCost=5)]})

    await refresh_catalog()

    cards = (await client.get("/cards")).json()["items"]
    assert len(cards) == len(get_bundled_catalog().cards) + 1
    assert [card["elixir"] for card in cards if card["id"] == NEW_CARD] == [5]


async def test_refresh_updates_the_cost_and_keeps_roles_and_forms(
    session, http_stub, refresh_catalog
):
    http_stub.add_json("/cards", {"items": [make_card(KNIGHT, elixirCost=4)]})

    await refresh_catalog()

    knight = (await query_catalog(session)).get_card(KNIGHT)
    assert (knight.elixir, knight.roles, knight.has_evolution) == (4, ["miniTank"], True)


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(23, 1), (25, 2)])
async def test_catalog_is_downloaded_once_a_day(
    http_stub, refresh_catalog, elapsed_hours, expected_count
):
    http_stub.add_json("/cards", {"items": [make_card(KNIGHT)]})
    await refresh_catalog()

    with time_machine.travel(datetime.now(UTC) + timedelta(hours=elapsed_hours)):
        await refresh_catalog()

    assert http_stub.count_requests("/cards") == expected_count


async def test_failed_refresh_keeps_the_catalog(session, http_stub, refresh_catalog):
    http_stub.add_json("/cards", {}, status_code=503)

    await refresh_catalog()

    assert (await query_catalog(session)).card_list == get_bundled_catalog().card_list


async def test_form_seen_in_a_battle_is_added(session):
    cards = [make_card(card_id, form=2 if card_id == HOG_RIDER else 0) for card_id in HOG_DECK]

    await store_battles(session, [make_battle(player=make_participant(cards=cards))])

    hog_rider = (await query_catalog(session)).get_card(HOG_RIDER)
    assert (hog_rider.has_evolution, hog_rider.has_hero) == (False, True)


@pytest.mark.parametrize(
    ("trophies", "expected_band"),
    [(0, "under5000"), (4999, "under5000"), (5000, "from5000"), (11000, "from11000")],
)
def test_trophy_band_includes_its_lower_bound(trophies, expected_band):
    assert get_trophy_band(trophies) == expected_band
