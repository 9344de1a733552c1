"""Reads dues together with their person and payment."""

from typing import Any
from uuid import UUID

from sqlalchemy import Result, Row, Select, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.clubs.models import Club
from pennant.core.errors import NotFoundError
from pennant.core.pagination import PageRequest, build_page, paginate_query
from pennant.dues.models import UNPAID_CONDITION, Due, DueStatus
from pennant.dues.schemas import (
    DueResponse,
    DueState,
    DueSummary,
    FamilyDuePage,
    FamilyDueResponse,
    OutstandingDues,
)
from pennant.members.models import Membership, Person
from pennant.members.scope import IS_FAMILY_PERSON, MemberScope
from pennant.payments.models import IN_PROGRESS_STATUSES, Payment, PaymentStatus
from pennant.payments.schemas import PaymentSummary
from pennant.payments.service import get_payment_summaries

DUES_QUERY = select(Due, Person).join_from(Due, Membership).join(Person)
OUTSTANDING_CONDITION = UNPAID_CONDITION & ~exists().where(
    Payment.reference_id == Due.id, Payment.status.in_(IN_PROGRESS_STATUSES)
)
FAMILY_DUES_QUERY = DUES_QUERY.where(IS_FAMILY_PERSON)
FAMILY_DUE_QUERY = FAMILY_DUES_QUERY.where(Due.id == bindparam("due_id"))
HISTORY_QUERY = FAMILY_DUES_QUERY.where(~UNPAID_CONDITION)
UNPAID_QUERY = FAMILY_DUES_QUERY.where(UNPAID_CONDITION).order_by(Due.due_date, Due.id)
# The earliest outstanding due, with the count and total of all of them; no row if there is none.
OUTSTANDING_QUERY = (
    FAMILY_DUES_QUERY.with_only_columns(
        Due.id,
        Due.title,
        Due.due_date,
        func.count().over().label("due_count"),
        func.sum(Due.amount_cents).over().label("total_cents"),
    )
    .where(OUTSTANDING_CONDITION)
    .order_by(Due.due_date, Due.id)
    .limit(1)
)

OUTSTANDING_STATES = (DueState.OPEN, DueState.NOT_COMPLETED, DueState.FAILED)
STATES_BY_PAYMENT_STATUS = {
    PaymentStatus.SUBMITTED: DueState.DEBIT_SUBMITTED,
    PaymentStatus.SETTLING: DueState.SETTLING,
    # The success was committed between the read of the due and the read of its payment.
    PaymentStatus.SUCCEEDED: DueState.SETTLING,
}
STATES_BY_DUE_STATUS = {
    DueStatus.OPEN: DueState.OPEN,
    DueStatus.PROCESSING: DueState.NOT_COMPLETED,
    DueStatus.FAILED: DueState.FAILED,
    DueStatus.PAID: DueState.PAID,
}


class DueNotFoundError(NotFoundError):
    def __init__(self, due_id: UUID) -> None:
        super().__init__("due_not_found", f"due_id={due_id} does not exist")


async def list_family_dues(
    session: AsyncSession, scope: MemberScope, page_request: PageRequest
) -> FamilyDuePage:
    unpaid_rows = _list_rows(await session.execute(UNPAID_QUERY, scope.family_parameters))
    history_query = paginate_query(HISTORY_QUERY, page_request, Due.created_at, Due.id)
    history_page = build_page(
        _list_rows(await session.execute(history_query, scope.family_parameters)),
        page_request,
        lambda row: (row[0].created_at, row[0].id),
    )
    # A due that was paid between the two queries is in both results.
    history_rows = [row for row in history_page.items if row not in unpaid_rows]
    dues = await _build_responses(session, scope.club, unpaid_rows + history_rows)
    page_dues = dues[len(unpaid_rows) :] if page_request.cursor else dues
    return FamilyDuePage(
        items=[_add_permissions(due, scope) for due in page_dues],
        next_cursor=history_page.next_cursor,
        outstanding_cents=sum(due.amount_cents for due in dues if due.is_outstanding),
        currency=scope.club.currency,
    )


async def get_family_due(
    session: AsyncSession, scope: MemberScope, due_id: UUID
) -> FamilyDueResponse:
    result = await session.execute(FAMILY_DUE_QUERY, scope.family_parameters | {"due_id": due_id})
    dues = await _build_responses(session, scope.club, _list_rows(result))
    if not dues:
        raise DueNotFoundError(due_id)
    return _add_permissions(dues[0], scope)


async def get_due(session: AsyncSession, club: Club, due_id: UUID) -> DueResponse:
    dues = await load_dues(session, club, DUES_QUERY.where(Due.id == due_id))
    if not dues:
        raise DueNotFoundError(due_id)
    return dues[0]


def build_outstanding_dues(scope: MemberScope, row: Row[*tuple[Any, ...]]) -> OutstandingDues:
    """`row` has the columns of OUTSTANDING_QUERY."""
    return OutstandingDues(
        total_cents=row.total_cents,
        currency=scope.club.currency,
        count=row.due_count,
        can_pay=_is_payment_allowed(scope),
        earliest_due=DueSummary.model_validate(row),
    )


async def load_dues(
    session: AsyncSession, club: Club, query: Select[Due, Person]
) -> list[DueResponse]:
    """Run `query`, a narrowed DUES_QUERY, within `club`."""
    result = await session.execute(query.where(Membership.club_id == club.id))
    return await _build_responses(session, club, _list_rows(result))


def _list_rows(result: Result[Due, Person]) -> list[tuple[Due, Person]]:
    return [(due, person) for due, person in result]


async def _build_responses(
    session: AsyncSession, club: Club, rows: list[tuple[Due, Person]]
) -> list[DueResponse]:
    payments = await get_payment_summaries(session, [due.id for due, _ in rows])
    return [_build_response(club, due, person, payments.get(due.id)) for due, person in rows]


def _build_response(
    club: Club, due: Due, person: Person, payment: PaymentSummary | None
) -> DueResponse:
    state = _get_state(due, payment)
    return DueResponse(
        id=due.id,
        club_id=club.id,
        membership_id=due.membership_id,
        person_id=person.id,
        first_name=person.first_name,
        last_name=person.last_name,
        is_dependant=person.user_id is None,
        title=due.title,
        amount_cents=due.amount_cents,
        currency=club.currency,
        due_date=due.due_date,
        period_start=due.period_start,
        period_end=due.period_end,
        status=due.status,
        state=state,
        is_outstanding=state in OUTSTANDING_STATES,
        is_replacement=due.reversed_payment_id is not None,
        payment_intent_id=due.payment_intent_id,
        created_at=club.to_local_time(due.created_at),
        paid_at=club.to_local_time(due.paid_at) if due.paid_at else None,
        voided_at=club.to_local_time(due.voided_at) if due.voided_at else None,
        void_reason=due.void_reason,
        payment=payment,
    )


def _get_state(due: Due, payment: PaymentSummary | None) -> DueState:
    if due.voided_at:
        return DueState.VOIDED
    if due.is_unpaid and payment and payment.status in STATES_BY_PAYMENT_STATUS:
        return STATES_BY_PAYMENT_STATUS[payment.status]
    return STATES_BY_DUE_STATUS[due.status]


def _add_permissions(due: DueResponse, scope: MemberScope) -> FamilyDueResponse:
    return FamilyDueResponse(**dict(due), can_pay=due.is_outstanding and _is_payment_allowed(scope))


def _is_payment_allowed(scope: MemberScope) -> bool:
    return scope.is_active and scope.club.accepts_payments
