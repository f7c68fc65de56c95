import limits
from pydantic import Field, field_validator

from deckhand.resources import Resources
from deckhand.settings import EnvironmentSettings


class GameApiSettings(EnvironmentSettings):
    # Shared by all API processes and workers.
    game_api_requests_per_second: int = Field(default=20, ge=2)
    # The part of that rate which background jobs leave free for users' requests.
    game_api_user_share: float = Field(default=0.4, gt=0, lt=1)
    # Upstream requests that one client address may cause, in the notation of `limits`.
    game_api_client_limit: str = "30/10 seconds"
    # Covers the wait for quota and the response. The app gives up after 10 s.
    game_api_timeout_seconds: float = Field(default=6, gt=0)
    # How long a user waits for fresh data when an expired copy exists.
    game_api_stale_timeout_seconds: float = Field(default=2, gt=0)

    @field_validator("game_api_client_limit")
    @classmethod
    def check_limit_notation(cls, notation: str) -> str:
        limits.parse(notation)
        return notation


def load_game_api_settings(_resources: Resources) -> GameApiSettings:
    return GameApiSettings()
