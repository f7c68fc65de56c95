"""Process-wide settings. Settings of a single domain are in that package's `settings.py`."""

from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class EnvironmentSettings(BaseSettings):
    """Reads the environment first, then `.env` in the repository root."""

    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY.parent / ".env", env_ignore_empty=True, extra="ignore"
    )


class Settings(EnvironmentSettings):
    database_url: str = "postgresql:///deckhand"
    redis_url: str = "redis://localhost:6379/0"
    game_api_url: str = "https://api.clashroyale.com/v1"
    game_api_token: SecretStr | None = None
    meta_min_battles: int = Field(default=500, ge=1)
    meta_period_days: int = Field(default=7, ge=1)
    # uvicorn reads the same variable to decide which peers may set `X-Forwarded-For`.
    forwarded_allow_ips: str | None = None

    @property
    def redis_prefix(self) -> str:
        """Prefix of every Redis key, queue and channel, so that databases can share one Redis."""
        return f"deckhand:{make_url(self.database_url).database}:"
