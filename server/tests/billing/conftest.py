import json

import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from deckhand.billing.settings import load_billing_settings
from tests.auth.factories import create_session_headers, create_test_account


def encode_pem(private_key):
    return private_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


@pytest.fixture(scope="session")
def app_store_key():
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture(scope="session")
def play_store_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture(autouse=True)
def billing_settings(resources, http_stub, tmp_path, app_store_key, play_store_key):
    """Generated credentials for both stores."""
    settings = resources.get_singleton(load_billing_settings)
    settings.store_app_id = "app.deckhand"
    settings.store_allow_sandbox = False
    settings.app_store_issuer_id = "issuer-id"
    settings.app_store_key_id = "KEY123"
    settings.app_store_key_file = tmp_path / "key.p8"
    settings.app_store_key_file.write_text(encode_pem(app_store_key))
    service_account = {"client_email": "api@example.com", "private_key": encode_pem(play_store_key)}
    settings.play_store_service_account_file = tmp_path / "service-account.json"
    settings.play_store_service_account_file.write_text(json.dumps(service_account))
    http_stub.add_json("/token", {"access_token": "oauth-token", "expires_in": 3599})
    return settings


@pytest.fixture
async def account(session):
    return await create_test_account(session)


@pytest.fixture
async def headers(session, account):
    return await create_session_headers(session, account)
