import pytest
from limits import parse

from deckhand.errors import ApiError
from deckhand.rate_limits import ClientAddress, enforce_rate_limit

ONE_PER_MINUTE = parse("1/minute")


async def test_request_over_the_limit_gets_429_with_retry_after(resources):
    await enforce_rate_limit(resources, limit=ONE_PER_MINUTE, name="login", key="a")

    with pytest.raises(ApiError) as raised:
        await enforce_rate_limit(resources, limit=ONE_PER_MINUTE, name="login", key="a")

    assert raised.value.status_code == 429
    assert 1 <= int(raised.value.headers["Retry-After"]) <= 60


async def test_forwarded_header_does_not_set_the_address_without_a_proxy(app, client):
    @app.get("/address")
    async def get_address(address: ClientAddress):
        return address

    response = await client.get("/address", headers={"X-Forwarded-For": "203.0.113.9"})

    assert response.json() == "127.0.0.1"
