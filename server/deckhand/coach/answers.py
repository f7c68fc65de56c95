"""Which of the player's cards to keep for an opposing card. The table is model-labelled."""

from collections.abc import Sequence

from deckhand.cards.catalog import CardCatalog

TANK_ANSWERS = (
    "Inferno Tower, P.E.K.K.A, Inferno Dragon, Mini P.E.K.K.A, Mighty Miner, Hunter, Sparky, "
    "Barbarians, Elite Barbarians, Boss Bandit, Tesla, Goblin Cage, Cannon, Bomb Tower, "
    "Lumberjack, Prince, Tombstone"
)
RUSH_ANSWERS = (
    "Cannon, Tesla, Bomb Tower, Goblin Cage, Tombstone, Tornado, Inferno Tower, Mini P.E.K.K.A, "
    "Goblin Hut, Hunter, Barbarians, Lumberjack, Prince, P.E.K.K.A, Skeleton Army"
)
AIR_ANSWERS = (
    "Inferno Tower, Tesla, Hunter, Inferno Dragon, Musketeer, Archer Queen, Electro Wizard, "
    "Executioner, Mega Minion, Phoenix, Wizard, Minion Horde, Minions, Archers, Dart Goblin, "
    "Firecracker, Bats"
)
SWARM_ANSWERS = (
    "The Log, Barbarian Barrel, Arrows, Royal Delivery, Giant Snowball, Valkyrie, Dark Prince, "
    "Zap, Bomber, Wizard, Firecracker"
)
SPLASH_ANSWERS = (
    "Bomb Tower, Mega Knight, Valkyrie, Bowler, Fireball, Dark Prince, Royal Delivery, Wizard, "
    "Bomber"
)
SIEGE_ANSWERS = (
    "Earthquake, Rocket, Royal Giant, Giant, Golem, P.E.K.K.A, Mega Knight, Lightning, Knight, "
    "Valkyrie, Ice Golem, Miner"
)
HEAVY_TROOP_ANSWERS = (
    "Inferno Tower, P.E.K.K.A, Inferno Dragon, Mini P.E.K.K.A, Mighty Miner, Prince, Knight, "
    "Valkyrie, Guards, Ice Golem"
)
INFERNO_ANSWERS = (
    "Lightning, Electro Wizard, Electro Dragon, Zappies, Zap, Electro Spirit, Vines, Bats, Minions"
)
SUPPORT_ANSWERS = "Lightning, Fireball, Poison, Rocket, Valkyrie, Knight, Mini P.E.K.K.A"

# Each value lists the answers from best to worst.
ANSWERS_BY_THREAT = {
    threat: answers.split(", ")
    for threats, answers in {
        "Golem, Giant, Royal Giant, Electro Giant, Goblin Giant": TANK_ANSWERS,
        "Hog Rider, Battle Ram, Ram Rider": RUSH_ANSWERS,
        "Lava Hound, Balloon, Minion Giant": AIR_ANSWERS,
        "Goblin Barrel, Skeleton Barrel, Wall Breakers": SWARM_ANSWERS,
        "Skeleton Army, Goblin Gang, Princess, Dart Goblin": SWARM_ANSWERS,
        "Inferno Tower, Inferno Dragon, Sparky": INFERNO_ANSWERS,
        "Wizard, Witch, Executioner, Musketeer, Magic Archer, Electro Wizard": SUPPORT_ANSWERS,
        "Minions, Minion Horde, Firecracker": "Arrows, Royal Delivery, Fireball, Poison, Wizard",
        "Royal Hogs, Elixir Golem, Barbarians, Royal Recruits": SPLASH_ANSWERS,
        "X-Bow, Mortar": SIEGE_ANSWERS,
        "Mega Knight, Elite Barbarians, Valkyrie": HEAVY_TROOP_ANSWERS,
        "P.E.K.K.A, Prince": "Inferno Tower, Inferno Dragon, Guards, Skeleton Army, Tombstone",
        "Graveyard": "Poison, Mother Witch, Valkyrie, Archers, Guards, Goblin Gang, Minions, Bats",
        "Goblin Drill": "Valkyrie, Bomb Tower, Dark Prince, Tornado, Knight, Guards, The Log",
        "Three Musketeers": "Fireball, Lightning, Rocket, Poison",
        "Miner": "Tornado, Knight, Valkyrie, Guards, Mini P.E.K.K.A, Goblins",
    }.items()
    for threat in threats.split(", ")
}


def find_answer(threat_id: int, card_ids: Sequence[int], catalog: CardCatalog) -> int | None:
    """Return the best of `card_ids` against the card `threat_id`, if the table has one."""
    id_by_name = {
        catalog.get_name(card_id): card_id for card_id in card_ids if card_id != threat_id
    }
    answers = ANSWERS_BY_THREAT.get(catalog.get_name(threat_id), [])
    return next((id_by_name[name] for name in answers if name in id_by_name), None)
