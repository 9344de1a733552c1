from sqlalchemy import exists, or_, select

from pennant.auth.models import User
from pennant.clubs.models import Club
from pennant.core.context import AppContext
from pennant.dues.announcements import announce_dues
from pennant.dues.billing import generate_dues
from pennant.dues.coverage import APPROVED_STATUSES
from pennant.dues.models import Due
from pennant.dues.service import withdraw_due
from pennant.integrations.payment_provider import RefundStatus
from pennant.members.family import lock_family_if_exists
from pennant.members.models import Membership, Person
from pennant.payments.models import Payment, Refund


async def generate_periodic_dues(context: AppContext) -> None:
    """Runs hourly, so that each club is billed once a day, soon after its own midnight."""
    async with context.session_factory() as session:
        clubs = (await session.scalars(select(Club))).all()
    for club in clubs:
        await _bill_club(context, club)


async def withdraw_replacement_dues(context: AppContext) -> None:
    """Withdraw each due that replaces a reversed payment which the club then failed to refund.

    The reversal has taken the place of that refund, as when a booking is cancelled after its
    payment was reversed.
    """
    is_refunded = exists().where(Payment.reference_id == Due.id, Payment.refund.has())
    query = select(Due.id).where(
        Due.reversed_payment_id.in_(
            select(Refund.payment_id).where(Refund.status == RefundStatus.FAILED)
        ),
        Due.voided_at.is_(None),
        ~is_refunded,
    )
    async with context.session_factory() as session:
        for due_id in (await session.scalars(query)).all():
            await withdraw_due(session, due_id)
            await session.commit()


async def _bill_club(context: AppContext, club: Club) -> None:
    today = club.get_current_date()
    manager_user_ids = (
        select(Person.manager_user_id)
        .join(Membership)
        .where(
            Membership.club_id == club.id,
            Membership.status.in_(APPROVED_STATUSES),
            Membership.billing_start_date <= today,
            or_(Membership.billed_until.is_(None), Membership.billed_until < today),
        )
    )
    query = select(User.id).where(User.id.in_(manager_user_ids))
    async with context.session_factory() as session:
        for user_id in (await session.scalars(query)).all():
            if family := await lock_family_if_exists(session, club, user_id):
                await announce_dues(session, family, await generate_dues(session, family))
            await session.commit()
