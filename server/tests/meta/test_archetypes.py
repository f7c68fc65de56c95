import pytest

from deckhand.cards.catalog import get_bundled_catalog
from deckhand.meta.archetypes import ARCHETYPES, classify_deck
from tests.game_api.factories import HOG_DECK, get_card_ids

SUPPORT = "Wizard, Witch, Valkyrie, Musketeer, Fireball, Arrows, Baby Dragon, Tesla"


def classify_core(names):
    """Classify an expensive deck that consists of `names` and neutral support cards."""
    card_ids = get_card_ids(f"{names}, {SUPPORT}")[:8]
    return classify_deck(card_ids, get_bundled_catalog()).name


def test_rules_name_only_cards_of_the_catalog():
    names = {name for rule in ARCHETYPES for name in (rule.win_condition, *rule.companions) if name}

    assert names <= {card.name for card in get_bundled_catalog().cards}


def test_cheap_deck_is_of_the_cycle_family():
    archetype = classify_deck(HOG_DECK, get_bundled_catalog())

    assert (archetype.name, archetype.family) == ("Hog Cycle", "cycle")


def test_expensive_deck_skips_the_cycle_rule():
    assert classify_core("Hog Rider") == "Hog Control"


@pytest.mark.parametrize(
    ("core", "expected"),
    [
        ("Balloon, Lava Hound", "Lava Hound Beatdown"),
        ("Miner, Mortar", "Mortar Siege"),
        ("Graveyard, Giant", "Giant Beatdown"),
    ],
)
def test_first_matching_rule_decides_between_win_conditions(core, expected):
    assert classify_core(core) == expected


def test_rule_with_companions_needs_one_of_them():
    assert classify_core("P.E.K.K.A, Bandit") == "P.E.K.K.A Bridge Spam"
    assert classify_core("P.E.K.K.A") == "P.E.K.K.A Control"


def test_deck_without_a_win_condition_gets_the_last_rule():
    assert classify_core("Knight") == "Other Decks"
