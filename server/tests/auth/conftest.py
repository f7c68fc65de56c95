import pytest

from deckhand.auth import hashing


@pytest.fixture(autouse=True)
def use_cheap_bcrypt(monkeypatch):
    monkeypatch.setattr(hashing, "BCRYPT_ROUNDS", 4)
