"""Names decks the way players do. The tables are model-labelled."""

from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from itertools import combinations, count

from deckhand.cards.catalog import CardCatalog
from deckhand.cards.deck_rules import calculate_average_elixir, get_elixir_cost
from deckhand.cards.schemas import CardRole
from deckhand.meta.archetypes import Archetype, classify_deck

MAX_DISTINGUISHING_CARDS = 3
MAX_FAST_SIEGE_ELIXIR = 3.1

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
    "Lava Hound": [("LavaLoon", {"Balloon"}), ("Lava Clone", {"Clone"})],
    "Golem": [
        ("Golem Night Witch", {"Night Witch"}),
        ("Golem Pump", {"Elixir Collector"}),
        ("Golem Lightning", {"Lightning"}),
    ],
    "Elixir Golem": [("E-Golem Healer", {"Battle Healer"})],
    "Electro Giant": [("E-Giant Lightning", {"Lightning"})],
    "Three Musketeers": [("3M Pump", {"Elixir Collector"})],
    "X-Bow": [("IceBow", {"Ice Wizard", "Tornado"})],
    "Mortar": [
        ("Miner Mortar", {"Miner"}),
        ("Hog Mortar", {"Hog Rider"}),
        ("Mortar Bait", {"Skeleton Barrel"}),
        ("Mortar Bait", {"Goblin Gang"}),
    ],
    "Royal Giant": [("Royal Giant Fisherman", {"Fisherman"})],
    "Giant": [("Giant Double Prince", {"Prince", "Dark Prince"})],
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


def name_deck(card_ids: Sequence[int], catalog: CardCatalog) -> str:
    archetype = classify_deck(card_ids, catalog)
    card_names = {catalog.get_name(card_id) for card_id in card_ids}
    for name, required_cards in ESTABLISHED_NAMES.get(archetype.win_condition, []):
        if required_cards <= card_names:
            return name
    return _describe_deck(card_ids, archetype, catalog)


def name_decks(decks: Sequence[Sequence[int]], catalog: CardCatalog) -> list[str]:
    """Return distinct names. Of the decks that share a name, the first keeps it unchanged."""
    base_names = [name_deck(deck, catalog) for deck in decks]
    first_deck_by_name: dict[str, Sequence[int]] = {}
    card_counts_by_name: defaultdict[str, Counter[int]] = defaultdict(Counter)
    for deck, base_name in zip(decks, base_names, strict=True):
        first_deck_by_name.setdefault(base_name, deck)
        card_counts_by_name[base_name].update(deck)

    names: dict[str, None] = {}
    for deck, base_name in zip(decks, base_names, strict=True):
        different_ids = _sort_by_prominence(set(deck) - set(first_deck_by_name[base_name]), catalog)
        # The card that the fewest namesakes hold distinguishes the deck best.
        different_ids.sort(key=card_counts_by_name[base_name].__getitem__)
        labels = [_get_short_name(card_id, catalog) for card_id in different_ids]
        names[next(name for name in _list_variants(base_name, labels) if name not in names)] = None
    return list(names)


def _describe_deck(card_ids: Sequence[int], archetype: Archetype, catalog: CardCatalog) -> str:
    """Return the lead card with the average elixir, the family or the main supporting card."""
    prominent_ids = _sort_by_prominence(set(card_ids), catalog)
    lead_id = archetype.card_id or prominent_ids[0]
    prominent_ids.remove(lead_id)
    lead = _get_short_name(lead_id, catalog)
    average_elixir = calculate_average_elixir(card_ids, catalog)
    is_fast_siege = archetype.family == "siege" and average_elixir <= MAX_FAST_SIEGE_ELIXIR
    if archetype.family == "cycle" or is_fast_siege:
        return f"{lead} {average_elixir:.1f}"
    if archetype.family == "bait":
        return f"{lead} Bait"
    return f"{lead} {_get_short_name(prominent_ids[0], catalog)}"


def _sort_by_prominence(card_ids: set[int], catalog: CardCatalog) -> list[int]:
    """Order cards as players mention them: win conditions, then troops, each by cost."""

    def get_prominence(card_id: int) -> tuple[bool, bool, bool, float, int]:
        card = catalog.get_card(card_id)
        is_troop = card is not None and card.type == "troop"
        return (
            catalog.has_role(card_id, CardRole.WIN_CONDITION),
            is_troop and catalog.has_role(card_id, CardRole.SECONDARY_WIN_CONDITION),
            is_troop,
            get_elixir_cost(card_id, catalog),
            card_id,
        )

    return sorted(card_ids, key=get_prominence, reverse=True)


def _get_short_name(card_id: int, catalog: CardCatalog) -> str:
    name = catalog.get_name(card_id)
    return SHORT_NAMES.get(name, name)


def _list_variants(base_name: str, labels: list[str]) -> Iterator[str]:
    yield base_name
    for size in range(1, MAX_DISTINGUISHING_CARDS + 1):
        for combination in combinations(labels, size):
            yield " + ".join([base_name, *combination])
    for number in count(2):
        yield f"{' + '.join([base_name, *labels[:1]])} ({number})"
