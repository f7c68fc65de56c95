"""The decks, matchups and parts of a session in which the player leaks most."""

from collections.abc import Iterator, Sequence
from statistics import median
from typing import NamedTuple

from deckhand.battles.modes import MetaMode
from deckhand.cards.catalog import CardCatalog
from deckhand.coach.battles import CoachBattle, cite_battles, group_battles, group_by_archetype
from deckhand.coach.finding_schemas import CoachLeak, CoachLeakHotspot, LeakDimension
from deckhand.coach.significance import MIN_SIGNIFICANT_BATTLES, create_rank_test
from deckhand.meta.archetypes import classify_deck
from deckhand.meta.deck_names import name_deck
from deckhand.meta.snapshot import MetaSnapshot

MIN_LEAK_BATTLES = 3
# Needed in a group and outside it.
MIN_HOTSPOT_BATTLES = 4
MIN_EXCESS_LEAK = 1.0
MAX_HOTSPOT_P_VALUE = 0.05
# The chance of calling any group significant when none is.
FALSE_POSITIVE_RATE = 0.1
WORST_BATTLE_COUNT = 5
# Leak drifts over weeks, so the headline figure and the plan use only the latest battles.
RECENT_LEAK_BATTLES = 30
# Each part starts at this battle number.
SESSION_PARTS = ((7, "Battles 7 and up"), (3, "Battles 3 to 6"), (1, "Battles 1 and 2"))


class LeakGroup(NamedTuple):
    dimension: LeakDimension
    name: str
    card_id: int | None
    battles: list[CoachBattle]


def get_leaks(battles: Sequence[CoachBattle]) -> dict[str, float]:
    """Return the reported leaks by battle id."""
    leak_by_id = {battle.id: battle.game.player.elixir_leaked for battle in battles}
    return {battle_id: leak for battle_id, leak in leak_by_id.items() if leak is not None}


def calculate_median_leak(battles: Sequence[CoachBattle]) -> float | None:
    """The median, because one abandoned battle can leak more than twenty normal ones."""
    leaks = get_leaks(battles).values()
    return round(median(leaks), 1) if leaks else None


def analyze_leaks(battles: Sequence[CoachBattle], snapshot: MetaSnapshot) -> CoachLeak | None:
    leak_by_id = get_leaks(battles)
    measured = [battle for battle in battles if battle.id in leak_by_id]
    if len(measured) < MIN_LEAK_BATTLES:
        return None
    typical_leak = snapshot.modes[MetaMode.LADDER].players.median_leak
    recent, earlier = measured[:RECENT_LEAK_BATTLES], measured[RECENT_LEAK_BATTLES:]
    has_earlier = len(earlier) >= RECENT_LEAK_BATTLES
    worst_first = sorted(recent, key=lambda battle: leak_by_id[battle.id], reverse=True)
    return CoachLeak(
        median_leak=round(median(get_leaks(recent).values()), 1),
        earlier_median_leak=calculate_median_leak(earlier) if has_earlier else None,
        typical_leak=None if typical_leak is None else round(typical_leak, 1),
        battle_count=len(recent),
        worst_battle_ids=cite_battles(worst_first[:WORST_BATTLE_COUNT]),
        hotspots=_find_hotspots(measured, snapshot.catalog),
    )


def _find_hotspots(battles: Sequence[CoachBattle], catalog: CardCatalog) -> list[CoachLeakHotspot]:
    """Return the group of each dimension with the strongest evidence, strongest first."""
    leak_by_id = get_leaks(battles)
    test = create_rank_test(leak_by_id)
    groups = list(_list_groups(battles, catalog))
    hotspot_by_dimension: dict[LeakDimension, CoachLeakHotspot] = {}
    for group in sorted(groups, key=lambda group: test.calculate_p_value(group.battles)):
        p_value = test.calculate_p_value(group.battles)
        if p_value > MAX_HOTSPOT_P_VALUE:
            break
        group_leaks = get_leaks(group.battles)
        leak = median(group_leaks.values())
        other_leak = median(value for key, value in leak_by_id.items() if key not in group_leaks)
        if leak - other_leak >= MIN_EXCESS_LEAK and group.dimension not in hotspot_by_dimension:
            hotspot_by_dimension[group.dimension] = CoachLeakHotspot(
                dimension=group.dimension,
                name=group.name,
                card_id=group.card_id,
                median_leak=round(leak, 1),
                other_median_leak=round(other_leak, 1),
                battle_count=len(group.battles),
                battle_ids=cite_battles(group.battles),
                is_significant=len(group.battles) >= MIN_SIGNIFICANT_BATTLES
                and p_value * len(groups) <= FALSE_POSITIVE_RATE,
            )
    return list(hotspot_by_dimension.values())


def _list_groups(battles: Sequence[CoachBattle], catalog: CardCatalog) -> Iterator[LeakGroup]:
    def is_comparable(group: Sequence[CoachBattle]) -> bool:
        return MIN_HOTSPOT_BATTLES <= len(group) <= len(battles) - MIN_HOTSPOT_BATTLES

    # Variants that share a name count as one deck.
    name_by_deck = {
        deck: name_deck(sorted(deck), catalog) for deck in {item.deck for item in battles}
    }
    for name, group in group_battles(battles, lambda battle: [name_by_deck[battle.deck]]).items():
        if is_comparable(group):
            card_id = classify_deck(sorted(group[0].deck), catalog).card_id
            yield LeakGroup("deck", name, card_id, group)
    for archetype, group in group_by_archetype(battles).items():
        if is_comparable(group):
            yield LeakGroup("matchup", archetype.name, archetype.card_id, group)
    for name, group in group_battles(battles, lambda battle: [_name_session_part(battle)]).items():
        if is_comparable(group):
            yield LeakGroup("sessionPart", name, None, group)


def _name_session_part(battle: CoachBattle) -> str:
    return next(name for first, name in SESSION_PARTS if battle.position.battle_number >= first)
