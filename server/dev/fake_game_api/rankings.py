"""The leaderboards and the clan search, from which the crawler takes its first players."""

import zlib

import numpy as np

from dev.fake_game_api.clans import build_clan_summary, build_identity
from dev.fake_game_api.population import (
    FIRST_GENERATED_ROW,
    MAX_TROPHIES,
    ROW_COUNT,
    TIER_COUNT,
    get_clan,
    sample_player,
)
from dev.simulator.payloads import Payload

TOP_RATING = 3_500


def build_player_ranking(location: str, *, limit: int) -> list[Payload]:
    generator = np.random.default_rng(zlib.crc32(location.encode()))
    players = dict.fromkeys(sample_player(generator, trophies=MAX_TROPHIES) for _ in range(limit))
    return [
        build_identity(player) | {"expLevel": 0, "eloRating": TOP_RATING - rank, "rank": rank}
        for rank, player in enumerate(players, start=1)
    ]


def search_clans(location: str, *, min_score: int, min_members: int) -> list[Payload]:
    """Return one clan per trophy tier, in ascending order of score."""
    row = FIRST_GENERATED_ROW + zlib.crc32(location.encode()) % (ROW_COUNT - FIRST_GENERATED_ROW)
    clans = (build_clan_summary(get_clan(row * TIER_COUNT + tier)) for tier in range(TIER_COUNT))
    return [
        clan for clan in clans if clan["clanScore"] >= min_score and clan["members"] >= min_members
    ]


def build_clan_ranking(location: str, *, limit: int) -> list[Payload]:
    clans = search_clans(location, min_score=0, min_members=0)[::-1][:limit]
    return [clan | {"rank": rank} for rank, clan in enumerate(clans, start=1)]
