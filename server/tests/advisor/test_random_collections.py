"""Properties of the advice for seeded random collections and a random meta."""

import numpy as np
import pytest

from deckhand.advisor.service import build_advice
from deckhand.cards.slots import is_legal_deck
from deckhand.cards.upgrade_costs import COST_BY_RARITY_AND_LEVEL
from tests.advisor.factories import EVOLUTION, HERO, make_profile, make_snapshot
from tests.builder.factories import ALL_CARD_IDS, CATALOG
from tests.meta.factories import make_battles

SEED_COUNT = 60
COLLECTION_SIZES = [0, 5, 8, 12, 30, 80, 110, 120, len(ALL_CARD_IDS)]


def get_available_forms(card_id):
    card = CATALOG.get_card(card_id)
    return EVOLUTION * card.has_evolution + HERO * card.has_hero


@pytest.fixture(scope="module")
def snapshot():
    generator = np.random.default_rng(0)
    decks = [generator.choice(ALL_CARD_IDS, 8, replace=False).tolist() for _ in range(150)]
    return make_snapshot(
        *(
            make_battles(
                deck,
                wins=generator.integers(10, 30),
                losses=20,
                forms=[
                    get_available_forms(deck[0]) & EVOLUTION,
                    get_available_forms(deck[1]) & HERO,
                ]
                + [0] * 6,
            )
            for deck in decks
            if is_legal_deck(deck, CATALOG)
        )
    )


def make_random_profile(seed):
    generator = np.random.default_rng(seed)
    card_count = COLLECTION_SIZES[seed % len(COLLECTION_SIZES)]
    card_ids = generator.choice(ALL_CARD_IDS, card_count, replace=False).tolist()
    usual_level = generator.integers(3, 18)
    fields_by_id = {}
    for card_id in card_ids:
        first_level = min(COST_BY_RARITY_AND_LEVEL[CATALOG.get_card(card_id).rarity])
        fields_by_id[card_id] = {
            "level": int(np.clip(usual_level + generator.integers(-3, 2), first_level, 16)),
            "form": int(generator.integers(4)) & get_available_forms(card_id),
            "count": int(generator.integers(2000)),
        }
    trophies = int(generator.integers(14_000))
    return make_profile(
        card_ids, current_deck=card_ids[:8], fields_by_id=fields_by_id, trophies=trophies
    )


@pytest.fixture(scope="module")
def cases(snapshot):
    """Pairs of owned cards by id and the advice for them."""
    profiles = [make_random_profile(seed) for seed in range(SEED_COUNT)]
    return [
        ({card.card_id: card for card in profile.cards}, build_advice(profile, snapshot))
        for profile in profiles
    ]


@pytest.mark.parametrize("field", ["decks", "built_decks", "near_decks", "upgrades"])
def test_the_cases_cover_every_list(cases, field):
    assert sum(bool(getattr(advice, field)) for _, advice in cases) >= 10


def test_playable_decks_hold_only_owned_and_upgraded_cards(cases):
    for card_by_id, advice in cases:
        for deck in advice.decks + advice.built_decks:
            for card in deck.cards:
                assert card_by_id[card.card_id].level == card.level >= advice.min_level


def test_every_deck_uses_only_owned_forms(cases):
    for card_by_id, advice in cases:
        for deck in advice.decks + advice.built_decks + advice.near_decks:
            for card in deck.cards:
                assert not card.evolution_level or card_by_id[card.card_id].evolution_level
                assert not card.is_hero or card_by_id[card.card_id].is_hero


def test_every_deck_is_legal_and_listed_once(cases):
    for _, advice in cases:
        decks = advice.decks + advice.built_decks + advice.near_decks
        assert len({deck.deck_key for deck in decks}) == len(decks)
        for deck in decks:
            assert is_legal_deck([card.card_id for card in deck.cards], CATALOG)


def test_upgrades_are_of_owned_cards_in_order_of_gain_per_gold(cases):
    for card_by_id, advice in cases:
        gains_per_gold = [upgrade.win_rate_gain / upgrade.gold for upgrade in advice.upgrades]
        assert gains_per_gold == sorted(gains_per_gold, reverse=True)
        for upgrade in advice.upgrades:
            assert card_by_id[upgrade.card_id].level == upgrade.level < upgrade.target_level <= 16
