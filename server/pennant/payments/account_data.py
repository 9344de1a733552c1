"""The payments' part in a user's data export and in account deletion."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.clubs.models import Club
from pennant.members.models import Person
from pennant.payments.history import SUCCEEDED_PAYMENTS_QUERY, build_payment_response
from pennant.payments.models import Payment
from pennant.payments.schemas import PaymentResponse

ANONYMIZED_DESCRIPTION = "–"


async def export_payments(session: AsyncSession, user_id: str) -> list[PaymentResponse]:
    # An OR across the two tables could use neither index, and would scan every club's payments.
    payment_ids = union(
        select(Payment.id).where(Payment.payer_user_id == user_id),
        select(Payment.id).join(Person).where(Person.manager_user_id == user_id),
    )
    rows = await session.execute(
        SUCCEEDED_PAYMENTS_QUERY.add_columns(Club)
        .join_from(Payment, Club)
        .where(Payment.id.in_(payment_ids))
        .order_by(Payment.paid_at)
    )
    return [build_payment_response(payment, club) for payment, club in rows]


async def anonymize_payments(
    session: AsyncSession, user_id: str, person_ids: Collection[UUID]
) -> None:
    await session.execute(
        update(Payment)
        .where(Payment.payer_user_id == user_id)
        .values(payer_user_id=None, payer_name=None)
    )
    family_payments = update(Payment).where(Payment.person_id.in_(person_ids))
    await session.execute(family_payments.values(person_name=None))
    # Without a period or a start, the description is free text that can name a person.
    await session.execute(
        family_payments.where(
            Payment.period_start.is_(None), Payment.service_start.is_(None)
        ).values(description=ANONYMIZED_DESCRIPTION)
    )
