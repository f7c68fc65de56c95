"""Entry point of the dev API: the production app with a fake purchase verifier."""

from deckhand.main import create_app
from deckhand.resources import Resources
from deckhand.settings import Settings
from dev.fake_purchases import FakePurchaseVerifier

app = create_app(Resources(Settings()), purchase_verifier=FakePurchaseVerifier())
