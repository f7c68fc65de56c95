"""Each factory commits, so that the next request sees its rows."""

import uuid

import bcrypt

from deckhand.auth.accounts import create_account
from deckhand.auth.login_sessions import create_login_session
from deckhand.auth.owners import create_installation

PASSWORD = "correct horse"
PASSWORD_HASH = bcrypt.hashpw(PASSWORD.encode(), bcrypt.gensalt(rounds=4)).decode()


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


async def create_test_account(session, *, email=None):
    email = email or f"{uuid.uuid4().hex}@example.com"
    account = await create_account(session, email=email, password_hash=PASSWORD_HASH)
    await session.commit()
    return account


async def create_session_headers(session, account):
    token = await create_login_session(session, account_id=account.id)
    await session.commit()
    return build_headers(token)


async def create_free_headers(session):
    return await create_session_headers(session, await create_test_account(session))


async def create_installation_headers(session):
    token = await create_installation(session)
    await session.commit()
    return build_headers(token)


async def post_login(client, email, password=PASSWORD, *, headers=None):
    body = {"email": email, "password": password}
    return await client.post("/auth/login", json=body, headers=headers)


def get_refusal(response):
    return response.status_code, response.json()["code"]
