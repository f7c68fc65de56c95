"""The owned card that most improves the current deck against the opponents the player meets."""

from collections.abc import Iterator, Sequence
from statistics import fmean

import numpy as np

from deckhand.cards.catalog import CardCatalog
from deckhand.cards.deck import Deck, DeckCard
from deckhand.cards.deck_rules import get_elixir_cost
from deckhand.cards.schemas import Card, CardRole
from deckhand.coach.battles import cite_battles, group_by_archetype
from deckhand.coach.finding_schemas import CoachSwap
from deckhand.coach.loadout import Loadout
from deckhand.meta.archetypes import classify_deck
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.players.battle_rules import LADDER_KINDS, get_card_ids
from deckhand.win_model.model import MIN_COUNTER_TRAINING_BATTLES, FloatArray

MIN_SWAP_OPPONENTS = 10
MIN_SWAP_GAIN = 0.005
MAX_ELIXIR_CHANGE = 1
# The model knows no synergies, so the new card must be in this share of the decks that are
# played with the player's win condition.
MIN_PAIRED_SHARE = 0.03
MIN_HELPED_ARCHETYPE_BATTLES = 3
CITED_LOSS_COUNT = 5


def find_best_swap(loadout: Loadout, snapshot: MetaSnapshot) -> CoachSwap | None:
    swaps = list(_list_swaps(loadout, snapshot))
    is_model_low_data = snapshot.win_model.battle_count < MIN_COUNTER_TRAINING_BATTLES
    if is_model_low_data or len(loadout.recent_battles) < MIN_SWAP_OPPONENTS or not swaps:
        return None
    decks = [
        [added_id if card_id == removed_id else card_id for card_id in loadout.card_ids]
        for removed_id, added_id in swaps
    ]
    current, *swapped = _predict_against_opponents([loadout.card_ids, *decks], loadout, snapshot)
    best_index = int(np.argmax(np.mean(swapped, axis=1)))
    gains = swapped[best_index] - current
    if gains.mean() < MIN_SWAP_GAIN:
        return None

    removed_id, added_id = swaps[best_index]
    gain_by_id = {
        battle.id: float(gain) for battle, gain in zip(loadout.recent_battles, gains, strict=True)
    }
    helped_losses = sorted(
        (item for item in loadout.recent_battles if not item.is_win and gain_by_id[item.id] > 0),
        key=lambda battle: -gain_by_id[battle.id],
    )
    cards = [
        DeckCard(card_id=added_id) if card.card_id == removed_id else card
        for card in loadout.deck.cards
    ]
    return CoachSwap(
        removed_card_id=removed_id,
        removed_level=loadout.level_by_id[removed_id],
        added_card_id=added_id,
        added_level=loadout.level_by_id[added_id],
        deck=Deck(cards=cards, tower_troop_id=loadout.deck.tower_troop_id),
        win_rate_gain=round(float(gains.mean()), 3),
        opponent_count=len(loadout.recent_battles),
        helps_against=_find_most_helped_archetype(loadout, gain_by_id),
        battle_ids=cite_battles(helped_losses[:CITED_LOSS_COUNT]),
    )


def _list_swaps(loadout: Loadout, snapshot: MetaSnapshot) -> Iterator[tuple[int, int]]:
    """Yield the ids of the removed and the added card."""
    catalog = snapshot.catalog
    min_level = loadout.min_playable_level
    candidates = [
        card
        for card_id in _list_partner_ids(loadout, snapshot)
        if card_id in loadout.owned_card_by_id
        and card_id not in loadout.card_ids
        and loadout.level_by_id[card_id] >= min_level
        and (card := _find_swappable_card(card_id, catalog))
    ]
    for slot in loadout.deck.cards:
        # The model has no terms for forms, so it cannot price the loss of one.
        has_form = slot.evolution_level or slot.is_hero
        removed = None if has_form else _find_swappable_card(slot.card_id, catalog)
        for added in candidates:
            if removed and _has_same_job(removed, added, catalog):
                yield removed.id, added.id


def _list_partner_ids(loadout: Loadout, snapshot: MetaSnapshot) -> list[int]:
    vocabulary = snapshot.vocabulary
    key_card_id = classify_deck(loadout.card_ids, snapshot.catalog).card_id
    if key_card_id is None or key_card_id not in vocabulary.card_ids:
        return vocabulary.get_ids(np.arange(vocabulary.card_count))
    key_index = int(vocabulary.get_indexes(key_card_id))
    pair_battles = snapshot.modes[loadout.mode].cards.pair_outcomes[key_index].sum(axis=1)
    is_partner = pair_battles > MIN_PAIRED_SHARE * pair_battles[key_index]
    return vocabulary.get_ids(np.flatnonzero(is_partner))


def _find_swappable_card(card_id: int, catalog: CardCatalog) -> Card | None:
    """A win condition or champion defines the deck: changing one is a switch, not a swap."""
    if catalog.is_champion(card_id) or catalog.has_role(card_id, CardRole.WIN_CONDITION):
        return None
    return catalog.get_card(card_id)


def _has_same_job(removed: Card, added: Card, catalog: CardCatalog) -> bool:
    elixir_change = get_elixir_cost(added.id, catalog) - get_elixir_cost(removed.id, catalog)
    lost_roles = set(removed.roles) - set(added.roles)
    return (
        removed.type == added.type
        and abs(elixir_change) <= MAX_ELIXIR_CHANGE
        and not set(removed.roles).isdisjoint(added.roles)
        and lost_roles.isdisjoint({CardRole.AIR_DEFENSE, CardRole.TANK_KILLER})
    )


def _predict_against_opponents(
    decks: Sequence[Sequence[int]], loadout: Loadout, snapshot: MetaSnapshot
) -> FloatArray:
    """Return the win probabilities, with a row per deck and a column per recent battle."""
    games = [battle.game for battle in loadout.recent_battles]
    opponent_decks = snapshot.vocabulary.get_indexes(
        [get_card_ids(game.opponent.cards) for game in games]
    )
    levels = np.array([loadout.calculate_deck_level(deck) for deck in decks])
    probabilities = snapshot.win_model.predict_from_indexes(
        np.repeat(snapshot.vocabulary.get_indexes(decks), len(games), axis=0),
        np.tile(opponent_decks, (len(decks), 1)),
        np.repeat(levels - loadout.opponent_level, len(games)),
        games[0].kind in LADDER_KINDS,
    )
    return probabilities.reshape(len(decks), len(games))


def _find_most_helped_archetype(loadout: Loadout, gain_by_id: dict[str, float]) -> str | None:
    gain_by_name = {
        archetype.name: fmean(gain_by_id[battle.id] for battle in group)
        for archetype, group in group_by_archetype(loadout.recent_battles).items()
        if len(group) >= MIN_HELPED_ARCHETYPE_BATTLES
    }
    mean_gain = fmean(gain_by_id.values())
    names = [name for name, gain in gain_by_name.items() if gain > mean_gain]
    return max(names, key=gain_by_name.__getitem__, default=None)
