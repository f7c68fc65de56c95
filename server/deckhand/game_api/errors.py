"""The game API's failures, as this server reports them."""

from enum import StrEnum

from deckhand.errors import ApiError


class OutageCode(StrEnum):
    NOT_CONFIGURED = "game_api_not_configured"
    # An upstream 403 is about this server's token, never about the user.
    ACCESS_DENIED = "game_api_access_denied"
    THROTTLED = "game_api_throttled"
    MAINTENANCE = "game_api_maintenance"
    TIMEOUT = "game_api_timeout"
    UNAVAILABLE = "game_api_unavailable"


class GameApiUnavailableError(ApiError):
    """No request can succeed at the moment."""

    def __init__(self, code: OutageCode, message: str, *, retry_seconds: int | None = None) -> None:
        headers = {"Retry-After": str(retry_seconds)} if retry_seconds else None
        super().__init__(503, code, message, headers=headers)


class GameNotFoundError(ApiError):
    """The code is `player_not_found`, `clan_not_found`, `race_not_found` or `list_not_found`."""

    def __init__(self, resource_name: str) -> None:
        super().__init__(404, f"{resource_name}_not_found", f"No such {resource_name} in the game.")
