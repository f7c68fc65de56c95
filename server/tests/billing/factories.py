"""Each factory commits, so that the next request sees its rows."""

import uuid
from datetime import UTC, datetime, timedelta

from deckhand.billing.models import Subscription
from tests.auth.factories import create_session_headers, create_test_account


async def create_subscription(session, account, *, days_left=30, **overrides):
    values = {
        "store": "app_store",
        "purchase_id": uuid.uuid4().hex,
        "account_id": account.id,
        "plan": "pro_monthly",
        "status": "active",
        "expires_at": datetime.now(UTC) + timedelta(days=days_left),
        "will_renew": True,
    }
    subscription = Subscription(**values | overrides)
    session.add(subscription)
    await session.commit()
    return subscription


async def create_pro_headers(session, **subscription_values):
    account = await create_test_account(session)
    await create_subscription(session, account, **subscription_values)
    return await create_session_headers(session, account)


async def create_expired_headers(session):
    return await create_pro_headers(session, status="expired", days_left=-1)
