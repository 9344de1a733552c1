"""Succeeded payments, as the family that they are for sees them."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from pennant.clubs.models import Club
from pennant.core.errors import NotFoundError
from pennant.core.pagination import Page, PageRequest, build_page, paginate_query
from pennant.members.models import Person
from pennant.members.scope import IS_FAMILY_PERSON, MemberScope
from pennant.payments.models import Payment, PaymentPurpose, PaymentStatus
from pennant.payments.schemas import PaymentResponse

SUCCEEDED_PAYMENTS_QUERY = (
    select(Payment)
    .join_from(Payment, Person)
    .where(Payment.status == PaymentStatus.SUCCEEDED)
    .options(joinedload(Payment.refund))
)
FAMILY_PAYMENTS_QUERY = SUCCEEDED_PAYMENTS_QUERY.where(
    IS_FAMILY_PERSON, Payment.purpose.in_(bindparam("purposes"))
)
FAMILY_PAYMENT_QUERY = SUCCEEDED_PAYMENTS_QUERY.where(
    IS_FAMILY_PERSON, Payment.id == bindparam("payment_id")
)


class PaymentNotFoundError(NotFoundError):
    def __init__(self, payment_id: UUID) -> None:
        super().__init__("payment_not_found", f"payment_id={payment_id} does not exist")


async def list_payments(
    session: AsyncSession,
    scope: MemberScope,
    purpose: PaymentPurpose | None,
    page_request: PageRequest,
) -> Page[PaymentResponse]:
    payments = await session.scalars(
        paginate_query(FAMILY_PAYMENTS_QUERY, page_request, Payment.paid_at, Payment.id),
        scope.family_parameters | {"purposes": [purpose] if purpose else list(PaymentPurpose)},
    )
    items = [build_payment_response(payment, scope.club) for payment in payments]
    return build_page(items, page_request, lambda item: (item.paid_at, item.id))


async def get_payment(
    session: AsyncSession, scope: MemberScope, payment_id: UUID
) -> PaymentResponse:
    payment = await session.scalar(
        FAMILY_PAYMENT_QUERY, scope.family_parameters | {"payment_id": payment_id}
    )
    if payment is None:
        raise PaymentNotFoundError(payment_id)
    return build_payment_response(payment, scope.club)


def build_payment_response(payment: Payment, club: Club) -> PaymentResponse:
    response = PaymentResponse.model_validate(payment)
    response.paid_at = club.to_local_time(response.paid_at)
    if response.service_start:
        response.service_start = club.to_local_time(response.service_start)
    return response
