"""Ranks the cards that could join a partial deck."""

from collections.abc import Sequence

from deckhand.builder.card_pool import CardPool
from deckhand.builder.ranking import sort_by_score
from deckhand.builder.schemas import CardSuggestion, CollectionFit, SuggestionList
from deckhand.cards.deck_rules import calculate_average_elixir
from deckhand.meta.win_rates import LOSS, LOW_DATA_BATTLES, WIN

SUGGESTION_COUNT = 20


def suggest_cards(
    pool: CardPool, card_ids: Sequence[int], *, limit: int = SUGGESTION_COUNT
) -> SuggestionList:
    """`card_ids` holds 0 to 7 different cards, which need not be in `pool`."""
    card_scores = pool.score_next_cards(card_ids)
    ranked_indexes = sort_by_score(card_scores.scores, pool.find_candidates(card_ids)).tolist()
    win_rate_changes = pool.estimate_win_rate_changes(card_ids)
    # The scores ignore a card that the snapshot lacks, but no recorded deck contains it.
    knows_all_cards = len(pool.get_known_indexes(card_ids)) == len(card_ids)

    def describe_card(index: int) -> CardSuggestion:
        card_id = pool.card_ids[index]
        deck_outcomes = card_scores.deck_outcomes[index].tolist()
        has_decks = knows_all_cards and (not card_ids or any(deck_outcomes))
        outcomes = deck_outcomes if has_decks else card_scores.pair_outcomes[index].tolist()
        decided_battles = outcomes[WIN] + outcomes[LOSS]
        battles = round(sum(outcomes))
        card = pool.catalog.get_card(card_id)
        return CardSuggestion(
            card_id=card_id,
            form=pool.forms.select_form(card_id),
            basis="decks" if has_decks else "pairs",
            win_rate=outcomes[WIN] / decided_battles if battles and decided_battles else None,
            battles=battles,
            is_low_data=battles < LOW_DATA_BATTLES,
            elixir=card.elixir if card else None,
            avg_elixir=calculate_average_elixir([*card_ids, card_id], pool.catalog),
            collection_fit=_describe_fit(pool, card_id, win_rate_changes[index]),
        )

    items = [describe_card(index) for index in ranked_indexes[:limit]]
    return SuggestionList(
        **dict(pool.snapshot.get_context(pool.mode)),
        items=items,
        basis="decks" if any(item.basis == "decks" for item in items) else "pairs",
        ranked_card_ids=[pool.card_ids[index] for index in ranked_indexes],
    )


def _describe_fit(pool: CardPool, card_id: int, win_rate_change: float) -> CollectionFit | None:
    if pool.collection is None:
        return None
    level = pool.collection.card_by_id[card_id].level
    return CollectionFit(level=level, win_rate_change=win_rate_change)
