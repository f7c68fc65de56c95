"""What a sensible deck needs, and how much of one thing it can take."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from deckhand.builder.card_pool import CardMask, CardPool
from deckhand.cards.deck import DECK_SIZE
from deckhand.cards.deck_rules import get_elixir_cost
from deckhand.cards.schemas import CardRole
from deckhand.win_model.vocabulary import CardIndexes

SPELL_ROLES = frozenset({CardRole.SMALL_SPELL, CardRole.BIG_SPELL})
WIN_CONDITION_ROLES = frozenset({CardRole.WIN_CONDITION})
# Two win conditions are partners if they are paired this many times more often than by chance.
MIN_PARTNER_LIFT = 2
# A card further than this below the player's usual level is a last resort.
MAX_LEVEL_DEFICIT = 2
MIN_AVERAGE_ELIXIR = 2.6
MAX_AVERAGE_ELIXIR = 4.4
# The costs assumed for the slots that are still empty when checking each bound.
CHEAP_CARD_ELIXIR = 2
COSTLY_CARD_ELIXIR = 4


@dataclass(frozen=True)
class RoleCount:
    """A number of cards that have any of `roles`."""

    roles: frozenset[CardRole]
    count: int


# The app's deck check warns about a deck that lacks one of these.
ESSENTIAL_ROLES = (
    RoleCount(frozenset({CardRole.WIN_CONDITION, CardRole.SECONDARY_WIN_CONDITION}), 1),
    RoleCount(frozenset({CardRole.AIR_DEFENSE}), 1),
    RoleCount(SPELL_ROLES, 1),
)
PREFERRED_ROLES = (
    RoleCount(frozenset({CardRole.SMALL_SPELL}), 1),
    RoleCount(SPELL_ROLES, 2),
)
ROLE_MAXIMUMS = (
    RoleCount(SPELL_ROLES, 3),
    RoleCount(WIN_CONDITION_ROLES, 2),
    RoleCount(frozenset({CardRole.TANK}), 1),
    RoleCount(frozenset({CardRole.BUILDING}), 1),
    RoleCount(frozenset({CardRole.BIG_SPELL}), 1),
    RoleCount(frozenset({CardRole.AIR_DEFENSE}), 4),
)


class DeckBalance:
    def __init__(self, pool: CardPool) -> None:
        self._pool = pool
        cards = [pool.catalog.get_card(card_id) for card_id in pool.card_ids]
        self._costs = np.array([get_elixir_cost(id_, pool.catalog) for id_ in pool.card_ids])
        self._mask_by_roles = {
            rule.roles: pool.build_mask(
                card is not None and not rule.roles.isdisjoint(card.roles) for card in cards
            )
            for rule in ESSENTIAL_ROLES + PREFERRED_ROLES + ROLE_MAXIMUMS
        }

    def has_essential_roles(self, decks: CardIndexes) -> NDArray[np.bool_]:
        """`decks` has one row of card indexes per deck."""
        has_roles = [self._mask_by_roles[rule.roles][decks].any(axis=1) for rule in ESSENTIAL_ROLES]
        return np.asarray(np.all(has_roles, axis=0))

    def narrow_candidates(self, card_ids: Sequence[int], is_candidate: CardMask) -> CardMask:
        """Apply each rule in order of importance, skipping any that would leave no candidate."""
        for is_preferred in self._list_preferences(card_ids):
            if (is_candidate & is_preferred).any():
                is_candidate = is_candidate & is_preferred
        return is_candidate

    def _list_preferences(self, card_ids: Sequence[int]) -> Iterator[CardMask]:
        indexes = self._pool.get_known_indexes(card_ids)
        open_slot_count = DECK_SIZE - len(card_ids)
        essential_masks = self._list_missing_roles(ESSENTIAL_ROLES, indexes)
        preferred_masks = self._list_missing_roles(PREFERRED_ROLES, indexes)
        # A role is forced only when the slots run out; until then the ranking usually supplies it.
        if len(essential_masks) >= open_slot_count:
            yield from essential_masks
        yield self._pool.level_gaps >= -MAX_LEVEL_DEFICIT
        yield from self._list_win_condition_preferences(indexes)
        for maximum in ROLE_MAXIMUMS:
            has_role = self._mask_by_roles[maximum.roles]
            if has_role[indexes].sum() >= maximum.count:
                yield ~has_role
        if len(essential_masks) + len(preferred_masks) >= open_slot_count:
            yield from [*essential_masks, *preferred_masks][:1]

        totals = self._costs[indexes].sum() + self._costs
        later_slot_count = open_slot_count - 1
        yield totals + later_slot_count * CHEAP_CARD_ELIXIR <= MAX_AVERAGE_ELIXIR * DECK_SIZE
        yield totals + later_slot_count * COSTLY_CARD_ELIXIR >= MIN_AVERAGE_ELIXIR * DECK_SIZE

    def _list_missing_roles(self, rules: Sequence[RoleCount], indexes: list[int]) -> list[CardMask]:
        masks = [(self._mask_by_roles[rule.roles], rule.count) for rule in rules]
        return [has_role for has_role, count in masks if has_role[indexes].sum() < count]

    def _list_win_condition_preferences(self, indexes: list[int]) -> Iterator[CardMask]:
        """The win condition comes first. A second one must be a known partner of the first."""
        is_win_condition = self._mask_by_roles[WIN_CONDITION_ROLES]
        win_conditions = [index for index in indexes if is_win_condition[index]]
        if not win_conditions:
            yield is_win_condition
        index = self._pool.index
        usage = index.card_outcomes.sum(axis=1) / max(index.total_outcomes.sum(), 1)
        for win_condition in win_conditions:
            pair_battles = index.pair_outcomes[win_condition].sum(axis=1)
            is_partner = pair_battles > MIN_PARTNER_LIFT * usage * pair_battles[win_condition]
            yield ~is_win_condition | is_partner
