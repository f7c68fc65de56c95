"""Turns a collection, locked decks and excluded cards into a plan of war decks."""

from collections.abc import Sequence
from statistics import fmean

import numpy as np

from deckhand.battles.modes import MetaMode
from deckhand.builder.card_pool import CardMask, CardPool
from deckhand.builder.collection import PlayerCollection
from deckhand.cards.deck import DECK_SIZE
from deckhand.cards.deck_rules import build_deck_key, calculate_average_elixir
from deckhand.cards.slots import is_legal_deck
from deckhand.errors import ApiError
from deckhand.meta.deck_names import name_deck
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.meta.win_rates import is_low_data
from deckhand.war_decks.completion import count_missing_cards, remove_cards
from deckhand.war_decks.estimator import MAX_CHANGED_CARDS, DeckEstimator
from deckhand.war_decks.schemas import (
    WAR_DECK_COUNT,
    PlannedWarDeck,
    WarDeckCard,
    WarDeckOption,
    WarDeckPlan,
    WarDeckQuery,
)
from deckhand.war_decks.search import DeckSearch
from deckhand.win_model.vocabulary import CardIndexes

MAX_ALTERNATIVES = 3


class InvalidLockedDeckError(ApiError):
    def __init__(self) -> None:
        message = "lockedDeckKeys must name legal decks of owned cards that share no card."
        super().__init__(422, "invalid_locked_deck", message)


class WarDeckPlanner:
    def __init__(self, snapshot: MetaSnapshot, collection: PlayerCollection, trophies: int) -> None:
        self._snapshot = snapshot
        self._collection = collection
        # As on ladder, war battles use the player's own card levels.
        self.pool = CardPool(snapshot, MetaMode.LADDER, collection=collection)
        self.estimator = DeckEstimator(self.pool, trophies)
        self.search = DeckSearch(self.estimator)

    def build_plan(self, query: WarDeckQuery) -> WarDeckPlan:
        locked_decks = self._parse_locked_decks(query.locked_deck_keys)
        is_usable = self.pool.is_allowed & ~np.isin(self.pool.card_ids, query.excluded_card_ids)
        is_available = remove_cards(is_usable, locked_decks)
        missing_counts = [
            count_missing_cards(self.pool, is_available, deck_count)
            for deck_count in range(WAR_DECK_COUNT - len(locked_decks) + 1)
        ]
        possible_deck_count = missing_counts.count(0) - 1
        found_decks = self.search.find_best_decks(is_available, possible_deck_count)
        decks = np.concatenate([locked_decks, found_decks])
        planned_decks = [
            PlannedWarDeck(
                **dict(self._describe_deck(deck)),
                is_locked=row < len(locked_decks),
                alternatives=self._describe_alternatives(decks, row, is_usable),
            )
            for row, deck in enumerate(decks)
        ]
        win_rates = [deck.expected_win_rate for deck in planned_decks]
        return WarDeckPlan(
            **dict(self._snapshot.get_context(self.pool.mode)),
            decks=sorted(planned_decks, key=lambda deck: -deck.expected_win_rate),
            expected_win_rate=fmean(win_rates) if win_rates else None,
            opponent_level=self.estimator.opponent_level,
            missing_card_count=missing_counts[-1],
        )

    def _parse_locked_decks(self, deck_keys: Sequence[str]) -> CardIndexes:
        decks = [[int(part) for part in deck_key.split("-")] for deck_key in deck_keys]
        indexes = self.pool.get_known_indexes([card_id for deck in decks for card_id in deck])
        if (
            len(set(indexes)) < DECK_SIZE * len(decks)
            or not self.pool.is_allowed[indexes].all()
            or not all(is_legal_deck(deck, self.pool.catalog) for deck in decks)
        ):
            raise InvalidLockedDeckError
        return np.array(indexes, dtype=np.uint8).reshape(-1, DECK_SIZE)

    def _describe_alternatives(
        self, decks: CardIndexes, row: int, is_usable: CardMask
    ) -> list[WarDeckOption]:
        alternatives = self.search.list_alternatives(decks, row, is_usable)[:MAX_ALTERNATIVES]
        return [self._describe_deck(deck) for deck in alternatives]

    def _describe_deck(self, deck: CardIndexes) -> WarDeckOption:
        catalog = self.pool.catalog
        card_ids = self._snapshot.vocabulary.get_ids(deck)
        cards = [
            WarDeckCard(**dict(card), level=self._collection.card_by_id[card.card_id].level)
            for card in self.pool.forms.arrange_cards(card_ids)
        ]
        outcomes = self._snapshot.get_deck_outcomes(self.pool.mode, card_ids)
        changed_count = int(self.estimator.count_changed_cards(deck[None])[0])
        return WarDeckOption(
            deck_key=build_deck_key(card_ids),
            name=name_deck(card_ids, catalog),
            cards=cards,
            avg_elixir=calculate_average_elixir(card_ids, catalog),
            mean_level=fmean(card.level for card in cards),
            expected_win_rate=float(self.estimator.estimate_win_rates(deck[None])[0]),
            battles=int(outcomes.sum()),
            is_low_data=is_low_data(outcomes),
            changed_card_count=changed_count if changed_count <= MAX_CHANGED_CARDS else None,
        )
