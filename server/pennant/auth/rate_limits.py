"""Fixed-window rate limits, counted in PostgreSQL so that they hold across workers."""

from dataclasses import dataclass
from datetime import timedelta

from fastapi import Request
from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.hashing import compute_keyed_hash
from pennant.auth.models import RateLimitCounter
from pennant.core.clock import get_current_time
from pennant.core.context import Context, DatabaseSession
from pennant.core.errors import RateLimitError
from pennant.core.settings import Settings


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta


PASSWORD_LIMIT = RateLimit("password", 10, timedelta(minutes=15))
CODE_REQUEST_LIMIT = RateLimit("code_request", 5, timedelta(minutes=15))
# Bounds guessing across many codes; each single code allows 5 attempts.
CODE_ATTEMPT_LIMIT = RateLimit("code_attempt", 30, timedelta(hours=6))
# Generous, because everyone on a clubhouse network shares one address.
IP_ADDRESS_LIMIT = RateLimit("ip_address", 1000, timedelta(minutes=15))


async def enforce_rate_limit(
    session: AsyncSession, settings: Settings, limit: RateLimit, key: str
) -> None:
    """Count one request for `key` and commit, so that the count survives a failed request.

    Call it before the request's first write.
    """
    now = get_current_time()
    is_expired = RateLimitCounter.expires_at <= now
    result = await session.execute(
        insert(RateLimitCounter)
        .values(
            key_hash=compute_keyed_hash(settings, limit.name, key),
            request_count=1,
            expires_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter.request_count)
    )
    request_count = result.scalar_one()
    await session.commit()
    if request_count > limit.max_requests:
        raise RateLimitError(
            "rate_limited",
            f"limit={limit.name} allows {limit.max_requests} requests per {limit.window}",
        )


async def reset_rate_limit(
    session: AsyncSession, settings: Settings, limit: RateLimit, key: str
) -> None:
    key_hash = compute_keyed_hash(settings, limit.name, key)
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key_hash == key_hash))


async def limit_ip_address(request: Request, context: Context, session: DatabaseSession) -> None:
    if request.client:
        await enforce_rate_limit(session, context.settings, IP_ADDRESS_LIMIT, request.client.host)
