"""The trophy ranges by which ladder statistics can be filtered."""

from typing import Literal

from deckhand.schemas import ApiModel

TrophyBandId = Literal["under5000", "5000to7999", "8000to10999", "11000plus"]


class TrophyBand(ApiModel):
    """Both bounds are inclusive; the highest band has no upper bound."""

    id: TrophyBandId
    min_trophies: int
    max_trophies: int | None


TROPHY_BANDS = [
    TrophyBand(id="under5000", min_trophies=0, max_trophies=4_999),
    TrophyBand(id="5000to7999", min_trophies=5_000, max_trophies=7_999),
    TrophyBand(id="8000to10999", min_trophies=8_000, max_trophies=10_999),
    TrophyBand(id="11000plus", min_trophies=11_000, max_trophies=None),
]


def find_trophy_band(trophies: int) -> TrophyBand:
    return next(
        band for band in TROPHY_BANDS if band.max_trophies is None or trophies <= band.max_trophies
    )
