import uuid

from deckhand.billing.schemas import Entitlement
from deckhand.schemas import ApiModel


class AccountDetails(ApiModel):
    id: uuid.UUID
    email: str
    entitlement: Entitlement | None
