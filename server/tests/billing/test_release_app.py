"""`deckhand.main:app` has none of the dev stack's stand-ins."""

from deckhand import main
from deckhand.billing.store_verifier import StoreVerifier
from dev.fake_purchases import build_fake_claim
from dev.logins import STATUS_BY_TEST_EMAIL, TEST_PASSWORD, create_test_logins
from tests.auth.factories import build_headers, get_refusal, post_login


def test_release_app_verifies_with_the_stores():
    assert type(main.app.state.purchase_verifier) is StoreVerifier


async def test_fake_purchase_is_rejected(client, account, headers):
    body = build_fake_claim(account.id).model_dump(mode="json")

    response = await client.post("/billing/purchases", json=body, headers=headers)

    assert get_refusal(response) == (400, "purchase_invalid")


async def test_startup_creates_no_test_login(app, client, monkeypatch):
    monkeypatch.setattr(main, "configure_logging", lambda: None)

    async with app.router.lifespan_context(app):
        for email in STATUS_BY_TEST_EMAIL:
            assert (await post_login(client, email, TEST_PASSWORD)).status_code == 401


async def test_dev_logins_can_be_created_twice(client, resources):
    await create_test_logins(resources)
    await create_test_logins(resources)

    token = (await post_login(client, "pro@example.com", TEST_PASSWORD)).json()["token"]

    assert (await client.get("/me", headers=build_headers(token))).json()["entitlement"]["pro"]
