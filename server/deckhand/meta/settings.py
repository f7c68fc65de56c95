from pydantic import Field

from deckhand.settings import EnvironmentSettings


class MetaSettings(EnvironmentSettings):
    meta_refresh_minutes: int = Field(default=60, ge=1)
