"""Client of the App Store Server API's "Get All Subscription Statuses" endpoint."""

from datetime import UTC, datetime, timedelta
from typing import Any

import httpx
import jwt

from deckhand.billing.schemas import EntitlementStatus
from deckhand.billing.verifier import InvalidPurchaseError, VerifiedPurchase

PRODUCTION_URL = "https://api.storekit.apple.com"
SANDBOX_URL = "https://api.storekit-sandbox.apple.com"
TOKEN_LIFETIME = timedelta(minutes=5)
# The remaining codes grant no access: 2 expired, 3 billing retry, 5 revoked.
STATUS_BY_CODE: dict[int, EntitlementStatus] = {1: "active", 4: "grace"}


class AppStoreClient:
    def __init__(
        self,
        http_client: httpx.AsyncClient,
        *,
        bundle_id: str,
        issuer_id: str,
        key_id: str,
        private_key: str,
        allow_sandbox: bool,
    ) -> None:
        self._http_client = http_client
        self._bundle_id = bundle_id
        self._issuer_id = issuer_id
        self._key_id = key_id
        self._signing_key = jwt.Key.load(private_key, "ES256")
        self._allow_sandbox = allow_sandbox

    async def fetch_purchase(self, original_transaction_id: str) -> VerifiedPurchase:
        response = await self._fetch_statuses(PRODUCTION_URL, original_transaction_id)
        # Production answers 404 for a sandbox purchase, and 401 until the app's first release.
        if self._allow_sandbox and response.status_code in (401, 404):
            response = await self._fetch_statuses(SANDBOX_URL, original_transaction_id)
        if response.status_code in (400, 404):
            raise InvalidPurchaseError("The App Store does not know this transaction id.")
        return _parse_statuses(response.raise_for_status().json(), original_transaction_id)

    async def _fetch_statuses(self, base_url: str, transaction_id: str) -> httpx.Response:
        return await self._http_client.get(
            f"{base_url}/inApps/v1/subscriptions/{transaction_id}",
            headers={"Authorization": f"Bearer {self._create_request_token()}"},
        )

    def _create_request_token(self) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self._issuer_id,
            "iat": now,
            "exp": now + TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self._bundle_id,
        }
        return jwt.encode(claims, self._signing_key, "ES256", headers={"kid": self._key_id})


def _parse_statuses(body: dict[str, Any], original_transaction_id: str) -> VerifiedPurchase:
    for group in body["data"]:
        for item in group["lastTransactions"]:
            if item["originalTransactionId"] == original_transaction_id:
                return _parse_last_transaction(item)
    raise InvalidPurchaseError("The id is not a subscription's original transaction id.")


def _parse_last_transaction(item: dict[str, Any]) -> VerifiedPurchase:
    transaction = _decode_payload(item["signedTransactionInfo"])
    renewal = _decode_payload(item["signedRenewalInfo"])
    status = STATUS_BY_CODE.get(item["status"], "expired")
    if status == "grace":
        expiry_milliseconds = renewal["gracePeriodExpiresDate"]
    else:
        expiry_milliseconds = transaction.get("revocationDate", transaction["expiresDate"])
    return VerifiedPurchase(
        store="app_store",
        purchase_id=item["originalTransactionId"],
        product_id=transaction["productId"],
        account_token=transaction.get("appAccountToken"),
        status=status,
        expires_at=datetime.fromtimestamp(expiry_milliseconds / 1000, UTC),
        will_renew=renewal["autoRenewStatus"] == 1,
        is_sandbox=transaction["environment"] != "Production",
    )


def _decode_payload(signed_payload: str) -> dict[str, Any]:
    # TLS authenticates the payload: it comes from Apple's host, never from the app.
    return jwt.decode(signed_payload, options={"verify_signature": False})
