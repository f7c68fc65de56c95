"""Chooses the three steps with the strongest evidence."""

from collections.abc import Sequence

from deckhand.cards.catalog import CardCatalog
from deckhand.coach.battles import CoachBattle
from deckhand.coach.deck_steps import (
    write_keep_step,
    write_swap_step,
    write_switch_step,
    write_upgrade_step,
)
from deckhand.coach.finding_schemas import CoachFindings, CoachPlanStep
from deckhand.coach.loadout import Loadout
from deckhand.coach.play_steps import (
    is_leak_high,
    write_leak_step,
    write_matchup_step,
    write_play_more_step,
    write_tilt_step,
    write_upset_step,
)

PLAN_LENGTH = 3


def build_plan(
    findings: CoachFindings, loadout: Loadout, battles: Sequence[CoachBattle], catalog: CardCatalog
) -> list[CoachPlanStep]:
    """The plan has one deck step at most, and its other steps name cards of that deck."""
    change_step = write_switch_step(findings.deck_choice, catalog) or write_swap_step(
        findings.swap, catalog
    )
    card_ids = change_step.deck_card_ids if change_step else loadout.card_ids
    matchups = findings.matchups
    archetypes, cards = (matchups.archetypes, matchups.cards) if matchups else ([], [])
    weaknesses = sorted(archetypes + cards, key=lambda item: not item.is_significant)[:2]
    matchup_steps = [
        write_matchup_step(item, card_ids, catalog, is_archetype=item in archetypes)
        for item in weaknesses
    ]
    significant_count = sum(item.is_significant for item in weaknesses[:1])
    leak = findings.leak
    leak_step = write_leak_step(leak, card_ids, catalog) if leak else None
    is_leak_urgent = leak is not None and is_leak_high(leak)

    steps = [
        write_tilt_step(findings.tilt),
        *matchup_steps[:significant_count],
        change_step,
        leak_step if is_leak_urgent else None,
        *matchup_steps[significant_count:1],
        write_upgrade_step(loadout, card_ids, catalog),
        None if change_step else write_keep_step(loadout, battles, catalog),
        write_upset_step(battles),
        *matchup_steps[1:],
        write_play_more_step(len(battles)),
        None if is_leak_urgent else leak_step,
    ]
    return [step for step in steps if step][:PLAN_LENGTH]
