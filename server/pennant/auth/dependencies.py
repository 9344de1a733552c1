from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from pennant.auth.models import AuthSession, User
from pennant.auth.sessions import SessionEndedError
from pennant.auth.tokens import SessionClaims, decode_session_token
from pennant.core.context import DatabaseSession, get_context
from pennant.core.errors import UnauthorizedError

SESSION_USER_QUERY = select(User).join(AuthSession).where(AuthSession.id == bindparam("session_id"))

bearer_scheme = HTTPBearer(
    auto_error=False, description="The access_token of POST /auth/login or /auth/code/verify."
)


async def get_access_claims(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> SessionClaims:
    """Verify the token's signature. The caller must check that its session still exists."""
    if credentials is None:
        raise UnauthorizedError("missing_token", "the Authorization header has no bearer token")
    context = await get_context(request)
    return decode_session_token(context.settings, "access", credentials.credentials)


AccessClaims = Annotated[SessionClaims, Depends(get_access_claims)]


async def get_current_user(session: DatabaseSession, claims: AccessClaims) -> User:
    user = await session.scalar(SESSION_USER_QUERY, {"session_id": claims.session_id})
    if user is None:
        raise SessionEndedError
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]
