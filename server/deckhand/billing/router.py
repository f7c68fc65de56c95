from fastapi import APIRouter, Request
from limits import parse

from deckhand.auth.dependencies import CurrentAccount
from deckhand.billing.entitlements import find_entitlement
from deckhand.billing.purchases import claim_purchase
from deckhand.billing.schemas import Entitlement, PurchaseClaim
from deckhand.billing.verifier import PurchaseVerifier
from deckhand.dependencies import AppResources, DatabaseSession
from deckhand.rate_limits import enforce_rate_limit

PURCHASE_LIMIT_PER_ACCOUNT = parse("30/hour")

router = APIRouter(prefix="/billing", tags=["billing"])


@router.post("/purchases")
async def submit_purchase(
    claim: PurchaseClaim,
    request: Request,
    account: CurrentAccount,
    session: DatabaseSession,
    resources: AppResources,
) -> Entitlement | None:
    """Verify a new or restored purchase with its store and return the account's entitlement."""
    await enforce_rate_limit(
        resources, limit=PURCHASE_LIMIT_PER_ACCOUNT, name="purchases", key=str(account.id)
    )
    verifier: PurchaseVerifier = request.app.state.purchase_verifier
    await claim_purchase(session, verifier, account=account, claim=claim)
    return await find_entitlement(session, account_id=account.id)
