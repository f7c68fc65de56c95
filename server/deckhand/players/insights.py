"""Explains battles with the published statistics, or from their own figures without any."""

from collections.abc import Sequence
from dataclasses import dataclass

from deckhand.battles.modes import MetaMode
from deckhand.cards.catalog import CardCatalog
from deckhand.game_api.battle_kinds import BattleKind
from deckhand.game_api.battles import BattleResult, GameBattle, GameRound, PlayedCard
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.players.battle_rules import (
    calculate_leak_seconds,
    calculate_level_gap,
    calculate_mean_level,
    get_card_ids,
    get_reference_mode,
    has_standard_rules,
)
from deckhand.players.battle_schemas import (
    BattleInsight,
    BattleWinChance,
    ElixirScore,
    format_battle_time,
)
from deckhand.players.takeaways import RoundFacts, write_takeaways

BOAT_DEFENSE_TAKEAWAY = "The clan’s boat defended itself; nobody played this side."  # noqa: RUF001


def build_battle_id(battle: GameBattle) -> str:
    return f"{battle.player.tag}-{format_battle_time(battle.time)}"


@dataclass(frozen=True)
class BattleExplainer:
    catalog: CardCatalog
    snapshot: MetaSnapshot | None

    def explain_battle(self, battle: GameBattle) -> BattleInsight:
        if battle.rounds:
            return self._explain_duel(battle)
        if battle.kind is BattleKind.BOAT_DEFENSE:
            return self._measure_round(battle, battle).model_copy(
                update={"takeaways": [BOAT_DEFENSE_TAKEAWAY]}
            )
        return self.explain_round(battle, battle)

    def explain_round(self, battle: GameBattle, game: GameBattle | GameRound) -> BattleInsight:
        """`game` is one of `battle.rounds`, or `battle` itself if it has none."""
        insight = self._measure_round(battle, game)
        is_standard = has_standard_rules(battle, game)
        if self.snapshot and is_standard:
            _add_model_figures(insight, game, self.snapshot)
        facts = RoundFacts(
            game.result, game.player, game.opponent, insight, self.catalog, is_standard
        )
        insight.takeaways = write_takeaways(facts)
        return insight

    def _explain_duel(self, duel: GameBattle) -> BattleInsight:
        insight = self._measure_round(duel, duel)
        gaps = [calculate_level_gap(item.player.cards, item.opponent.cards) for item in duel.rounds]
        insight.level_diff = round(sum(gaps) / len(gaps), 2)
        facts = RoundFacts(duel.result, duel.player, duel.opponent, insight, self.catalog, False)
        insight.takeaways = [_describe_rounds(duel), *write_takeaways(facts)[:1]]
        return insight

    def _measure_round(self, battle: GameBattle, game: GameBattle | GameRound) -> BattleInsight:
        """Return the figures that need no win model."""
        player, opponent = game.player, game.opponent
        team_cards = player.cards + (battle.teammate.cards if battle.teammate else [])
        opposing_cards = opponent.cards + (
            battle.opponent_teammate.cards if battle.opponent_teammate else []
        )
        return BattleInsight(
            battle_id=build_battle_id(battle),
            counters=[],
            is_counter_data_low=True,
            level_diff=round(calculate_level_gap(team_cards, opposing_cards), 2),
            my_level_diffs=_calculate_card_level_diffs(player.cards, opposing_cards),
            opp_level_diffs=_calculate_card_level_diffs(opponent.cards, team_cards),
            leak_seconds=calculate_leak_seconds(player.elixir_leaked),
            opp_leak_seconds=calculate_leak_seconds(opponent.elixir_leaked),
            elixir_score=self._calculate_elixir_score(battle, player.elixir_leaked),
            win_chance=None,
            takeaways=[],
        )

    def _calculate_elixir_score(self, battle: GameBattle, leak: float | None) -> ElixirScore | None:
        if self.snapshot is None or leak is None:
            return None
        for mode in (get_reference_mode(battle), MetaMode.LADDER):
            players = self.snapshot.modes[mode].players
            share = players.get_leak_percentile(leak)
            if share is not None:
                score = round(100 * share)
                return ElixirScore(score=score, mode=mode, battle_count=players.leak_sample_size)
        return None


def _add_model_figures(
    insight: BattleInsight, game: GameBattle | GameRound, snapshot: MetaSnapshot
) -> None:
    deck, opposing_deck = get_card_ids(game.player.cards), get_card_ids(game.opponent.cards)
    # A card that both decks hold gives neither an edge.
    candidates = [card_id for card_id in opposing_deck if card_id not in deck]
    counters = snapshot.win_model.find_counters(deck, among=candidates)
    insight.counters = [counter.card_id for counter in counters.items]
    insight.is_counter_data_low = counters.is_low_data and bool(candidates)
    explanation = snapshot.win_model.explain_battle(deck, opposing_deck, insight.level_diff)
    # Whole percentage points, with the matchup as the remainder, so that the parts add up.
    total, level_effect = round(explanation.win_probability, 2), round(explanation.level_effect, 2)
    insight.win_chance = BattleWinChance(
        total=total,
        level_effect=level_effect,
        matchup_effect=round(total - 0.5 - level_effect, 2),
        battle_count=snapshot.win_model.battle_count,
    )


def _calculate_card_level_diffs(
    cards: Sequence[PlayedCard], opposing_cards: Sequence[PlayedCard]
) -> list[float]:
    if not opposing_cards:
        return []
    opposing_level = calculate_mean_level(opposing_cards)
    return [round(card.level - opposing_level, 2) for card in cards]


def _describe_rounds(duel: GameBattle) -> str:
    score = f"{duel.player.crowns}\N{EN DASH}{duel.opponent.crowns}"
    first_result = duel.rounds[0].result
    match duel.result, first_result:
        case BattleResult.WIN, BattleResult.LOSS:
            return f"Came back from a round down to win the duel {score}."
        case BattleResult.LOSS, BattleResult.WIN:
            return f"Took the first round, then lost the duel {score}."
        case BattleResult.DRAW, _:
            return f"The duel ended level at {score}."
        case BattleResult.WIN, _:
            return f"Won the duel {score} in rounds."
        case _:
            return f"Lost the duel {score} in rounds."
