"""Player and clan names, with the scripts, emoji and colour markup that real names have."""

import json
from pathlib import Path

_names: dict[str, list[str]] = json.loads(Path(__file__).with_name("names.json").read_bytes())
PLAYER_NAMES = _names["players"]
CLAN_ADJECTIVES = _names["clanAdjectives"]
CLAN_NOUNS = _names["clanNouns"]


def get_player_name(index: int) -> str:
    """Any `len(PLAYER_NAMES)` consecutive indexes, such as one clan's, get distinct names."""
    return PLAYER_NAMES[index * 29 % len(PLAYER_NAMES)]


def get_clan_name(index: int) -> str:
    adjective = CLAN_ADJECTIVES[index % len(CLAN_ADJECTIVES)]
    return f"{adjective} {CLAN_NOUNS[index % len(CLAN_NOUNS)]}"
