"""Links cards to mastery badges, which carry an internal card name and no card id."""

from pydantic import TypeAdapter

from deckhand.cards.catalog import DATA_DIRECTORY

# Only the badges whose name does not follow from the card's, such as `MasteryAxeMan`.
IRREGULAR_BADGE_BY_CARD_ID = {
    card_id: badge_name
    for badge_name, card_id in TypeAdapter(dict[str, int])
    .validate_json((DATA_DIRECTORY / "mastery_badges.json").read_bytes())
    .items()
}


def get_mastery_badge_name(card_id: int, card_name: str) -> str:
    return IRREGULAR_BADGE_BY_CARD_ID.get(card_id) or "Mastery" + card_name.replace(" ", "")
