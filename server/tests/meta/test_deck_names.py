import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from deckhand.cards.catalog import get_bundled_catalog
from deckhand.meta.archetypes import ARCHETYPES
from deckhand.meta.deck_name_tables import ESTABLISHED_NAMES, SHORT_NAMES
from deckhand.meta.deck_names import name_deck, name_decks
from tests.game_api.factories import BAIT_DECK, HOG_DECK, get_card_ids
from tests.meta.factories import GOLEM_DECK, replace_card

CATALOG = get_bundled_catalog()
UNKNOWN_CARD_IDS = [1, 2, 3]


@pytest.mark.parametrize(
    ("deck", "expected"),
    [
        (HOG_DECK, "Hog 2.6"),
        (BAIT_DECK, "Log Bait"),
        (GOLEM_DECK, "Golem Night Witch"),
        (
            get_card_ids("Lava Hound, Balloon, Miner, Barbarians, Minions, Tombstone, Arrows, Zap"),
            "LavaLoon",
        ),
        (
            get_card_ids("X-Bow, Tesla, Archers, Knight, Skeletons, Ice Spirit, Fireball, The Log"),
            "X-Bow 3.0",
        ),
        (
            get_card_ids("Hog Rider, P.E.K.K.A, Witch, Wizard, Valkyrie, Bats, Rocket, Zap"),
            "Hog PEKKA",
        ),
    ],
)
def test_deck_is_named_as_players_say_it(deck, expected):
    assert name_deck(deck, CATALOG) == expected


def test_later_namesake_gets_the_card_that_distinguishes_it():
    variant = replace_card(BAIT_DECK, "Knight", "Valkyrie")

    assert name_decks([BAIT_DECK, variant], CATALOG) == ["Log Bait", "Log Bait + Valkyrie"]


def test_variants_that_add_the_same_card_name_the_replaced_card():
    variants = [replace_card(BAIT_DECK, name, "Valkyrie") for name in ("Knight", "Rocket")]

    assert name_decks([BAIT_DECK, *variants], CATALOG)[2] == "Log Bait + Valkyrie for Rocket"


@settings(deadline=None, max_examples=30)
@given(
    st.lists(
        st.frozensets(st.sampled_from(BAIT_DECK + UNKNOWN_CARD_IDS), min_size=8, max_size=8),
        unique=True,
    )
)
def test_names_in_a_list_are_distinct(decks):
    assert len(set(name_decks([list(deck) for deck in decks], CATALOG))) == len(decks)


def test_tables_name_only_known_cards_and_win_conditions():
    required_cards = {
        card for rules in ESTABLISHED_NAMES.values() for _, cards in rules for card in cards
    }

    assert required_cards | set(SHORT_NAMES) <= {card.name for card in CATALOG.cards}
    assert set(ESTABLISHED_NAMES) <= {archetype.win_condition for archetype in ARCHETYPES}
