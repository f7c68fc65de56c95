from deckhand.battles.modes import MetaMode
from deckhand.meta.card_figures import (
    build_card_daily_list,
    build_card_detail,
    build_card_stat_list,
)
from tests.game_api.factories import BAIT_DECK, HOG_DECK, get_card_ids
from tests.meta.factories import GOLEM_DECK, build_test_snapshot, make_battles, replace_card

[MUSKETEER] = get_card_ids("Musketeer")
TESLA_HOG_DECK = replace_card(HOG_DECK, "Cannon", "Tesla")


def build_for_musketeer(build_body, battle_groups):
    snapshot = build_test_snapshot(battle_groups)
    return build_body(snapshot, MetaMode.LADDER, int(snapshot.vocabulary.get_indexes(MUSKETEER)))


def test_card_win_rate_omits_battles_in_which_both_decks_hold_the_card():
    detail = build_for_musketeer(
        build_card_detail,
        [make_battles(wins=6, losses=4), make_battles(losses=30, opponent_deck=HOG_DECK)],
    )

    assert (detail.battles, detail.record.battles, detail.record.win_rate) == (40, 10, 0.6)


def test_card_list_has_every_card_with_the_most_played_first():
    snapshot = build_test_snapshot([make_battles(wins=30), make_battles(GOLEM_DECK, wins=10)])

    items = build_card_stat_list(snapshot, MetaMode.LADDER).items

    assert [item.usage for item in items[:17]] == [0.75] * 8 + [0.25] * 8 + [0]
    assert (len(items), items[-1].record) == (len(snapshot.catalog.cards), None)


def test_figures_are_split_by_form():
    detail = build_for_musketeer(
        build_card_detail,
        [make_battles(losses=10), make_battles(wins=30, forms=[2, 0, 0, 0, 0, 0, 0, 0])],
    )

    assert [(item.form, item.share, item.win_rate) for item in detail.forms] == [
        ("base", 0.25, 0),
        ("hero", 0.75, 1),
    ]


def test_best_partner_is_the_card_of_the_winning_variant():
    detail = build_for_musketeer(
        build_card_detail,
        [make_battles(wins=40, losses=60), make_battles(TESLA_HOG_DECK, wins=70, losses=30)],
    )

    partner_ids = [partner.card_id for partner in detail.partners]
    assert partner_ids[:1] == get_card_ids("Tesla")
    assert not set(partner_ids) & set(get_card_ids("Musketeer, Cannon"))


def test_best_and_worst_matchups_are_opposing_cards():
    detail = build_for_musketeer(
        build_card_detail,
        [
            make_battles(wins=70, losses=30, opponent_deck=BAIT_DECK),
            make_battles(wins=30, losses=70, opponent_deck=GOLEM_DECK),
        ],
    )

    assert [item.win_rate for item in detail.best_matchups] == [0.7] * 6
    assert [item.card_id in GOLEM_DECK for item in detail.worst_matchups] == [True] * 6


def test_top_decks_hold_the_card_and_rank_by_shrunk_win_rate():
    detail = build_for_musketeer(
        build_card_detail,
        [
            make_battles(wins=560, losses=440),
            make_battles(TESLA_HOG_DECK, wins=9, losses=1),
            make_battles(GOLEM_DECK, wins=440, losses=560),
        ],
    )

    assert [deck.battles for deck in detail.top_decks] == [1000, 10]


def test_day_without_data_is_a_gap_and_day_without_the_card_has_zero_usage():
    items = build_for_musketeer(
        build_card_daily_list,
        [make_battles(wins=15, losses=5), make_battles(GOLEM_DECK, wins=20, age_days=1)],
    ).items

    assert [(item.usage, item.win_rate) for item in items[-3:]] == [
        (None, None),
        (0, None),
        (1, 0.75),
    ]
