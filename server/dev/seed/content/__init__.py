"""The texts and files of the sample posts, events and documents.

Each JPEG in illustrations/ is rendered from the SVG beside it, which Pillow cannot read:
`rsvg-convert trophy.svg | convert - -strip -quality 85 trophy.jpg`.
"""

import tomllib
from functools import cache
from pathlib import Path
from typing import Any

CONTENT_DIRECTORY = Path(__file__).parent


@cache
def read_content_file(relative_path: str) -> bytes:
    return (CONTENT_DIRECTORY / relative_path).read_bytes()


@cache
def load_tables(file_name: str) -> dict[str, Any]:
    return tomllib.loads(read_content_file(file_name).decode())
