from deckhand.advisor.service import build_advice
from deckhand.game_api.fetcher import Fetched
from deckhand.game_api.player_payloads import GamePlayer
from deckhand.players.service import build_player_profile
from tests.builder.factories import ALL_CARD_IDS
from tests.game_api.factories import BATTLE_TIME, HOG_DECK, get_card_ids, make_card, make_player
from tests.meta.factories import build_test_snapshot, make_level_battles

EVOLUTION, HERO = 1, 2


def get_card_id(name):
    return get_card_ids(name)[0]


def make_snapshot(*battle_groups):
    """Opponents are at level 11, and one level of advantage wins about 62%."""
    return build_test_snapshot([*battle_groups, make_level_battles()])


def make_profile(
    card_ids=ALL_CARD_IDS, *, current_deck=HOG_DECK, level=11, fields_by_id=None, **fields
):
    """`fields_by_id` holds keyword arguments of `make_card`."""
    cards = [
        make_card(card_id, **{"level": level} | (fields_by_id or {}).get(card_id, {}))
        for card_id in card_ids
    ]
    payload = make_player(cards=cards, current_deck=current_deck, **fields)
    player = GamePlayer.model_validate(payload)
    return build_player_profile(Fetched(value=player, fetched_at=BATTLE_TIME, is_stale=False), [])


def make_advice(snapshot, *arguments, **options):
    return build_advice(make_profile(*arguments, **options), snapshot)


def get_decks(advised_decks):
    return [{card.card_id for card in deck.cards} for deck in advised_decks]
