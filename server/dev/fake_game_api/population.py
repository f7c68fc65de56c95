"""Every player and clan of the fake game API, computed from an index instead of stored.

A clan's index is `row * TIER_COUNT + tier`; its tier sets its trophies. A player's index is
`clan index * SLOT_COUNT + slot`. The slots hold members, then former members, then players
without a clan.
"""

from dataclasses import dataclass

import numpy as np

from dev.fake_game_api.names import get_clan_name, get_player_name
from dev.fake_game_api.samples import SAMPLE_PLAYERS, SamplePlayer, WarPhase
from dev.simulator.tags import decode_tag, encode_tag

MAX_TROPHIES = 14_000
TROPHIES_PER_TIER = 100
TROPHIES_PER_SLOT = 25
TIER_COUNT = 160
ROW_COUNT = 100
SLOT_COUNT = 64
FORMER_MEMBER_COUNT = 4
CLAN_COUNT = TIER_COUNT * ROW_COUNT
PLAYER_COUNT = CLAN_COUNT * SLOT_COUNT
# Each sample player has a row of its own, below this one.
FIRST_GENERATED_ROW = len(SAMPLE_PLAYERS)
SAMPLE_MEMBER_SLOT = 3


@dataclass(frozen=True)
class Clan:
    index: int
    tag: str
    name: str
    phase: WarPhase
    member_count: int


@dataclass(frozen=True)
class Player:
    index: int
    tag: str
    name: str
    trophies: int
    clan: Clan | None
    sample: SamplePlayer | None

    @property
    def slot(self) -> int:
        return self.index % SLOT_COUNT


def _calculate_player_index(*, row: int, slot: int, trophies: int) -> int:
    tier = (trophies + slot * TROPHIES_PER_SLOT) // TROPHIES_PER_TIER
    return (row * TIER_COUNT + tier) * SLOT_COUNT + slot


SAMPLE_BY_PLAYER_INDEX = {
    _calculate_player_index(
        row=row,
        slot=SAMPLE_MEMBER_SLOT if sample.clan else SLOT_COUNT - 1,
        trophies=sample.trophies,
    ): sample
    for row, sample in enumerate(SAMPLE_PLAYERS)
}
SAMPLE_BY_CLAN_INDEX = {
    index // SLOT_COUNT: sample.clan
    for index, sample in SAMPLE_BY_PLAYER_INDEX.items()
    if sample.clan
}
PLAYER_INDEX_BY_TAG = {sample.tag: index for index, sample in SAMPLE_BY_PLAYER_INDEX.items()}
CLAN_INDEX_BY_TAG = {sample.tag: index for index, sample in SAMPLE_BY_CLAN_INDEX.items()}


def get_clan(index: int) -> Clan:
    member_count = 42 + index % 7
    if sample := SAMPLE_BY_CLAN_INDEX.get(index):
        return Clan(index, sample.tag, sample.name, sample.phase, member_count)
    tag = encode_tag(PLAYER_COUNT + index)
    return Clan(index, tag, get_clan_name(index), WarPhase.WAR_DAY, member_count)


def get_player(index: int) -> Player:
    clan_index, slot = divmod(index, SLOT_COUNT)
    slot_clan = get_clan(clan_index)
    clan = slot_clan if slot < slot_clan.member_count else None
    if sample := SAMPLE_BY_PLAYER_INDEX.get(index):
        return Player(index, sample.tag, sample.name, sample.trophies, clan, sample)
    tier_trophies = clan_index % TIER_COUNT * TROPHIES_PER_TIER
    trophies = clamp_trophies(tier_trophies - slot * TROPHIES_PER_SLOT + index * 7 % 23)
    return Player(index, encode_tag(index), get_player_name(index), trophies, clan, None)


def find_player(tag: str) -> Player | None:
    index = PLAYER_INDEX_BY_TAG.get(tag, decode_tag(tag))
    return get_player(index) if index is not None and index < PLAYER_COUNT else None


def find_clan(tag: str) -> Clan | None:
    if tag in CLAN_INDEX_BY_TAG:
        return get_clan(CLAN_INDEX_BY_TAG[tag])
    index = (decode_tag(tag) or 0) - PLAYER_COUNT
    return get_clan(index) if 0 <= index < CLAN_COUNT else None


def list_players(clan: Clan, *, include_former: bool = False) -> list[Player]:
    slot_count = clan.member_count + FORMER_MEMBER_COUNT * include_former
    return [get_player(clan.index * SLOT_COUNT + slot) for slot in range(slot_count)]


def list_rivals(clan: Clan) -> list[Clan]:
    """Return the other four clans of the clan's races."""
    row, tier = divmod(clan.index, TIER_COUNT)
    generated_row_count = ROW_COUNT - FIRST_GENERATED_ROW
    rows = (FIRST_GENERATED_ROW + (row + offset) % generated_row_count for offset in range(1, 5))
    return [get_clan(rival_row * TIER_COUNT + tier) for rival_row in rows]


def sample_player(generator: np.random.Generator, *, trophies: int) -> Player:
    """Return a generated player with about `trophies` trophies."""
    row = int(generator.integers(FIRST_GENERATED_ROW, ROW_COUNT))
    slot = int(generator.integers(SLOT_COUNT))
    return get_player(_calculate_player_index(row=row, slot=slot, trophies=trophies))


def clamp_trophies(trophies: int) -> int:
    return min(max(trophies, 0), MAX_TROPHIES)
