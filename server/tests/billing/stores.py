"""Responses in the stores' documented formats, served by the `http_stub` fixture."""

from datetime import UTC, datetime, timedelta

import jwt

SIGNING_KEY = jwt.Key.load("k" * 32, "HS256")
TRANSACTION_ID = "2000000123456789"
PURCHASE_TOKEN = "abcdefgh.AO-J1Oy_token"
APP_STORE_PATH = f"/inApps/v1/subscriptions/{TRANSACTION_ID}"
PLAY_PURCHASES_PATH = "/androidpublisher/v3/applications/app.deckhand/purchases"
PLAY_STORE_PATH = f"{PLAY_PURCHASES_PATH}/subscriptionsv2/tokens/{PURCHASE_TOKEN}"
ACKNOWLEDGE_PATH = (
    f"{PLAY_PURCHASES_PATH}/subscriptions/pro_monthly/tokens/{PURCHASE_TOKEN}:acknowledge"
)


def get_time_in(*, days):
    return datetime.now(UTC).replace(microsecond=0) + timedelta(days=days)


def to_milliseconds(time):
    return int(time.timestamp() * 1000)


def build_app_store_statuses(account_id, *, status=1, days_left=30, transaction=(), renewal=()):
    transaction_payload = {
        "productId": "pro_monthly",
        "appAccountToken": str(account_id),
        "expiresDate": to_milliseconds(get_time_in(days=days_left)),
        "environment": "Production",
        **dict(transaction),
    }
    item = {
        "originalTransactionId": TRANSACTION_ID,
        "status": status,
        "signedTransactionInfo": jwt.encode(transaction_payload, SIGNING_KEY),
        "signedRenewalInfo": jwt.encode({"autoRenewStatus": 1, **dict(renewal)}, SIGNING_KEY),
    }
    return {"data": [{"subscriptionGroupIdentifier": "1", "lastTransactions": [item]}]}


def build_play_purchase(account_id, *, state="ACTIVE", days_left=30, **overrides):
    line_item = {
        "productId": "pro_monthly",
        "expiryTime": get_time_in(days=days_left).strftime("%Y-%m-%dT%H:%M:%S.000Z"),
        # Google's JSON omits false.
        "autoRenewingPlan": {} if state == "CANCELED" else {"autoRenewEnabled": True},
    }
    return {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
        "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(account_id)},
        "lineItems": [line_item],
        **overrides,
    }


async def post_claim(client, headers, account_token, *, store="app_store"):
    purchase_id = TRANSACTION_ID if store == "app_store" else PURCHASE_TOKEN
    body = {"store": store, "purchaseId": purchase_id, "accountToken": str(account_token)}
    return await client.post("/billing/purchases", json=body, headers=headers)
