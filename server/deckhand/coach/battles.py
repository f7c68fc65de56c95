"""A player's rated battles, each with its expected result and its position in its session."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import timedelta
from statistics import fmean
from typing import NamedTuple, TypeVar

import numpy as np
from scipy.special import expit, logit

from deckhand.coach.finding_schemas import CoachRecord
from deckhand.game_api.battle_kinds import BattleKind
from deckhand.game_api.battles import BattleResult, GameBattle
from deckhand.meta.archetypes import ARCHETYPES, Archetype, classify_decks
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.players.battle_rules import get_card_ids, is_rated
from deckhand.players.insights import build_battle_id
from deckhand.players.skill_score import PRIOR_BATTLES, predict_results

MIN_REPORT_BATTLES = 3
MAX_COACH_BATTLES = 500
MAX_CITED_BATTLES = 50
# Both must equal the app's rules in `src/domain/sessions.ts`.
SESSION_GAP = timedelta(minutes=30)
KINDS_OUTSIDE_SESSIONS = {BattleKind.BOAT_DEFENSE, BattleKind.FRIENDLY}
EVEN_BATTLE_VARIANCE = 0.25

Key = TypeVar("Key", bound=Hashable)


class SessionPosition(NamedTuple):
    session_index: int
    # Counts from 1.
    battle_number: int
    # The consecutive losses just before the battle, in the same session.
    prior_losses: int


@dataclass(frozen=True)
class CoachBattle:
    id: str
    game: GameBattle
    position: SessionPosition
    is_win: bool
    deck: frozenset[int]
    opponent_archetype: Archetype
    # The win probability of an average player, and of one with this player's overall results.
    model_probability: float
    expected_probability: float


def prepare_battles(history: Sequence[GameBattle], snapshot: MetaSnapshot) -> list[CoachBattle]:
    """`history` and the result are newest first. `history` holds at least one rated battle."""
    positioned = [(game, position) for game, position in _locate_battles(history) if is_rated(game)]
    positioned.reverse()
    games = [game for game, _ in positioned]
    is_win = np.array([game.result is BattleResult.WIN for game in games])
    probabilities = predict_results(games, snapshot.win_model)
    # One Newton step for the player's log-odds offset, shrunk as the skill score is.
    information = probabilities @ (1 - probabilities) + PRIOR_BATTLES * EVEN_BATTLE_VARIANCE
    expected = expit(logit(probabilities) + (is_win - probabilities).sum() / information)
    archetypes = _classify_opponents(games, snapshot)
    return [
        CoachBattle(
            id=build_battle_id(game),
            game=game,
            position=position,
            is_win=bool(is_win[index]),
            deck=frozenset(get_card_ids(game.player.cards)),
            opponent_archetype=archetypes[index],
            model_probability=float(probabilities[index]),
            expected_probability=float(expected[index]),
        )
        for index, (game, position) in enumerate(positioned)
    ]


def group_battles(
    battles: Iterable[CoachBattle], get_keys: Callable[[CoachBattle], Iterable[Key]]
) -> dict[Key, list[CoachBattle]]:
    """Put each battle into the group of each of its keys, keeping the order."""
    groups = defaultdict(list)
    for battle in battles:
        for key in get_keys(battle):
            groups[key].append(battle)
    return groups


def group_by_archetype(battles: Iterable[CoachBattle]) -> dict[Archetype, list[CoachBattle]]:
    """The fallback archetype is left out: its decks have nothing in common."""
    groups = group_battles(battles, lambda battle: [battle.opponent_archetype])
    return {archetype: group for archetype, group in groups.items() if archetype.win_condition}


def cite_battles(battles: Iterable[CoachBattle]) -> list[str]:
    """The ids of one player's battles sort by time."""
    return sorted((battle.id for battle in battles), reverse=True)[:MAX_CITED_BATTLES]


def build_record(battles: Sequence[CoachBattle]) -> CoachRecord:
    wins = sum(battle.is_win for battle in battles)
    return CoachRecord(
        wins=wins,
        losses=len(battles) - wins,
        expected_win_rate=round(fmean(battle.expected_probability for battle in battles), 4),
        battle_ids=cite_battles(battles),
    )


def build_optional_record(battles: Sequence[CoachBattle]) -> CoachRecord | None:
    return build_record(battles) if battles else None


def _locate_battles(history: Sequence[GameBattle]) -> Iterator[tuple[GameBattle, SessionPosition]]:
    """Yield oldest first. Unrated battles count too: a lost duel extends a streak."""
    games = [game for game in reversed(history) if game.kind not in KINDS_OUTSIDE_SESSIONS]
    session_index = battle_number = loss_streak = 0
    for index, game in enumerate(games):
        if index and game.time - games[index - 1].time > SESSION_GAP:
            session_index, battle_number, loss_streak = session_index + 1, 0, 0
        battle_number += 1
        yield game, SessionPosition(session_index, battle_number, loss_streak)
        if game.result is not BattleResult.DRAW:
            loss_streak = loss_streak + 1 if game.result is BattleResult.LOSS else 0


def _classify_opponents(games: Sequence[GameBattle], snapshot: MetaSnapshot) -> list[Archetype]:
    vocabulary = snapshot.vocabulary
    decks = vocabulary.get_indexes([get_card_ids(game.opponent.cards) for game in games])
    # The last id stands for `vocabulary.unknown_index`.
    card_ids = [*vocabulary.card_ids.tolist(), 0]
    return [ARCHETYPES[index] for index in classify_decks(decks, card_ids, snapshot.catalog)]
