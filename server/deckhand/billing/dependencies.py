from typing import Annotated

from fastapi import Depends

from deckhand.auth.dependencies import CurrentAccount
from deckhand.auth.models import Account
from deckhand.billing.entitlements import is_pro_account
from deckhand.dependencies import DatabaseSession
from deckhand.errors import ApiError


async def get_pro_account(session: DatabaseSession, account: CurrentAccount) -> Account:
    if not await is_pro_account(session, account_id=account.id):
        raise ApiError(403, "pro_required", "This route requires an active Pro subscription.")
    # Returns the connection to the pool: Pro routes then wait for the game API, which can be slow.
    await session.commit()
    return account


ProAccount = Annotated[Account, Depends(get_pro_account)]
