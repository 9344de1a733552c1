from fastapi import APIRouter, Depends, status

from pennant.auth import codes, service, sessions
from pennant.auth.dependencies import AccessClaims, CurrentUser
from pennant.auth.rate_limits import limit_ip_address
from pennant.auth.schemas import (
    CodeRegisterRequest,
    CodeRequest,
    CodeVerifyRequest,
    EmailConfirmRequest,
    LoginRequest,
    PasswordChangeRequest,
    RefreshTokenRequest,
    RegisterRequest,
    RegistrationRequiredResponse,
    SessionResponse,
    UserResponse,
)
from pennant.core.context import Context, DatabaseSession

router = APIRouter(tags=["Sign-in"])

RATE_LIMITED = [Depends(limit_ip_address)]


@router.post("/auth/register", status_code=status.HTTP_201_CREATED, dependencies=RATE_LIMITED)
async def register_with_password(
    context: Context, session: DatabaseSession, request: RegisterRequest
) -> SessionResponse:
    return await service.register_with_password(session, context.settings, request)


@router.post("/auth/login", dependencies=RATE_LIMITED)
async def sign_in_with_password(
    context: Context, session: DatabaseSession, request: LoginRequest
) -> SessionResponse:
    return await service.sign_in_with_password(session, context.settings, request)


@router.post(
    "/auth/code/request", status_code=status.HTTP_204_NO_CONTENT, dependencies=RATE_LIMITED
)
async def request_code(context: Context, session: DatabaseSession, request: CodeRequest) -> None:
    """E-mails a six-digit code, whether or not the address has an account."""
    await codes.send_code(session, context, request)


@router.post("/auth/code/verify", dependencies=RATE_LIMITED)
async def sign_in_with_code(
    context: Context, session: DatabaseSession, request: CodeVerifyRequest
) -> SessionResponse | RegistrationRequiredResponse:
    """Returns a session, or a registration_token if the address has no account."""
    return await service.sign_in_with_code(session, context.settings, request)


@router.post("/auth/code/register", status_code=status.HTTP_201_CREATED, dependencies=RATE_LIMITED)
async def register_with_code(
    context: Context, session: DatabaseSession, request: CodeRegisterRequest
) -> SessionResponse:
    return await service.register_with_code(session, context.settings, request)


@router.post("/auth/refresh")
async def refresh_session(
    context: Context, session: DatabaseSession, request: RefreshTokenRequest
) -> SessionResponse:
    return await sessions.refresh_session(session, context.settings, request.refresh_token)


@router.post("/auth/logout", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out(
    context: Context, session: DatabaseSession, request: RefreshTokenRequest
) -> None:
    """Ends the session, and with it the device's push registration."""
    await sessions.sign_out(session, context.settings, request.refresh_token)


@router.get("/me")
async def get_user(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.post("/me/email/confirm")
async def confirm_email(
    context: Context, session: DatabaseSession, user: CurrentUser, request: EmailConfirmRequest
) -> UserResponse:
    """Takes a code from POST /auth/code/request, and keeps the password and the sessions."""
    await service.confirm_email(session, context.settings, user, request.code)
    return UserResponse.model_validate(user)


@router.put("/me/password")
async def change_password(
    context: Context,
    session: DatabaseSession,
    user: CurrentUser,
    claims: AccessClaims,
    request: PasswordChangeRequest,
) -> SessionResponse:
    """Revokes every earlier refresh token; the caller continues with the returned ones."""
    return await service.change_password(
        session, context.settings, user, claims.session_id, request
    )
