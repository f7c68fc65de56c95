import pytest

from tests.meta.factories import build_test_snapshot
from tests.war_decks.factories import make_default_battles


@pytest.fixture(scope="package")
def snapshot():
    return build_test_snapshot(make_default_battles())
