from uuid import UUID

from fastapi import APIRouter

from pennant.core.context import Context, DatabaseSession
from pennant.core.pagination import Pagination
from pennant.dues import checkout, queries
from pennant.dues.schemas import FamilyDuePage, FamilyDueResponse
from pennant.members.scope import ActiveMember, AnyMember
from pennant.payments.schemas import PaymentSheetResponse

router = APIRouter(prefix="/clubs/{club_id}/dues", tags=["Dues"])


@router.get("")
async def list_dues(
    session: DatabaseSession, scope: AnyMember, page_request: Pagination
) -> FamilyDuePage:
    """The first page starts with all of the family's unpaid dues, earliest first.

    `limit` and `cursor` apply to the paid and voided dues that follow, newest first.
    """
    return await queries.list_family_dues(session, scope, page_request)


@router.get("/{due_id}")
async def get_due(session: DatabaseSession, scope: AnyMember, due_id: UUID) -> FamilyDueResponse:
    return await queries.get_family_due(session, scope, due_id)


@router.post("/{due_id}/payment")
async def start_due_payment(
    context: Context, session: DatabaseSession, scope: ActiveMember, due_id: UUID
) -> PaymentSheetResponse:
    """Creates the due's payment intent, or returns its live one."""
    provider = context.integrations.payment_provider
    return await checkout.start_due_payment(session, provider, scope, due_id)


@router.post("/{due_id}/payment/refresh")
async def refresh_due_payment(
    context: Context, session: DatabaseSession, scope: AnyMember, due_id: UUID
) -> FamilyDueResponse:
    """Reads the intent after the sheet has closed. Only a provider event sets `paid`."""
    provider = context.integrations.payment_provider
    return await checkout.refresh_due_payment(session, provider, scope, due_id)
