import asyncio
from pathlib import Path
from uuid import uuid4


def generate_file_key(suffix: str) -> str:
    """`suffix`, such as ".png", must not come from user input."""
    return f"{uuid4().hex}{suffix}"


class FileStorage:
    """Stores immutable files under generated keys, in a directory that all workers share."""

    def __init__(self, directory: Path) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self._directory = directory

    def get_path(self, key: str) -> Path:
        return self._directory / key

    async def write_file(self, key: str, content: bytes) -> None:
        await asyncio.to_thread(self.get_path(key).write_bytes, content)

    async def delete_file(self, key: str) -> None:
        await asyncio.to_thread(self.get_path(key).unlink, missing_ok=True)
