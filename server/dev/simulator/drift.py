"""Slow, seeded change from day to day."""

from datetime import date

import numpy as np

from dev.simulator.card_table import FloatArray

PERIOD_RANGE_DAYS = (20, 60)


def calculate_drift(day: date, *, count: int) -> FloatArray:
    """Return the values on `day` of `count` independent sine waves between -1 and 1."""
    generator = np.random.default_rng(count)
    periods = generator.uniform(*PERIOD_RANGE_DAYS, count)
    phases = generator.random(count)
    return np.sin(2 * np.pi * (day.toordinal() / periods + phases))
