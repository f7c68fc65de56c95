"""A whole mode's outcomes by trophy band and by day."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from deckhand.cards.trophy_bands import MIN_TROPHIES_BY_BAND, TrophyBand
from deckhand.meta.battle_rows import BattleRows, slice_days
from deckhand.meta.win_rates import Outcomes, count_outcomes

HISTORY_DAYS = 30
# Index 0 of a band axis holds the battles without trophies.
BAND_AXIS: list[TrophyBand | None] = [None, *MIN_TROPHIES_BY_BAND]


@dataclass(frozen=True)
class Totals:
    band_outcomes: Outcomes
    previous_band_outcomes: Outcomes
    # Indexed by age in days.
    daily_outcomes: Outcomes


def build_totals(rows: BattleRows, period_days: int) -> Totals:
    period = slice_days(rows, 0, period_days)
    previous = slice_days(rows, period_days, 2 * period_days)
    history = slice_days(rows, 0, HISTORY_DAYS)
    return Totals(
        band_outcomes=count_outcomes(period["outcome"], get_band_axis(period)),
        previous_band_outcomes=count_outcomes(previous["outcome"], get_band_axis(previous)),
        daily_outcomes=count_outcomes(history["outcome"], (history["age_days"], HISTORY_DAYS)),
    )


def get_band_axis(rows: BattleRows) -> tuple[NDArray[np.intp], int]:
    return np.digitize(rows["trophies"], list(MIN_TROPHIES_BY_BAND.values())), len(BAND_AXIS)


def select_band(band_outcomes: Outcomes, band: TrophyBand | None) -> Outcomes:
    """Remove the band axis: keep `band`, or sum all battles if it is `None`."""
    if band is None:
        return np.asarray(band_outcomes.sum(axis=-2), dtype=np.int32)
    return band_outcomes[..., BAND_AXIS.index(band), :]
