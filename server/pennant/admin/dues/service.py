from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from pennant.admin.dues.schemas import (
    ArrearsResponse,
    FailedRefundResponse,
    MemberArrears,
    OneOffDueRequest,
)
from pennant.auth.models import User
from pennant.clubs.models import Club
from pennant.core.errors import ConflictError
from pennant.core.localization import Amount
from pennant.core.pagination import Page, PageRequest, build_page, paginate_query
from pennant.dues.coverage import publish_member_update
from pennant.dues.messages import ONE_OFF_DUE_CREATED
from pennant.dues.models import UNPAID_CONDITION, Due, VoidReason
from pennant.dues.queries import DUES_QUERY, OUTSTANDING_CONDITION, get_due, load_dues
from pennant.dues.schemas import DueResponse
from pennant.dues.service import void_due
from pennant.integrations.payment_provider import RefundStatus
from pennant.members.family import lock_family_of_member
from pennant.members.models import Membership, Person
from pennant.notifications.emails import queue_email
from pennant.notifications.schemas import LiveTopic
from pennant.payments.history import PaymentNotFoundError, build_payment_response
from pennant.payments.models import Payment, Refund
from pennant.payments.refunds import restart_refund
from pennant.payments.schemas import PaymentResponse
from pennant.payments.service import lock_payments
from pennant.payments.updates import publish_payment_update


async def list_dues(
    session: AsyncSession, club: Club, membership_id: UUID | None, page_request: PageRequest
) -> Page[DueResponse]:
    query = DUES_QUERY.where(Due.membership_id == membership_id) if membership_id else DUES_QUERY
    dues = await load_dues(
        session, club, paginate_query(query, page_request, Due.created_at, Due.id)
    )
    return build_page(dues, page_request, lambda due: (due.created_at, due.id))


async def create_one_off_due(
    session: AsyncSession, club: Club, request: OneOffDueRequest
) -> DueResponse:
    family, member = await lock_family_of_member(session, club, request.membership_id)
    values = request.model_dump()
    # A request that is repeated after a lost response must not bill twice.
    if await session.scalar(select(Due.id).filter_by(**values).where(UNPAID_CONDITION)):
        raise ConflictError(
            "due_exists",
            f"membership_id={request.membership_id} has an unpaid due with this title, "
            "amount_cents and due_date",
        )
    due = Due(**values)
    session.add(due)
    await session.flush()

    text = ONE_OFF_DUE_CREATED.render_text(
        club=club.name,
        title=due.title,
        name=member.person.first_name,
        amount=Amount(due.amount_cents, club.currency),
        due_date=due.due_date,
    )
    await queue_email(session, [family.user_id], text)
    publish_member_update(session, member, LiveTopic.DUES)
    return await get_due(session, club, due.id)


async def void_club_due(
    session: AsyncSession, club: Club, due_id: UUID, reason: VoidReason
) -> DueResponse:
    due = await get_due(session, club, due_id)
    await void_due(session, due.id, reason)
    return await get_due(session, club, due.id)


async def list_arrears(session: AsyncSession, club: Club) -> ArrearsResponse:
    earliest_due_date = func.min(Due.due_date).label("earliest_due_date")
    rows = await session.execute(
        select(
            Membership.id.label("membership_id"),
            Membership.number,
            Person.first_name,
            Person.last_name,
            User.email,
            func.sum(Due.amount_cents).label("amount_cents"),
            earliest_due_date,
            func.array_agg(Due.id).label("due_ids"),
        )
        .join_from(Due, Membership)
        .join(Person)
        .outerjoin(User, User.id == Person.manager_user_id)
        .where(
            Membership.club_id == club.id,
            Due.due_date <= club.get_current_date(),
            OUTSTANDING_CONDITION,
        )
        .group_by(Membership.id, Person.id, User.id)
        .order_by(earliest_due_date, Person.last_name, Person.first_name)
    )
    items = [MemberArrears.model_validate(row) for row in rows]
    total_cents = sum(item.amount_cents for item in items)
    return ArrearsResponse(items=items, total_cents=total_cents, currency=club.currency)


async def list_failed_refunds(session: AsyncSession, club: Club) -> list[FailedRefundResponse]:
    rows = await session.execute(
        select(Payment, Refund)
        .join(Refund)
        .where(
            Payment.club_id == club.id,
            Refund.status == RefundStatus.FAILED,
            Payment.reversed_at.is_(None),
        )
        .order_by(Refund.status_changed_at)
        .options(contains_eager(Payment.refund))
    )
    return [
        FailedRefundResponse(
            payment=build_payment_response(payment, club),
            payment_intent_id=payment.intent_id,
            failure_code=refund.failure_code,
            failed_at=club.to_local_time(refund.status_changed_at),
        )
        for payment, refund in rows
    ]


async def retry_refund(session: AsyncSession, club: Club, payment_id: UUID) -> PaymentResponse:
    payments = await lock_payments(session, Payment.id == payment_id, Payment.club_id == club.id)
    if not payments:
        raise PaymentNotFoundError(payment_id)
    [payment] = payments
    restart_refund(payment)
    await publish_payment_update(session, payment)
    return build_payment_response(payment, club)
