"""Client of the Google Play Developer API's subscription purchases."""

from datetime import UTC, datetime, timedelta
from typing import Any

import httpx
import jwt
from pydantic import BaseModel, SecretStr

from deckhand.billing.schemas import EntitlementStatus
from deckhand.billing.verifier import InvalidPurchaseError, PendingPurchaseError, VerifiedPurchase

APPLICATIONS_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
OAUTH_TOKEN_URL = "https://oauth2.googleapis.com/token"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ASSERTION_LIFETIME = timedelta(minutes=5)
TOKEN_RENEWAL_MARGIN = timedelta(minutes=1)
# A cancelled subscription runs until its expiry. On hold, paused and expired grant no access.
STATUS_BY_STATE: dict[str, EntitlementStatus] = {
    "SUBSCRIPTION_STATE_ACTIVE": "active",
    "SUBSCRIPTION_STATE_CANCELED": "active",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": "grace",
}


class ServiceAccountKey(BaseModel):
    client_email: str
    private_key: SecretStr


class PlayStoreClient:
    def __init__(
        self, http_client: httpx.AsyncClient, *, package_name: str, key: ServiceAccountKey
    ) -> None:
        self._http_client = http_client
        self._purchases_url = f"{APPLICATIONS_URL}/{package_name}/purchases"
        self._client_email = key.client_email
        self._signing_key = jwt.Key.load(key.private_key.get_secret_value(), "RS256")
        self._access_token = ""
        self._renew_token_at = datetime.min.replace(tzinfo=UTC)

    async def fetch_purchase(self, purchase_token: str) -> VerifiedPurchase:
        response = await self._http_client.get(
            f"{self._purchases_url}/subscriptionsv2/tokens/{purchase_token}",
            headers=await self._get_authorization_headers(),
        )
        if response.status_code in (400, 404, 410):
            raise InvalidPurchaseError("Google Play does not know this purchase token.")
        return _parse_purchase(response.raise_for_status().json(), purchase_token)

    async def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        """Google refunds a purchase that is not acknowledged within three days."""
        response = await self._http_client.post(
            f"{self._purchases_url}/subscriptions/{purchase.product_id}"
            f"/tokens/{purchase.purchase_id}:acknowledge",
            headers=await self._get_authorization_headers(),
            json={},
        )
        response.raise_for_status()

    async def _get_authorization_headers(self) -> dict[str, str]:
        if datetime.now(UTC) >= self._renew_token_at:
            await self._renew_access_token()
        return {"Authorization": f"Bearer {self._access_token}"}

    async def _renew_access_token(self) -> None:
        now = datetime.now(UTC)
        claims = {
            "iss": self._client_email,
            "scope": OAUTH_SCOPE,
            "aud": OAUTH_TOKEN_URL,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, self._signing_key, "RS256"),
        }
        body = (await self._http_client.post(OAUTH_TOKEN_URL, data=form)).raise_for_status().json()
        self._access_token = body["access_token"]
        self._renew_token_at = now + timedelta(seconds=body["expires_in"]) - TOKEN_RENEWAL_MARGIN


def _parse_purchase(body: dict[str, Any], purchase_token: str) -> VerifiedPurchase:
    if body["subscriptionState"] == "SUBSCRIPTION_STATE_PENDING":
        raise PendingPurchaseError
    paid_items = [item for item in body["lineItems"] if "expiryTime" in item]
    if not paid_items:
        raise InvalidPurchaseError("The purchase was cancelled before its first payment.")
    item = max(paid_items, key=lambda item: datetime.fromisoformat(item["expiryTime"]))
    return VerifiedPurchase(
        store="play_store",
        purchase_id=purchase_token,
        product_id=item["productId"],
        account_token=body.get("externalAccountIdentifiers", {}).get("obfuscatedExternalAccountId"),
        status=STATUS_BY_STATE.get(body["subscriptionState"], "expired"),
        expires_at=datetime.fromisoformat(item["expiryTime"]),
        will_renew=item.get("autoRenewingPlan", {}).get("autoRenewEnabled", False),
        is_sandbox="testPurchase" in body,
        needs_acknowledgement=body["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_PENDING",
    )
