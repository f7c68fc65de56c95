"""Selects the meta decks that a player can play now, and the nearest others."""

from collections import Counter
from collections.abc import Iterable, Iterator
from itertools import islice

from deckhand.advisor.advised_player import AdvisedPlayer
from deckhand.advisor.deck_fit import DeckFit, sort_by_win_rate
from deckhand.battles.modes import MetaMode
from deckhand.meta.schemas import MetaDeckList

MAX_PLAYABLE_DECKS = 10
MAX_NEAR_DECKS = 5
MAX_DECKS_PER_ARCHETYPE = 2
# The decks with the fewest unready cards, of which forms and gold are compared.
NEAR_CANDIDATE_COUNT = 60
# A deck that is further below the ladder's average win rate is not worth working toward.
MAX_NEAR_WIN_RATE_DEFICIT = 0.02


def fit_meta_decks(player: AdvisedPlayer, deck_list: MetaDeckList) -> list[DeckFit]:
    if not deck_list.items:
        return []
    decks = [[card.card_id for card in item.deck.cards] for item in deck_list.items]
    win_rates = player.snapshot.estimate_win_rates(
        MetaMode.LADDER, player.snapshot.vocabulary.get_indexes(decks)
    )
    return [
        DeckFit(player, item.name, card_ids, win_rate, item)
        for item, card_ids, win_rate in zip(deck_list.items, decks, win_rates.tolist(), strict=True)
    ]


def select_playable_decks(fits: list[DeckFit]) -> list[DeckFit]:
    upgraded = sort_by_win_rate([fit for fit in fits if not fit.unready_card_ids])
    playable = (fit for fit in upgraded if fit.form_deficit == 0)
    return list(islice(_limit_archetypes(playable), MAX_PLAYABLE_DECKS))


def select_near_decks(player: AdvisedPlayer, fits: list[DeckFit]) -> list[DeckFit]:
    """Order by the number of cards and forms still needed, then by missing cards, then by gold."""
    average_win_rate = player.snapshot.modes[MetaMode.LADDER].average_win_rate
    candidates = (
        fit
        for fit in sorted(fits, key=lambda fit: len(fit.unready_card_ids))
        if (fit.unready_card_ids or fit.form_deficit)
        and fit.base_win_rate >= average_win_rate - MAX_NEAR_WIN_RATE_DEFICIT
        and set(fit.card_ids) != set(player.current_card_ids)
    )
    nearest = sorted(islice(candidates, NEAR_CANDIDATE_COUNT), key=_get_distance)
    return list(islice(_limit_archetypes(nearest), MAX_NEAR_DECKS))


def _get_distance(fit: DeckFit) -> tuple[int, int, int, float]:
    return (
        len(fit.unready_card_ids) + fit.form_deficit,
        len(fit.missing_card_ids) + fit.form_deficit,
        sum(step.gold for step in fit.steps),
        -fit.expected_win_rate,
    )


def _limit_archetypes(fits: Iterable[DeckFit]) -> Iterator[DeckFit]:
    """Keep variants of one deck from filling a list."""
    count_by_archetype: Counter[str] = Counter()
    for fit in fits:
        archetype = fit.meta_deck.archetype if fit.meta_deck else fit.name
        count_by_archetype[archetype] += 1
        if count_by_archetype[archetype] <= MAX_DECKS_PER_ARCHETYPE:
            yield fit
