import pytest

from deckhand.builder.suggestions import suggest_cards
from tests.builder.factories import CATALOG, get_names, make_collection, make_pool
from tests.game_api.factories import BAIT_DECK, HOG_DECK, get_card_ids
from tests.meta.factories import GOLEM_DECK, make_battles, make_level_battles, replace_card

CANNON, TESLA = get_card_ids("Cannon, Tesla")
WITHOUT_CANNON = [card_id for card_id in HOG_DECK if card_id != CANNON]
TESLA_DECK = replace_card(HOG_DECK, "Cannon", "Tesla")


def test_figures_cover_every_deck_with_the_chosen_cards():
    pool = make_pool(
        [
            make_battles(HOG_DECK, wins=120, losses=80, draws=1),
            make_battles(replace_card(HOG_DECK, "Fireball", "Rocket"), losses=2),
            make_battles(BAIT_DECK, wins=500),
        ]
    )

    items = suggest_cards(pool, get_card_ids("Hog Rider, The Log")).items

    cannon = next(item for item in items if item.card_id == CANNON)
    assert (cannon.battles, cannon.win_rate) == (203, pytest.approx(120 / 202))
    assert (cannon.elixir, cannon.avg_elixir) == (3, 3.0)


@pytest.mark.parametrize(("battle_count", "is_low_data"), [(199, True), (200, False)])
def test_low_data_means_under_200_battles(battle_count, is_low_data):
    pool = make_pool([make_battles(wins=battle_count)])

    assert suggest_cards(pool, WITHOUT_CANNON).items[0].is_low_data is is_low_data


def test_a_lucky_rare_card_does_not_lead():
    pool = make_pool(
        [make_battles(wins=4480, losses=3520), make_battles(TESLA_DECK, wins=9, losses=1)]
    )

    assert get_names(suggest_cards(pool, WITHOUT_CANNON).items)[:2] == ["Cannon", "Tesla"]


def test_a_proven_higher_win_rate_beats_slightly_more_usage():
    pool = make_pool(
        [make_battles(wins=1100, losses=1300), make_battles(TESLA_DECK, wins=1150, losses=850)]
    )

    assert get_names(suggest_cards(pool, WITHOUT_CANNON).items)[0] == "Tesla"


def test_cards_without_a_shared_deck_fall_back_to_pairs():
    pool = make_pool([make_battles(wins=60, losses=40), make_battles(BAIT_DECK, wins=300)])

    suggestions = suggest_cards(pool, get_card_ids("Hog Rider, Goblin Barrel"))

    assert suggestions.basis == "pairs"
    assert set(get_names(suggestions.items[:2])) == {"Ice Spirit", "The Log"}
    assert (suggestions.items[0].battles, suggestions.items[0].win_rate) == (200, 0.9)


def test_an_unknown_card_falls_back_to_pairs():
    suggestions = suggest_cards(make_pool([make_battles(wins=10)]), [CANNON, 26_999_999])

    assert suggestions.basis == "pairs"
    assert suggestions.items[0].card_id in HOG_DECK


def test_chosen_and_excluded_cards_are_not_suggested():
    pool = make_pool([make_battles(wins=10)], excluded_card_ids=[CANNON])

    assert set(suggest_cards(pool, WITHOUT_CANNON).ranked_card_ids).isdisjoint(HOG_DECK)


def test_a_third_champion_is_not_suggested():
    suggestions = suggest_cards(
        make_pool([make_battles(wins=10)]), get_card_ids("Monk, Mighty Miner")
    )

    assert not any(map(CATALOG.is_champion, suggestions.ranked_card_ids))


def test_a_collection_limits_suggestions_to_owned_cards():
    pool = make_pool([make_battles(wins=10)], collection=make_collection(GOLEM_DECK))

    assert set(suggest_cards(pool, []).ranked_card_ids) == set(GOLEM_DECK)


def test_an_underlevelled_card_falls_behind_a_less_played_one():
    pool = make_pool(
        [
            make_level_battles(),
            make_battles(wins=600, losses=600),
            make_battles(TESLA_DECK, wins=200, losses=200),
        ],
        collection=make_collection(level_by_id={CANNON: 10}),
    )

    tesla, cannon = suggest_cards(pool, WITHOUT_CANNON).items[:2]

    assert (tesla.card_id, cannon.collection_fit.level) == (TESLA, 10)
    assert cannon.collection_fit.win_rate_change == pytest.approx(-0.06, abs=0.02)


@pytest.mark.parametrize(
    ("owned_evolutions", "expected"), [([TESLA], (TESLA, "evolution")), ([], (CANNON, "base"))]
)
def test_a_card_played_as_an_evolution_leads_only_if_that_is_owned(owned_evolutions, expected):
    tesla_form = [int(card_id == TESLA) for card_id in TESLA_DECK]
    pool = make_pool(
        [
            make_battles(wins=300, losses=300),
            make_battles(TESLA_DECK, wins=400, losses=400, forms=tesla_form),
        ],
        collection=make_collection(evolutions=owned_evolutions),
    )

    first = suggest_cards(pool, WITHOUT_CANNON).items[0]

    assert (first.card_id, first.form) == expected
