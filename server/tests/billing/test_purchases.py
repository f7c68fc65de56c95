import uuid

import pytest

from tests.auth.factories import (
    create_free_headers,
    create_session_headers,
    create_test_account,
    get_refusal,
)
from tests.billing.stores import APP_STORE_PATH, build_app_store_statuses, post_claim

IN_USE = (409, "purchase_in_use")


@pytest.fixture(autouse=True)
def add_purchase(http_stub, account):
    http_stub.add_json(APP_STORE_PATH, build_app_store_statuses(account.id))


async def get_entitlement(client, headers):
    return (await client.get("/me", headers=headers)).json()["entitlement"]


async def test_verified_purchase_makes_only_its_account_pro(client, session, account, headers):
    await post_claim(client, headers, account.id)

    assert (await get_entitlement(client, headers))["pro"]
    assert await get_entitlement(client, await create_free_headers(session)) is None


async def test_repeated_claim_returns_the_same_entitlement(client, account, headers):
    first_response = await post_claim(client, headers, account.id)

    assert (await post_claim(client, headers, account.id)).json() == first_response.json()


async def test_purchase_replayed_on_a_second_account_is_refused(client, session, account, headers):
    await post_claim(client, headers, account.id)
    second_headers = await create_free_headers(session)

    assert get_refusal(await post_claim(client, second_headers, account.id)) == IN_USE
    assert await get_entitlement(client, second_headers) is None


async def test_second_account_cannot_claim_before_the_buyer(client, session, account):
    response = await post_claim(client, await create_free_headers(session), account.id)

    assert get_refusal(response) == IN_USE


async def test_purchase_of_a_deleted_account_moves_to_one_new_account(
    client, session, account, headers
):
    await post_claim(client, headers, account.id)
    await client.delete("/me", headers=headers)

    first_response = await post_claim(client, await create_free_headers(session), account.id)
    second_response = await post_claim(client, await create_free_headers(session), account.id)

    assert first_response.json()["pro"]
    assert get_refusal(second_response) == IN_USE


async def test_resubscribing_from_another_account_moves_the_subscription(
    client, session, http_stub, account, headers
):
    await post_claim(client, headers, account.id)
    new_account = await create_test_account(session)
    http_stub.add_json(APP_STORE_PATH, build_app_store_statuses(new_account.id))

    new_headers = await create_session_headers(session, new_account)
    assert (await post_claim(client, new_headers, new_account.id)).json()["pro"]
    assert await get_entitlement(client, headers) is None


async def test_account_token_must_match_the_stores_record(client, headers):
    assert get_refusal(await post_claim(client, headers, uuid.uuid4())) == (400, "purchase_invalid")


async def test_other_product_is_rejected(client, http_stub, account, headers):
    statuses = build_app_store_statuses(account.id, transaction={"productId": "stickers"})
    http_stub.add_json(APP_STORE_PATH, statuses)

    assert get_refusal(await post_claim(client, headers, account.id)) == (400, "purchase_invalid")


@pytest.mark.parametrize("store", ["app_store", "play_store"])
async def test_purchase_is_refused_without_store_credentials(
    client, account, headers, billing_settings, store
):
    billing_settings.app_store_key_file = None
    billing_settings.play_store_service_account_file = None

    response = await post_claim(client, headers, account.id, store=store)

    assert get_refusal(response) == (503, "store_not_configured")


@pytest.mark.parametrize("purchase_id", ["", "..", "1/../2", "1?status=1", "1\n", "1" * 1025])
async def test_malformed_purchase_id_causes_no_store_request(
    client, http_stub, account, headers, purchase_id
):
    body = {"store": "app_store", "purchaseId": purchase_id, "accountToken": str(account.id)}

    response = await client.post("/billing/purchases", json=body, headers=headers)

    assert (response.status_code, http_stub.requests) == (422, [])
