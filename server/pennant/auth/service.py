from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.codes import consume_code
from pennant.auth.hashing import hash_password, verify_password
from pennant.auth.models import AuthSession, User
from pennant.auth.rate_limits import PASSWORD_LIMIT, enforce_rate_limit, reset_rate_limit
from pennant.auth.schemas import (
    CodeRegisterRequest,
    CodeVerifyRequest,
    LoginRequest,
    NewUserFields,
    PasswordChangeRequest,
    RegisterRequest,
    RegistrationRequiredResponse,
    SessionResponse,
)
from pennant.auth.sessions import (
    SessionEndedError,
    end_sessions,
    end_user_sessions,
    revoke_refresh_tokens,
    start_session,
)
from pennant.auth.tokens import decode_token, encode_token, issue_session_tokens
from pennant.core.clock import get_current_time
from pennant.core.errors import ConflictError, ForbiddenError, UnauthorizedError
from pennant.core.settings import Settings

# After a code sign-in, a new password can be set without the current one for this long.
PASSWORD_RESET_PERIOD = timedelta(minutes=15)


async def insert_user(session: AsyncSession, email: str, fields: NewUserFields) -> User:
    user: User | None = await session.scalar(
        insert(User)
        .values(email=email, **fields.model_dump(include=set(NewUserFields.model_fields)))
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise ConflictError("email_taken", "a user with this email exists")
    return user


async def lock_user(session: AsyncSession, email: str) -> User | None:
    """Serialize sign-ins with password changes, so that no session outlives a revocation."""
    return await session.scalar(
        select(User).where(User.email == email).with_for_update(key_share=True)
    )


async def register_with_password(
    session: AsyncSession, settings: Settings, request: RegisterRequest
) -> SessionResponse:
    password_hash = await hash_password(request.password)
    user = await insert_user(session, request.email, request)
    user.password_hash = password_hash
    return await start_session(session, settings, user)


async def register_with_code(
    session: AsyncSession, settings: Settings, request: CodeRegisterRequest
) -> SessionResponse:
    email = decode_token(settings, "registration", request.registration_token)["sub"]
    user = await insert_user(session, email, request)
    user.email_verified_at = get_current_time()
    return await start_session(session, settings, user)


async def sign_in_with_password(
    session: AsyncSession, settings: Settings, request: LoginRequest
) -> SessionResponse:
    password_hash = await session.scalar(
        select(User.password_hash).where(User.email == request.email)
    )
    # This commits, so no database connection is held during the slow verification.
    await enforce_rate_limit(session, settings, PASSWORD_LIMIT, request.email)
    is_valid = await verify_password(request.password, password_hash)

    user = await lock_user(session, request.email)
    if not is_valid or user is None or user.password_hash != password_hash:
        raise UnauthorizedError("invalid_credentials", "email and password do not match a user")
    await reset_rate_limit(session, settings, PASSWORD_LIMIT, request.email)
    return await start_session(session, settings, user)


async def sign_in_with_code(
    session: AsyncSession, settings: Settings, request: CodeVerifyRequest
) -> SessionResponse | RegistrationRequiredResponse:
    await consume_code(session, settings, request.email, request.code)
    user = await lock_user(session, request.email)
    if user is None:
        token = encode_token(settings, "registration", {"sub": request.email})
        return RegistrationRequiredResponse(registration_token=token)

    now = get_current_time()
    if not user.is_email_verified:
        # Whoever registered this address never proved that it is theirs.
        user.password_hash = None
        user.email_verified_at = now
        await end_user_sessions(session, user.id)
    return await start_session(session, settings, user, code_verified_at=now)


async def confirm_email(session: AsyncSession, settings: Settings, user: User, code: str) -> None:
    assert user.email is not None, "a signed-in user has an email"
    await consume_code(session, settings, user.email, code)
    user.email_verified_at = get_current_time()


async def require_verified_user(session: AsyncSession, user_id: str) -> None:
    user = await session.get_one(User, user_id)
    if not user.is_email_verified:
        raise ForbiddenError("email_not_verified", "the user has not confirmed their email")


async def is_recent_code_sign_in(session: AsyncSession, session_id: UUID) -> bool:
    verified_at = await session.scalar(
        select(AuthSession.code_verified_at).where(AuthSession.id == session_id)
    )
    return verified_at is not None and get_current_time() <= verified_at + PASSWORD_RESET_PERIOD


async def change_password(
    session: AsyncSession,
    settings: Settings,
    user: User,
    session_id: UUID,
    request: PasswordChangeRequest,
) -> SessionResponse:
    """Set the password, end the user's other sessions and replace this session's tokens."""
    assert user.email is not None, "a signed-in user has an email"
    if user.has_password and not await is_recent_code_sign_in(session, session_id):
        await enforce_rate_limit(session, settings, PASSWORD_LIMIT, user.email)
        if not await verify_password(request.current_password or "", user.password_hash):
            raise ForbiddenError("wrong_password", "current_password does not match")
    password_hash = await hash_password(request.new_password)

    await lock_user(session, user.email)
    auth_session = await session.get(AuthSession, session_id, with_for_update=True)
    if auth_session is None:
        raise SessionEndedError
    user.password_hash = password_hash
    revoke_refresh_tokens(auth_session)
    await end_sessions(session, AuthSession.user_id == user.id, AuthSession.id != session_id)
    await reset_rate_limit(session, settings, PASSWORD_LIMIT, user.email)
    return issue_session_tokens(settings, auth_session)
