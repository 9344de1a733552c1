from collections.abc import Iterator
from contextlib import contextmanager

from pennant.core.errors import InvalidInputError

MAX_REPORTED_MESSAGES = 1000


class InvalidMemberListError(InvalidInputError):
    def __init__(self, messages: list[str]) -> None:
        super().__init__("invalid_member_list", f"nothing was imported; errors: {len(messages)}")
        self.messages = messages[:MAX_REPORTED_MESSAGES]


class InvalidFileError(InvalidMemberListError):
    """An error after which the rest of the file cannot be read."""

    def __init__(self, message: str, line: int | None = None) -> None:
        super().__init__([f"line {line}: {message}" if line else message])


class RowError(Exception):
    """Rejects one row. The import checks the remaining rows, then fails."""

    def __init__(self, column: str, message: str) -> None:
        super().__init__(message)
        self.column = column


class CellMessages:
    """Collects errors or warnings, each naming its line and the file's own column heading."""

    def __init__(self, headings: dict[str, str]) -> None:
        self._headings = headings
        self._messages: list[tuple[int, str]] = []

    def __bool__(self) -> bool:
        return bool(self._messages)

    def add_message(self, line: int, column: str, message: str) -> None:
        heading = self._headings.get(column, column)
        self._messages.append((line, f"line {line}, column {heading}: {message}"))

    @contextmanager
    def collect_row_error(self, line: int) -> Iterator[None]:
        try:
            yield
        except RowError as error:
            self.add_message(line, error.column, str(error))

    def list_messages(self) -> list[str]:
        return [message for _, message in sorted(self._messages)]
