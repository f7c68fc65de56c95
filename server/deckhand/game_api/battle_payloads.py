"""A battle log in the game API's own shape.

These are `TypedDict`s because the import validates thousands of battles a second and needs no
model instances. `battle_conversion.py` builds the models that the rest of the server uses.
"""

import gc
from dataclasses import dataclass
from typing import Annotated, Any, NotRequired

from pydantic import AfterValidator, Field, TypeAdapter, ValidationError
from typing_extensions import TypedDict

from deckhand.game_api.card_payloads import ApiLevel, ApiMaxLevel, CardId
from deckhand.game_api.payloads import GameTime, describe_validation_error, log_skipped_entry
from deckhand.game_api.tags import GameTag

Crowns = Annotated[int, Field(ge=0, le=100)]
Trophies = Annotated[int, Field(ge=-1_000_000, le=1_000_000)]
Elixir = Annotated[float, Field(ge=0, le=10_000)]


class RawCard(TypedDict):
    id: CardId
    level: ApiLevel
    maxLevel: ApiMaxLevel
    evolutionLevel: NotRequired[int | None]


class RawTowers(TypedDict):
    kingTowerHitPoints: NotRequired[int | None]
    princessTowersHitPoints: NotRequired[list[int] | None]


class RawRound(RawTowers):
    crowns: Crowns
    cards: list[RawCard]
    elixirLeaked: NotRequired[Elixir | None]


class RawClan(TypedDict):
    name: str


class RawParticipant(RawTowers):
    tag: GameTag
    name: NotRequired[str | None]
    clan: NotRequired[RawClan | None]
    crowns: Crowns
    cards: list[RawCard]
    supportCards: NotRequired[list[RawCard] | None]
    startingTrophies: NotRequired[Trophies | None]
    trophyChange: NotRequired[Trophies | None]
    elixirLeaked: NotRequired[Elixir | None]
    rounds: NotRequired[list[RawRound] | None]


class RawGameMode(TypedDict):
    name: NotRequired[str]


class RawBattle(TypedDict):
    type: str
    battleTime: GameTime
    gameMode: RawGameMode
    team: Annotated[list[RawParticipant], Field(min_length=1)]
    opponent: Annotated[list[RawParticipant], Field(min_length=1)]
    boatBattleSide: NotRequired[str]
    boatBattleWon: NotRequired[bool]


@dataclass(frozen=True)
class MalformedEntry:
    value: object

    def describe_cause(self) -> str:
        try:
            BATTLE_ADAPTER.validate_python(self.value)
        except ValidationError as error:
            return describe_validation_error(error)
        return "not a battle"


@dataclass(frozen=True)
class RawBattleLog:
    battles: list[RawBattle]
    malformed_entries: list[MalformedEntry]


class BattleLogFormatError(ValueError):
    """The bytes are not a JSON array."""


BATTLE_ADAPTER = TypeAdapter(RawBattle)
# Unlike `SkipMalformed`, a union validates well-formed entries straight from the JSON.
LogEntry = Annotated[
    RawBattle | Annotated[Any, AfterValidator(MalformedEntry)], Field(union_mode="left_to_right")
]
LOG_ADAPTER = TypeAdapter(list[LogEntry])


def parse_raw_battle_log(content: bytes | str) -> RawBattleLog:
    """Parse a JSON array of battles. Malformed entries are set aside; the first one is logged."""
    # Parsing allocates about 30 containers per battle and no cycles. The collections that those
    # allocations would trigger double the parse time.
    gc.disable()
    try:
        entries = LOG_ADAPTER.validate_json(content)
    except ValidationError as error:
        is_json = error.errors(include_input=False)[0]["type"] != "json_invalid"
        cause = "expected a JSON array of battles" if is_json else describe_validation_error(error)
        raise BattleLogFormatError(cause) from None
    finally:
        gc.enable()
    malformed_entries = [entry for entry in entries if isinstance(entry, MalformedEntry)]
    if malformed_entries:
        log_skipped_entry(malformed_entries[0].describe_cause(), count=len(malformed_entries))
    battles = [entry for entry in entries if not isinstance(entry, MalformedEntry)]
    return RawBattleLog(battles, malformed_entries)
