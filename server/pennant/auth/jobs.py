from sqlalchemy import delete

from pennant.auth.models import AuthSession, RateLimitCounter, SignInCode
from pennant.auth.sessions import end_sessions
from pennant.auth.tokens import TOKEN_LIFETIMES
from pennant.core.clock import get_current_time
from pennant.core.context import AppContext


async def delete_expired_credentials(context: AppContext) -> None:
    now = get_current_time()
    async with context.session_factory.begin() as session:
        await session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
        await session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))
        await end_sessions(session, AuthSession.rotated_at <= now - TOKEN_LIFETIMES["refresh"])
