import pytest

from deckhand.cards.catalog import get_bundled_catalog
from deckhand.cards.deck import DeckCard
from deckhand.cards.slots import arrange_deck, is_legal_deck
from tests.game_api.factories import HOG_DECK, get_card_ids

CATALOG = get_bundled_catalog()


def build_cards(labels):
    """`labels` is a comma-separated list of names, each optionally prefixed by `Evo` or `Hero`."""
    return [
        DeckCard(
            card_id=CATALOG.get_card_id(label.removeprefix("Evo ").removeprefix("Hero ")),
            evolution_level=int(label.startswith("Evo ")),
            is_hero=label.startswith("Hero "),
        )
        for label in labels.split(", ")
    ]


@pytest.mark.parametrize(
    ("labels", "expected"),
    [
        ("Miner, Hero Knight, Evo Zap, Evo Bats", "Evo Zap, Hero Knight, Evo Bats, Miner"),
        ("Miner, Poison, Rage, Monk", "Miner, Monk, Poison, Rage"),
        ("Evo Zap, Evo Bats, Evo Tesla, Miner", "Evo Zap, Tesla, Evo Bats, Miner"),
        ("Hero Knight, Miner, Monk, Goblinstein", "Knight, Monk, Goblinstein, Miner"),
        ("Evo Archer Queen, Monk, Evo Zap, Miner", "Evo Zap, Monk, Evo Archer Queen, Miner"),
    ],
)
def test_special_cards_move_to_their_slots(labels, expected):
    assert arrange_deck(build_cards(labels), CATALOG) == build_cards(expected)


@pytest.mark.parametrize(
    ("card_ids", "expected"),
    [
        (HOG_DECK[:6] + get_card_ids("Monk, Goblinstein"), True),
        (HOG_DECK[:5] + get_card_ids("Monk, Goblinstein, Archer Queen"), False),
        (HOG_DECK[:7], False),
        (HOG_DECK[:7] + HOG_DECK[:1], False),
    ],
)
def test_legal_deck_has_eight_different_cards_and_at_most_two_champions(card_ids, expected):
    assert is_legal_deck(card_ids, CATALOG) is expected
