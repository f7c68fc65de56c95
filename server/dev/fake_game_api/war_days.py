"""Decks and medals of one clan on one day. Arrays have one entry per member and former member."""

from dataclasses import dataclass

import numpy as np

from dev.fake_game_api.population import FORMER_MEMBER_COUNT, SAMPLE_MEMBER_SLOT, Clan
from dev.fake_game_api.samples import WarPhase
from dev.simulator.card_table import FloatArray, IntArray

DECKS_PER_DAY = 4
# At the end of the current day, the least reliable members have used this many decks.
FEWEST_DECKS_TODAY = [0, 0, 1, 2, 3]
LOSS_MEDALS = 100
WIN_MEDALS = 200
MAX_TENURE_WEEKS = 40


@dataclass(frozen=True)
class MemberTraits:
    attendance: FloatArray
    win_rates: FloatArray
    tenure_weeks: IntArray


@dataclass(frozen=True)
class WarDay:
    decks: IntArray
    medals: IntArray


def generate_traits(clan: Clan) -> MemberTraits:
    generator = np.random.default_rng(clan.index)
    count = clan.member_count + FORMER_MEMBER_COUNT
    attendance = generator.beta(5, 1, count)
    tenure_weeks = generator.integers(MAX_TENURE_WEEKS, size=count)
    attendance[SAMPLE_MEMBER_SLOT], tenure_weeks[SAMPLE_MEMBER_SLOT] = 1, MAX_TENURE_WEEKS
    # A clan reaches the finish line early only by ranking first every day.
    if clan.phase is WarPhase.FINISHED:
        attendance = attendance**0.2
    mean_win_rate = 0.75 if clan.phase is WarPhase.FINISHED else 0.52
    win_rates = generator.normal(mean_win_rate, 0.17, count).clip(0.05, 0.95)
    return MemberTraits(attendance, win_rates, tenure_weeks)


def simulate_past_day(clan: Clan, *, week: int, day: int, weeks_ago: int = 0) -> WarDay:
    generator = np.random.default_rng([clan.index, week, day])
    traits = generate_traits(clan)
    count = len(traits.attendance)
    partial_decks = generator.choice([0, 0, 0, 1, 2, 3], count)
    decks = np.where(generator.random(count) < traits.attendance, DECKS_PER_DAY, partial_decks)
    return _award_medals(generator, traits, decks * (traits.tenure_weeks >= weeks_ago))


def simulate_current_day(clan: Clan, *, week: int, day: int, progress: float) -> WarDay:
    """`progress` is the share of the day's decks played so far; more never removes a deck."""
    generator = np.random.default_rng([clan.index, week, day])
    traits = generate_traits(clan)
    planned_decks = np.full(len(traits.attendance), DECKS_PER_DAY)
    # One former member attacked before leaving.
    planned_decks[clan.member_count + 1 :] = 0
    members_by_attendance = traits.attendance[: clan.member_count].argsort()
    planned_decks[members_by_attendance[: len(FEWEST_DECKS_TODAY)]] = FEWEST_DECKS_TODAY

    attack_order = np.r_[clan.member_count, members_by_attendance[::-1]]
    ordered_decks = planned_decks[attack_order]
    earlier_decks = ordered_decks.cumsum() - ordered_decks
    decks = np.zeros_like(planned_decks)
    decks[attack_order] = (int(progress * ordered_decks.sum()) - earlier_decks).clip(
        0, ordered_decks
    )
    return _award_medals(generator, traits, decks)


def _award_medals(generator: np.random.Generator, traits: MemberTraits, decks: IntArray) -> WarDay:
    is_win = generator.random((len(decks), DECKS_PER_DAY)) < traits.win_rates[:, None]
    is_played = np.arange(DECKS_PER_DAY) < decks[:, None]
    return WarDay(decks, (np.where(is_win, WIN_MEDALS, LOSS_MEDALS) * is_played).sum(axis=1))
