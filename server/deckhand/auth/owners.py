"""Who owns a record: an installation, or the account that adopted it."""

import uuid

from sqlalchemy import ColumnElement, SQLColumnExpression, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.auth.hashing import create_token, hash_token
from deckhand.auth.models import Account, Owner


async def create_installation(session: AsyncSession) -> str:
    """Return the new installation's bearer token."""
    token = create_token()
    session.add(Owner(installation_token_hash=hash_token(token)))
    return token


async def find_installation(session: AsyncSession, *, token: str) -> Owner | None:
    return await session.scalar(
        select(Owner).where(Owner.installation_token_hash == hash_token(token))
    )


async def adopt_installation(session: AsyncSession, *, token: str, account_id: uuid.UUID) -> None:
    """Move the records of the installation with `token`, if any, and revoke that token."""
    await session.execute(
        update(Owner)
        .where(Owner.installation_token_hash == hash_token(token))
        .values(account_id=account_id, installation_token_hash=None)
    )


def is_owned_by(
    owner_id_column: SQLColumnExpression[uuid.UUID], owner: Owner
) -> ColumnElement[bool]:
    """Return the filter for `owner`'s records, including those of adopted installations."""
    if owner.account_id is None:
        return owner_id_column == owner.id
    return owner_id_column.in_(select(Owner.id).where(Owner.account_id == owner.account_id))


async def delete_owner(session: AsyncSession, owner: Owner) -> None:
    """Delete the account or installation; foreign keys cascade to all of its records."""
    if owner.account_id is None:
        await session.execute(delete(Owner).where(Owner.id == owner.id))
    else:
        await session.execute(delete(Account).where(Account.id == owner.account_id))
