"""The response of `GET /players/{tag}/battles`. "My" is the player whose log it is."""

from datetime import datetime

from pydantic import field_serializer

from deckhand.battles.modes import MetaMode
from deckhand.cards.deck import DeckCard
from deckhand.game_api.battle_kinds import BattleKind
from deckhand.game_api.battles import BattleResult
from deckhand.schemas import ApiModel


def format_battle_time(time: datetime) -> str:
    """Return the UTC `time` at a fixed width, so that the app can order battles by the text."""
    return time.isoformat(timespec="milliseconds").replace("+00:00", "Z")


class BattleCard(DeckCard):
    level: int


class BattlePartner(ApiModel):
    tag: str
    name: str
    cards: list[BattleCard]


class BattleWinChance(ApiModel):
    """The chance between equally skilled players: `total` = 0.5 + both effects."""

    total: float
    level_effect: float
    matchup_effect: float
    # The number of battles that the win model was fitted on.
    battle_count: int


class ElixirScore(ApiModel):
    """`score` is the percentage of `mode`'s players who leaked at least as much."""

    score: int
    mode: MetaMode
    battle_count: int


class BattleInsight(ApiModel):
    """`winChance` is null, and `counters` empty, under special rules or without statistics."""

    battle_id: str
    # The opponent's cards that count most against the player's deck, strongest first.
    counters: list[int]
    is_counter_data_low: bool
    # The player's mean card level minus the opponent's.
    level_diff: float
    # Each card's level minus the opposing mean level, in slot order.
    my_level_diffs: list[float]
    opp_level_diffs: list[float]
    leak_seconds: float | None
    opp_leak_seconds: float | None
    elixir_score: ElixirScore | None
    win_chance: BattleWinChance | None
    # Most telling first. They name no "you", so they also fit a looked-up player.
    takeaways: list[str]


class BattleRound(ApiModel):
    """A leak is null when the game reports none, or the mode has another elixir rate."""

    result: BattleResult
    my_crowns: int
    opp_crowns: int
    my_cards: list[BattleCard]
    opp_cards: list[BattleCard]
    my_tower_troop: BattleCard | None = None
    opp_tower_troop: BattleCard | None = None
    elixir_leaked: float | None
    opp_elixir_leaked: float | None
    insight: BattleInsight


class Battle(BattleRound):
    """For a duel: crowns are rounds won, cards are the first round's, and leaks are means."""

    id: str
    player_tag: str
    player_name: str
    mode: BattleKind
    time: datetime
    opp_tag: str
    opp_name: str
    # Before the battle. Both are null unless it was played for trophies or a ranked rating.
    trophies: int | None
    trophy_change: int | None
    # Null except in 2v2.
    teammate: BattlePartner | None
    opp_teammate: BattlePartner | None
    # Empty except in a duel.
    rounds: list[BattleRound]

    @field_serializer("time")
    def serialize_time(self, time: datetime) -> str:
        return format_battle_time(time)


class LiveWinChance(ApiModel):
    """The chance in the next battle, its 95% margin, and the three inputs."""

    win_chance: float
    margin: float
    deck_win_rate: float
    recent_wins: int
    recent_battle_count: int
    level_gap: float


class PlayerBattles(ApiModel):
    """`items` is newest first. `isStale` means that the game API gave no current log."""

    items: list[Battle]
    live_win_chance: LiveWinChance | None
    fetched_at: datetime
    is_stale: bool
    is_sample_data: bool
