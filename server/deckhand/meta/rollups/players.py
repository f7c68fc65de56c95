"""How much elixir the mode's players leak, and which levels they face."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from deckhand.battles.side_records import UNKNOWN_TROPHIES
from deckhand.meta.battle_rows import BattleRows
from deckhand.win_model.model import FloatArray

LEAK_QUANTILE_COUNT = 1001
MIN_LEAK_BATTLES = 100
# Levels vary widely inside a trophy band, so they are averaged over narrower ranges.
TROPHY_RANGE_WIDTH = 500
MIN_TROPHY_RANGE_BATTLES = 20


@dataclass(frozen=True)
class PlayerStatistics:
    # Empty with fewer than `MIN_LEAK_BATTLES` reported leaks.
    leak_quantiles: NDArray[np.float32]
    leak_sample_size: int
    # Means of each trophy range; a mode without trophies has a single entry.
    range_trophies: FloatArray
    range_opponent_levels: FloatArray

    @property
    def median_leak(self) -> float | None:
        return float(np.median(self.leak_quantiles)) if self.leak_quantiles.size else None

    def get_leak_percentile(self, elixir_leaked: float) -> float | None:
        """Return the share (0 to 1) of the mode's battles with at least this leak."""
        if self.leak_quantiles.size == 0:
            return None
        return float(np.mean(self.leak_quantiles >= np.float32(elixir_leaked)))

    def get_opponent_level(self, trophies: int) -> float | None:
        """Return the typical mean card level of an opposing deck at `trophies`.

        Return `None` below the lowest measured range, where levels fall too fast to extrapolate.
        """
        if self.range_trophies.size == 0 or trophies < self.range_trophies[0] - TROPHY_RANGE_WIDTH:
            return None
        return float(np.interp(trophies, self.range_trophies, self.range_opponent_levels))


def build_player_statistics(period: BattleRows) -> PlayerStatistics:
    leaks = period["elixir_leaked"][~np.isnan(period["elixir_leaked"])]
    leak_quantiles = np.empty(0, dtype=np.float32)
    if leaks.size >= MIN_LEAK_BATTLES:
        ranks = np.linspace(0, leaks.size - 1, LEAK_QUANTILE_COUNT).astype(np.intp)
        leak_quantiles = np.sort(leaks)[ranks]

    is_comparable = (period["trophies"] != UNKNOWN_TROPHIES) | ~period["is_ladder"]
    trophies = period["trophies"][is_comparable].clip(min=0)
    levels = period["opponent_level"][is_comparable]
    ranges = trophies // TROPHY_RANGE_WIDTH
    battles = np.bincount(ranges)
    is_kept = battles >= MIN_TROPHY_RANGE_BATTLES
    return PlayerStatistics(
        leak_quantiles=leak_quantiles,
        leak_sample_size=leaks.size,
        range_trophies=np.bincount(ranges, weights=trophies)[is_kept] / battles[is_kept],
        range_opponent_levels=np.bincount(ranges, weights=levels)[is_kept] / battles[is_kept],
    )
