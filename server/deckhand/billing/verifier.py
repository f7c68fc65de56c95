"""The interface between the billing rules and the stores."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from deckhand.billing.schemas import EntitlementStatus, Store
from deckhand.errors import ApiError


@dataclass(frozen=True, kw_only=True)
class VerifiedPurchase:
    """A subscription's current state, as reported by its store."""

    store: Store
    purchase_id: str
    product_id: str
    account_token: str | None
    status: EntitlementStatus
    expires_at: datetime
    will_renew: bool
    is_sandbox: bool
    needs_acknowledgement: bool = False


class PurchaseVerifier(Protocol):
    """Both methods raise `ApiError` if the store rejects the purchase or is unavailable."""

    async def verify_purchase(self, store: Store, purchase_id: str) -> VerifiedPurchase: ...

    async def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None: ...


class InvalidPurchaseError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(400, "purchase_invalid", message)


class PendingPurchaseError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "purchase_pending", "The store has not received the payment yet.")
