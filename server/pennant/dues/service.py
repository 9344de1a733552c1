"""State changes of a due. Locks are taken in the order memberships, due, payment."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.clubs.models import Club
from pennant.core.clock import get_current_time
from pennant.core.errors import ConflictError
from pennant.dues.coverage import Coverage, extend_validity, lock_coverage, publish_member_update
from pennant.dues.models import UNPAID_CONDITION, Due, DueStatus, VoidReason
from pennant.members.models import Membership
from pennant.notifications.schemas import LiveTopic
from pennant.payments.models import Payment, PaymentStatus
from pennant.payments.service import lock_live_payment, request_intent_cancellation, request_refunds


@dataclass(frozen=True)
class LockedDue:
    due: Due
    coverage: Coverage


async def lock_due(session: AsyncSession, due_id: UUID) -> LockedDue:
    due = await session.get_one(Due, due_id)
    coverage = await lock_coverage(session, due.membership_id)
    await session.refresh(due, with_for_update=True)
    return LockedDue(due, coverage)


def require_unpaid(due: Due) -> None:
    if due.paid_at:
        raise ConflictError("due_already_paid", f"due_id={due.id} has status=paid")
    if due.voided_at:
        raise ConflictError("due_voided", f"due_id={due.id} has void_reason={due.void_reason}")


async def sync_due_status(session: AsyncSession, due: Due) -> None:
    """Derive the status of a locked, unpaid due from its live payment."""
    if not due.is_unpaid:
        return
    payment = await lock_live_payment(session, due.id)
    due.payment_intent_id = payment.intent_id if payment else None
    if payment is None or payment.intent_id is None:
        due.status = DueStatus.OPEN
    elif payment.status is PaymentStatus.FAILED:
        due.status = DueStatus.FAILED
    else:
        due.status = DueStatus.PROCESSING


async def mark_due_paid(session: AsyncSession, locked: LockedDue, payment: Payment) -> bool:
    """Return False if the due is not owed any more, in which case `payment` must be refunded."""
    due = locked.due
    if not due.is_unpaid:
        return False
    due.status = DueStatus.PAID
    due.paid_at = payment.paid_at
    due.payment_intent_id = payment.intent_id
    _settle_period(session, locked)
    # A discarded intent can succeed after its successor was created.
    await request_intent_cancellation(session, [due.id])
    return True


async def void_due(session: AsyncSession, due_id: UUID, reason: VoidReason) -> None:
    locked = await lock_due(session, due_id)
    require_unpaid(locked.due)
    await _void_dues(session, [locked.due], reason)
    if reason is not VoidReason.CANCELLED:
        _settle_period(session, locked)
    publish_member_update(session, locked.coverage.member, LiveTopic.DUES)


async def withdraw_due(session: AsyncSession, due_id: UUID) -> None:
    """Void the due, or refund it if it was paid online."""
    locked = await lock_due(session, due_id)
    if locked.due.is_unpaid:
        await _void_dues(session, [locked.due], VoidReason.CANCELLED)
    else:
        await request_refunds(session, [due_id])
    publish_member_update(session, locked.coverage.member, LiveTopic.DUES)


async def void_unpaid_dues(session: AsyncSession, membership_ids: Collection[UUID]) -> list[Due]:
    query = (
        select(Due)
        .where(Due.membership_id.in_(membership_ids), UNPAID_CONDITION)
        .order_by(Due.id)
        .with_for_update()
    )
    dues = list(await session.scalars(query))
    await _void_dues(session, dues, VoidReason.CANCELLED)
    return dues


async def create_replacement_due(session: AsyncSession, payment: Payment) -> bool:
    """Bill a reversed payment again. Return False if that was done before."""
    club = await session.get_one(Club, payment.club_id)
    membership_id = select(Membership.id).where(Membership.person_id == payment.person_id)
    due_id = await session.scalar(
        insert(Due)
        .values(
            membership_id=membership_id.scalar_subquery(),
            title=payment.description,
            amount_cents=payment.amount_cents,
            due_date=club.get_current_date(),
            period_start=payment.period_start,
            period_end=payment.period_end,
            reversed_payment_id=payment.id,
        )
        .on_conflict_do_nothing(index_elements=[Due.reversed_payment_id])
        .returning(Due.id)
    )
    return due_id is not None


async def _void_dues(session: AsyncSession, dues: Sequence[Due], reason: VoidReason) -> None:
    for due in dues:
        due.voided_at = get_current_time()
        due.void_reason = reason
    await request_intent_cancellation(session, [due.id for due in dues])


def _settle_period(session: AsyncSession, locked: LockedDue) -> None:
    if locked.due.period_end:
        extend_validity(session, locked.coverage, locked.due.period_end)
