"""Converts raw battle log entries and decides their results."""

from functools import lru_cache
from statistics import fmean

from deckhand.game_api.battle_kinds import (
    BattleKind,
    classify_battle,
    get_mode_name,
    has_standard_elixir_rate,
)
from deckhand.game_api.battle_payloads import (
    RawBattle,
    RawCard,
    RawParticipant,
    RawRound,
    RawTowers,
    parse_raw_battle_log,
)
from deckhand.game_api.battles import (
    BattleResult,
    GameBattle,
    GameRound,
    Participant,
    PlayedCard,
    RoundSide,
    TowerHitPoints,
)
from deckhand.game_api.card_payloads import EVOLUTION_BIT, HERO_BIT, convert_level, get_played_form
from deckhand.game_api.payloads import clean_name


def parse_battle_log(content: bytes | str, *, player_tag: str) -> list[GameBattle]:
    """Return `player_tag`'s battles, newest first, without the malformed entries."""
    battles = [convert_battle(raw, player_tag) for raw in parse_raw_battle_log(content).battles]
    return sorted(battles, key=lambda battle: battle.time, reverse=True)


def convert_battle(battle: RawBattle, player_tag: str) -> GameBattle:
    kind = classify_battle(battle)
    has_leak = kind is not BattleKind.BOAT_DEFENSE and has_standard_elixir_rate(battle)
    # In 2v2 the log owner can be listed second.
    raw_team = sorted(battle["team"], key=lambda participant: participant["tag"] != player_tag)
    team = [_convert_participant(participant, has_leak) for participant in raw_team]
    # Nobody plays a defending boat, so its reported leak of 0 means nothing.
    has_opponent_leak = has_leak and kind is not BattleKind.BOAT_ATTACK
    opponents = [_convert_participant(item, has_opponent_leak) for item in battle["opponent"]]
    rounds = _convert_rounds(raw_team[0], battle["opponent"][0], has_leak)
    player, opponent = team[0], opponents[0]
    if rounds:
        player = _summarize_duel(player, [item.player for item in rounds], rounds, BattleResult.WIN)
        opponent_sides = [item.opponent for item in rounds]
        opponent = _summarize_duel(opponent, opponent_sides, rounds, BattleResult.LOSS)
    result = _compare_crowns(player.crowns, opponent.crowns)
    if "boatBattleWon" in battle:
        result = BattleResult.WIN if battle["boatBattleWon"] else BattleResult.LOSS
    return GameBattle(
        time=battle["battleTime"],
        kind=kind,
        mode_name=clean_name(get_mode_name(battle)),
        result=result,
        player=player,
        opponent=opponent,
        teammate=team[1] if len(team) > 1 else None,
        opponent_teammate=opponents[1] if len(opponents) > 1 else None,
        rounds=rounds,
    )


def _compare_crowns(crowns: int, opponent_crowns: int) -> BattleResult:
    if crowns == opponent_crowns:
        return BattleResult.DRAW
    return BattleResult.WIN if crowns > opponent_crowns else BattleResult.LOSS


def _convert_card(card: RawCard) -> PlayedCard:
    level = convert_level(card["level"], card["maxLevel"])
    return _get_shared_card(card["id"], level, get_played_form(card.get("evolutionLevel")))


# A log holds about 540 cards. Separate instances would be most of its parse time and memory.
@lru_cache(maxsize=4096)
def _get_shared_card(card_id: int, level: int, form: int) -> PlayedCard:
    return PlayedCard(
        card_id=card_id,
        level=level,
        evolution_level=1 if form == EVOLUTION_BIT else 0,
        is_hero=form == HERO_BIT,
    )


def _convert_towers(side: RawTowers) -> TowerHitPoints | None:
    king = side.get("kingTowerHitPoints")
    princesses = [points for points in side.get("princessTowersHitPoints") or [] if points > 0]
    return None if king is None else TowerHitPoints(king=king, princesses=princesses)


def _convert_participant(participant: RawParticipant, has_leak: bool) -> Participant:
    clan, tower_troops = participant.get("clan"), participant.get("supportCards")
    return Participant(
        tag=participant["tag"],
        name=clean_name(participant.get("name") or ""),
        clan_name=clean_name(clan["name"]) if clan else None,
        crowns=participant["crowns"],
        cards=[_convert_card(card) for card in participant["cards"]],
        tower_troop=_convert_card(tower_troops[0]) if tower_troops else None,
        elixir_leaked=participant.get("elixirLeaked") if has_leak else None,
        towers=_convert_towers(participant),
        starting_trophies=participant.get("startingTrophies"),
        trophy_change=participant.get("trophyChange"),
    )


def _convert_rounds(
    player: RawParticipant, opponent: RawParticipant, has_leak: bool
) -> list[GameRound]:
    def convert_side(side: RawRound) -> RoundSide:
        return RoundSide(
            crowns=side["crowns"],
            cards=[_convert_card(card) for card in side["cards"]],
            elixir_leaked=side.get("elixirLeaked") if has_leak else None,
            towers=_convert_towers(side),
        )

    pairs = zip(player.get("rounds") or [], opponent.get("rounds") or [], strict=False)
    return [
        GameRound(
            player=convert_side(player_side),
            opponent=convert_side(opponent_side),
            result=_compare_crowns(player_side["crowns"], opponent_side["crowns"]),
        )
        for player_side, opponent_side in pairs
    ]


def _summarize_duel(
    participant: Participant,
    sides: list[RoundSide],
    rounds: list[GameRound],
    winning_result: BattleResult,
) -> Participant:
    """Replace the API's top-level values: it sums crowns, joins decks and has no usable leak."""
    leaks = [side.elixir_leaked for side in sides if side.elixir_leaked is not None]
    return participant.model_copy(
        update={
            "crowns": sum(item.result is winning_result for item in rounds),
            "cards": sides[0].cards,
            "elixir_leaked": round(fmean(leaks), 2) if leaks else None,
            "towers": None,
        }
    )
