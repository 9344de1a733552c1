"""Receipt numbers and receipt text."""

import asyncio
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.models import User
from pennant.clubs.models import Club
from pennant.core.localization import Amount, Locale, format_value
from pennant.integrations.payment_provider import RefundStatus
from pennant.members.scope import MemberScope
from pennant.payments.models import ReceiptCounter
from pennant.payments.receipt_pdf import ReceiptContent, render_receipt
from pennant.payments.schemas import PaymentResponse


@dataclass(frozen=True)
class ReceiptLabels:
    title: str
    paid_on: str
    item: str
    period: str
    service_start: str
    person: str
    payer: str
    deleted_account: str
    reversed: str
    refunds: dict[RefundStatus, str]
    footer: str


LABELS = {
    Locale.EN: ReceiptLabels(
        title="Receipt no. {}",
        paid_on="Paid on {}",
        item="Item",
        period="Period",
        service_start="Date and time",
        person="For",
        payer="Paid by",
        deleted_account="Former member",
        reversed="The bank reversed this payment. This receipt is no longer valid.",
        refunds={
            RefundStatus.PENDING: "This payment is being refunded in full.",
            RefundStatus.SUCCEEDED: "This payment was refunded in full.",
            RefundStatus.FAILED: "The refund of this payment failed. Please contact the club.",
        },
        footer="Paid online. This receipt is valid without a signature.",
    ),
    Locale.DE: ReceiptLabels(
        title="Beleg Nr. {}",
        paid_on="Bezahlt am {}",
        item="Leistung",
        period="Zeitraum",
        service_start="Termin",
        person="Für",
        payer="Bezahlt von",
        deleted_account="Ehemaliges Mitglied",
        reversed="Die Bank hat diese Zahlung zurückgebucht. Der Beleg ist nicht mehr gültig.",
        refunds={
            RefundStatus.PENDING: "Diese Zahlung wird vollständig erstattet.",
            RefundStatus.SUCCEEDED: "Diese Zahlung wurde vollständig erstattet.",
            RefundStatus.FAILED: "Die Erstattung ist fehlgeschlagen. Bitte melde dich beim Verein.",
        },
        footer="Online bezahlt. Dieser Beleg ist ohne Unterschrift gültig.",
    ),
}


async def allocate_receipt_number(session: AsyncSession, club_id: UUID) -> int:
    """Return the club's next number. Its counter stays locked until the transaction ends."""
    numbers = await session.scalars(
        insert(ReceiptCounter)
        .values(club_id=club_id, last_number=1)
        .on_conflict_do_update(
            index_elements=[ReceiptCounter.club_id],
            set_={"last_number": ReceiptCounter.last_number + 1},
        )
        .returning(ReceiptCounter.last_number)
    )
    return numbers.one()


async def create_receipt_pdf(
    session: AsyncSession, scope: MemberScope, payment: PaymentResponse
) -> bytes:
    locale = (await session.scalars(select(User.locale).where(User.id == scope.user_id))).one()
    # Returns the connection to the pool for the duration of the rendering.
    await session.commit()
    return await asyncio.to_thread(render_receipt, _build_content(scope.club, payment, locale))


def _build_content(club: Club, payment: PaymentResponse, locale: Locale) -> ReceiptContent:
    labels = LABELS[locale]
    warnings = [labels.reversed] if payment.is_reversed else []
    if payment.refund_status:
        warnings.append(labels.refunds[payment.refund_status])
    address_lines = (club.postal_address or club.city).splitlines()
    return ReceiptContent(
        language=locale.value,
        club_name=club.name,
        club_contact=" · ".join([*address_lines, club.contact_email]),
        title=labels.title.format(payment.receipt_number),
        status=labels.paid_on.format(format_value(payment.paid_at.date(), locale)),
        amount=format_value(Amount(payment.amount_cents, payment.currency), locale),
        warnings=warnings,
        rows=_build_rows(payment, locale),
        footer=labels.footer,
    )


def _build_rows(payment: PaymentResponse, locale: Locale) -> list[tuple[str, str]]:
    labels = LABELS[locale]
    rows = [(labels.item, payment.description)]
    if payment.period_start and payment.period_end:
        first_day = format_value(payment.period_start, locale)
        rows.append((labels.period, f"{first_day} – {format_value(payment.period_end, locale)}"))
    if start := payment.service_start:
        day = format_value(start.date(), locale)
        rows.append((labels.service_start, f"{day}, {format_value(start.time(), locale)}"))
    rows.append((labels.person, payment.person_name or labels.deleted_account))
    rows.append((labels.payer, payment.payer_name or labels.deleted_account))
    return rows
