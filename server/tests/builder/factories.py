import numpy as np

from deckhand.battles.modes import MetaMode
from deckhand.builder.card_pool import CardPool
from deckhand.builder.collection import PlayerCollection
from deckhand.cards.catalog import get_bundled_catalog
from deckhand.players.schemas import OwnedCard
from tests.game_api.factories import BAIT_DECK, HOG_DECK
from tests.meta.factories import GOLEM_DECK, build_test_snapshot, make_battles

CATALOG = get_bundled_catalog()
ALL_CARD_IDS = [card.id for card in CATALOG.cards]


def make_pool(battle_groups, **options):
    return CardPool(build_test_snapshot(battle_groups), MetaMode.LADDER, **options)


def make_collection(card_ids=ALL_CARD_IDS, *, level_by_id=None, evolutions=(), heroes=()):
    """Cards are at level 14 unless `level_by_id` says otherwise."""
    return PlayerCollection(
        OwnedCard(
            card_id=card_id,
            level=(level_by_id or {}).get(card_id, 14),
            max_level=16,
            evolution_level=int(card_id in evolutions),
            is_hero=card_id in heroes,
            mastery_level=0,
            count=0,
            next_upgrade=None,
        )
        for card_id in card_ids
    )


def make_varied_battles():
    """Three proven decks among 300 random ones, some of which the game would reject."""
    generator = np.random.default_rng(0)
    return [
        *(make_battles(deck, wins=160, losses=140) for deck in (HOG_DECK, BAIT_DECK, GOLEM_DECK)),
        *(
            make_battles(
                generator.choice(ALL_CARD_IDS, 8, replace=False),
                wins=generator.integers(1, 4),
                losses=generator.integers(4),
                draws=generator.integers(2),
            )
            for _ in range(300)
        ),
    ]


def get_names(items):
    return [CATALOG.get_name(item.card_id) for item in items]
