"""Finds players to start from: Ranked leaderboards, and clans of every trophy band."""

import random
from collections.abc import Awaitable
from datetime import UTC, datetime, timedelta
from typing import TypeVar

import structlog

from deckhand.cards.trophy_bands import MIN_TROPHIES_BY_BAND, get_trophy_band
from deckhand.crawler.cohorts import RANKED_COHORT
from deckhand.crawler.log_analysis import MAX_INACTIVITY
from deckhand.errors import ApiError
from deckhand.game_api.client import GameApi

LOCATION_IDS = range(57_000_000, 57_000_262)
MIN_CLAN_MEMBERS = 10
CLANS_PER_BAND = 3
# A full clan's score is about ten times its members' mean trophies.
CLAN_SCORE_PER_TROPHY = 10
# A season ends on the first Monday of the next month, so the month of this long ago is finished.
FINISHED_SEASON_AGE = timedelta(days=38)

ValueT = TypeVar("ValueT")

logger = structlog.get_logger()


async def find_seed_players(game_api: GameApi) -> dict[str, str]:
    """Return cohorts by tag. Locations are drawn at random, so repeated runs cover the world."""
    cohort_by_tag: dict[str, str] = {}
    for min_trophies in MIN_TROPHIES_BY_BAND.values():
        cohort_by_tag |= await _find_clan_members(game_api, min_trophies=min_trophies)
    return cohort_by_tag | dict.fromkeys(await _find_ranked_players(game_api), RANKED_COHORT)


async def _find_ranked_players(game_api: GameApi) -> list[str]:
    tags = await _await_optional(game_api.fetch_ranked_player_tags("global"))
    if not tags:
        season = f"{datetime.now(UTC) - FINISHED_SEASON_AGE:%Y-%m}"
        tags = await _await_optional(game_api.fetch_season_player_tags(season))
    location = str(random.choice(LOCATION_IDS))
    local_tags = await _await_optional(game_api.fetch_ranked_player_tags(location))
    return [*(tags or []), *(local_tags or [])]


async def _find_clan_members(game_api: GameApi, *, min_trophies: int) -> dict[str, str]:
    search = game_api.search_clans(
        location_id=random.choice(LOCATION_IDS),
        min_members=MIN_CLAN_MEMBERS,
        min_score=max(1, min_trophies * CLAN_SCORE_PER_TROPHY),
    )
    # The search has no maximum score, so the weakest results are the ones closest to the band.
    clans = sorted(await _await_optional(search) or [], key=lambda clan: clan.clan_score)
    active_since = datetime.now(UTC) - MAX_INACTIVITY
    cohort_by_tag: dict[str, str] = {}
    for clan in clans[:CLANS_PER_BAND]:
        roster = await _await_optional(game_api.fetch_clan(clan.tag))
        for member in roster.value.member_list if roster else []:
            if member.last_seen is None or member.last_seen >= active_since:
                cohort_by_tag[member.tag] = get_trophy_band(member.trophies)
    return cohort_by_tag


async def _await_optional(request: Awaitable[ValueT]) -> ValueT | None:
    """One failed source must not discard the players that the others gave."""
    try:
        return await request
    except ApiError as error:
        logger.warning("seed_request_failed", code=error.code)
        return None
