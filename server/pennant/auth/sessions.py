from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement, delete
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.models import AuthSession, User
from pennant.auth.schemas import SessionResponse
from pennant.auth.tokens import decode_session_token, issue_session_tokens
from pennant.core.clock import get_current_time
from pennant.core.errors import UnauthorizedError
from pennant.core.settings import Settings
from pennant.core.signals import emit_signal

# The previous refresh token stays valid this long, in case the rotation's response was lost.
ROTATION_GRACE_PERIOD = timedelta(minutes=2)


class SessionEndedError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("session_ended", "the token's session was revoked")


class SessionEndedSignal(BaseModel):
    type: Literal["session_ended"] = "session_ended"
    session_id: UUID


async def start_session(
    session: AsyncSession, settings: Settings, user: User, code_verified_at: datetime | None = None
) -> SessionResponse:
    auth_session = AuthSession(user_id=user.id, code_verified_at=code_verified_at)
    session.add(auth_session)
    await session.flush()
    return issue_session_tokens(settings, auth_session)


async def refresh_session(
    session: AsyncSession, settings: Settings, refresh_token: str
) -> SessionResponse:
    claims = decode_session_token(settings, "refresh", refresh_token)
    auth_session = await session.get(AuthSession, claims.session_id, with_for_update=True)
    if auth_session is None:
        raise SessionEndedError

    now = get_current_time()
    is_retry = (
        claims.generation == auth_session.generation - 1
        and now <= auth_session.rotated_at + ROTATION_GRACE_PERIOD
    )
    if claims.generation == auth_session.generation:
        auth_session.generation += 1
        auth_session.rotated_at = now
    elif not is_retry:
        raise UnauthorizedError("invalid_token", "the refresh token was already rotated")
    return issue_session_tokens(settings, auth_session)


def revoke_refresh_tokens(auth_session: AuthSession) -> None:
    # Skipping a generation leaves no issued token inside ROTATION_GRACE_PERIOD.
    auth_session.generation += 2
    auth_session.rotated_at = get_current_time()


async def end_sessions(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Delete the matching sessions with their device tokens, and close their WebSockets."""
    statement = delete(AuthSession).where(*conditions).returning(AuthSession.id)
    for session_id in await session.scalars(statement):
        emit_signal(session, SessionEndedSignal(session_id=session_id))


async def end_user_sessions(session: AsyncSession, user_id: str) -> None:
    await end_sessions(session, AuthSession.user_id == user_id)


async def sign_out(session: AsyncSession, settings: Settings, refresh_token: str) -> None:
    claims = decode_session_token(settings, "refresh", refresh_token)
    await end_sessions(session, AuthSession.id == claims.session_id)
