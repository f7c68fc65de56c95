from urllib.parse import parse_qs

import jwt
import pytest

from deckhand.billing.play_store import OAUTH_SCOPE, OAUTH_TOKEN_URL
from tests.auth.factories import get_refusal
from tests.billing.stores import ACKNOWLEDGE_PATH, PLAY_STORE_PATH, build_play_purchase, post_claim

UNACKNOWLEDGED = {"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING"}


@pytest.fixture
def claim_with(client, http_stub, account, headers):
    async def claim(**purchase_values):
        http_stub.add_json(PLAY_STORE_PATH, build_play_purchase(account.id, **purchase_values))
        http_stub.add_json(ACKNOWLEDGE_PATH, {})
        return await post_claim(client, headers, account.id, store="play_store")

    return claim


@pytest.mark.parametrize(
    ("state", "expected_status"),
    [
        ("ACTIVE", "active"),
        ("CANCELED", "active"),
        ("IN_GRACE_PERIOD", "grace"),
        ("ON_HOLD", "expired"),
        ("PAUSED", "expired"),
        ("EXPIRED", "expired"),
    ],
)
async def test_subscription_state_sets_the_entitlement_status(claim_with, state, expected_status):
    assert (await claim_with(state=state)).json()["status"] == expected_status


async def test_pending_payment_grants_nothing(claim_with):
    assert get_refusal(await claim_with(state="PENDING")) == (409, "purchase_pending")


async def test_new_purchase_is_acknowledged(claim_with, http_stub):
    await claim_with(**UNACKNOWLEDGED)

    assert http_stub.count_requests(ACKNOWLEDGE_PATH) == 1


async def test_test_purchase_is_rejected_and_not_acknowledged(claim_with, http_stub):
    response = await claim_with(testPurchase={}, **UNACKNOWLEDGED)

    assert get_refusal(response) == (400, "purchase_sandbox")
    assert http_stub.count_requests(ACKNOWLEDGE_PATH) == 0


async def test_access_token_is_obtained_with_a_signed_assertion(
    claim_with, http_stub, play_store_key
):
    await claim_with()

    token_request, purchase_request = http_stub.requests
    assertion = parse_qs(token_request.content.decode())["assertion"][0]
    claims = jwt.decode(
        assertion,
        jwt.Key.load(play_store_key.public_key(), "RS256"),
        ["RS256"],
        audience=OAUTH_TOKEN_URL,
    )
    assert (claims["iss"], claims["scope"]) == ("api@example.com", OAUTH_SCOPE)
    assert purchase_request.headers["Authorization"] == "Bearer oauth-token"


async def test_access_token_is_reused(claim_with, http_stub):
    await claim_with()
    await claim_with()

    assert http_stub.count_requests("/token") == 1


async def test_unknown_purchase_token_is_rejected(client, account, headers):
    response = await post_claim(client, headers, account.id, store="play_store")

    assert get_refusal(response) == (400, "purchase_invalid")
