"""Sends one request to the game API and maps its failures."""

import asyncio
import re
from dataclasses import dataclass
from http import HTTPStatus

import httpx
import structlog

from deckhand.game_api.errors import GameApiUnavailableError, GameNotFoundError, OutageCode
from deckhand.game_api.quota import Priority, acquire_quota, pause_requests
from deckhand.game_api.settings import load_game_api_settings
from deckhand.resources import Resources

DEFAULT_RETRY_SECONDS = 5
MAX_RETRY_SECONDS = 600
# Users' requests are still sent during these outages, and so notice their end first.
BACKGROUND_PAUSE_SECONDS = 60
# Jobs normally queue for quota, which is no sign of an outage.
BACKGROUND_QUOTA_TIMEOUT_SECONDS = 60
MAX_LOGGED_BODY_LENGTH = 200
MAX_AGE = re.compile(r"max-age=([0-9]{1,6})")
OUTAGE_BY_STATUS: dict[int, tuple[OutageCode, str]] = {
    HTTPStatus.FORBIDDEN: (
        OutageCode.ACCESS_DENIED,
        "The game API refused GAME_API_TOKEN; check the token and its allowed IP addresses.",
    ),
    HTTPStatus.SERVICE_UNAVAILABLE: (OutageCode.MAINTENANCE, "The game is in maintenance."),
}

logger = structlog.get_logger()


@dataclass(frozen=True)
class GameResponse:
    content: bytes
    max_age_seconds: int


async def send_request(
    resources: Resources, path: str, *, priority: Priority, resource_name: str
) -> GameResponse:
    """Raise `GameNotFoundError(resource_name)` on a 404, else `GameApiUnavailableError`."""
    token = resources.settings.game_api_token
    if token is None:
        raise GameApiUnavailableError(OutageCode.NOT_CONFIGURED, "GAME_API_TOKEN is not set.")
    timeout_seconds = resources.get_singleton(load_game_api_settings).game_api_timeout_seconds
    quota_seconds = BACKGROUND_QUOTA_TIMEOUT_SECONDS if priority is Priority.BACKGROUND else 0
    try:
        async with asyncio.timeout(quota_seconds + timeout_seconds):
            await acquire_quota(resources, priority)
            async with asyncio.timeout(timeout_seconds):
                response = await resources.http_client.get(
                    resources.settings.game_api_url.rstrip("/") + path,
                    headers={"Authorization": f"Bearer {token.get_secret_value().strip()}"},
                    timeout=None,
                )
    except (TimeoutError, httpx.TimeoutException) as error:
        message = f"The game API did not answer within {timeout_seconds:g} s."
        raise GameApiUnavailableError(OutageCode.TIMEOUT, message) from error
    except httpx.HTTPError as error:
        # Only the type is reported: the text of a header error would contain the token.
        message = f"The request to GAME_API_URL failed with {type(error).__name__}."
        raise GameApiUnavailableError(OutageCode.UNAVAILABLE, message) from None
    if response.status_code == HTTPStatus.NOT_FOUND:
        raise GameNotFoundError(resource_name)
    if response.status_code != HTTPStatus.OK:
        body = response.text[:MAX_LOGGED_BODY_LENGTH]
        logger.warning("game_api_error", path=path, status=response.status_code, body=body)
        raise await _register_outage(resources, response)
    max_age = MAX_AGE.search(response.headers.get("Cache-Control", ""))
    return GameResponse(response.content, int(max_age[1]) if max_age else 0)


async def _register_outage(
    resources: Resources, response: httpx.Response
) -> GameApiUnavailableError:
    """Pause further requests as far as `response` calls for, and return the error to raise."""
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        seconds = _parse_retry_seconds(response.headers.get("Retry-After", ""))
        await pause_requests(resources, list(Priority), seconds=seconds, code=OutageCode.THROTTLED)
        message = f"The game API is throttling requests; retry in {seconds} s."
        return GameApiUnavailableError(OutageCode.THROTTLED, message, retry_seconds=seconds)
    if response.status_code in OUTAGE_BY_STATUS:
        code, message = OUTAGE_BY_STATUS[response.status_code]
        await pause_requests(
            resources, [Priority.BACKGROUND], seconds=BACKGROUND_PAUSE_SECONDS, code=code
        )
        return GameApiUnavailableError(code, message)
    message = f"The game API answered with status {response.status_code}."
    return GameApiUnavailableError(OutageCode.UNAVAILABLE, message)


def _parse_retry_seconds(header: str) -> int:
    seconds = int(header) if header.isdecimal() else DEFAULT_RETRY_SECONDS
    return min(max(seconds, 1), MAX_RETRY_SECONDS)
