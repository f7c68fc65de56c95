"""The archetypes and cards against which the player wins less than expected."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from deckhand.cards.catalog import CardCatalog
from deckhand.cards.schemas import CardRole
from deckhand.coach.battles import CoachBattle, build_record, group_battles, group_by_archetype
from deckhand.coach.finding_schemas import CoachMatchup, CoachMatchups
from deckhand.coach.significance import MIN_SIGNIFICANT_BATTLES, ContrastTest, create_result_test
from deckhand.players.battle_rules import get_card_ids

MIN_MATCHUP_REPORT_BATTLES = 10
MIN_ARCHETYPE_BATTLES = 3
MIN_CARD_BATTLES = 5
MAX_LISTED_MATCHUPS = 3
# The chance of calling any archetype, or any card, a significant weakness when none is.
FALSE_POSITIVE_RATE = 0.1
# Weaker evidence is listed as possibly chance. Cards are more numerous, so they need more.
MAX_ARCHETYPE_P_VALUE = 0.15
MAX_CARD_P_VALUE = 0.04
# A card adds nothing if the listed archetypes, or a listed card, cite this share of its losses.
MAX_LOSS_OVERLAP = 0.7
# Most decks hold such cards, so a gap that is not significant gives nothing to act on.
COMMON_ROLES = (CardRole.CYCLE, CardRole.SMALL_SPELL)

# The name and card id of an archetype or card.
MatchupKey = tuple[str, int | None]


@dataclass(frozen=True)
class Comparison:
    key: MatchupKey
    battles: list[CoachBattle]
    p_value: float
    comparison_count: int

    @property
    def loss_ids(self) -> set[str]:
        return {battle.id for battle in self.battles if not battle.is_win}

    @property
    def surplus_wins(self) -> float:
        return sum(battle.is_win - battle.expected_probability for battle in self.battles)

    @property
    def is_significant(self) -> bool:
        """Bonferroni-corrected, in the direction in which the results differ."""
        tail = min(self.p_value, 1 - self.p_value)
        is_large_enough = len(self.battles) >= MIN_SIGNIFICANT_BATTLES
        return is_large_enough and tail * self.comparison_count <= FALSE_POSITIVE_RATE


def find_matchups(battles: Sequence[CoachBattle], catalog: CardCatalog) -> CoachMatchups | None:
    if len(battles) < MIN_MATCHUP_REPORT_BATTLES:
        return None
    test = create_result_test(battles)
    archetype_groups = {
        (archetype.name, archetype.card_id): group
        for archetype, group in group_by_archetype(battles).items()
    }
    archetypes = _compare_groups(test, archetype_groups, MIN_ARCHETYPE_BATTLES)
    weak_archetypes = _select_weak(archetypes, MAX_ARCHETYPE_P_VALUE)[:MAX_LISTED_MATCHUPS]
    strong_archetypes = [
        item
        for item in archetypes
        if 1 - item.p_value <= MAX_ARCHETYPE_P_VALUE and item.surplus_wins >= 1
    ]
    weak_cards = _find_weak_cards(test, battles, weak_archetypes, catalog)
    return CoachMatchups(
        archetypes=[_build_matchup(item) for item in weak_archetypes],
        cards=[_build_matchup(item) for item in weak_cards],
        best_archetype=_build_matchup(strong_archetypes[-1]) if strong_archetypes else None,
    )


def _find_weak_cards(
    test: ContrastTest,
    battles: Sequence[CoachBattle],
    weak_archetypes: Sequence[Comparison],
    catalog: CardCatalog,
) -> list[Comparison]:
    card_groups = group_battles(battles, lambda battle: get_card_ids(battle.game.opponent.cards))
    named_groups: dict[MatchupKey, list[CoachBattle]] = {
        (catalog.get_name(card_id), card_id): group for card_id, group in card_groups.items()
    }
    common_ids = {card.id for card in catalog.cards if set(card.roles) & set(COMMON_ROLES)}
    archetype_loss_ids = {loss_id for item in weak_archetypes for loss_id in item.loss_ids}
    listed: list[Comparison] = []
    for card in _select_weak(
        _compare_groups(test, named_groups, MIN_CARD_BATTLES), MAX_CARD_P_VALUE
    ):
        loss_ids = card.loss_ids
        is_repeat = any(
            len(loss_ids & cited_ids) >= MAX_LOSS_OVERLAP * len(loss_ids)
            for cited_ids in (archetype_loss_ids, *(other.loss_ids for other in listed))
        )
        if not is_repeat and (card.is_significant or card.key[1] not in common_ids):
            listed.append(card)
    return listed[:MAX_LISTED_MATCHUPS]


def _compare_groups(
    test: ContrastTest, groups: Mapping[MatchupKey, list[CoachBattle]], min_battles: int
) -> list[Comparison]:
    """Return the groups with at least `min_battles`, worst first."""
    large_groups = {key: group for key, group in groups.items() if len(group) >= min_battles}
    comparisons = [
        Comparison(key, group, test.calculate_p_value(group), len(large_groups))
        for key, group in large_groups.items()
    ]
    return sorted(comparisons, key=lambda item: item.p_value)


def _select_weak(comparisons: Sequence[Comparison], max_p_value: float) -> list[Comparison]:
    return [item for item in comparisons if item.p_value <= max_p_value and item.surplus_wins <= -1]


def _build_matchup(comparison: Comparison) -> CoachMatchup:
    name, card_id = comparison.key
    return CoachMatchup(
        name=name,
        card_id=card_id,
        record=build_record(comparison.battles),
        is_significant=comparison.is_significant,
    )
