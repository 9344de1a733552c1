from dataclasses import dataclass
from pathlib import Path

from pydantic import TypeAdapter

ACCOUNTS_PATH = Path(__file__).parents[2] / "dev" / "accounts.json"


@dataclass(frozen=True)
class Account:
    email: str
    password: str


def load_accounts() -> dict[str, Account]:
    return TypeAdapter(dict[str, Account]).validate_json(ACCOUNTS_PATH.read_bytes())
