from fastapi import APIRouter

from deckhand.account.schemas import AccountDetails
from deckhand.auth.dependencies import BearerToken, CurrentAccount, CurrentOwner
from deckhand.auth.login_sessions import extend_login_session
from deckhand.auth.owners import delete_owner
from deckhand.billing.entitlements import find_entitlement
from deckhand.dependencies import DatabaseSession

router = APIRouter(tags=["account"])


@router.get("/me")
async def get_account(
    session: DatabaseSession, account: CurrentAccount, token: BearerToken
) -> AccountDetails:
    """Return the account. The app calls this at each start, which also extends its session."""
    if token:
        await extend_login_session(session, token=token)
    entitlement = await find_entitlement(session, account_id=account.id)
    return AccountDetails(id=account.id, email=account.email, entitlement=entitlement)


@router.delete("/me", status_code=204)
async def delete_user_data(session: DatabaseSession, owner: CurrentOwner) -> None:
    """Delete the account or installation with all of its records."""
    await delete_owner(session, owner)
