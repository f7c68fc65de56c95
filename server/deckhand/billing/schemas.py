import uuid
from datetime import datetime
from typing import Literal

from pydantic import Field

from deckhand.schemas import ApiModel

Store = Literal["app_store", "play_store"]
EntitlementStatus = Literal["active", "grace", "expired"]
ProPlan = Literal["pro_monthly", "pro_yearly"]


class PurchaseClaim(ApiModel):
    """What the store told the app about a purchase. Nothing in it is trusted until verified."""

    store: Store
    purchase_id: str = Field(
        pattern=r"^[A-Za-z0-9][A-Za-z0-9._-]*$",
        max_length=1024,
        description="The App Store's original transaction id, or Google Play's purchase token.",
    )
    account_token: uuid.UUID = Field(description="The account id stored with the purchase.")


class Entitlement(ApiModel):
    user_id: uuid.UUID
    pro: bool
    plan: ProPlan
    status: EntitlementStatus
    expires_at: datetime
    will_renew: bool
    store: Store
