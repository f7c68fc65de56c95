import pytest

from deckhand.cards.catalog import get_bundled_catalog
from deckhand.cards.deck import DeckCard
from deckhand.cards.slots import arrange_deck, count_champions
from tests.game_api.factories import get_card_ids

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


def test_heroes_do_not_count_as_champions():
    assert count_champions(get_card_ids("Monk, Knight, Archer Queen"), CATALOG) == 2
