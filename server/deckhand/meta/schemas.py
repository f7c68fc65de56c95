"""Responses of the deck, archetype and card statistics routes. Rates and margins are 0 to 1."""

from datetime import date, datetime
from typing import Literal

from pydantic import Field

from deckhand.battles.modes import MetaMode
from deckhand.cards.deck import Deck
from deckhand.cards.trophy_bands import TrophyBand
from deckhand.schemas import ApiModel

ArchetypeFamily = Literal["beatdown", "control", "cycle", "bait", "bridgeSpam", "siege"]
CardFormName = Literal["base", "evolution", "hero"]


class MetaContext(ApiModel):
    """The snapshot, mode and period from which a response's figures come."""

    mode: MetaMode
    period_start: date
    period_end: date
    updated_at: datetime
    is_sample_data: bool
    battle_count: int = Field(description="Distinct battles in the period.")
    average_win_rate: float = Field(description="The reference for 'above average'.")


class WinRecord(ApiModel):
    battles: int = Field(description="Includes draws.")
    wins: int
    losses: int
    win_rate: float = Field(description="wins / (wins + losses)")
    margin: float = Field(description="Half-width of the 95% interval of `winRate`.")


class MetaDeck(WinRecord):
    deck_key: str
    mode: MetaMode
    period_end: date
    name: str = Field(description="Unique within a list.")
    archetype: str
    family: ArchetypeFamily
    deck: Deck = Field(description="The most played slot order, forms and tower troop.")
    avg_elixir: float
    usage: float
    win_rate_change: float | None = Field(
        description="Since the previous period; null if the deck had too few battles in it."
    )
    usage_change: float | None


class TrophyBandRange(ApiModel):
    """Both bounds are inclusive; the highest band has no upper bound."""

    id: TrophyBand
    min_trophies: int
    max_trophies: int | None


class MetaDeckList(MetaContext):
    items: list[MetaDeck] = Field(description="Most played first.")
    min_battles: int = Field(description="Decks with fewer battles are not listed.")
    trophy_band: TrophyBand | None = Field(description="The band that `items` covers.")
    is_band_fallback: bool = Field(
        description="The requested band has too few decks, so `items` covers all of ladder."
    )
    trophy_bands: list[TrophyBandRange] = Field(description="Ascending; empty outside ladder.")


class DailyStat(ApiModel):
    date: date
    battles: int
    usage: float | None = Field(description="Null on a day without data.")
    win_rate: float | None = Field(description="Null on a day with too few battles.")


class ArchetypeMatchup(WinRecord):
    archetype: str
    family: ArchetypeFamily
    card_id: int | None = Field(description="The archetype's win condition.")
    is_low_data: bool


class HardCard(ApiModel):
    card_id: int
    win_rate_change: float = Field(description="Modelled effect of facing the card; negative.")
    battles: int = Field(description="Mean battles between this card and each card of the deck.")


class DeckSubstitute(WinRecord):
    """A played deck that differs by one card."""

    removed_card_id: int
    added_card_id: int
    deck_key: str
    deck: Deck
    avg_elixir: float
    is_low_data: bool


class MetaDeckDetail(MetaContext):
    deck_key: str
    name: str
    archetype: str
    family: ArchetypeFamily
    deck: Deck
    has_observed_arrangement: bool = Field(
        description="If false, `deck` is in a legal slot order, without forms or tower troop."
    )
    avg_elixir: float
    cycle_cost: float = Field(description="Elixir of the four cheapest cards.")
    record: WinRecord | None = Field(description="Null without a win or loss in the period.")
    usage: float
    win_rate_change: float | None
    is_thin_data: bool = Field(description="The deck has too few battles to be listed.")
    expected_win_rate: float = Field(
        description="The record shrunk toward the average, or toward the win model if thin."
    )
    trend: list[DailyStat] = Field(description="30 days, oldest first; empty for a rare deck.")
    matchups: list[ArchetypeMatchup] = Field(description="Best first.")
    matchup_basis: Literal["deck", "archetype"] = Field(
        description="'archetype': the figures are those of all decks of this deck's archetype."
    )
    hardest_cards: list[HardCard]
    is_hardest_cards_low_data: bool
    substitutes: list[DeckSubstitute] = Field(description="Best first.")


class LevelEstimate(ApiModel):
    win_rate: float = Field(description="`baseWinRate` moved by the win model's level term.")
    base_win_rate: float
    opponent_level: float | None = Field(description="Typical opposing mean level, if known.")
    level_gap: float


class ArchetypeStat(WinRecord):
    archetype: str
    family: ArchetypeFamily
    card_id: int | None = Field(description="The archetype's win condition.")
    usage: float
    avg_elixir: float
    three_crown_rate: float = Field(description="Share of the wins that took three crowns.")
    is_low_data: bool


class ArchetypeList(MetaContext):
    items: list[ArchetypeStat] = Field(description="Most played first.")


class CardStat(ApiModel):
    card_id: int
    battles: int = Field(description="Battles played with the card.")
    usage: float
    record: WinRecord | None = Field(description="Omits battles in which both decks hold the card.")
    is_low_data: bool


class CardStatList(MetaContext):
    items: list[CardStat] = Field(description="Every card, most played first.")


class CardFormStat(WinRecord):
    form: CardFormName
    share: float = Field(description="Share of the card's battles played in this form.")
    is_low_data: bool


class RelatedCard(WinRecord):
    """The record of the requested card together with, or against, `cardId`."""

    card_id: int
    is_low_data: bool


class CardDetail(MetaContext, CardStat):
    forms: list[CardFormStat]
    partners: list[RelatedCard]
    best_matchups: list[RelatedCard]
    worst_matchups: list[RelatedCard]
    top_decks: list[MetaDeck]


class CardDaily(DailyStat):
    card_id: int


class CardDailyList(MetaContext):
    items: list[CardDaily] = Field(description="30 days, oldest first.")
