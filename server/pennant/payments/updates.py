from sqlalchemy.ext.asyncio import AsyncSession

from pennant.members.models import Person
from pennant.notifications.schemas import LiveTopic
from pennant.notifications.updates import publish_user_update
from pennant.payments.models import Payment, PaymentPurpose


async def publish_payment_update(session: AsyncSession, payment: Payment) -> None:
    person = await session.get_one(Person, payment.person_id)
    user_ids = [person.manager_user_id]
    # The app lists receipts of every purpose under the dues topic.
    publish_user_update(session, payment.club_id, LiveTopic.DUES, user_ids)
    if payment.purpose is PaymentPurpose.BOOKING:
        publish_user_update(session, payment.club_id, LiveTopic.BOOKINGS, user_ids)
