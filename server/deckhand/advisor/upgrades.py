"""Ranks card upgrades by win-rate gain per gold, and forms by the decks that need them."""

from deckhand.advisor.advised_player import AdvisedPlayer
from deckhand.advisor.deck_fit import DeckFit, sort_by_win_rate
from deckhand.advisor.schemas import CardUpgrade, DeckGain, FormUnlock, UpgradeStep
from deckhand.cards.deck import DECK_SIZE

# The assumed shares of battles with an alternative. The current deck has the rest.
ALTERNATIVE_SHARE = 0.1
WEAK_ALTERNATIVE_SHARE = 0.025
# An alternative is weak if its expected win rate is further than this below the current deck's.
MAX_WIN_RATE_DEFICIT = 0.03
MAX_ALTERNATIVES = 4
# A deck that needs more upgrades than this is too far off for one of them to pay.
MAX_ALTERNATIVE_STEPS = 2
MAX_FORM_UNLOCKS = 3

WeightedDeck = tuple[DeckFit, float]


def rank_upgrades(
    player: AdvisedPlayer, current: DeckFit | None, others: list[DeckFit]
) -> list[CardUpgrade]:
    weighted_decks = _weight_decks(player, current, others)
    card_ids = sorted({card_id for fit, _ in weighted_decks for card_id in fit.card_ids})
    upgrades = [
        _evaluate_step(step, weighted_decks)
        for card_id in card_ids
        if (step := player.plan_upgrade(card_id))
    ]
    return sorted(
        (upgrade for upgrade in upgrades if upgrade.win_rate_gain > 0),
        key=lambda upgrade: (
            -upgrade.win_rate_gain / upgrade.gold,
            -upgrade.copies_held / upgrade.copies_needed,
        ),
    )


def rank_form_unlocks(player: AdvisedPlayer, fits: list[DeckFit]) -> list[FormUnlock]:
    """Of forms that equally many decks use, the one in the earlier of `fits` comes first."""
    unlock_by_form: dict[tuple[int, bool], FormUnlock] = {}
    for fit in fits:
        for card in fit.missing_forms:
            if card.card_id in player.card_by_id:
                new_unlock = FormUnlock(**dict(card), deck_names=[])
                unlock = unlock_by_form.setdefault((card.card_id, card.is_hero), new_unlock)
                unlock.deck_names.append(fit.name)
    unlocks = sorted(unlock_by_form.values(), key=lambda unlock: -len(unlock.deck_names))
    return unlocks[:MAX_FORM_UNLOCKS]


def _weight_decks(
    player: AdvisedPlayer, current: DeckFit | None, others: list[DeckFit]
) -> list[WeightedDeck]:
    """Return the current deck and the best alternatives that upgrades alone can improve."""
    alternatives = [
        fit
        for fit in sort_by_win_rate(others)
        if not (fit.missing_card_ids or fit.form_deficit)
        and len(fit.steps) <= MAX_ALTERNATIVE_STEPS
        and _is_upgradable(fit)
        and set(fit.card_ids) != set(player.current_card_ids)
    ][:MAX_ALTERNATIVES]
    if current is None or not _is_upgradable(current):
        return [(fit, 1 / len(alternatives)) for fit in alternatives]
    min_win_rate = current.expected_win_rate - MAX_WIN_RATE_DEFICIT
    shares = [
        ALTERNATIVE_SHARE if fit.expected_win_rate >= min_win_rate else WEAK_ALTERNATIVE_SHARE
        for fit in alternatives
    ]
    return [(current, 1 - sum(shares)), *zip(alternatives, shares, strict=True)]


def _is_upgradable(fit: DeckFit) -> bool:
    return any(fit.player.card_by_id[card_id].next_upgrade for card_id in fit.card_ids)


def _evaluate_step(step: UpgradeStep, weighted_decks: list[WeightedDeck]) -> CardUpgrade:
    mean_level_gain = (step.target_level - step.level) / DECK_SIZE
    decks, total_gain = [], 0.0
    for fit, weight in weighted_decks:
        if step.card_id in fit.card_ids:
            win_rate = fit.expected_win_rate
            win_model = fit.player.snapshot.win_model
            gain = win_model.adjust_for_levels(win_rate, mean_level_gain) - win_rate
            decks.append(DeckGain(deck_key=fit.deck_key, name=fit.name, win_rate_gain=gain))
            total_gain += weight * gain
    return CardUpgrade(**dict(step), win_rate_gain=total_gain, decks=decks)
