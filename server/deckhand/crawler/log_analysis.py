"""What a fetched log says about when to return to its owner, and whom to fetch next."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from deckhand.battles.rows import MODE_CODE_BY_KIND
from deckhand.cards.trophy_bands import get_trophy_band
from deckhand.crawler.cohorts import RANKED_COHORT
from deckhand.game_api.battle_kinds import BattleKind, classify_battle
from deckhand.game_api.battle_payloads import RawBattle

# A log keeps about 30 battles; returning after 20 leaves a margin for a faster day.
BATTLES_PER_VISIT = 20
MIN_REVISIT_INTERVAL = timedelta(hours=2)
MAX_REVISIT_INTERVAL = timedelta(days=3)
MAX_INACTIVITY = timedelta(days=7)
# These stay in a log for weeks and do not displace other battles.
BOAT_KINDS = {BattleKind.BOAT_ATTACK, BattleKind.BOAT_DEFENSE}


def calculate_next_visit(battles: Sequence[RawBattle], *, now: datetime) -> datetime | None:
    """Return when `BATTLES_PER_VISIT` more battles are expected, or `None` to drop the player."""
    if not _list_recent_meta_battles(battles, now):
        return None
    times = [item["battleTime"] for item in battles if classify_battle(item) not in BOAT_KINDS]
    interval = (now - min(times)) / len(times) * BATTLES_PER_VISIT
    return now + min(max(interval, MIN_REVISIT_INTERVAL), MAX_REVISIT_INTERVAL)


def find_opponent_cohorts(
    battles: Sequence[RawBattle], *, owner_cohort: str, now: datetime
) -> dict[str, str]:
    """Return the cohort of each recent opponent in a meta mode, by tag."""
    return {
        battle["opponent"][0]["tag"]: _get_opponent_cohort(battle) or owner_cohort
        for battle in _list_recent_meta_battles(battles, now)
    }


def _list_recent_meta_battles(battles: Sequence[RawBattle], now: datetime) -> list[RawBattle]:
    return [
        battle
        for battle in battles
        if now - battle["battleTime"] <= MAX_INACTIVITY
        and classify_battle(battle) in MODE_CODE_BY_KIND
    ]


def _get_opponent_cohort(battle: RawBattle) -> str | None:
    kind, trophies = classify_battle(battle), battle["opponent"][0].get("startingTrophies")
    if kind is BattleKind.RANKED:
        return RANKED_COHORT
    if kind is BattleKind.LADDER and trophies is not None:
        return get_trophy_band(trophies)
    return None
