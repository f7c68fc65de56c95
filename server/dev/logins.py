"""The dev stack's test logins."""

from deckhand.auth.accounts import create_account, find_account
from deckhand.auth.hashing import hash_password
from deckhand.billing.purchases import claim_purchase
from deckhand.billing.schemas import EntitlementStatus
from deckhand.resources import Resources
from dev.fake_purchases import FakePurchaseVerifier, build_fake_claim

TEST_PASSWORD = "deckhand-dev"
STATUS_BY_TEST_EMAIL: dict[str, EntitlementStatus | None] = {
    "free@example.com": None,
    "pro@example.com": "active",
    "expired@example.com": "expired",
}


async def create_test_logins(resources: Resources) -> None:
    """Create the missing test accounts, each with its subscription."""
    async with resources.session_factory.begin() as session:
        for email, status in STATUS_BY_TEST_EMAIL.items():
            if await find_account(session, email=email):
                continue
            password_hash = await hash_password(TEST_PASSWORD)
            account = await create_account(session, email=email, password_hash=password_hash)
            if status:
                claim = build_fake_claim(account.id, status=status)
                await claim_purchase(session, FakePurchaseVerifier(), account=account, claim=claim)
