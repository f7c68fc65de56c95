"""The trophy ranges by which ladder statistics are split."""

from enum import StrEnum


class TrophyBand(StrEnum):
    UNDER_5000 = "under5000"
    FROM_5000 = "from5000"
    FROM_8000 = "from8000"
    FROM_11000 = "from11000"


MIN_TROPHIES_BY_BAND = {
    TrophyBand.UNDER_5000: 0,
    TrophyBand.FROM_5000: 5_000,
    TrophyBand.FROM_8000: 8_000,
    TrophyBand.FROM_11000: 11_000,
}


def get_trophy_band(trophies: int) -> TrophyBand:
    reached_bands = [band for band, minimum in MIN_TROPHIES_BY_BAND.items() if trophies >= minimum]
    return reached_bands[-1] if reached_bands else TrophyBand.UNDER_5000
