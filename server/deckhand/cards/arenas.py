"""The Trophy Road arenas. Their ids are not in arena order."""

from pydantic import TypeAdapter

from deckhand.cards.catalog import DATA_DIRECTORY
from deckhand.schemas import ApiModel


class Arena(ApiModel):
    id: int
    number: int
    name: str
    min_trophies: int


# In ascending order of `min_trophies`.
ARENAS = TypeAdapter(list[Arena]).validate_json((DATA_DIRECTORY / "arenas.json").read_bytes())


def get_arena(trophies: int) -> Arena:
    return next((arena for arena in reversed(ARENAS) if trophies >= arena.min_trophies), ARENAS[0])
