import pytest

from deckhand.billing.dependencies import ProAccount
from tests.auth.factories import (
    create_free_headers,
    create_installation_headers,
    create_session_headers,
    create_test_account,
)
from tests.billing.factories import create_expired_headers, create_pro_headers, create_subscription


@pytest.fixture(autouse=True)
def add_pro_route(app):
    @app.get("/pro-only")
    async def get_email(account: ProAccount):
        return account.email


@pytest.mark.parametrize("status", ["active", "grace"])
async def test_active_and_grace_are_pro(client, session, status):
    headers = await create_pro_headers(session, status=status)

    assert (await client.get("/pro-only", headers=headers)).status_code == 200


@pytest.mark.parametrize("create_headers", [create_free_headers, create_expired_headers])
async def test_free_and_expired_accounts_get_403(client, session, create_headers):
    response = await client.get("/pro-only", headers=await create_headers(session))

    assert (response.status_code, response.json()["code"]) == (403, "pro_required")


async def test_installation_must_sign_in_for_a_pro_route(client, session):
    response = await client.get("/pro-only", headers=await create_installation_headers(session))

    assert (response.status_code, response.json()["code"]) == (401, "sign_in_required")


async def test_active_subscription_lapses_at_its_expiry_without_a_recheck(client, session):
    headers = await create_pro_headers(session, status="active", days_left=-1)

    entitlement = (await client.get("/me", headers=headers)).json()["entitlement"]

    assert (entitlement["pro"], entitlement["status"]) == (False, "expired")


async def test_refunded_subscription_does_not_hide_a_shorter_active_one(client, session):
    account = await create_test_account(session)
    await create_subscription(session, account, status="expired", days_left=300)
    await create_subscription(session, account, store="play_store", days_left=5)

    response = await client.get("/me", headers=await create_session_headers(session, account))

    assert response.json()["entitlement"]["store"] == "play_store"
