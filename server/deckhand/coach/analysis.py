"""Computes every finding of a report from the player's battles and the snapshot."""

from collections.abc import Sequence
from statistics import fmean

from deckhand.coach.battles import build_record, prepare_battles
from deckhand.coach.deck_choice import choose_deck
from deckhand.coach.finding_schemas import CoachFindings
from deckhand.coach.leaks import analyze_leaks
from deckhand.coach.loadout import build_loadout
from deckhand.coach.matchups import find_matchups
from deckhand.coach.plan import build_plan
from deckhand.coach.review import PreviousPlan, review_plan
from deckhand.coach.swap import find_best_swap
from deckhand.coach.tilt import analyze_tilt
from deckhand.game_api.battles import GameBattle
from deckhand.game_api.player_payloads import GamePlayer
from deckhand.meta.snapshot import MetaSnapshot


def analyze_player(
    player: GamePlayer,
    history: Sequence[GameBattle],
    snapshot: MetaSnapshot,
    previous_plan: PreviousPlan | None = None,
) -> CoachFindings:
    """`history` is newest first and holds at least one rated battle."""
    battles = prepare_battles(history, snapshot)
    loadout = build_loadout(player, battles, snapshot)
    overall = build_record(battles)
    overall.expected_win_rate = round(fmean(battle.model_probability for battle in battles), 4)
    session_index = battles[0].position.session_index
    findings = CoachFindings(
        overall=overall,
        last_session=build_record(
            [battle for battle in battles if battle.position.session_index == session_index]
        ),
        matchups=find_matchups(battles, snapshot.catalog),
        tilt=analyze_tilt(battles),
        leak=analyze_leaks(battles, snapshot),
        swap=find_best_swap(loadout, snapshot),
        deck_choice=choose_deck(loadout, battles, snapshot),
        plan=[],
        review=review_plan(previous_plan, battles, loadout) if previous_plan else None,
        is_sample_data=snapshot.is_sample_data,
    )
    findings.plan = build_plan(findings, loadout, battles, snapshot.catalog)
    return findings
