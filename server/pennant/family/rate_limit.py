"""Bounds the e-mails that a member can cause for the board by undoing and repeating a request.

Only one step of each such cycle is counted, so that a notice or a removal is never refused.
"""

from datetime import timedelta

from pennant.auth.dependencies import AccessClaims
from pennant.auth.rate_limits import RateLimit, enforce_rate_limit
from pennant.core.context import Context, DatabaseSession

BOARD_EMAIL_LIMIT = RateLimit("board_email", 20, timedelta(hours=1))


async def limit_board_emails(
    context: Context, session: DatabaseSession, claims: AccessClaims
) -> None:
    await enforce_rate_limit(session, context.settings, BOARD_EMAIL_LIMIT, claims.user_id)
