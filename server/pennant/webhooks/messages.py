"""Messages about an outcome that arrived after the sheet closed."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from pennant.clubs.models import Club
from pennant.core.clock import get_current_time
from pennant.core.localization import Amount, MessageTemplate, MessageText
from pennant.members.models import Person
from pennant.notifications.emails import queue_email
from pennant.notifications.pushes import Push, queue_push
from pennant.notifications.schemas import PushKind
from pennant.payments.models import Payment, PaymentPurpose

PUSH_LIFETIME = timedelta(days=7)

VOIDED_DUE_REFUNDED = MessageTemplate(
    en=MessageText(
        "Your payment is being refunded",
        "Your payment of {amount} for “{item}” arrived when the fee was no longer due. "
        "{club} is refunding it in full. This can take up to 10 business days.",
    ),
    de=MessageText(
        "Deine Zahlung wird erstattet",
        "Deine Zahlung über {amount} für „{item}“ kam an, als der Beitrag nicht mehr offen war. "
        "{club} erstattet dir den vollen Betrag. Das kann bis zu 10 Werktage dauern.",
    ),
)
UNCONFIRMED_BOOKING_REFUNDED = MessageTemplate(
    en=MessageText(
        "Not booked: your payment is being refunded",
        "{item} was no longer reserved for you when your payment of {amount} arrived. "
        "{club} is refunding it in full. This can take up to 10 business days.",
    ),
    de=MessageText(
        "Nicht gebucht: Deine Zahlung wird erstattet",
        "{item} war nicht mehr für dich reserviert, als deine Zahlung über {amount} ankam. "
        "{club} erstattet dir den vollen Betrag. Das kann bis zu 10 Werktage dauern.",
    ),
)
DEBIT_FAILED = MessageTemplate(
    en=MessageText(
        "Your payment did not go through",
        "The bank did not complete the payment of {amount} to {club} for “{item}”. "
        "Please try again in the app.",
    ),
    de=MessageText(
        "Deine Zahlung ist fehlgeschlagen",
        "Die Bank hat die Zahlung über {amount} für „{item}“ ({club}) nicht ausgeführt. "
        "Bitte versuch es in der App noch einmal.",
    ),
)
PAYMENT_REVERSED = MessageTemplate(
    en=MessageText(
        "Your payment was reversed",
        "The bank took back the payment of {amount} to {club} for “{item}”, so the amount is "
        "open again. You can pay it in the app, or write to {contact_email}.",
    ),
    de=MessageText(
        "Deine Zahlung wurde zurückgebucht",
        "Die Bank hat die Zahlung über {amount} für „{item}“ ({club}) zurückgebucht. Der "
        "Betrag ist wieder offen. Du kannst ihn in der App bezahlen oder an {contact_email} "
        "schreiben.",
    ),
)


async def notify_payer(session: AsyncSession, payment: Payment, template: MessageTemplate) -> None:
    await _notify_user(session, payment.payer_user_id, payment, template)


async def notify_debtor(session: AsyncSession, payment: Payment, template: MessageTemplate) -> None:
    """Tell the user who can pay now, who is not the payer once a dependant has their own login."""
    person = await session.get_one(Person, payment.person_id)
    await _notify_user(session, person.manager_user_id, payment, template)


async def _notify_user(
    session: AsyncSession, user_id: str | None, payment: Payment, template: MessageTemplate
) -> None:
    if user_id is None:
        return
    club = await session.get_one(Club, payment.club_id)
    text = template.render_text(
        amount=Amount(payment.amount_cents, payment.currency),
        item=payment.description,
        club=club.name,
        contact_email=club.contact_email,
    )
    await queue_email(session, [user_id], text)
    # No push kind or preference covers dues.
    if payment.purpose is PaymentPurpose.BOOKING:
        expires_at = get_current_time() + PUSH_LIFETIME
        push = Push(club, PushKind.BOOKING, payment.reference_id, text, expires_at)
        await queue_push(session, [user_id], push)
