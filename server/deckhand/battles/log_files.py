"""Finds and reads saved battle logs."""

import json
from collections.abc import Iterable
from pathlib import Path

from deckhand.game_api.battle_payloads import (
    BattleLogFormatError,
    RawBattleLog,
    parse_raw_battle_log,
)

# A file is parsed whole, which takes about fifteen times its size in memory.
MAX_FILE_MEGABYTES = 100


class LogFileError(Exception):
    def __init__(self, path: Path, cause: str) -> None:
        super().__init__(f"{path}: {cause}")


def find_log_files(paths: Iterable[Path]) -> list[Path]:
    """Replace each directory in `paths` with the `.json` files below it."""
    files = []
    for path in paths:
        if not path.exists():
            raise LogFileError(path, "no such file or directory")
        path_files = _list_json_files(path) if path.is_dir() else [path]
        if not path_files:
            raise LogFileError(path, "the directory contains no .json file")
        files.extend(path_files)
    return files


def read_log_file(path: Path) -> RawBattleLog:
    """Raise `LogFileError` unless the file is a JSON array that is empty or has a valid battle."""
    try:
        log = parse_raw_battle_log(_read_text(path))
    except BattleLogFormatError as error:
        raise LogFileError(path, str(error)) from error
    if log.malformed_entries and not log.battles:
        cause = log.malformed_entries[0].describe_cause()
        raise LogFileError(path, f"no entry is a valid battle (first entry: {cause})")
    return log


def _list_json_files(directory: Path) -> list[Path]:
    return sorted(
        path
        for path in directory.rglob("*")
        # Hidden files include the `._name.json` metadata that macOS adds to archives.
        if path.suffix.lower() == ".json" and not path.name.startswith(".") and path.is_file()
    )


def _read_text(path: Path) -> str:
    try:
        if path.stat().st_size > MAX_FILE_MEGABYTES * 1_000_000:
            raise LogFileError(path, f"the file exceeds {MAX_FILE_MEGABYTES} MB; split it")
        content = path.read_bytes()
        text = content.decode(json.detect_encoding(content))
    except OSError as error:
        raise LogFileError(path, f"cannot read the file: {error.strerror}") from error
    except UnicodeDecodeError as error:
        cause = f"not JSON: byte {error.start} is not valid {error.encoding}"
        raise LogFileError(path, cause) from error
    if not text or text.isspace():
        raise LogFileError(path, "the file is empty")
    return text
