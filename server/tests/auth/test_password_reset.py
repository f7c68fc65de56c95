"""Runs against a real SMTP server on a loopback port."""

import logging
import re
from datetime import UTC, datetime

import pytest
import time_machine

from deckhand.auth.password_reset import MAX_RESET_ATTEMPTS, RESET_CODE_LIFETIME
from deckhand.auth.rate_limits import RESET_CODE_LIMIT_PER_EMAIL
from deckhand.auth.settings import load_auth_settings
from dev.mail_sink import LOOPBACK_ADDRESS, start_mail_sink
from tests.auth.factories import (
    create_session_headers,
    create_test_account,
    get_refusal,
    post_login,
)

EMAIL = "ada@example.com"
NEW_PASSWORD = "a new password"
REJECTED = (400, "invalid_reset_code")


@pytest.fixture
def mails():
    return []


@pytest.fixture(autouse=True)
async def smtp_server(resources, mails):
    async with await start_mail_sink(port=0, on_mail=mails.append) as server:
        settings = resources.get_singleton(load_auth_settings)
        settings.smtp_host = LOOPBACK_ADDRESS
        settings.smtp_port = server.sockets[0].getsockname()[1]
        settings.smtp_security = "none"
        settings.smtp_username = None
        settings.mail_sender = "Deckhand <deckhand@example.com>"
        yield server


@pytest.fixture(autouse=True)
async def account(session):
    return await create_test_account(session, email=EMAIL)


@pytest.fixture
async def code(client, mails):
    await post_code_request(client)
    return re.search(r"\d{6}", mails[-1].get_content())[0]


async def post_code_request(client, email=EMAIL):
    return await client.post("/auth/reset-code", json={"email": email})


async def post_reset(client, code, email=EMAIL):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return await client.post("/auth/reset-password", json=body)


async def test_mailed_code_replaces_the_password(client, code, mails):
    await post_reset(client, code)

    assert mails[0]["To"] == EMAIL
    assert (await post_login(client, EMAIL, NEW_PASSWORD)).status_code == 200
    assert (await post_login(client, EMAIL)).status_code == 401


async def test_code_is_accepted_with_spaces(client, code):
    assert (await post_reset(client, f" {code[:3]} {code[3:]}\n")).status_code == 200


async def test_reset_ends_other_sessions(client, session, account, code):
    headers = await create_session_headers(session, account)

    await post_reset(client, code)

    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_code_works_once(client, code):
    await post_reset(client, code)

    assert get_refusal(await post_reset(client, code)) == REJECTED


async def test_code_expires(client, code):
    with time_machine.travel(datetime.now(UTC) + RESET_CODE_LIFETIME):
        assert get_refusal(await post_reset(client, code)) == REJECTED


async def test_wrong_attempts_invalidate_the_code(client, code):
    wrong_code = "000001" if code == "000000" else "000000"
    for _ in range(MAX_RESET_ATTEMPTS):
        await post_reset(client, wrong_code)

    assert get_refusal(await post_reset(client, code)) == REJECTED


async def test_code_does_not_reset_another_account(client, session, code):
    other_account = await create_test_account(session)

    assert get_refusal(await post_reset(client, code, other_account.email)) == REJECTED


async def test_unknown_email_gets_the_same_response_and_no_mail(client, mails):
    response = await post_code_request(client, "nobody@example.com")

    assert (response.status_code, mails) == (204, [])


async def test_smtp_outage_does_not_reveal_the_account(client, smtp_server):
    smtp_server.close()

    assert (await post_code_request(client)).status_code == 204


async def test_code_requests_for_one_email_are_limited(client):
    for _ in range(RESET_CODE_LIMIT_PER_EMAIL.amount):
        await post_code_request(client)

    assert get_refusal(await post_code_request(client)) == (429, "rate_limited")


async def test_missing_mail_settings_give_503(client, resources):
    resources.get_singleton(load_auth_settings).smtp_host = None

    assert get_refusal(await post_code_request(client)) == (503, "mail_not_configured")


async def test_logs_hold_no_code_password_or_token(client, mails, caplog, capsys):
    caplog.set_level(logging.INFO, logger="deckhand")
    await post_code_request(client)
    code = re.search(r"\d{6}", mails[-1].get_content())[0]

    token = (await post_reset(client, code)).json()["token"]

    logged_text = caplog.text + "".join(capsys.readouterr())
    assert [secret for secret in (code, NEW_PASSWORD, token) if secret in logged_text] == []
