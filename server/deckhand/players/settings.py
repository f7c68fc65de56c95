from pydantic import Field

from deckhand.settings import EnvironmentSettings


class PlayerSettings(EnvironmentSettings):
    # Bounds the game API requests spent on recording. 0 turns background recording off.
    player_polls_per_minute: int = Field(default=120, ge=0)
