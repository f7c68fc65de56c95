"""`GET /players/{tag}`."""

import numpy as np

from deckhand.cards.mastery import get_mastery_badge_name
from deckhand.cards.upgrade_costs import get_upgrade_cost
from dev.fake_game_api.card_collections import Collection, generate_collection
from dev.fake_game_api.clans import build_arena, build_identity, get_role
from dev.fake_game_api.population import MAX_TROPHIES, Player, clamp_trophies
from dev.fake_game_api.schedule import schedule_battles
from dev.fake_game_api.timeline import Timeline
from dev.simulator.card_table import CARDS, TOWER_TROOPS
from dev.simulator.payloads import Payload, build_card, build_tower_troop

MAX_MASTERY_LEVEL = 10


def build_profile(player: Player, timeline: Timeline) -> Payload:
    generator = np.random.default_rng(player.index)
    collection = generate_collection(player)
    loadout = collection.build_loadout(collection.main_deck)
    card_by_index = {
        index: _build_owned_card(generator, collection, index)
        for index in np.flatnonzero(collection.levels).tolist()
    }
    tower_level = int(loadout.levels.max())
    tower_troop_count = len(TOWER_TROOPS) if collection.forms.any() else 1
    tower_troops = [
        build_tower_troop(index, tower_level) | {"count": 0} for index in range(tower_troop_count)
    ]
    battles = schedule_battles(player, timeline)
    trophies = battles[0].starting_trophies + battles[0].trophy_change if battles else None
    wins = int(20 + player.trophies**2 / 25_000 * generator.uniform(0.7, 1.3))
    losses = int(wins * generator.uniform(0.8, 1))
    is_ranked = player.trophies == MAX_TROPHIES
    return build_identity(player) | {
        **({"role": get_role(player)} if player.clan else {}),
        "kingTowerLevel": tower_level,
        "trophies": player.trophies if trophies is None else trophies,
        "bestTrophies": clamp_trophies(player.trophies + int(generator.integers(130, 400))),
        "wins": wins,
        "losses": losses,
        "battleCount": wins + losses,
        "threeCrownWins": int(wins * generator.uniform(0.2, 0.4)),
        "arena": build_arena(player.trophies),
        "badges": _build_mastery_badges(generator, collection, player.trophies),
        "cards": list(card_by_index.values()),
        "supportCards": tower_troops,
        "currentDeck": [card_by_index[index] for index in loadout.decks[0].tolist()],
        "currentDeckSupportCards": [tower_troops[loadout.tower_troops[0]]],
        "currentPathOfLegendSeasonResult": {
            "leagueNumber": 5 if is_ranked else 1,
            "trophies": 0,
            "rank": None,
        },
    }


def _build_owned_card(
    generator: np.random.Generator, collection: Collection, index: int
) -> Payload:
    level = int(collection.levels[index])
    cost = get_upgrade_cost(CARDS[index].rarity, level)
    # About one card in five has enough copies for its next level.
    copy_count = int(cost.copies * generator.uniform(0, 1.25)) if cost else 0
    return build_card(index, level, int(collection.forms[index])) | {"count": copy_count}


def _build_mastery_badges(
    generator: np.random.Generator, collection: Collection, trophies: int
) -> list[Payload]:
    experience = trophies / MAX_TROPHIES
    mean_levels = 3.0 * experience * (collection.levels > 0)
    mean_levels[collection.main_deck] = MAX_MASTERY_LEVEL * experience
    levels = generator.poisson(mean_levels).clip(max=MAX_MASTERY_LEVEL).tolist()
    return [
        {
            "name": get_mastery_badge_name(card.id, card.name),
            "level": level,
            "maxLevel": MAX_MASTERY_LEVEL,
            "progress": level,
        }
        for card, level in zip(CARDS, levels, strict=True)
        if level
    ]
