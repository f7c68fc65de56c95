"""Turns raw battles into `meta_battles` rows."""

import math
from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from deckhand.battles.modes import META_MODES, MetaMode
from deckhand.battles.side_records import SIDE_STRUCT, UNKNOWN_TOWER_TROOP_ID, UNKNOWN_TROPHIES
from deckhand.cards.deck import DECK_SIZE
from deckhand.game_api.battle_kinds import BattleKind, classify_battle
from deckhand.game_api.battle_payloads import RawBattle, RawParticipant
from deckhand.game_api.card_payloads import convert_level, get_played_form

MODE_CODE_BY_KIND = {BattleKind(mode): code for code, mode in enumerate(META_MODES)}
LADDER_CODE = META_MODES.index(MetaMode.LADDER)
# The meta period ends at the newest battle, so one wrong date in the future would empty it.
MAX_CLOCK_SKEW = timedelta(days=1)
EARLIEST_BATTLE_TIME = datetime(2016, 1, 1, tzinfo=UTC)


class BattleRow(NamedTuple):
    battle_time: datetime
    player_tag: str
    mode: int
    is_primary: bool
    player: bytes
    opponent: bytes


def build_rows(battles: Iterable[RawBattle]) -> list[BattleRow]:
    """Keep the battles of meta modes in which both decks have `DECK_SIZE` different cards.

    Ladder gives the log owner's row only: bots play popular decks as opponents and lose, which
    would understate those decks. Ranked and classic give the same two rows from either log.
    """
    rows = []
    latest_time = datetime.now(UTC) + MAX_CLOCK_SKEW
    for battle in battles:
        mode = MODE_CODE_BY_KIND.get(classify_battle(battle))
        if mode is None or not EARLIEST_BATTLE_TIME <= battle["battleTime"] <= latest_time:
            continue
        player, opponent = battle["team"][0], battle["opponent"][0]
        player_record, opponent_record = _pack_side(player), _pack_side(opponent)
        if player_record is None or opponent_record is None:
            continue
        time, tag, opponent_tag = battle["battleTime"], player["tag"], opponent["tag"]
        is_primary = mode == LADDER_CODE or tag <= opponent_tag
        rows.append(BattleRow(time, tag, mode, is_primary, player_record, opponent_record))
        if mode != LADDER_CODE:
            rows.append(
                BattleRow(time, opponent_tag, mode, not is_primary, opponent_record, player_record)
            )
    return rows


def _pack_side(participant: RawParticipant) -> bytes | None:
    cards = participant["cards"]
    card_ids = [card["id"] for card in cards]
    if not len(card_ids) == len(set(card_ids)) == DECK_SIZE:
        return None
    tower_troops = participant.get("supportCards")
    trophies, elixir_leaked = participant.get("startingTrophies"), participant.get("elixirLeaked")
    return SIDE_STRUCT.pack(
        *card_ids,
        *[convert_level(card["level"], card["maxLevel"]) for card in cards],
        *[get_played_form(card.get("evolutionLevel")) for card in cards],
        tower_troops[0]["id"] if tower_troops else UNKNOWN_TOWER_TROOP_ID,
        UNKNOWN_TROPHIES if trophies is None else trophies,
        math.nan if elixir_leaked is None else elixir_leaked,
        participant["crowns"],
    )
