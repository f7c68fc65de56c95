"""Turns counts indexed by age into the points of a chart."""

from datetime import date, timedelta

import numpy as np
from numpy.typing import NDArray

from deckhand.meta.rollups.totals import HISTORY_DAYS, Totals
from deckhand.meta.schemas import DailyStat
from deckhand.meta.win_rates import Outcomes, calculate_win_rate

# A win rate of fewer battles would dominate the chart's scale with noise.
MIN_DAILY_BATTLES = 20


def build_daily_series(
    battles: NDArray[np.integer], outcomes: Outcomes, totals: Totals, last_day: date
) -> list[DailyStat]:
    """Return one point per day, oldest first: usage from `battles`, win rate from `outcomes`."""
    mode_battles = totals.daily_outcomes.sum(axis=1).tolist()
    return [
        DailyStat(
            date=last_day - timedelta(days=age),
            battles=int(battles[age]),
            usage=int(battles[age]) / mode_battles[age] if mode_battles[age] else None,
            win_rate=calculate_win_rate(outcomes[age], min_battles=MIN_DAILY_BATTLES),
        )
        for age in reversed(range(HISTORY_DAYS))
    ]
