"""Builds a player's upgrade advice from their profile and the ladder meta."""

from deckhand.advisor.advised_player import AdvisedPlayer
from deckhand.advisor.built_decks import build_decks
from deckhand.advisor.deck_fit import DeckFit, fit_unlisted_deck, pad_deck
from deckhand.advisor.meta_decks import fit_meta_decks, select_near_decks, select_playable_decks
from deckhand.advisor.schemas import UpgradeAdvice
from deckhand.advisor.upgrades import rank_form_unlocks, rank_upgrades
from deckhand.battles.modes import MetaMode
from deckhand.meta.deck_names import name_deck
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.players.schemas import PlayerProfile

# With fewer playable decks, the search widens to all of ladder, and then decks are assembled.
MIN_PLAYABLE_DECKS = 3


def build_advice(profile: PlayerProfile, snapshot: MetaSnapshot) -> UpgradeAdvice:
    player = AdvisedPlayer(profile, snapshot)
    for band in (profile.trophy_band, None):
        deck_list = snapshot.get_deck_list(MetaMode.LADDER, band)
        fits = fit_meta_decks(player, deck_list)
        playable = select_playable_decks(fits)
        if len(playable) >= MIN_PLAYABLE_DECKS:
            break
    near = select_near_decks(player, fits)
    current = _fit_current_deck(player)
    built = []
    if len(playable) < MIN_PLAYABLE_DECKS:
        built = build_decks(player, fits, [*playable, current] if current else playable)
    return UpgradeAdvice(
        **dict(snapshot.get_context(MetaMode.LADDER)),
        trophy_band=next(
            (each for each in deck_list.trophy_bands if each.id == deck_list.trophy_band), None
        ),
        min_level=player.min_level,
        opponent_level=player.opponent_level,
        has_level_effect=snapshot.win_model.level_coefficient > 0,
        current_deck=current.describe_deck() if current else None,
        decks=[fit.describe_deck() for fit in playable],
        built_decks=[fit.describe_deck() for fit in built],
        near_decks=[fit.describe_near_deck() for fit in near],
        upgrades=rank_upgrades(player, current, playable + built + near),
        form_unlocks=rank_form_unlocks(player, near + playable),
        fetched_at=profile.fetched_at,
        is_stale=profile.is_stale,
    )


def _fit_current_deck(player: AdvisedPlayer) -> DeckFit | None:
    card_ids = player.current_card_ids
    if not card_ids:
        return None
    return fit_unlisted_deck(
        player, name_deck(pad_deck(card_ids), player.snapshot.catalog), card_ids
    )
