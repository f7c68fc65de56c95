"""How one deck fits a player's collection."""

from dataclasses import dataclass
from functools import cached_property
from statistics import fmean

from deckhand.advisor.advised_player import AdvisedPlayer
from deckhand.advisor.schemas import AdvisedCard, AdvisedDeck, NearDeck, UpgradeStep
from deckhand.battles.modes import MetaMode
from deckhand.cards.deck import DECK_SIZE, DeckCard
from deckhand.cards.deck_rules import build_deck_key, calculate_average_elixir
from deckhand.meta.schemas import MetaDeck
from deckhand.meta.win_rates import is_low_data

# Stands for the champion that a profile's deck omits. The model gives an unknown card no effect.
UNKNOWN_CARD_ID = 0


@dataclass(frozen=True)
class DeckFit:
    """Properties are lazy, because most of the up to 1,000 candidates fail the first check."""

    player: AdvisedPlayer
    name: str
    card_ids: list[int]
    base_win_rate: float
    meta_deck: MetaDeck | None = None

    @cached_property
    def deck_key(self) -> str:
        return build_deck_key(self.card_ids)

    @cached_property
    def unready_card_ids(self) -> list[int]:
        """The cards that are missing or below the player's `min_level`."""
        return [id_ for id_ in self.card_ids if id_ not in self.player.upgraded_card_ids]

    @cached_property
    def missing_card_ids(self) -> list[int]:
        return [id_ for id_ in self.unready_card_ids if id_ not in self.player.card_by_id]

    @cached_property
    def steps(self) -> list[UpgradeStep]:
        owned_ids = [id_ for id_ in self.unready_card_ids if id_ in self.player.card_by_id]
        return [step for id_ in owned_ids if (step := self.player.plan_upgrade(id_))]

    @cached_property
    def missing_forms(self) -> list[DeckCard]:
        usual_cards = self.meta_deck.deck.cards if self.meta_deck else []
        return [card for card in usual_cards if not self.player.owns_form(card)]

    @cached_property
    def cards(self) -> list[DeckCard]:
        """The usual arrangement if the player owns its forms, else one with the forms they own."""
        if self.meta_deck and not self.missing_forms:
            return self.meta_deck.deck.cards
        return [
            card if self.player.owns_form(card) else DeckCard(card_id=card.card_id)
            for card in self.player.pool.forms.arrange_cards(self.card_ids)
        ]

    @cached_property
    def form_deficit(self) -> int:
        """The special slots left empty that both the usual deck and the player's own deck fill."""
        if self.meta_deck is None or not self.missing_forms or not self.player.special_card_count:
            return 0
        usual_count = self.player.count_special_cards(self.meta_deck.deck.cards)
        required_count = min(usual_count, self.player.special_card_count)
        return max(0, required_count - self.player.count_special_cards(self.cards))

    @cached_property
    def mean_level(self) -> float:
        """A meta deck counts each unready card at `min_level`."""
        min_level = self.player.min_level if self.meta_deck else 0
        return fmean(max(self._get_level(id_) or 0, min_level) for id_ in self.card_ids)

    @cached_property
    def expected_win_rate(self) -> float:
        level_gap = self.mean_level - self.player.reference_level
        return self.player.snapshot.win_model.adjust_for_levels(self.base_win_rate, level_gap)

    def describe_deck(self) -> AdvisedDeck:
        snapshot = self.player.snapshot
        outcomes = snapshot.get_deck_outcomes(MetaMode.LADDER, pad_deck(self.card_ids))
        return AdvisedDeck(
            deck_key=self.deck_key,
            name=self.name,
            cards=[
                AdvisedCard(**dict(card), level=self._get_level(card.card_id))
                for card in self.cards
            ],
            tower_troop_id=self.player.profile.tower_troop_id,
            avg_elixir=calculate_average_elixir(self.card_ids, snapshot.catalog),
            mean_level=self.mean_level,
            expected_win_rate=self.expected_win_rate,
            base_win_rate=self.base_win_rate,
            battles=int(outcomes.sum()),
            is_low_data=is_low_data(outcomes),
            missing_forms=self.missing_forms,
        )

    def describe_near_deck(self) -> NearDeck:
        return NearDeck(
            **dict(self.describe_deck()),
            missing_card_ids=self.missing_card_ids,
            steps=self.steps,
            form_deficit=self.form_deficit,
        )

    def _get_level(self, card_id: int) -> int | None:
        card = self.player.card_by_id.get(card_id)
        return card.level if card else None


def fit_unlisted_deck(player: AdvisedPlayer, name: str, card_ids: list[int]) -> DeckFit:
    win_rate = player.snapshot.estimate_win_rate(MetaMode.LADDER, pad_deck(card_ids))
    return DeckFit(player, name, card_ids, win_rate)


def pad_deck(card_ids: list[int]) -> list[int]:
    return card_ids + [UNKNOWN_CARD_ID] * (DECK_SIZE - len(card_ids))


def sort_by_win_rate(fits: list[DeckFit]) -> list[DeckFit]:
    return sorted(fits, key=lambda fit: -fit.expected_win_rate)
