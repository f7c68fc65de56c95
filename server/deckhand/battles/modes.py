"""The game modes that have meta statistics."""

from enum import StrEnum


class MetaMode(StrEnum):
    LADDER = "ladder"
    RANKED = "ranked"
    CLASSIC = "classic"


# A mode's index is its stored code, so add new modes at the end.
META_MODES = tuple(MetaMode)
