"""Uses the `owners` rows themselves as the owned records."""

import pytest
from sqlalchemy import select

from deckhand.auth.dependencies import CurrentOwner
from deckhand.auth.models import Owner
from deckhand.auth.owners import is_owned_by
from deckhand.dependencies import DatabaseSession
from tests.auth.factories import (
    build_headers,
    create_free_headers,
    create_installation_headers,
    create_test_account,
    get_refusal,
    post_login,
)


@pytest.fixture(autouse=True)
def add_records_route(app):
    @app.get("/records")
    async def list_records(session: DatabaseSession, owner: CurrentOwner):
        return list(await session.scalars(select(Owner.id).where(is_owned_by(Owner.id, owner))))


async def get_record_ids(client, headers):
    return set((await client.get("/records", headers=headers)).json())


async def log_in_from(client, session, headers):
    account = await create_test_account(session)
    response = await post_login(client, account.email, headers=headers)
    return build_headers(response.json()["token"])


async def test_request_without_a_token_has_no_owner(client):
    assert get_refusal(await client.get("/records")) == (401, "invalid_token")


async def test_installation_records_move_to_the_account_at_signup(client):
    headers = build_headers((await client.post("/auth/installations")).json()["token"])
    installation_ids = await get_record_ids(client, headers)

    body = {"email": "ada@example.com", "password": "correct horse"}
    token = (await client.post("/auth/signup", json=body, headers=headers)).json()["token"]

    assert len(installation_ids) == 1
    assert installation_ids < await get_record_ids(client, build_headers(token))


async def test_login_revokes_the_installation_token(client, session):
    headers = await create_installation_headers(session)

    await log_in_from(client, session, headers)

    assert get_refusal(await client.get("/records", headers=headers)) == (401, "invalid_token")


async def test_login_with_another_accounts_token_moves_nothing(client, session):
    first_headers = await create_free_headers(session)

    second_headers = await log_in_from(client, session, first_headers)

    first_ids = await get_record_ids(client, first_headers)
    assert first_ids.isdisjoint(await get_record_ids(client, second_headers))


@pytest.mark.parametrize("create_headers", [create_free_headers, create_installation_headers])
async def test_one_owner_cannot_read_anothers_records(client, session, create_headers):
    first_headers, second_headers = await create_headers(session), await create_headers(session)

    first_ids = await get_record_ids(client, first_headers)

    assert first_ids.isdisjoint(await get_record_ids(client, second_headers))
