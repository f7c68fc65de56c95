"""Rate limits of the auth routes, by client address and by email."""

from fastapi import Request
from limits import RateLimitItemPerHour, parse

from deckhand.auth.hashing import hash_token
from deckhand.auth.settings import load_auth_settings
from deckhand.dependencies import AppResources
from deckhand.rate_limits import ClientAddress, enforce_rate_limit
from deckhand.resources import Resources

LOGIN_LIMIT_PER_EMAIL = parse("10/15 minutes")
RESET_CODE_LIMIT_PER_EMAIL = parse("3/hour")


async def enforce_address_limit(
    request: Request, resources: AppResources, address: ClientAddress
) -> None:
    limit = RateLimitItemPerHour(resources.get_singleton(load_auth_settings).auth_requests_per_hour)
    await enforce_rate_limit(resources, limit=limit, name=request.scope["route"].name, key=address)


async def enforce_login_limit(resources: Resources, *, email: str) -> None:
    await enforce_rate_limit(
        resources, limit=LOGIN_LIMIT_PER_EMAIL, name="login_email", key=_hash_email(email)
    )


async def enforce_reset_code_limit(resources: Resources, *, email: str) -> None:
    await enforce_rate_limit(
        resources, limit=RESET_CODE_LIMIT_PER_EMAIL, name="reset_email", key=_hash_email(email)
    )


def _hash_email(email: str) -> str:
    """Keep email addresses out of Redis."""
    return hash_token(email).hex()
