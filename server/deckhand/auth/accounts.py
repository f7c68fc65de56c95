"""Creates accounts and checks their credentials."""

import uuid

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.auth.hashing import verify_password
from deckhand.auth.models import Account, Owner
from deckhand.errors import ApiError


async def create_account(session: AsyncSession, *, email: str, password_hash: str) -> Account:
    account = await session.scalar(
        insert(Account)
        .values(id=uuid.uuid4(), email=email, password_hash=password_hash)
        .on_conflict_do_nothing(index_elements=[Account.email])
        .returning(Account)
    )
    if account is None:
        raise ApiError(409, "email_taken", "An account with this email already exists.")
    await session.execute(insert(Owner).values(id=account.id, account_id=account.id))
    return account


async def find_account(session: AsyncSession, *, email: str) -> Account | None:
    return await session.scalar(select(Account).where(Account.email == email))


async def authenticate_account(session: AsyncSession, *, email: str, password: str) -> Account:
    account = await find_account(session, email=email)
    is_valid = await verify_password(password, account.password_hash if account else None)
    if account is None or not is_valid:
        raise ApiError(401, "invalid_credentials", "The email or password is incorrect.")
    return account
