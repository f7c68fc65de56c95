from deckhand.win_model.vocabulary import MAX_CARD_COUNT, CardVocabulary


def test_indexes_follow_the_given_order():
    assert CardVocabulary([30, 10, 30, 20]).get_indexes([[10, 20, 30]]).tolist() == [[1, 2, 0]]


def test_unknown_ids_get_the_unknown_index():
    vocabulary = CardVocabulary([10, 30])

    assert set(vocabulary.get_indexes([-1, 5, 20, 40])) == {vocabulary.unknown_index}


def test_ids_beyond_the_capacity_are_unknown():
    vocabulary = CardVocabulary(range(300))

    assert vocabulary.get_indexes([MAX_CARD_COUNT - 1, 299]).tolist() == [254, 255]
