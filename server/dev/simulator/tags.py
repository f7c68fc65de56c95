"""A reversible mapping from indexes to tags that look random."""

ALPHABET = "0289PYLQGRJCUV"
TAG_LENGTH = 9
# Numbers start here so that no tag begins with 0.
MIN_NUMBER = len(ALPHABET) ** (TAG_LENGTH - 1)
MODULUS = len(ALPHABET) ** TAG_LENGTH - MIN_NUMBER
# Coprime with `MODULUS`, which makes the mapping a bijection.
MULTIPLIER = 11_856_730_399
INVERSE_MULTIPLIER = pow(MULTIPLIER, -1, MODULUS)


def encode_tag(index: int) -> str:
    number = MIN_NUMBER + (index + 1) * MULTIPLIER % MODULUS
    characters = []
    while number:
        number, digit = divmod(number, len(ALPHABET))
        characters.append(ALPHABET[digit])
    return "#" + "".join(reversed(characters))


def decode_tag(tag: str) -> int | None:
    """Return the index for which `encode_tag` gives `tag`, or `None` if there is none."""
    number = 0
    for character in tag.removeprefix("#"):
        number = number * len(ALPHABET) + ALPHABET.find(character)
    index = ((number - MIN_NUMBER) * INVERSE_MULTIPLIER - 1) % MODULUS
    return index if encode_tag(index) == tag else None
