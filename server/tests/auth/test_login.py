from datetime import UTC, datetime, timedelta

import time_machine
from sqlalchemy import func, select

from deckhand.auth.login_sessions import SESSION_LIFETIME
from deckhand.auth.models import LoginSession
from deckhand.auth.rate_limits import LOGIN_LIMIT_PER_EMAIL
from deckhand.auth.settings import load_auth_settings
from deckhand.auth.tasks import delete_expired_credentials
from tests.auth.factories import (
    build_headers,
    create_free_headers,
    create_session_headers,
    create_test_account,
    get_refusal,
    post_login,
)


def advance_clock(duration):
    return time_machine.travel(datetime.now(UTC) + duration)


async def test_login_token_identifies_the_account(client, session):
    account = await create_test_account(session)

    token = (await post_login(client, account.email)).json()["token"]

    assert (await client.get("/me", headers=build_headers(token))).json()["id"] == str(account.id)


async def test_wrong_password_and_unknown_email_get_the_same_response(client, session):
    account = await create_test_account(session)

    wrong_password = await post_login(client, account.email, "wrong password")
    unknown_email = await post_login(client, "nobody@example.com")

    assert get_refusal(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.content == wrong_password.content


async def test_logout_revokes_only_its_own_session(client, session):
    account = await create_test_account(session)
    phone_headers = await create_session_headers(session, account)
    tablet_headers = await create_session_headers(session, account)

    await client.post("/auth/logout", headers=phone_headers)

    assert (await client.get("/me", headers=phone_headers)).status_code == 401
    assert (await client.get("/me", headers=tablet_headers)).status_code == 200


async def test_unused_session_expires(client, session):
    headers = await create_free_headers(session)

    with advance_clock(SESSION_LIFETIME):
        assert get_refusal(await client.get("/me", headers=headers)) == (401, "sign_in_required")


async def test_use_extends_a_session(client, session):
    headers = await create_free_headers(session)
    with advance_clock(timedelta(days=60)):
        await client.get("/me", headers=headers)

    with advance_clock(SESSION_LIFETIME):
        assert (await client.get("/me", headers=headers)).status_code == 200


async def test_pruning_deletes_only_expired_sessions(resources, session):
    await create_free_headers(session)

    with advance_clock(SESSION_LIFETIME):
        await create_free_headers(session)
        await delete_expired_credentials(resources)

    assert await session.scalar(select(func.count()).select_from(LoginSession)) == 1


async def test_repeated_logins_for_one_email_are_limited(client, session):
    account = await create_test_account(session)
    for _ in range(LOGIN_LIMIT_PER_EMAIL.amount):
        await post_login(client, account.email, "wrong password")

    assert get_refusal(await post_login(client, account.email)) == (429, "rate_limited")


async def test_address_limit_counts_each_route_separately(client, resources):
    resources.get_singleton(load_auth_settings).auth_requests_per_hour = 1
    await client.post("/auth/installations")

    assert (await client.post("/auth/installations")).status_code == 429
    assert (await client.post("/auth/logout")).status_code == 204
