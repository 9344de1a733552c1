from dataclasses import dataclass
from datetime import timedelta
from typing import Any, Literal
from uuid import UUID

import jwt

from pennant.auth.models import AuthSession
from pennant.auth.schemas import SessionResponse
from pennant.core.clock import get_current_time
from pennant.core.errors import UnauthorizedError
from pennant.core.settings import Settings

TokenType = Literal["access", "refresh", "registration"]

ALGORITHM = "HS256"
TOKEN_LIFETIMES: dict[TokenType, timedelta] = {
    "access": timedelta(minutes=15),
    "refresh": timedelta(days=180),
    "registration": timedelta(minutes=30),
}


@dataclass(frozen=True)
class SessionClaims:
    user_id: str
    session_id: UUID
    generation: int


def encode_token(settings: Settings, token_type: TokenType, claims: dict[str, Any]) -> str:
    expires_at = get_current_time() + TOKEN_LIFETIMES[token_type]
    payload = {**claims, "aud": token_type, "exp": expires_at}
    return jwt.encode(payload, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_token(settings: Settings, token_type: TokenType, token: str) -> dict[str, Any]:
    try:
        return jwt.decode(
            token, settings.secret_key.get_secret_value(), [ALGORITHM], audience=token_type
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(
            "invalid_token", f"the {token_type} token is invalid or expired"
        ) from error


def issue_session_tokens(settings: Settings, auth_session: AuthSession) -> SessionResponse:
    claims = {
        "sub": auth_session.user_id,
        "sid": str(auth_session.id),
        "generation": auth_session.generation,
    }
    return SessionResponse(
        access_token=encode_token(settings, "access", claims),
        refresh_token=encode_token(settings, "refresh", claims),
        user_id=auth_session.user_id,
    )


def decode_session_token(settings: Settings, token_type: TokenType, token: str) -> SessionClaims:
    payload = decode_token(settings, token_type, token)
    return SessionClaims(payload["sub"], UUID(payload["sid"]), payload["generation"])
