"""Every movement of a club's money. The amounts add up to what it kept, before provider fees."""

from datetime import date, datetime, time
from decimal import Decimal

from sqlalchemy import SelectBase, SQLColumnExpression, func, literal, null, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.clubs.models import Club
from pennant.core.csv_export import CsvValue
from pennant.core.errors import InvalidInputError
from pennant.dues.models import Due, VoidReason
from pennant.integrations.payment_provider import RefundStatus
from pennant.members.models import Membership, Person
from pennant.payments.models import Payment, Refund

HEADER = (
    "date",
    "type",
    "amount",
    "currency",
    "description",
    "member_number",
    "member",
    "payer",
    "receipt_number",
    "provider_reference",
)


async def list_ledger_rows(
    session: AsyncSession, club: Club, first_date: date | None, last_date: date | None
) -> list[list[CsvValue]]:
    if first_date and last_date and first_date > last_date:
        raise InvalidInputError(
            "invalid_date_range", f"first_date={first_date} is after last_date={last_date}"
        )
    entries = union_all(
        _select_online_entries(club, "payment", Payment.paid_at, Payment.amount_cents),
        _select_online_entries(club, "refund", Refund.status_changed_at, -Payment.amount_cents),
        _select_online_entries(club, "reversal", Payment.reversed_at, -Payment.amount_cents),
        _select_cash_entries(club),
    ).subquery()
    query = select(entries).order_by(
        entries.c.occurred_at, entries.c.receipt_number, entries.c.type
    )
    if first_date:
        query = query.where(
            entries.c.occurred_at >= datetime.combine(first_date, time.min, club.zone_info)
        )
    if last_date:
        query = query.where(
            entries.c.occurred_at <= datetime.combine(last_date, time.max, club.zone_info)
        )
    return [
        [club.to_local_time(occurred_at).date(), entry_type, Decimal(amount_cents) / 100, *details]
        for occurred_at, entry_type, amount_cents, *details in await session.execute(query)
    ]


def _select_online_entries(
    club: Club,
    entry_type: str,
    occurred_at: SQLColumnExpression[datetime | None],
    amount_cents: SQLColumnExpression[int],
) -> SelectBase:
    return (
        select(
            occurred_at.label("occurred_at"),
            literal(entry_type).label("type"),
            amount_cents,
            Payment.currency,
            Payment.description,
            Membership.number,
            Payment.person_name,
            Payment.payer_name,
            Payment.receipt_number,
            Payment.intent_id,
        )
        .join_from(Payment, Membership, Membership.person_id == Payment.person_id)
        .outerjoin(Payment.refund.and_(Refund.status == RefundStatus.SUCCEEDED))
        .where(Payment.club_id == club.id, occurred_at.is_not(None))
    )


def _select_cash_entries(club: Club) -> SelectBase:
    return (
        select(
            Due.voided_at,
            literal("cash"),
            Due.amount_cents,
            literal(club.currency),
            Due.title,
            Membership.number,
            func.trim(Person.first_name + " " + Person.last_name),
            null(),
            null(),
            null(),
        )
        .join_from(Due, Membership)
        .join(Person)
        .where(Membership.club_id == club.id, Due.void_reason == VoidReason.CASH)
    )
