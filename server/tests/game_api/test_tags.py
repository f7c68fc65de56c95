import pytest

from deckhand.game_api.tags import normalize_tag


@pytest.mark.parametrize(
    "text",
    ["#2P0C", "2p0c", " #2P 0C\n", "2POC", "\u200b#2p0c\ufeff", "\u202a#2P0C\u202c", "# 2poc"],
)
def test_typed_or_pasted_tag_becomes_canonical(text):
    assert normalize_tag(text) == "#2P0C"


@pytest.mark.parametrize("text", ["", "#", "#2P", "#ABC", "2P-PP", "2P#PP", "2" * 13, "2PP\0"])
def test_invalid_tag_is_rejected_rather_than_repaired(text):
    with pytest.raises(ValueError, match="3 to 12 characters"):
        normalize_tag(text)
