from pydantic import Field

from deckhand.settings import EnvironmentSettings


class CrawlerSettings(EnvironmentSettings):
    crawler_enabled: bool = True
    # Split equally between the cohorts.
    crawler_max_players: int = Field(default=300_000, ge=5)
    # Requests in flight at once. `GAME_API_REQUESTS_PER_SECOND` still limits their rate.
    crawler_concurrency: int = Field(default=8, ge=1, le=40)
