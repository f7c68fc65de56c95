from collections import Counter
from datetime import UTC, date, datetime, timedelta

import numpy as np
import pytest

from deckhand.battles.modes import MetaMode
from deckhand.battles.rows import build_rows
from deckhand.cards.slots import EVOLUTION_SLOT, HERO_SLOT, WILD_SLOT
from deckhand.game_api.battle_payloads import parse_raw_battle_log
from deckhand.game_api.card_payloads import EVOLUTION_BIT, HERO_BIT
from dev.simulator.battles import simulate_battles
from dev.simulator.card_table import AVAILABLE_FORMS, IS_CHAMPION, IS_TANK
from dev.simulator.logs import SimulationJob, generate_logs
from dev.simulator.popularity import calculate_deck_shares
from dev.simulator.tags import decode_tag, encode_tag

DAY = date(2027, 1, 10)
START = datetime(2027, 1, 10, tzinfo=UTC)
JOB = SimulationJob(START, START + timedelta(hours=1), battle_count=200)


def simulate(mode=MetaMode.LADDER):
    generator = np.random.default_rng(0)
    return simulate_battles(generator, mode=mode, day=DAY, count=20_000, mutated_share=0.3)


@pytest.fixture(scope="module")
def batch():
    return simulate()


def test_equal_jobs_give_equal_logs():
    assert list(generate_logs(JOB)) == list(generate_logs(JOB))


def test_every_battle_is_accepted_by_the_import_within_the_job_interval():
    battles = [battle for log in generate_logs(JOB) for battle in parse_raw_battle_log(log).battles]

    times = [row.battle_time for row in build_rows(battles) if row.is_primary]

    assert len(times) == JOB.battle_count
    assert JOB.start <= min(times) < max(times) < JOB.end


def test_decks_have_eight_different_cards(batch):
    assert np.diff(np.sort(batch.owners.loadouts.decks)).all()


def test_champions_are_in_the_hero_slot(batch):
    _, slots = np.nonzero(IS_CHAMPION[batch.owners.loadouts.decks])

    assert set(slots) == {HERO_SLOT}


@pytest.mark.parametrize(
    ("form", "expected_slots"),
    [(EVOLUTION_BIT, {EVOLUTION_SLOT, WILD_SLOT}), (HERO_BIT, {HERO_SLOT})],
)
def test_forms_are_in_their_slots(batch, form, expected_slots):
    _, slots = np.nonzero(batch.owners.loadouts.forms == form)

    assert set(slots) == expected_slots


def test_only_existing_forms_are_played(batch):
    loadouts = batch.owners.loadouts

    assert not (loadouts.forms & ~AVAILABLE_FORMS[loadouts.decks]).any()


def test_most_distinct_decks_occur_once(batch):
    counts = Counter(map(frozenset, batch.owners.loadouts.decks.tolist())).values()

    assert sum(count == 1 for count in counts) > 0.7 * len(counts)


def test_levels_rise_with_trophies(batch):
    levels = batch.owners.loadouts.levels

    assert levels[batch.trophies >= 11_000].mean() > levels[batch.trophies < 5_000].mean() + 3


def test_classic_levels_are_all_11():
    assert (simulate(MetaMode.CLASSIC).owners.loadouts.levels == 11).all()


def test_ladder_owners_win_about_54_percent(batch):
    assert (batch.owners.crowns > batch.opponents.crowns).mean() == pytest.approx(0.54, abs=0.015)


def test_tank_decks_take_three_crowns_more_often(batch):
    has_tank = IS_TANK[batch.owners.loadouts.decks].any(axis=1)
    is_three_crown = batch.owners.crowns == 3

    assert is_three_crown[has_tank].mean() > 2 * is_three_crown[~has_tank].mean()


def test_median_leak_matches_real_ladder(batch):
    assert np.median(batch.owners.leaks) == pytest.approx(2.8, abs=0.3)


def test_deck_shares_drift_between_weeks():
    shares = calculate_deck_shares(MetaMode.RANKED, DAY)
    later_shares = calculate_deck_shares(MetaMode.RANKED, DAY + timedelta(days=7))

    assert 0.05 < np.abs(later_shares / shares - 1).max() < 0.3


@pytest.mark.parametrize("index", [0, 1, 999_999])
def test_tag_decodes_to_its_index(index):
    assert decode_tag(encode_tag(index)) == index


@pytest.mark.parametrize("tag", ["#2PP", "#ABC", "", "#222222222222"])
def test_other_tags_do_not_decode(tag):
    assert decode_tag(tag) is None
