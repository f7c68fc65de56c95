"""Password reset by a single-use code."""

import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.auth.accounts import find_account
from deckhand.auth.hashing import hash_password, verify_password
from deckhand.auth.login_sessions import revoke_account_sessions
from deckhand.auth.models import Account, PasswordReset
from deckhand.auth.schemas import RESET_CODE_LENGTH

RESET_CODE_LIFETIME = timedelta(minutes=15)
MAX_RESET_ATTEMPTS = 5


async def create_reset_code(session: AsyncSession, *, email: str) -> str | None:
    """Replace the account's code and return it; return None if `email` has no account."""
    code = "".join(secrets.choice("0123456789") for _ in range(RESET_CODE_LENGTH))
    # Hashed before the lookup, so that both outcomes take equally long.
    values = {
        "code_hash": await hash_password(code),
        "attempt_count": 0,
        "expires_at": datetime.now(UTC) + RESET_CODE_LIFETIME,
    }
    account = await find_account(session, email=email)
    if account is None:
        return None
    await session.execute(
        insert(PasswordReset)
        .values(account_id=account.id, **values)
        .on_conflict_do_update(index_elements=[PasswordReset.account_id], set_=values)
    )
    return code


async def redeem_reset_code(
    session: AsyncSession, *, email: str, code: str, new_password: str
) -> Account | None:
    """Set the password and revoke all sessions. A wrong `code` counts an attempt, giving None."""
    reset = await session.scalar(
        select(PasswordReset)
        .join(Account)
        .where(
            Account.email == email,
            PasswordReset.expires_at > datetime.now(UTC),
            PasswordReset.attempt_count < MAX_RESET_ATTEMPTS,
        )
        .with_for_update(of=PasswordReset)
    )
    is_valid = await verify_password(code, reset.code_hash if reset else None)
    if reset is None:
        return None
    if not is_valid:
        reset.attempt_count += 1
        return None
    account = await session.get_one(Account, reset.account_id)
    account.password_hash = await hash_password(new_password)
    await session.delete(reset)
    await revoke_account_sessions(session, account_id=account.id)
    return account
