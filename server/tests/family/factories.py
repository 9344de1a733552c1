from tests.bookings.factories import create_hold
from tests.events.factories import TOMORROW, create_event, create_registration


async def create_paid_booking(factory, payer, **values):
    """Book a court for 12.00 EUR and pay for it."""
    booking = await create_hold(factory, payer.member, **values)
    await payer.complete_payment(booking)
    return booking


async def create_event_registration(factory, club, participant, start=TOMORROW, **values):
    event = await create_event(factory, club, start)
    return await create_registration(factory, event, participant, **values)
