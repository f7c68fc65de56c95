from datetime import datetime

import httpx
import jwt
import pytest

from tests.auth.factories import get_refusal
from tests.billing.stores import (
    APP_STORE_PATH,
    build_app_store_statuses,
    get_time_in,
    post_claim,
    to_milliseconds,
)


@pytest.fixture
def claim_with(client, http_stub, account, headers):
    async def claim(**status_values):
        http_stub.add_json(APP_STORE_PATH, build_app_store_statuses(account.id, **status_values))
        return await post_claim(client, headers, account.id)

    return claim


def add_sandbox_purchase(http_stub, account, *, production_status=404):
    body = build_app_store_statuses(account.id, transaction={"environment": "Sandbox"})
    http_stub.add_handler(
        APP_STORE_PATH,
        lambda request: (
            httpx.Response(200, json=body)
            if "sandbox" in request.url.host
            else httpx.Response(production_status)
        ),
    )


@pytest.mark.parametrize(
    ("code", "expected_status"), [(1, "active"), (2, "expired"), (3, "expired"), (5, "expired")]
)
async def test_status_code_sets_the_entitlement_status(claim_with, code, expected_status):
    assert (await claim_with(status=code)).json()["status"] == expected_status


async def test_grace_lasts_until_the_grace_period_ends(claim_with):
    grace_end = get_time_in(days=5)
    renewal = {"gracePeriodExpiresDate": to_milliseconds(grace_end)}

    entitlement = (await claim_with(status=4, days_left=-1, renewal=renewal)).json()

    assert (entitlement["status"], entitlement["pro"]) == ("grace", True)
    assert datetime.fromisoformat(entitlement["expiresAt"]) == grace_end


async def test_cancelled_subscription_is_pro_without_renewal(claim_with):
    entitlement = (await claim_with(renewal={"autoRenewStatus": 0})).json()

    assert (entitlement["pro"], entitlement["willRenew"]) == (True, False)


async def test_request_is_signed_with_the_configured_key(claim_with, http_stub, app_store_key):
    await claim_with()

    token = http_stub.requests[0].headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(
        token,
        jwt.Key.load(app_store_key.public_key(), "ES256"),
        ["ES256"],
        audience="appstoreconnect-v1",
    )
    assert (claims["iss"], claims["bid"]) == ("issuer-id", "app.deckhand")
    assert jwt.get_unverified_header(token)["kid"] == "KEY123"


async def test_sandbox_purchase_is_rejected_by_default(client, http_stub, account, headers):
    add_sandbox_purchase(http_stub, account)

    assert get_refusal(await post_claim(client, headers, account.id)) == (400, "purchase_invalid")


@pytest.mark.parametrize("production_status", [401, 404])
async def test_sandbox_purchase_is_accepted_when_allowed(
    client, http_stub, account, headers, billing_settings, production_status
):
    billing_settings.store_allow_sandbox = True
    add_sandbox_purchase(http_stub, account, production_status=production_status)

    assert (await post_claim(client, headers, account.id)).json()["pro"]


@pytest.mark.parametrize("status_code", [401, 429, 500])
async def test_store_failure_gives_503(client, http_stub, account, headers, status_code):
    http_stub.add_json(APP_STORE_PATH, {}, status_code=status_code)

    assert get_refusal(await post_claim(client, headers, account.id)) == (503, "store_unavailable")
