from uuid import UUID

from fastapi import APIRouter, Response

from pennant.core.context import DatabaseSession
from pennant.core.pagination import Page, Pagination
from pennant.members.scope import AnyMember
from pennant.payments import history, receipts
from pennant.payments.models import PaymentPurpose
from pennant.payments.schemas import PaymentResponse

router = APIRouter(prefix="/clubs/{club_id}/payments", tags=["Payments"])


@router.get("")
async def list_payments(
    session: DatabaseSession,
    scope: AnyMember,
    page_request: Pagination,
    purpose: PaymentPurpose | None = None,
) -> Page[PaymentResponse]:
    """The family's succeeded payments with their receipts and refunds, newest first."""
    return await history.list_payments(session, scope, purpose, page_request)


@router.get("/{payment_id}")
async def get_payment(
    session: DatabaseSession, scope: AnyMember, payment_id: UUID
) -> PaymentResponse:
    return await history.get_payment(session, scope, payment_id)


@router.get(
    "/{payment_id}/receipt",
    response_class=Response,
    responses={200: {"content": {"application/pdf": {}}}},
)
async def download_receipt(
    session: DatabaseSession, scope: AnyMember, payment_id: UUID
) -> Response:
    payment = await history.get_payment(session, scope, payment_id)
    return Response(
        await receipts.create_receipt_pdf(session, scope, payment),
        media_type="application/pdf",
        headers={
            "Content-Disposition": f'inline; filename="receipt-{payment.receipt_number}.pdf"',
            "Cache-Control": "private, no-store",
        },
    )
