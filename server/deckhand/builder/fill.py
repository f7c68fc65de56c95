"""Completes a legal, sensible deck around chosen cards."""

from collections.abc import Sequence

import numpy as np

from deckhand.builder.card_pool import CardPool
from deckhand.builder.deck_balance import MAX_LEVEL_DEFICIT, DeckBalance
from deckhand.builder.ranking import shrink_outcomes, sort_by_score
from deckhand.builder.schemas import FilledDeck
from deckhand.cards.deck import DECK_SIZE, Deck
from deckhand.cards.slots import MAX_CHAMPIONS, count_champions
from deckhand.errors import ApiError


class TooManyChampionsError(ApiError):
    def __init__(self) -> None:
        message = f"cardIds holds more than {MAX_CHAMPIONS} champions."
        super().__init__(422, "too_many_champions", message)


class NotEnoughCardsError(ApiError):
    def __init__(self) -> None:
        message = f"The allowed cards cannot complete a legal deck of {DECK_SIZE}."
        super().__init__(422, "not_enough_cards", message)


def fill_deck(pool: CardPool, card_ids: Sequence[int]) -> FilledDeck:
    """Complete 0 to 8 different `card_ids` with cards of `pool`.

    The best proven deck that contains them wins; without one, the deck is assembled card by card.
    """
    if count_champions(card_ids, pool.catalog) > MAX_CHAMPIONS:
        raise TooManyChampionsError
    balance = DeckBalance(pool)
    row = _find_proven_deck(pool, balance, card_ids)
    if row is None:
        deck_card_ids, recorded_battles = _assemble_deck(pool, balance, card_ids), None
    else:
        deck_card_ids = [pool.card_ids[index] for index in pool.index.decks.card_indexes[row]]
        recorded_battles = int(pool.index.decks.outcomes[row].sum())
    deck = Deck(cards=pool.forms.arrange_cards(deck_card_ids), tower_troop_id=None)
    return FilledDeck(deck=deck, recorded_battles=recorded_battles)


def _find_proven_deck(pool: CardPool, balance: DeckBalance, card_ids: Sequence[int]) -> int | None:
    """Return the row of the best deck that is not low on data and that the pool can supply."""
    chosen_indexes = pool.get_known_indexes(card_ids)
    is_usable = pool.is_allowed & (pool.level_gaps >= -MAX_LEVEL_DEFICIT)
    is_usable[chosen_indexes] = True
    rows = pool.index.proven_rows
    decks = pool.index.decks.card_indexes[rows]
    is_eligible = (
        (np.isin(decks, chosen_indexes).sum(axis=1) == len(card_ids))
        & is_usable[decks].all(axis=1)
        & (pool.is_champion[decks].sum(axis=1) <= MAX_CHAMPIONS)
        & balance.has_essential_roles(decks)
    )
    average_win_rate = pool.snapshot.modes[pool.mode].average_win_rate
    win_rates = shrink_outcomes(pool.index.decks.outcomes[rows], average_win_rate)
    win_rates += pool.estimate_win_rate_changes([])[decks].sum(axis=1)
    ranked_positions = sort_by_score(win_rates, is_eligible)
    return int(rows[ranked_positions[0]]) if len(ranked_positions) else None


def _assemble_deck(pool: CardPool, balance: DeckBalance, card_ids: Sequence[int]) -> list[int]:
    deck_card_ids = list(card_ids)
    while len(deck_card_ids) < DECK_SIZE:
        is_candidate = balance.narrow_candidates(deck_card_ids, pool.find_candidates(deck_card_ids))
        if not is_candidate.any():
            raise NotEnoughCardsError
        scores = pool.score_next_cards(deck_card_ids).scores
        deck_card_ids.append(pool.card_ids[sort_by_score(scores, is_candidate)[0]])
    return deck_card_ids
