"""Base class and field types of the game API's response models."""

import re
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar

import structlog
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticOmit

logger = structlog.get_logger()

# Colour codes as players type them: `<c2>`, `<cff00ff>`, `< c2>`, `</c>`, `<\c>` and `<c/>`.
COLOR_CODE = re.compile(r"<\s*(?:c(?:\d{1,2}|[0-9a-fA-F]{6}|[0-9a-fA-F]{8})|[/\\]c|c/)\s*>")

ItemT = TypeVar("ItemT")


class GameModel(BaseModel):
    """Reads camelCase keys and ignores unknown ones. Frozen, because cached values are shared."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, frozen=True)


def clean_name(name: str) -> str:
    """Remove complete colour codes, and NUL, which PostgreSQL rejects. Keep all other text."""
    return COLOR_CODE.sub("", name).replace("\0", "") if "<" in name or "\0" in name else name


def describe_validation_error(error: ValidationError) -> str:
    first_error = error.errors(include_url=False, include_input=False)[0]
    location = ".".join(str(part) for part in first_error["loc"])
    return f"{location}: {first_error['msg']}" if location else first_error["msg"]


def log_skipped_entry(cause: str, *, count: int = 1) -> None:
    logger.warning("game_api_entry_skipped", cause=cause, count=count)


def _parse_game_time(value: object) -> object:
    # The API uses the ISO 8601 basic format, `20270102T080503.403Z`, which pydantic does not read.
    return datetime.fromisoformat(value) if isinstance(value, str) else value


def _omit_malformed_item(value: object, validate: ValidatorFunctionWrapHandler) -> Any:  # noqa: ANN401
    try:
        return validate(value)
    except ValidationError as error:
        log_skipped_entry(describe_validation_error(error))
        raise PydanticOmit from error


Name = Annotated[str, AfterValidator(clean_name)]
GameTime = Annotated[AwareDatetime, BeforeValidator(_parse_game_time)]
# A list whose malformed items are logged and left out.
SkipMalformed = list[Annotated[ItemT, WrapValidator(_omit_malformed_item)]]


class Page(GameModel, Generic[ItemT]):
    items: SkipMalformed[ItemT]
