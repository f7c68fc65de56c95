"""The names that players use for cards and decks. Both tables are model-labelled."""

SHORT_NAMES = {
    "Barbarian Barrel": "Barb Barrel",
    "Battle Healer": "Healer",
    "Earthquake": "EQ",
    "Electro Dragon": "E-Dragon",
    "Electro Giant": "E-Giant",
    "Electro Spirit": "E-Spirit",
    "Electro Wizard": "E-Wiz",
    "Elite Barbarians": "E-Barbs",
    "Elixir Collector": "Pump",
    "Elixir Golem": "E-Golem",
    "Giant Snowball": "Snowball",
    "Goblin Drill": "Drill",
    "Hog Rider": "Hog",
    "Lava Hound": "Lava",
    "Mini P.E.K.K.A": "Mini PEKKA",
    "P.E.K.K.A": "PEKKA",
    "Royal Recruits": "Recruits",
    "Skeleton Army": "Skarmy",
    "The Log": "Log",
    "Three Musketeers": "3M",
}

# By the archetype's win condition: names and the other cards they require. The first match applies.
ESTABLISHED_NAMES: dict[str | None, list[tuple[str, set[str]]]] = {
    "Lava Hound": [("LavaLoon", {"Balloon"}), ("Lava Clone", {"Clone"}), ("Lava Miner", {"Miner"}), ("Lava Flying Machine", {"Flying Machine"})],
    "Golem": [
        ("Golem Night Witch", {"Night Witch"}),
        ("Golem Pump", {"Elixir Collector"}),
        ("Golem Lightning", {"Lightning"}),
    ],
    "Elixir Golem": [("E-Golem Healer", {"Battle Healer"})],
    "Electro Giant": [("E-Giant Lightning", {"Lightning"})],
    "Three Musketeers": [("3M Pump", {"Elixir Collector"})],
    "X-Bow": [("IceBow", {"Ice Wizard", "Tornado"}), ("X-Bow Rocket", {"Rocket"})],
    "Mortar": [
        ("Miner Mortar", {"Miner"}),
        ("Hog Mortar", {"Hog Rider"}),
        ("Mortar Bait", {"Skeleton Barrel"}),
        ("Mortar Bait", {"Goblin Gang"}),
    ],
    "Royal Giant": [("Royal Giant Fisherman", {"Fisherman"})],
    "Giant": [("Giant Double Prince", {"Prince", "Dark Prince"}), ("Giant Sparky", {"Sparky"})],
    "Goblin Giant": [("Goblin Giant Sparky", {"Sparky"})],
    "Graveyard": [
        ("Splashyard", {"Baby Dragon", "Tornado"}),
        ("Graveyard Freeze", {"Freeze"}),
        ("Graveyard Poison", {"Poison"}),
    ],
    "Royal Hogs": [("Recruits Hogs", {"Royal Recruits"}), ("Royal Hogs EQ", {"Earthquake"})],
    "Balloon": [
        ("LumberLoon Freeze", {"Lumberjack", "Freeze"}),
        ("LumberLoon", {"Lumberjack"}),
        ("Balloon Freeze", {"Freeze"}),
        ("Miner Balloon", {"Miner"}),
    ],
    "Hog Rider": [
        ("Hog EQ", {"Earthquake"}),
        ("Mega Knight Hog", {"Mega Knight"}),
        ("Hog ExeNado", {"Executioner", "Tornado"}),
        ("Hog Freeze", {"Freeze"}),
    ],
    "Goblin Drill": [("Drill Poison", {"Poison"}), ("Drill Rocket", {"Rocket"})],
    "P.E.K.K.A": [
        ("PEKKA Ram Rider", {"Ram Rider"}),
        ("PEKKA Bridge Spam", {"Battle Ram"}),
        ("PEKKA Bridge Spam", {"Bandit"}),
    ],
    "Battle Ram": [
        ("Giant Skeleton Ram", {"Giant Skeleton"}),
        ("Mega Knight Bridge Spam", {"Mega Knight"}),
        ("Bridge Spam", {"Bandit"}),
    ],
    "Goblin Barrel": [
        ("Mega Knight Bait", {"Mega Knight"}),
        ("Giant Skeleton Clone", {"Giant Skeleton", "Clone"}),
        ("Wall Breakers Bait", {"Wall Breakers"}),
        ("Log Bait", {"Princess"}),
        ("Log Bait", {"Dart Goblin"}),
    ],
    "Miner": [("Miner Poison", {"Poison"}), ("Miner Rocket", {"Rocket"})],
    "Wall Breakers": [("Miner Wall Breakers", {"Miner"})],
}


