import pytest

from deckhand.cards.deck_rules import build_deck_key
from tests.auth.factories import create_free_headers
from tests.billing.factories import create_expired_headers, create_pro_headers
from tests.builder.factories import ALL_CARD_IDS
from tests.game_api.factories import make_player
from tests.meta.factories import publish_snapshot
from tests.war_decks.factories import BLOCKING_DECK, GIANT_DECK, RAM_DECK

PATH = "/players/2PP/war-decks"


@pytest.fixture
async def pro_headers(resources, session, http_stub, snapshot):
    await publish_snapshot(resources, snapshot)
    http_stub.add_json("/players/#2PP", make_player(cards=ALL_CARD_IDS, level=14))
    return await create_pro_headers(session)


async def test_the_plan_follows_locks_and_exclusions(client, pro_headers):
    params = {"lockedDeckKeys": build_deck_key(GIANT_DECK), "excludedCardIds": RAM_DECK}

    decks = (await client.get(PATH, params=params, headers=pro_headers)).json()["decks"]

    card_ids = {card["cardId"] for deck in decks for card in deck["cards"]}
    assert len(card_ids - set(RAM_DECK)) == 32
    assert [deck["deckKey"] for deck in decks if deck["isLocked"]] == [build_deck_key(GIANT_DECK)]


@pytest.mark.parametrize(
    ("params", "code"),
    [
        ({"lockedDeckKeys": [build_deck_key(BLOCKING_DECK)] * 2}, "invalid_locked_deck"),
        ({"lockedDeckKeys": [build_deck_key(BLOCKING_DECK)] * 5}, "invalid_request"),
        ({"lockedDeckKeys": "1-2-3"}, "invalid_request"),
        ({"excludedCardIds": 10**30}, "invalid_request"),
    ],
)
async def test_an_invalid_query_is_rejected(client, pro_headers, params, code):
    response = await client.get(PATH, params=params, headers=pro_headers)

    assert (response.status_code, response.json()["code"]) == (422, code)


@pytest.mark.parametrize("create_headers", [create_free_headers, create_expired_headers])
async def test_the_plan_requires_pro(client, session, create_headers):
    response = await client.get(PATH, headers=await create_headers(session))

    assert (response.status_code, response.json()["code"]) == (403, "pro_required")


async def test_the_plan_requires_sign_in(client):
    assert (await client.get(PATH)).status_code == 401
