"""The river race's calendar and daily limits."""

from datetime import UTC, datetime, time, timedelta

from deckhand.clans.schemas import WarDay

DECKS_PER_DAY = 4
MAX_DAILY_ATTACKERS = 50
TRAINING_DAY_COUNT = 3
BATTLE_DAY_COUNT = 4
DAYS_PER_WEEK = TRAINING_DAY_COUNT + BATTLE_DAY_COUNT
# The API sends no end time. Each race resets at its own moment within this window.
EARLIEST_RESET = time(9, 30, tzinfo=UTC)
RESET_WINDOW = timedelta(minutes=30)


def describe_day(period_index: int, *, fetched_at: datetime) -> WarDay:
    """`period_index` counts the season's days; day 0 starts on a Monday."""
    weekday = period_index % DAYS_PER_WEEK
    ends_at = _estimate_day_end(weekday, fetched_at)
    if weekday < TRAINING_DAY_COUNT:
        return WarDay(number=weekday + 1, count=TRAINING_DAY_COUNT, ends_at=ends_at)
    return WarDay(number=weekday - TRAINING_DAY_COUNT + 1, count=BATTLE_DAY_COUNT, ends_at=ends_at)


def _estimate_day_end(start_weekday: int, fetched_at: datetime) -> datetime:
    reset = datetime.combine(fetched_at.date(), EARLIEST_RESET)
    # Within the window, only the race's own weekday tells whether it has already reset.
    has_reset = fetched_at >= reset + RESET_WINDOW or (
        fetched_at >= reset and start_weekday == fetched_at.weekday()
    )
    return reset + timedelta(days=1) if has_reset else reset
