import json
import os

import pytest

from deckhand.battles.log_files import LogFileError, find_log_files, read_log_file
from tests.game_api.factories import make_battle


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (b"", "the file is empty"),
        (b" \n", "the file is empty"),
        (b"tag,time\n", "Invalid JSON.*line 1"),
        (b'[{"type": "PvP"', "Invalid JSON: EOF"),
        (b"\x89PNG\r\n", "not JSON"),
        (b'{"reason": "notFound"}', "expected a JSON array of battles"),
        (b'[{"type": "PvP"}]', "no entry is a valid battle.*battleTime"),
    ],
)
def test_error_names_the_file_and_the_cause(tmp_path, content, expected_cause):
    path = tmp_path / "log.json"
    path.write_bytes(content)

    with pytest.raises(LogFileError, match=f"log.json: {expected_cause}"):
        read_log_file(path)


def test_oversized_file_is_refused(tmp_path):
    path = tmp_path / "log.json"
    path.touch()
    os.truncate(path, 100_000_001)

    with pytest.raises(LogFileError, match="exceeds 100 MB"):
        read_log_file(path)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_file_is_read_in_the_encodings_that_windows_tools_write(tmp_path, encoding):
    path = tmp_path / "log.json"
    path.write_text(json.dumps([make_battle()]), encoding=encoding)

    assert len(read_log_file(path).battles) == 1


def test_directory_yields_its_visible_json_files_at_any_depth(tmp_path):
    (tmp_path / "june").mkdir()
    for name in ("a.JSON", "june/b.json", "._a.json", "notes.txt"):
        (tmp_path / name).touch()

    assert find_log_files([tmp_path]) == [tmp_path / "a.JSON", tmp_path / "june/b.json"]


def test_directory_without_logs_is_an_error(tmp_path):
    with pytest.raises(LogFileError, match=r"contains no \.json file"):
        find_log_files([tmp_path])
