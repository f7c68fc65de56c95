"""Assembles decks from upgraded cards, for a player who can play few meta decks."""

from deckhand.advisor.advised_player import AdvisedPlayer
from deckhand.advisor.deck_fit import DeckFit, fit_unlisted_deck, pad_deck, sort_by_win_rate
from deckhand.builder.deck_balance import DeckBalance
from deckhand.builder.fill import NotEnoughCardsError, fill_deck
from deckhand.cards.schemas import CardRole
from deckhand.meta.deck_names import name_decks

MAX_BUILT_DECKS = 3
MAX_CORES = 12
# A deck with fewer new cards than this repeats one that the player is already shown.
MIN_NEW_CARDS = 2


def build_decks(
    player: AdvisedPlayer, meta_fits: list[DeckFit], shown_fits: list[DeckFit]
) -> list[DeckFit]:
    """Complete cores, the upgraded parts of meta decks. No result repeats one of `shown_fits`."""
    decks = [pad_deck(fit.card_ids) for fit in shown_fits]
    balance = DeckBalance(player.pool)
    for core in _list_cores(player, meta_fits):
        try:
            filled = fill_deck(player.pool, core)
        except NotEnoughCardsError:
            continue
        card_ids = [card.card_id for card in filled.deck.cards]
        is_new = all(len(set(card_ids) - set(deck)) >= MIN_NEW_CARDS for deck in decks)
        indexes = player.snapshot.vocabulary.get_indexes([card_ids])
        if is_new and balance.has_essential_roles(indexes).all():
            decks.append(card_ids)
    named_decks = list(zip(name_decks(decks, player.snapshot.catalog), decks, strict=True))
    fits = [
        fit_unlisted_deck(player, name, card_ids)
        for name, card_ids in named_decks[len(shown_fits) :]
    ]
    return sort_by_win_rate(fits)[:MAX_BUILT_DECKS]


def _list_cores(player: AdvisedPlayer, meta_fits: list[DeckFit]) -> list[list[int]]:
    """Return one core per upgraded win condition: the largest first, then by its level."""
    win_condition_ids = [
        card_id
        for card_id in sorted(player.upgraded_card_ids)
        if player.snapshot.catalog.has_role(card_id, CardRole.WIN_CONDITION)
    ]
    win_condition_ids.sort(key=lambda card_id: -player.card_by_id[card_id].level)
    cores = [_find_core(player, meta_fits, card_id) for card_id in win_condition_ids]
    return sorted(cores, key=len, reverse=True)[:MAX_CORES]


def _find_core(player: AdvisedPlayer, meta_fits: list[DeckFit], win_condition_id: int) -> list[int]:
    """Return the upgraded cards of the most complete meta deck with `win_condition_id`."""
    fits = [fit for fit in meta_fits if win_condition_id in fit.card_ids and fit.unready_card_ids]
    if not fits:
        return [win_condition_id]
    nearest = min(fits, key=lambda fit: len(fit.unready_card_ids))
    return [card_id for card_id in nearest.card_ids if card_id in player.upgraded_card_ids]
