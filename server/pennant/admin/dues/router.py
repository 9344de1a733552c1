from uuid import UUID

from fastapi import APIRouter

from pennant.admin.dues import ledger, service
from pennant.admin.dues.schemas import (
    ArrearsResponse,
    FailedRefundResponse,
    OneOffDueRequest,
    VoidDueRequest,
)
from pennant.core.context import DatabaseSession
from pennant.core.csv_export import CsvDelimiter, CsvResponse, build_csv_response
from pennant.core.pagination import Page, Pagination
from pennant.core.schemas import CalendarDate, ItemList
from pennant.dues.schemas import DueResponse
from pennant.members.scope import Admin
from pennant.payments.schemas import PaymentResponse

router = APIRouter(prefix="/clubs/{club_id}/admin", tags=["Board: Dues"])


@router.get("/dues")
async def list_club_dues(
    session: DatabaseSession,
    scope: Admin,
    page_request: Pagination,
    membership_id: UUID | None = None,
) -> Page[DueResponse]:
    """Lists the dues of the club or of one member, newest first."""
    return await service.list_dues(session, scope.club, membership_id, page_request)


@router.post("/dues", status_code=201)
async def create_one_off_due(
    session: DatabaseSession, scope: Admin, body: OneOffDueRequest
) -> DueResponse:
    """Bills a member once, for example for a camp, and tells them by e-mail.

    A due that equals one of the member's unpaid dues in title, amount and date is refused.
    """
    return await service.create_one_off_due(session, scope.club, body)


@router.post("/dues/{due_id}/void")
async def void_due(
    session: DatabaseSession, scope: Admin, due_id: UUID, body: VoidDueRequest
) -> DueResponse:
    """Closes an unpaid due. A payment that still arrives for it is refunded."""
    return await service.void_club_due(session, scope.club, due_id, body.reason)


@router.get("/arrears")
async def list_arrears(session: DatabaseSession, scope: Admin) -> ArrearsResponse:
    """Lists who owes how much as of today, longest overdue first. Submitted debits do not count."""
    return await service.list_arrears(session, scope.club)


@router.get("/failed-refunds")
async def list_failed_refunds(
    session: DatabaseSession, scope: Admin
) -> ItemList[FailedRefundResponse]:
    """Lists the refunds that did not reach the member."""
    return ItemList(items=await service.list_failed_refunds(session, scope.club))


@router.post("/failed-refunds/{payment_id}/retry")
async def retry_refund(session: DatabaseSession, scope: Admin, payment_id: UUID) -> PaymentResponse:
    """Sends a failed refund again."""
    return await service.retry_refund(session, scope.club, payment_id)


@router.get("/ledger", response_class=CsvResponse)
async def export_ledger(
    session: DatabaseSession,
    scope: Admin,
    first_date: CalendarDate | None = None,
    last_date: CalendarDate | None = None,
    delimiter: CsvDelimiter = "semicolon",
) -> CsvResponse:
    """Downloads the online payments, cash payments, refunds and reversals of a range of days."""
    rows = await ledger.list_ledger_rows(session, scope.club, first_date, last_date)
    return build_csv_response("ledger.csv", ledger.HEADER, rows, delimiter)
