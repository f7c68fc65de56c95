"""One-sentence facts about a battle. Each rule reports a measured figure and claims no cause."""
# ruff: noqa: RUF001

from collections.abc import Callable
from dataclasses import dataclass
from itertools import islice

from deckhand.cards.catalog import CardCatalog
from deckhand.cards.deck_rules import calculate_average_elixir
from deckhand.game_api.battles import BattleResult, Participant, RoundSide
from deckhand.players.battle_rules import calculate_mean_level, get_card_ids
from deckhand.players.battle_schemas import BattleInsight

MAX_TAKEAWAYS = 4
MIN_LEVEL_GAP = 0.5
MIN_CARD_LEVEL_DEFICIT = 2
MAX_CLOSE_HIT_POINTS = 400
MAX_LOW_CHANCE = 0.43
MIN_HIGH_CHANCE = 0.57
MAX_POOR_ELIXIR_SCORE = 20
MIN_GOOD_ELIXIR_SCORE = 85
MIN_LEAK_GAP = 4
MIN_FORM_GAP = 2
MIN_DECK_COST_GAP = 1


@dataclass(frozen=True)
class RoundFacts:
    result: BattleResult
    player: Participant | RoundSide
    opponent: Participant | RoundSide
    insight: BattleInsight
    catalog: CardCatalog
    has_standard_rules: bool

    @property
    def is_win(self) -> bool:
        return self.result is BattleResult.WIN

    @property
    def is_loss(self) -> bool:
        return self.result is BattleResult.LOSS


def describe_level_deficit(facts: RoundFacts) -> str | None:
    deficit = -facts.insight.level_diff
    if deficit < MIN_LEVEL_GAP:
        return None
    if facts.is_win:
        return f"Won against cards {deficit:.1f} levels higher."
    return f"The opponent’s cards were {deficit:.1f} levels higher."


def describe_level_lead(facts: RoundFacts) -> str | None:
    lead = facts.insight.level_diff
    if lead < MIN_LEVEL_GAP:
        return None
    if facts.is_loss:
        return f"Lost despite a lead of {lead:.1f} card levels."
    return f"The opponent’s cards were {lead:.1f} levels lower."


def describe_even_levels(facts: RoundFacts) -> str | None:
    has_cards = facts.player.cards and facts.opponent.cards
    is_even = abs(facts.insight.level_diff) < MIN_LEVEL_GAP
    return "Card levels were about even." if has_cards and is_even else None


def describe_lowest_card(facts: RoundFacts) -> str | None:
    """A card that trails both the opposing deck and the rest of its own."""
    if not facts.player.cards or not facts.opponent.cards or not facts.has_standard_rules:
        return None
    card = min(facts.player.cards, key=lambda item: item.level)
    opposing_level = calculate_mean_level(facts.opponent.cards)
    reference_level = min(opposing_level, calculate_mean_level(facts.player.cards))
    if reference_level - card.level < MIN_CARD_LEVEL_DEFICIT:
        return None
    name = facts.catalog.get_name(card.card_id)
    return f"Level {card.level} {name} faced a deck averaging level {opposing_level:.1f}."


def describe_counter(facts: RoundFacts) -> str | None:
    if not facts.insight.counters:
        return None
    name = facts.catalog.get_name(facts.insight.counters[0])
    return f"{'Won against' if facts.is_win else 'Faced'} {name}, a counter to this deck."


def describe_close_finish(facts: RoundFacts) -> str | None:
    towers = (facts.player if facts.is_win else facts.opponent).towers
    crown_gap = abs(facts.player.crowns - facts.opponent.crowns)
    if towers is None or crown_gap != 1 or not facts.has_standard_rules:
        return None
    hit_points = min([towers.king, *towers.princesses])
    if not 0 < hit_points <= MAX_CLOSE_HIT_POINTS:
        return None
    if facts.is_win:
        return f"Held on with {hit_points} HP left on a tower."
    return f"So close: one of the opponent’s towers had {hit_points} HP left."


def describe_surprise(facts: RoundFacts) -> str | None:
    if facts.insight.win_chance is None:
        return None
    chance = facts.insight.win_chance.total
    if facts.is_win and chance <= MAX_LOW_CHANCE:
        return f"An upset: only {chance:.0%} to win on paper."
    if facts.is_loss and chance >= MIN_HIGH_CHANCE:
        return f"One that got away: {chance:.0%} to win on paper."
    return None


def describe_odds(facts: RoundFacts) -> str | None:
    if facts.insight.win_chance is None or describe_surprise(facts):
        return None
    chance = facts.insight.win_chance.total
    if MAX_LOW_CHANCE < chance < MIN_HIGH_CHANCE:
        return f"Even on paper: {chance:.0%} to win."
    outlook = "Favoured" if chance >= MIN_HIGH_CHANCE else "Uphill"
    return f"{outlook} from the start: {chance:.0%} to win."


def describe_high_leak(facts: RoundFacts) -> str | None:
    rating = facts.insight.elixir_score
    if rating is None or rating.score > MAX_POOR_ELIXIR_SCORE or not facts.has_standard_rules:
        return None
    share = min(100 - rating.score, 99)
    leak = facts.player.elixir_leaked
    return f"Leaked {leak:.1f} elixir, more than {share}% of {rating.mode} players."


def describe_low_leak(facts: RoundFacts) -> str | None:
    rating, leak = facts.insight.elixir_score, facts.player.elixir_leaked
    if rating is None or leak is None or rating.score < MIN_GOOD_ELIXIR_SCORE:
        return None
    return (
        "Not a drop of elixir leaked." if leak == 0 else f"Leaked only {max(leak, 0.1):.1f} elixir."
    )


def describe_leak_gap(facts: RoundFacts) -> str | None:
    leak, opposing_leak = facts.player.elixir_leaked, facts.opponent.elixir_leaked
    if leak is None or opposing_leak is None or describe_high_leak(facts):
        return None
    if leak - opposing_leak >= MIN_LEAK_GAP:
        return f"Leaked {leak:.1f} elixir to the opponent’s {opposing_leak:.1f}."
    if opposing_leak - leak >= MIN_LEAK_GAP:
        return f"The opponent leaked {opposing_leak - leak:.1f} more elixir."
    return None


def describe_form_deficit(facts: RoundFacts) -> str | None:
    count, opposing_count = (
        sum(card.evolution_level == 1 or card.is_hero for card in side.cards)
        for side in (facts.player, facts.opponent)
    )
    if opposing_count - count < MIN_FORM_GAP or not facts.has_standard_rules:
        return None
    return f"The opponent had {opposing_count} evolutions or heroes, against {count or 'none'}."


def describe_deck_cost_gap(facts: RoundFacts) -> str | None:
    if not facts.has_standard_rules:
        return None
    cost, opposing_cost = (
        calculate_average_elixir(get_card_ids(side.cards), facts.catalog)
        for side in (facts.player, facts.opponent)
    )
    if round(abs(cost - opposing_cost), 1) < MIN_DECK_COST_GAP:
        return None
    weight = "cheaper" if opposing_cost < cost else "heavier"
    return f"Faced a {weight} deck: {opposing_cost:.1f} average elixir against {cost:.1f}."


TakeawayRule = Callable[[RoundFacts], str | None]

# The first sentence is the battle's one-line summary, so each list starts with what explains most.
LOSS_RULES: list[TakeawayRule] = [
    describe_level_deficit,
    describe_close_finish,
    describe_counter,
    describe_high_leak,
    describe_surprise,
    describe_form_deficit,
    describe_lowest_card,
    describe_odds,
    describe_level_lead,
    describe_leak_gap,
    describe_deck_cost_gap,
    describe_low_leak,
    describe_even_levels,
]
WIN_RULES: list[TakeawayRule] = [
    describe_level_deficit,
    describe_close_finish,
    describe_surprise,
    describe_counter,
    describe_low_leak,
    describe_level_lead,
    describe_form_deficit,
    describe_odds,
    describe_high_leak,
    describe_leak_gap,
    describe_deck_cost_gap,
    describe_even_levels,
]


def write_takeaways(facts: RoundFacts) -> list[str]:
    sentences = (rule(facts) for rule in (WIN_RULES if facts.is_win else LOSS_RULES))
    return list(islice(filter(None, sentences), MAX_TAKEAWAYS))
