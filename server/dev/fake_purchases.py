"""Accepts the purchases of the app's `FakeBilling`, whose ids spell out the store's answer."""

import re
import uuid
from datetime import UTC, datetime, timedelta
from typing import cast

from deckhand.billing.schemas import EntitlementStatus, ProPlan, PurchaseClaim, Store
from deckhand.billing.verifier import InvalidPurchaseError, VerifiedPurchase

PURCHASE_ID_PATTERN = re.compile(
    r"fake\.(?P<status>active|grace|expired)\.(?P<plan>\w+)\.(?P<account_token>[\w-]+)"
)


def build_fake_claim(
    account_id: uuid.UUID, *, status: EntitlementStatus = "active", plan: ProPlan = "pro_yearly"
) -> PurchaseClaim:
    purchase_id = f"fake.{status}.{plan}.{account_id}"
    return PurchaseClaim(store="app_store", purchase_id=purchase_id, account_token=account_id)


class FakePurchaseVerifier:
    async def verify_purchase(self, store: Store, purchase_id: str) -> VerifiedPurchase:
        match = PURCHASE_ID_PATTERN.fullmatch(purchase_id)
        if match is None:
            raise InvalidPurchaseError("purchaseId is not fake.<status>.<plan>.<account token>.")
        status = cast(EntitlementStatus, match["status"])
        period_days = 365 if match["plan"] == "pro_yearly" else 30
        days_left = {"active": period_days, "grace": 6, "expired": -1}[status]
        return VerifiedPurchase(
            store=store,
            purchase_id=purchase_id,
            product_id=match["plan"],
            account_token=match["account_token"],
            status=status,
            expires_at=datetime.now(UTC) + timedelta(days=days_left),
            will_renew=status != "expired",
            is_sandbox=True,
        )

    async def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        """Fake purchases never have `needs_acknowledgement`."""
