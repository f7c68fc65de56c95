"""Bearer tokens of signed-in users. Only their hashes are stored."""

import uuid
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.auth.hashing import create_token, hash_token
from deckhand.auth.models import Account, LoginSession

SESSION_LIFETIME = timedelta(days=90)


async def create_login_session(session: AsyncSession, *, account_id: uuid.UUID) -> str:
    """Return the new session's bearer token."""
    token = create_token()
    expires_at = datetime.now(UTC) + SESSION_LIFETIME
    session.add(
        LoginSession(token_hash=hash_token(token), account_id=account_id, expires_at=expires_at)
    )
    return token


async def find_session_account(session: AsyncSession, *, token: str) -> Account | None:
    return await session.scalar(
        select(Account)
        .join(LoginSession)
        .where(
            LoginSession.token_hash == hash_token(token),
            LoginSession.expires_at > datetime.now(UTC),
        )
    )


async def extend_login_session(session: AsyncSession, *, token: str) -> None:
    """Restart the lifetime of the session with `token`, at most once a day."""
    now = datetime.now(UTC)
    await session.execute(
        update(LoginSession)
        .where(
            LoginSession.token_hash == hash_token(token),
            LoginSession.expires_at.between(now, now + SESSION_LIFETIME - timedelta(days=1)),
        )
        .values(expires_at=now + SESSION_LIFETIME)
    )


async def revoke_login_session(session: AsyncSession, *, token: str) -> None:
    await session.execute(delete(LoginSession).where(LoginSession.token_hash == hash_token(token)))


async def revoke_account_sessions(session: AsyncSession, *, account_id: uuid.UUID) -> None:
    await session.execute(delete(LoginSession).where(LoginSession.account_id == account_id))
