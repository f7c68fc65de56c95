"""Player and clan tags."""

import re
from typing import Annotated

from fastapi import Path
from pydantic import AfterValidator, Field

TAG_PATTERN = "^#[0289PYLQGRJCUV]{3,12}$"
MAX_TAG_INPUT_LENGTH = 64
# Whitespace, and the zero-width and text direction characters that chat apps add to copied text.
IGNORED_CHARACTERS = re.compile(r"[\s\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]")


def normalize_tag(text: str) -> str:
    """Return the canonical `#TAG` for a typed or pasted tag; raise `ValueError` if invalid."""
    characters = IGNORED_CHARACTERS.sub("", text).removeprefix("#")
    tag = "#" + characters.upper().replace("O", "0")
    if not re.match(TAG_PATTERN, tag):
        raise ValueError("a tag has 3 to 12 characters from 0289PYLQGRJCUV")
    return tag


# A tag in a game API response, which is already canonical.
GameTag = Annotated[str, Field(pattern=TAG_PATTERN)]
TagPath = Annotated[
    str,
    Path(max_length=MAX_TAG_INPUT_LENGTH, description="A tag without `#`.", examples=["2PP"]),
    AfterValidator(normalize_tag),
]
