from pydantic import FilePath

from deckhand.resources import Resources
from deckhand.settings import EnvironmentSettings


class BillingSettings(EnvironmentSettings):
    # The iOS bundle id and the Android package name.
    store_app_id: str = "app.deckhand"
    store_allow_sandbox: bool = False
    app_store_issuer_id: str | None = None
    app_store_key_id: str | None = None
    app_store_key_file: FilePath | None = None
    play_store_service_account_file: FilePath | None = None


def load_billing_settings(_resources: Resources) -> BillingSettings:
    return BillingSettings()
