"""How the previous report's plan went, judged on the battles played since."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple, assert_never

from deckhand.coach.battles import CoachBattle, build_optional_record, build_record
from deckhand.coach.deck_choice import select_deck_battles
from deckhand.coach.finding_schemas import CoachPlanReview, CoachPlanStep, CoachStepOutcome
from deckhand.coach.leaks import calculate_median_leak
from deckhand.coach.loadout import Loadout, select_main_battles
from deckhand.coach.play_steps import select_favorite_battles
from deckhand.coach.tilt import get_battle_number, get_prior_losses
from deckhand.players.battle_rules import get_card_ids

# A deck step is met if the deck was played in this share of the ladder and ranked battles.
MIN_DECK_SHARE = 0.5
MIN_RESULT_BATTLES = 3


class PreviousPlan(NamedTuple):
    steps: list[CoachPlanStep]
    last_battle_at: datetime


class Check(NamedTuple):
    # `None` if too few battles put the step to the test.
    is_met: bool | None
    battles: Sequence[CoachBattle] = ()
    value: float | None = None


def review_plan(
    plan: PreviousPlan, battles: Sequence[CoachBattle], loadout: Loadout
) -> CoachPlanReview:
    """At least one of `battles` is later than `plan.last_battle_at`."""
    new_battles = [battle for battle in battles if battle.game.time > plan.last_battle_at]
    return CoachPlanReview(
        record=build_record(new_battles),
        outcomes=[
            _build_outcome(step, _check_step(step, new_battles, loadout)) for step in plan.steps
        ],
    )


def _build_outcome(step: CoachPlanStep, check: Check) -> CoachStepOutcome:
    return CoachStepOutcome(
        # The old citations are left to the old report.
        step=step.model_copy(update={"battle_ids": []}),
        status="untested" if check.is_met is None else "met" if check.is_met else "missed",
        record=build_optional_record(check.battles),
        value=check.value,
    )


def _check_step(step: CoachPlanStep, battles: Sequence[CoachBattle], loadout: Loadout) -> Check:
    match step.kind:
        case "stopAfterLosses":
            return _check_break(
                due=[
                    item
                    for item in battles
                    if get_prior_losses(item) + (not item.is_win) == step.target
                ],
                overdue=[item for item in battles if get_prior_losses(item) >= step.target],
            )
        case "limitSession":
            return _check_break(
                due=battles,
                overdue=[item for item in battles if get_battle_number(item) >= step.target],
            )
        case "prepareMatchup":
            return _check_results([item for item in battles if _is_matchup(step, item)])
        case "reviewUpsets":
            return _check_results(select_favorite_battles(battles))
        case "switchDeck" | "swapCard" | "keepDeck":
            main_battles = select_main_battles(battles)
            deck_battles = select_deck_battles(main_battles, step.deck_card_ids)
            return Check(len(deck_battles) >= MIN_DECK_SHARE * len(main_battles), deck_battles)
        case "cutLeak":
            leak = calculate_median_leak(battles)
            return Check(None) if leak is None else Check(leak <= step.target, battles, leak)
        case "upgradeCard":
            card = loadout.owned_card_by_id.get(step.card_id or 0)
            return Check(card.level >= step.target, value=card.level) if card else Check(None)
        case "playMore":
            return Check(len(battles) >= step.target, battles)
        case _:
            assert_never(step.kind)


def _check_break(*, due: Sequence[CoachBattle], overdue: Sequence[CoachBattle]) -> Check:
    """`due` shows that the rule applied; `overdue` was played instead of the break."""
    if overdue:
        return Check(False, overdue)
    return Check(True, due) if due else Check(None)


def _check_results(battles: Sequence[CoachBattle]) -> Check:
    if len(battles) < MIN_RESULT_BATTLES:
        return Check(None, battles)
    record = build_record(battles)
    return Check(record.win_rate >= record.expected_win_rate, battles)


def _is_matchup(step: CoachPlanStep, battle: CoachBattle) -> bool:
    if step.archetype is None:
        return step.card_id in get_card_ids(battle.game.opponent.cards)
    return battle.opponent_archetype.name == step.archetype
