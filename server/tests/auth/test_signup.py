import asyncio

import pytest
from sqlalchemy import select

from deckhand.auth.models import Account, LoginSession
from tests.auth.factories import PASSWORD, build_headers, get_refusal, post_login


async def post_signup(client, email="ada@example.com", password=PASSWORD):
    return await client.post("/auth/signup", json={"email": email, "password": password})


async def test_signup_token_identifies_a_free_account(client):
    token = (await post_signup(client)).json()["token"]

    account = (await client.get("/me", headers=build_headers(token))).json()

    assert (account["email"], account["entitlement"]) == ("ada@example.com", None)


async def test_password_and_token_are_stored_only_as_hashes(client, session):
    token = (await post_signup(client)).json()["token"]

    assert (await session.scalar(select(Account.password_hash))).startswith("$2b$")
    assert token.encode() not in await session.scalar(select(LoginSession.token_hash))


async def test_email_is_trimmed_and_case_insensitive(client):
    await post_signup(client, "  Ada@Example.COM ")

    assert get_refusal(await post_signup(client, "ada@example.com")) == (409, "email_taken")


async def test_concurrent_signups_create_one_account(client):
    responses = await asyncio.gather(post_signup(client), post_signup(client))

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_password_over_72_bytes_names_the_limit(client):
    response = await post_signup(client, password="🐷" * 19)

    assert response.status_code == 422
    assert "72 bytes" in response.json()["message"]


@pytest.mark.parametrize("password", ["x" * 72, "🐷" * 18, " spaced out ", "nul\0inside"])
async def test_unusual_password_logs_in(client, password):
    await post_signup(client, password=password)

    assert (await post_login(client, "ada@example.com", password)).status_code == 200


async def test_composed_and_decomposed_accents_are_the_same_password(client):
    await post_signup(client, password="caf\u00e9 au lait")

    assert (await post_login(client, "ada@example.com", "cafe\u0301 au lait")).status_code == 200


@pytest.mark.parametrize(
    "email", ["", "ada", "a\0@example.com", "a@example.com\r\nBcc: b@example.com", "a" * 5000]
)
async def test_malformed_email_is_rejected(client, email):
    assert get_refusal(await post_signup(client, email)) == (422, "invalid_request")


@pytest.mark.parametrize("password_json", ['"short"', r'"lone \ud800 surrogate"'])
async def test_unusable_password_is_rejected(client, password_json):
    response = await client.post(
        "/auth/signup",
        content=f'{{"email": "ada@example.com", "password": {password_json}}}',
        headers={"Content-Type": "application/json"},
    )

    assert get_refusal(response) == (422, "invalid_request")
