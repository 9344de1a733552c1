"""One-time codes that prove access to an e-mail address."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.hashing import compute_keyed_hash
from pennant.auth.models import SignInCode
from pennant.auth.rate_limits import (
    CODE_ATTEMPT_LIMIT,
    CODE_REQUEST_LIMIT,
    enforce_rate_limit,
    reset_rate_limit,
)
from pennant.auth.schemas import CodeRequest
from pennant.core.clock import get_current_time
from pennant.core.context import AppContext
from pennant.core.errors import BadRequestError, ServiceUnavailableError
from pennant.core.localization import MessageTemplate, MessageText
from pennant.core.settings import Settings
from pennant.integrations.mail import Email, MailDeliveryError

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5

CODE_MESSAGE = MessageTemplate(
    en=MessageText(
        "{code} is your Pennant code",
        "Enter this code in the Pennant app:\n\n{code}\n\n"
        "It is valid for 10 minutes. If you did not ask for it, you can ignore this e-mail.",
    ),
    de=MessageText(
        "{code} ist dein Pennant-Code",
        "Gib diesen Code in der Pennant-App ein:\n\n{code}\n\n"
        "Er gilt 10 Minuten. Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail einfach.",
    ),
)


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


async def send_code_email(context: AppContext, recipient: str, text: MessageText) -> None:
    """Send directly, because the outbox would store the code unhashed."""
    try:
        await context.integrations.mailer.send_email(Email(recipient, text.title, text.body))
    except MailDeliveryError as error:
        raise ServiceUnavailableError("mail_unavailable", str(error)) from error


async def send_code(session: AsyncSession, context: AppContext, request: CodeRequest) -> None:
    """Send a new code, which replaces the address's previous one."""
    settings = context.settings
    await enforce_rate_limit(session, settings, CODE_REQUEST_LIMIT, request.email)

    code = generate_code()
    values = {
        "code_hash": compute_keyed_hash(settings, "code", request.email, code),
        "attempt_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    await session.execute(
        insert(SignInCode)
        .values(email_hash=compute_keyed_hash(settings, "email", request.email), **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
    )
    await session.commit()

    text = CODE_MESSAGE.render_text(code=code)[request.locale]
    await send_code_email(context, request.email, text)


async def consume_code(session: AsyncSession, settings: Settings, email: str, code: str) -> None:
    await enforce_rate_limit(session, settings, CODE_ATTEMPT_LIMIT, email)

    # FOR UPDATE serializes attempts, so that parallel guesses are all counted.
    email_hash = compute_keyed_hash(settings, "email", email)
    stored_code = await session.get(SignInCode, email_hash, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.attempt_count >= MAX_CODE_ATTEMPTS
    ):
        raise BadRequestError("code_expired", "the address has no valid code; request a new one")

    code_hash = compute_keyed_hash(settings, "code", email, code)
    if not hmac.compare_digest(stored_code.code_hash, code_hash):
        stored_code.attempt_count += 1
        # The error rolls the request back, and attempt_count must survive that.
        await session.commit()
        raise BadRequestError("invalid_code", "code does not match the address's code")

    await session.delete(stored_code)
    await reset_rate_limit(session, settings, CODE_ATTEMPT_LIMIT, email)
