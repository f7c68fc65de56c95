"""`GET /players/{tag}/battlelog`."""

from dataclasses import replace
from functools import lru_cache

import numpy as np

from dev.fake_game_api.card_collections import generate_collection
from dev.fake_game_api.clans import build_identity
from dev.fake_game_api.population import Player, sample_player
from dev.fake_game_api.schedule import TROPHY_CHANGE_BY_RESULT, ScheduledBattle, schedule_battles
from dev.fake_game_api.timeline import Timeline
from dev.simulator.battles import CLASSIC_LEVEL, Loadouts, Sides
from dev.simulator.matchups import calculate_win_probabilities
from dev.simulator.outcomes import sample_crowns, sample_leaks
from dev.simulator.payloads import Payload, build_battle, build_participants

MAX_OPPONENT_ATTEMPTS = 10
WAR_DECK_INDEX_BY_KIND = {"war": 2, "boat": 3}
EVENT_TAG = "#2C9J8QUU"
# Two consecutive losses that each leak more than this count as tilt. Capping every other loss
# leaves the tilt state to the script.
MAX_SCRIPTED_LEAK = 3.7


def build_battle_log(player: Player, timeline: Timeline) -> list[Payload]:
    return [build_log_entry(player, battle) for battle in schedule_battles(player, timeline)]


@lru_cache(maxsize=20_000)
def build_log_entry(player: Player, battle: ScheduledBattle) -> Payload:
    generator = np.random.default_rng([player.index, battle.session_index, battle.index])
    opponent = _sample_opponent(generator, player, battle)
    if battle.kind == "duel":
        own_side, opposing_side = _play_duel(generator, player, opponent, battle)
    else:
        uses_second_deck = player.sample is not None and battle.session_index == 0
        deck_index = WAR_DECK_INDEX_BY_KIND.get(battle.kind, int(uses_second_deck))
        loadouts = _get_loadout(player, battle, deck_index), _get_loadout(opponent, battle)
        own_side, opposing_side = _play_round(generator, *loadouts, is_win=battle.is_win)
    if player.sample and not battle.is_win and battle.index % 2:
        own_side["elixirLeaked"] = min(own_side["elixirLeaked"], MAX_SCRIPTED_LEAK)
    team = [build_identity(player) | own_side]
    opposing_team = [build_identity(opponent) | opposing_side]

    entry = build_battle(battle.kind, battle.time, team, opposing_team)
    match battle.kind:
        case "ladder":
            opposing_change = TROPHY_CHANGE_BY_RESULT["L" if battle.is_win else "W"]
            team[0].update(
                startingTrophies=battle.starting_trophies, trophyChange=battle.trophy_change
            )
            opposing_team[0].update(
                startingTrophies=opponent.trophies, trophyChange=opposing_change
            )
        case "2v2":
            for participants in (team, opposing_team):
                participants.append(_build_teammate(generator, participants[0], player, battle))
        case "boat":
            entry.update(boatBattleSide="attacker", boatBattleWon=battle.is_win)
    if battle.kind in ("classic", "2v2", "event"):
        entry["eventTag"] = EVENT_TAG
    return entry


def _get_loadout(player: Player, battle: ScheduledBattle, deck_index: int = 0) -> Loadouts:
    collection = generate_collection(player)
    deck = collection.list_war_decks()[deck_index] if deck_index else collection.main_deck
    loadout = collection.build_loadout(deck)
    if battle.kind in ("classic", "event"):
        return replace(loadout, levels=np.full_like(loadout.levels, CLASSIC_LEVEL))
    return loadout


def _sample_opponent(
    generator: np.random.Generator, player: Player, battle: ScheduledBattle
) -> Player:
    """Rejection sampling: the scripted result favours opponents against whom it is likely."""
    loadout = _get_loadout(player, battle)
    for _ in range(MAX_OPPONENT_ATTEMPTS):
        opponent = sample_player(generator, trophies=battle.starting_trophies)
        opposing_loadout = _get_loadout(opponent, battle)
        [win_probability] = calculate_win_probabilities(
            loadout.decks,
            opposing_loadout.decks,
            level_gaps=(loadout.levels - opposing_loadout.levels).mean(axis=1),
            day=battle.time.date(),
            is_ladder=False,
        )
        if (generator.random() < win_probability) == battle.is_win:
            break
    return opponent


def _play_round(
    generator: np.random.Generator, loadout: Loadouts, opposing_loadout: Loadouts, *, is_win: bool
) -> tuple[Payload, Payload]:
    results = np.array([is_win])
    decks, opposing_decks = loadout.decks, opposing_loadout.decks
    crowns, opposing_crowns = sample_crowns(generator, decks, opposing_decks, is_win=results)
    side = Sides(loadout, crowns, sample_leaks(generator, decks, is_win=results))
    opposing_leaks = sample_leaks(generator, opposing_decks, is_win=~results)
    opposing_side = Sides(opposing_loadout, opposing_crowns, opposing_leaks)
    return build_participants(side, opposing_side)[0], build_participants(opposing_side, side)[0]


def _play_duel(
    generator: np.random.Generator, player: Player, opponent: Player, battle: ScheduledBattle
) -> tuple[Payload, Payload]:
    rounds = [
        _play_round(
            generator,
            _get_loadout(player, battle, deck_index),
            _get_loadout(opponent, battle, deck_index),
            is_win=battle.is_win,
        )
        for deck_index in range(2)
    ]
    own_rounds, opposing_rounds = zip(*rounds, strict=True)
    return _join_rounds(own_rounds), _join_rounds(opposing_rounds)


def _join_rounds(rounds: tuple[Payload, ...]) -> Payload:
    round_fields = rounds[0].keys() - {"supportCards", "globalRank"}
    return rounds[-1] | {
        "crowns": sum(side["crowns"] for side in rounds),
        "cards": [card for side in rounds for card in side["cards"]],
        "supportCards": [],
        "rounds": [{name: side[name] for name in sorted(round_fields)} for side in rounds],
    }


def _build_teammate(
    generator: np.random.Generator, participant: Payload, player: Player, battle: ScheduledBattle
) -> Payload:
    teammate = sample_player(generator, trophies=player.trophies)
    loadout = _get_loadout(teammate, battle)
    side, _ = _play_round(generator, loadout, loadout, is_win=True)
    shared_fields = ("crowns", "kingTowerHitPoints", "princessTowersHitPoints")
    return build_identity(teammate) | side | {name: participant[name] for name in shared_fields}
