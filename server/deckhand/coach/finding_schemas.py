"""The findings of a coach report. Each `battleIds` is newest first and holds at most 50 ids."""

from typing import Literal

from pydantic import Field

from deckhand.battles.modes import MetaMode
from deckhand.cards.deck import Deck
from deckhand.schemas import ApiModel

TiltVerdict = Literal["afterLosses", "lateInSession", "normal", "lowData"]
LeakDimension = Literal["deck", "matchup", "sessionPart"]
DeckVerdict = Literal[
    "switch",
    "switchBack",
    "stayOnRecord",
    "stayOnEstimate",
    "stayUntilUpgraded",
    "stayWithoutAlternative",
]
PlanStepKind = Literal[
    "stopAfterLosses",
    "limitSession",
    "prepareMatchup",
    "switchDeck",
    "swapCard",
    "keepDeck",
    "cutLeak",
    "upgradeCard",
    "reviewUpsets",
    "playMore",
]
PlanStepStatus = Literal["met", "missed", "untested"]


class CoachRecord(ApiModel):
    wins: int
    losses: int
    expected_win_rate: float
    battle_ids: list[str]

    @property
    def battle_count(self) -> int:
        return self.wins + self.losses

    @property
    def win_rate(self) -> float:
        return self.wins / self.battle_count


class CoachMatchup(ApiModel):
    name: str
    card_id: int | None
    record: CoachRecord
    is_significant: bool = Field(description="After correcting for the number of comparisons.")


class CoachMatchups(ApiModel):
    """Each list is worst first."""

    archetypes: list[CoachMatchup]
    cards: list[CoachMatchup]
    best_archetype: CoachMatchup | None


class CoachBucket(ApiModel):
    """The battles with a value from `first` to `last`; the final bucket has no `last`."""

    first: int
    last: int | None
    record: CoachRecord | None


class CoachTilt(ApiModel):
    verdict: TiltVerdict
    threshold: int = Field(description="The loss streak or battle number where `record` starts.")
    record: CoachRecord | None
    by_prior_losses: list[CoachBucket]
    by_battle_number: list[CoachBucket]


class CoachLeakHotspot(ApiModel):
    dimension: LeakDimension
    name: str
    card_id: int | None
    median_leak: float
    other_median_leak: float
    battle_count: int
    battle_ids: list[str]
    is_significant: bool


class CoachLeak(ApiModel):
    """Leaks are in elixir per battle. `medianLeak` is of the latest `battleCount` battles."""

    median_leak: float
    earlier_median_leak: float | None
    typical_leak: float | None = Field(description="The median of all players.")
    battle_count: int
    worst_battle_ids: list[str]
    hotspots: list[CoachLeakHotspot]


class CoachSwap(ApiModel):
    """`winRateGain` is the model's, against the last `opponentCount` opponents."""

    removed_card_id: int
    removed_level: int
    added_card_id: int
    added_level: int
    deck: Deck
    win_rate_gain: float
    opponent_count: int
    helps_against: str | None
    battle_ids: list[str] = Field(description="The losses in which the swap gains most.")


class CoachDeckOption(ApiModel):
    name: str
    deck: Deck
    mean_level: float
    win_rate: float = Field(description="Estimated at the player's levels.")
    meta_battle_count: int
    record: CoachRecord | None = Field(description="The player's own.")


class CoachDeckChoice(ApiModel):
    verdict: DeckVerdict
    mode: MetaMode
    opponent_level: float
    current: CoachDeckOption
    alternative: CoachDeckOption | None


class CoachPlanStep(ApiModel):
    kind: PlanStepKind
    text: str
    reason: str
    card_id: int | None = None
    battle_ids: list[str] = Field(default_factory=list)
    # The next report checks the step against these three fields.
    target: float = 0
    archetype: str | None = None
    deck_card_ids: list[int] = Field(default_factory=list)


class CoachStepOutcome(ApiModel):
    step: CoachPlanStep
    status: PlanStepStatus
    record: CoachRecord | None = Field(description="Of the battles that decide `status`.")
    value: float | None = Field(default=None, description="The leak or card level reached.")


class CoachPlanReview(ApiModel):
    record: CoachRecord = Field(description="Of all battles since the previous report.")
    outcomes: list[CoachStepOutcome]


class CoachFindings(ApiModel):
    """A section is null when the battles are too few to support it."""

    overall: CoachRecord = Field(description="Expected of an average player, unlike the others.")
    last_session: CoachRecord
    matchups: CoachMatchups | None
    tilt: CoachTilt
    leak: CoachLeak | None
    swap: CoachSwap | None
    deck_choice: CoachDeckChoice | None
    plan: list[CoachPlanStep]
    review: CoachPlanReview | None
    is_sample_data: bool
