"""The response of `GET /players/{tag}/upgrades`. Rates and gains are 0 to 1."""

from datetime import datetime

from pydantic import Field

from deckhand.cards.deck import DeckCard
from deckhand.meta.schemas import MetaContext, TrophyBandRange
from deckhand.schemas import ApiModel


class AdvisedCard(DeckCard):
    level: int | None = Field(description="Null for a card that the player lacks.")


class UpgradeStep(ApiModel):
    """The cost of taking a card from `level` to `targetLevel`."""

    card_id: int
    level: int
    target_level: int
    copies_held: int
    copies_needed: int
    gold: int


class AdvisedDeck(ApiModel):
    deck_key: str
    name: str
    cards: list[AdvisedCard] = Field(description="In slot order, in forms that the player owns.")
    tower_troop_id: int
    avg_elixir: float
    mean_level: float
    expected_win_rate: float = Field(description="At `meanLevel` and the player's trophies.")
    base_win_rate: float = Field(description="The shrunk win rate, without the level term.")
    battles: int = Field(description="Ladder battles of these eight cards in the period.")
    is_low_data: bool
    missing_forms: list[DeckCard] = Field(description="Usual forms that the player lacks.")


class NearDeck(AdvisedDeck):
    """`meanLevel` and `expectedWinRate` assume that every card has reached `minLevel`."""

    missing_card_ids: list[int]
    steps: list[UpgradeStep]
    form_deficit: int = Field(description="How many of `missingForms` the deck needs.")


class DeckGain(ApiModel):
    deck_key: str
    name: str
    win_rate_gain: float


class CardUpgrade(UpgradeStep):
    win_rate_gain: float = Field(description="The gains of `decks`, weighted by likely use.")
    decks: list[DeckGain]


class FormUnlock(DeckCard):
    """An evolution or hero that the player lacks."""

    deck_names: list[str] = Field(description="The advised decks that usually play it.")


class UpgradeAdvice(MetaContext):
    trophy_band: TrophyBandRange | None = Field(
        description="Null for all of ladder: the player's band has too few playable decks."
    )
    min_level: int = Field(description="A playable deck has no card below this level.")
    opponent_level: float | None
    has_level_effect: bool = Field(description="If false, the model cannot rank `upgrades` yet.")
    current_deck: AdvisedDeck | None
    decks: list[AdvisedDeck] = Field(description="Meta decks that are playable now, best first.")
    built_decks: list[AdvisedDeck] = Field(
        description="Assembled from upgraded cards when `decks` is short, best first."
    )
    near_decks: list[NearDeck] = Field(description="Meta decks not yet playable, nearest first.")
    upgrades: list[CardUpgrade] = Field(description="Highest gain per gold first.")
    form_unlocks: list[FormUnlock] = Field(description="Most needed first.")
    fetched_at: datetime
    is_stale: bool = Field(description="The game API failed; the collection is of `fetchedAt`.")
