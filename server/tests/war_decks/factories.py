import numpy as np

from deckhand.cards.deck_rules import build_deck_key
from deckhand.war_decks.planner import WarDeckPlanner
from deckhand.war_decks.schemas import WarDeckQuery
from tests.builder.factories import ALL_CARD_IDS, make_collection
from tests.game_api.factories import get_card_ids
from tests.meta.factories import GOLEM_DECK, make_battles, make_level_battles

HOG_DECK = get_card_ids(
    "Hog Rider, Musketeer, Ice Golem, Skeletons, Ice Spirit, Cannon, Fireball, The Log"
)
BAIT_DECK = get_card_ids(
    "Goblin Barrel, Princess, Knight, Goblin Gang, Fire Spirit, Inferno Tower, Rocket, Arrows"
)
RAM_DECK = get_card_ids(
    "Battle Ram, P.E.K.K.A, Bandit, Royal Ghost, Electro Wizard, Magic Archer, Poison, Zap"
)
GIANT_DECK = get_card_ids(
    "Giant, Witch, Mini P.E.K.K.A, Minions, Guards, Archers, Void, Giant Snowball"
)
# Holds the win conditions of `HOG_DECK` and `BAIT_DECK`, so it excludes both.
BLOCKING_DECK = get_card_ids(
    "Hog Rider, Goblin Barrel, Dart Goblin, Valkyrie, Bats, Tesla, Earthquake, Royal Delivery"
)
DISJOINT_DECKS = [HOG_DECK, BAIT_DECK, RAM_DECK, GOLEM_DECK]
LEVEL = 14


def make_meta_battles(wins_by_deck):
    """`wins_by_deck` holds pairs of a deck and its wins in 1,000 battles."""
    levels = {"level": LEVEL, "opponent_level": LEVEL}
    return [
        make_level_battles(),
        *(
            make_battles(deck, wins=wins, losses=1000 - wins, **levels)
            for deck, wins in wins_by_deck
        ),
    ]


def make_default_battles():
    """`DISJOINT_DECKS` is the best set, although `BLOCKING_DECK` is the best deck."""
    return make_meta_battles(
        [(BLOCKING_DECK, 570), *((deck, 560) for deck in DISJOINT_DECKS), (GIANT_DECK, 450)]
    )


def make_planner(snapshot, collection=None):
    return WarDeckPlanner(snapshot, collection or make_collection(), trophies=7000)


def build_plan(snapshot, collection=None, *, locked_decks=(), excluded_card_ids=()):
    query = WarDeckQuery(
        locked_deck_keys=[build_deck_key(deck) for deck in locked_decks],
        excluded_card_ids=list(excluded_card_ids),
    )
    return make_planner(snapshot, collection).build_plan(query)


def make_random_collection(seed, min_card_count=40):
    generator = np.random.default_rng(seed)
    card_count = generator.integers(min_card_count, len(ALL_CARD_IDS) + 1)
    card_ids = generator.choice(ALL_CARD_IDS, card_count, replace=False).tolist()
    return make_collection(
        card_ids,
        level_by_id={card_id: int(generator.integers(9, 17)) for card_id in card_ids},
        evolutions=card_ids[::4],
        heroes=card_ids[::7],
    )


def list_card_ids(*decks):
    return [card.card_id for deck in decks for card in deck.cards]


def get_deck_sets(decks):
    return {frozenset(list_card_ids(deck)) for deck in decks}
