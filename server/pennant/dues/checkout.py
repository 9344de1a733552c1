"""A member's payment of a due."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.models import User
from pennant.clubs.models import Club
from pennant.core.errors import ApiError
from pennant.dues.coverage import publish_member_update
from pennant.dues.queries import get_family_due
from pennant.dues.schemas import FamilyDueResponse
from pennant.dues.service import lock_due, require_unpaid, sync_due_status
from pennant.integrations.payment_provider import PaymentMethod, PaymentProvider
from pennant.members.scope import MemberScope
from pennant.notifications.schemas import LiveTopic
from pennant.payments.checkout import PaymentRequest, refresh_payment, start_payment
from pennant.payments.models import PaymentPurpose
from pennant.payments.schemas import PaymentSheetResponse


async def start_due_payment(
    session: AsyncSession, provider: PaymentProvider, scope: MemberScope, due_id: UUID
) -> PaymentSheetResponse:
    await get_family_due(session, scope, due_id)
    payer = await session.get_one(User, scope.user_id)
    locked = await lock_due(session, due_id)
    require_unpaid(locked.due)
    request = PaymentRequest(
        club=scope.club,
        payer=payer,
        person=locked.coverage.member.person,
        purpose=PaymentPurpose.DUE,
        reference_id=due_id,
        amount_cents=locked.due.amount_cents,
        description=locked.due.title,
        payment_methods=_list_payment_methods(scope.club),
        period_start=locked.due.period_start,
        period_end=locked.due.period_end,
    )
    try:
        sheet = await start_payment(session, provider, request)
    except ApiError:
        # A refused attempt can have changed the payment too, for example to `settling`.
        await _commit_due_status(session, due_id)
        raise
    await _commit_due_status(session, due_id)
    return sheet


async def refresh_due_payment(
    session: AsyncSession, provider: PaymentProvider, scope: MemberScope, due_id: UUID
) -> FamilyDueResponse:
    await get_family_due(session, scope, due_id)
    await refresh_payment(session, provider, due_id)
    await _commit_due_status(session, due_id)
    return await get_family_due(session, scope, due_id)


def _list_payment_methods(club: Club) -> tuple[PaymentMethod, ...]:
    if club.currency == "EUR":
        return (PaymentMethod.CARD, PaymentMethod.SEPA_DEBIT)
    return (PaymentMethod.CARD,)


async def _commit_due_status(session: AsyncSession, due_id: UUID) -> None:
    # Releases any payment lock first, to keep the lock order.
    await session.commit()
    locked = await lock_due(session, due_id)
    await sync_due_status(session, locked.due)
    publish_member_update(session, locked.coverage.member, LiveTopic.DUES)
    await session.commit()
