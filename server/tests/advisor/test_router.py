import pytest

from tests.auth.factories import create_free_headers
from tests.billing.factories import create_expired_headers, create_pro_headers
from tests.game_api.factories import BAIT_DECK, HOG_DECK, make_battle, make_player
from tests.meta.factories import GOLEM_DECK, make_battles, publish_battles

PATH = "/players/2PP/upgrades"


@pytest.fixture(autouse=True)
async def snapshot(resources):
    decks = (HOG_DECK, BAIT_DECK, GOLEM_DECK)
    return await publish_battles(
        resources, [make_battles(deck, wins=60, losses=40) for deck in decks]
    )


async def test_acceptance_check_7_the_decks_contain_only_owned_cards(client, session, http_stub):
    owned_ids = {*HOG_DECK, *BAIT_DECK, *GOLEM_DECK[1:]}
    player = make_player(cards=sorted(owned_ids), current_deck=HOG_DECK)
    http_stub.add_json("/players/#2PP", player)
    http_stub.add_json("/players/#2PP/battlelog", [])

    body = (await client.get(PATH, headers=await create_pro_headers(session))).json()

    assert len(body["decks"]) == 2
    for deck in body["decks"] + body["builtDecks"]:
        assert {card["cardId"] for card in deck["cards"]} <= owned_ids


async def test_the_current_deck_is_that_of_the_latest_battle(client, session, http_stub):
    player = make_player(cards=sorted({*HOG_DECK, *BAIT_DECK}), current_deck=BAIT_DECK)
    http_stub.add_json("/players/#2PP", player)
    http_stub.add_json("/players/#2PP/battlelog", [make_battle()])

    body = (await client.get(PATH, headers=await create_pro_headers(session))).json()

    assert {card["cardId"] for card in body["currentDeck"]["cards"]} == set(HOG_DECK)


@pytest.mark.parametrize("create_headers", [create_free_headers, create_expired_headers])
async def test_the_advice_requires_pro(client, session, create_headers):
    response = await client.get(PATH, headers=await create_headers(session))

    assert (response.status_code, response.json()["code"]) == (403, "pro_required")


async def test_the_advice_requires_sign_in(client):
    assert (await client.get(PATH)).status_code == 401
