"""Names decks the way players do."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator, Sequence
from itertools import combinations, count, product

from deckhand.cards.catalog import CardCatalog
from deckhand.cards.deck_rules import calculate_average_elixir, get_elixir_cost
from deckhand.cards.schemas import CardRole
from deckhand.meta.archetypes import Archetype, classify_deck
from deckhand.meta.deck_name_tables import ESTABLISHED_NAMES, SHORT_NAMES

MAX_DISTINGUISHING_CARDS = 2
MAX_FAST_SIEGE_ELIXIR = 3.1


def name_deck(card_ids: Sequence[int], catalog: CardCatalog) -> str:
    archetype = classify_deck(card_ids, catalog)
    card_names = {catalog.get_name(card_id) for card_id in card_ids}
    for name, required_cards in ESTABLISHED_NAMES.get(archetype.win_condition, []):
        if required_cards <= card_names:
            return name
    return _describe_deck(card_ids, archetype, catalog)


def name_decks(decks: Sequence[Sequence[int]], catalog: CardCatalog) -> list[str]:
    """Return distinct names. Of the decks that share a name, the first keeps it unchanged."""
    decks_by_name: defaultdict[str, list[frozenset[int]]] = defaultdict(list)
    for deck in decks:
        decks_by_name[name_deck(deck, catalog)].append(frozenset(deck))
    name_by_deck: dict[frozenset[int], str] = {}
    for name, namesakes in decks_by_name.items():
        name_by_deck |= _distinguish_decks(name, namesakes, catalog)
    return [name_by_deck[frozenset(deck)] for deck in decks]


def _distinguish_decks(
    name: str, decks: list[frozenset[int]], catalog: CardCatalog
) -> dict[frozenset[int], str]:
    card_counts = Counter(card_id for deck in decks for card_id in deck)

    def list_labels(card_ids: frozenset[int]) -> list[str]:
        # The card that the fewest of the decks hold distinguishes a deck best.
        sorted_ids = sorted(_sort_by_prominence(card_ids, catalog), key=card_counts.__getitem__)
        return [_get_short_name(card_id, catalog) for card_id in sorted_ids]

    deck_by_variant: dict[str, frozenset[int]] = {}
    # Decks that differ from the first by few cards have few possible names, so they choose first.
    for deck in sorted(decks, key=lambda deck: len(deck - decks[0])):
        variants = _list_variants(name, list_labels(deck - decks[0]), list_labels(decks[0] - deck))
        deck_by_variant[next(item for item in variants if item not in deck_by_variant)] = deck
    return {deck: variant for variant, deck in deck_by_variant.items()}


def _describe_deck(card_ids: Sequence[int], archetype: Archetype, catalog: CardCatalog) -> str:
    """Return the lead card with the average elixir, the family or the main supporting card."""
    prominent_ids = _sort_by_prominence(card_ids, catalog)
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


def _sort_by_prominence(card_ids: Iterable[int], catalog: CardCatalog) -> list[int]:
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


def _list_variants(name: str, added_cards: list[str], removed_cards: list[str]) -> Iterator[str]:
    """Yield names from the shortest to a numbered one, without end."""
    for size in range(MAX_DISTINGUISHING_CARDS + 1):
        for combination in combinations(added_cards, size):
            yield " + ".join([name, *combination])
    for added, removed in product(added_cards, removed_cards):
        yield f"{name} + {added} for {removed}"
    for number in count(2):
        yield f"{name} ({number})"
