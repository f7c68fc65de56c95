"""The production `PurchaseVerifier`: asks the store that sold the purchase."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import cached_property

import httpx
import structlog

from deckhand.billing.app_store import AppStoreClient
from deckhand.billing.play_store import PlayStoreClient, ServiceAccountKey
from deckhand.billing.schemas import Store
from deckhand.billing.settings import load_billing_settings
from deckhand.billing.verifier import VerifiedPurchase
from deckhand.errors import ApiError
from deckhand.resources import Resources

logger = structlog.get_logger()


class StoreVerifier:
    def __init__(self, resources: Resources) -> None:
        self._http_client = resources.http_client
        self._settings = resources.get_singleton(load_billing_settings)

    async def verify_purchase(self, store: Store, purchase_id: str) -> VerifiedPurchase:
        client = self._app_store if store == "app_store" else self._play_store
        with _map_http_errors(store):
            purchase = await client.fetch_purchase(purchase_id)
        if purchase.is_sandbox and not self._settings.store_allow_sandbox:
            raise ApiError(400, "purchase_sandbox", "Test purchases need STORE_ALLOW_SANDBOX.")
        return purchase

    async def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        """Only Google Play purchases have `needs_acknowledgement`."""
        with _map_http_errors(purchase.store):
            await self._play_store.acknowledge_purchase(purchase)

    @cached_property
    def _app_store(self) -> AppStoreClient:
        settings = self._settings
        if not (
            settings.app_store_issuer_id
            and settings.app_store_key_id
            and settings.app_store_key_file
        ):
            raise _build_unconfigured_error("APP_STORE_ISSUER_ID, _KEY_ID and _KEY_FILE")
        return AppStoreClient(
            self._http_client,
            bundle_id=settings.store_app_id,
            issuer_id=settings.app_store_issuer_id,
            key_id=settings.app_store_key_id,
            private_key=settings.app_store_key_file.read_text(),
            allow_sandbox=settings.store_allow_sandbox,
        )

    @cached_property
    def _play_store(self) -> PlayStoreClient:
        key_path = self._settings.play_store_service_account_file
        if key_path is None:
            raise _build_unconfigured_error("PLAY_STORE_SERVICE_ACCOUNT_FILE")
        return PlayStoreClient(
            self._http_client,
            package_name=self._settings.store_app_id,
            key=ServiceAccountKey.model_validate_json(key_path.read_bytes()),
        )


def _build_unconfigured_error(setting_names: str) -> ApiError:
    return ApiError(503, "store_not_configured", f"Purchases are refused without {setting_names}.")


@contextmanager
def _map_http_errors(store: Store) -> Iterator[None]:
    try:
        yield
    except httpx.HTTPError as error:
        # The exception's text contains the URL, and with it the purchase token.
        status = error.response.status_code if isinstance(error, httpx.HTTPStatusError) else None
        logger.error("store_request_failed", store=store, error=type(error).__name__, status=status)
        raise ApiError(503, "store_unavailable", f"The request to {store} failed.") from None
