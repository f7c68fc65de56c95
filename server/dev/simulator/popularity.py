"""How often each deck list is played, by mode, day and trophy range."""

from datetime import date

import numpy as np

from deckhand.battles.modes import MetaMode
from dev.simulator.card_table import FloatArray, IntArray
from dev.simulator.deck_lists import DECK_LISTS, LADDER_BATTLES, RANKED_BATTLES
from dev.simulator.drift import calculate_drift

DECK_COUNT = len(DECK_LISTS)
# At the sample data's volume, this many decks per mode exceed the default `META_MIN_BATTLES`.
POPULAR_DECK_COUNT = 44
POPULARITY_DRIFT = 0.1
TROPHY_BAND_EDGES = np.array([2_500, 5_000, 8_000, 11_000, 14_000])
# Concentrating a deck's players in one band gives every band some decks above the minimum.
MAIN_BAND_PROBABILITY = 0.72

_classic_noise = np.random.default_rng(0).lognormal(0, 0.8, DECK_COUNT)
_SCORES_BY_MODE = {
    MetaMode.LADDER: 12 * LADDER_BATTLES + 0.4 * RANKED_BATTLES,
    MetaMode.RANKED: RANKED_BATTLES + LADDER_BATTLES,
    MetaMode.CLASSIC: (RANKED_BATTLES + 5 * LADDER_BATTLES) * _classic_noise,
}
RANKS_BY_MODE = {
    mode: np.argsort(np.argsort(-scores, kind="stable")) for mode, scores in _SCORES_BY_MODE.items()
}


def calculate_deck_shares(mode: MetaMode, day: date) -> FloatArray:
    """Return the probability of each row of `DECK_LISTS`."""
    ranks = RANKS_BY_MODE[mode]
    popular_weights = 1 + 4 / (ranks + 1) ** 0.9
    niche_weights = 0.01 + 0.5 * 0.9 ** (ranks - POPULAR_DECK_COUNT)
    weights = np.where(ranks < POPULAR_DECK_COUNT, popular_weights, niche_weights)
    weights *= 1 + POPULARITY_DRIFT * calculate_drift(day, count=DECK_COUNT)
    shares: FloatArray = weights / weights.sum()
    return shares


def sample_trophies(generator: np.random.Generator, list_indexes: IntArray) -> IntArray:
    """Return the trophies of one ladder player for each of `list_indexes`."""
    band_count = len(TROPHY_BAND_EDGES) - 1
    main_bands = (2 + RANKS_BY_MODE[MetaMode.LADDER][list_indexes]) % band_count
    random_bands = generator.integers(band_count, size=len(list_indexes))
    is_in_main_band = generator.random(len(list_indexes)) < MAIN_BAND_PROBABILITY
    bands = np.where(is_in_main_band, main_bands, random_bands)
    return generator.integers(TROPHY_BAND_EDGES[bands], TROPHY_BAND_EDGES[bands + 1])
