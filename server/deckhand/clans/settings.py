from pydantic import Field

from deckhand.resources import Resources
from deckhand.settings import EnvironmentSettings


class WarSettings(EnvironmentSettings):
    # A poll reaches the game API only once the cached response has expired, about every 120 s.
    war_poll_seconds: int = Field(default=10, ge=1)
    # Watched clans across all API processes. Each costs about one game API request a minute.
    war_max_rooms: int = Field(default=300, ge=0)
    # Per client address.
    war_joins_per_minute: int = Field(default=30, ge=1)


def load_war_settings(_resources: Resources) -> WarSettings:
    return WarSettings()
