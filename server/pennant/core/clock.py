from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the current UTC time. Queries take it as a parameter and never call SQL's now()."""
    return datetime.now(UTC)
