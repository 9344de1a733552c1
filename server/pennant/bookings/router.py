from uuid import UUID

from fastapi import APIRouter

from pennant.auth.dependencies import CurrentUser
from pennant.bookings import (
    alerts,
    availability,
    cancellation,
    listing,
    payment,
    rebooking,
    reminders,
    service,
)
from pennant.bookings.schemas import (
    AvailabilityResponse,
    BookablePersonList,
    BookingPeriod,
    BookingRequest,
    BookingResponse,
    RebookingSuggestion,
    ReminderResponse,
    SlotAlertRequest,
    SlotAlertResponse,
    SlotRequest,
)
from pennant.core.context import Context, DatabaseSession
from pennant.core.pagination import Page, Pagination
from pennant.core.schemas import CalendarDate, ItemList
from pennant.members.scope import ActiveMember, AnyMember
from pennant.payments.schemas import PaymentSheetResponse

router = APIRouter(prefix="/clubs/{club_id}", tags=["Bookings"])
reminders_router = APIRouter(tags=["Bookings"])


@router.get("/availability")
async def get_availability(
    session: DatabaseSession, scope: ActiveMember, date: CalendarDate | None = None
) -> AvailabilityResponse:
    """The slots of every resource on one day, by default today in club time."""
    return await availability.get_availability(session, scope, date)


@router.get("/bookable-persons")
async def list_bookable_persons(
    session: DatabaseSession, scope: ActiveMember
) -> BookablePersonList:
    """The member, then the dependants for whom they can book."""
    return await listing.list_bookable_persons(session, scope)


@router.post("/bookings", status_code=201)
async def create_booking(
    session: DatabaseSession, scope: ActiveMember, request: BookingRequest
) -> BookingResponse:
    """Confirms a booking without a price, or holds the slot for 10 minutes for the payment."""
    return await service.create_booking(session, scope, request)


@router.get("/bookings")
async def list_bookings(
    session: DatabaseSession,
    scope: AnyMember,
    page: Pagination,
    period: BookingPeriod = BookingPeriod.UPCOMING,
) -> Page[BookingResponse]:
    """Upcoming is one page, earliest first. Past includes cancelled bookings, latest first."""
    return await listing.list_bookings(session, scope, period, page)


@router.get("/bookings/calendar")
async def list_calendar_bookings(
    session: DatabaseSession, scope: AnyMember, start_date: CalendarDate, end_date: CalendarDate
) -> ItemList[BookingResponse]:
    """The family's confirmed bookings between two inclusive dates in club time."""
    items = await listing.list_bookings_in_date_range(session, scope, start_date, end_date)
    return ItemList(items=items)


@router.get("/bookings/{booking_id}")
async def get_booking(
    session: DatabaseSession, scope: AnyMember, booking_id: UUID
) -> BookingResponse:
    return await listing.get_booking(session, scope, booking_id)


@router.patch("/bookings/{booking_id}")
async def reschedule_booking(
    session: DatabaseSession, scope: ActiveMember, booking_id: UUID, request: SlotRequest
) -> BookingResponse:
    """Moves a confirmed booking to a free slot of the same price, until the cutoff."""
    return await service.reschedule_booking(session, scope, booking_id, request)


@router.post("/bookings/{booking_id}/cancel")
async def cancel_booking(
    session: DatabaseSession, scope: AnyMember, booking_id: UUID
) -> BookingResponse:
    """Cancels and refunds a booking until the cutoff, or releases a hold at any time."""
    return await cancellation.cancel_booking(session, scope, booking_id)


@router.post("/bookings/{booking_id}/payment")
async def pay_booking(
    context: Context, session: DatabaseSession, scope: ActiveMember, booking_id: UUID
) -> PaymentSheetResponse:
    provider = context.integrations.payment_provider
    return await payment.pay_booking(session, provider, scope, booking_id)


@router.get("/bookings/{booking_id}/rebooking-suggestion")
async def get_rebooking_suggestion(
    session: DatabaseSession, scope: AnyMember, booking_id: UUID
) -> RebookingSuggestion | None:
    """The next free slot with the same resource, weekday and time, or null."""
    return await rebooking.get_rebooking_suggestion(session, scope, booking_id)


@router.get("/slot-alerts")
async def list_slot_alerts(
    session: DatabaseSession, scope: AnyMember
) -> ItemList[SlotAlertResponse]:
    return ItemList(items=await alerts.list_alerts(session, scope))


@router.post("/slot-alerts", status_code=201)
async def create_slot_alert(
    session: DatabaseSession, scope: ActiveMember, request: SlotAlertRequest
) -> SlotAlertResponse:
    return await alerts.create_alert(session, scope, request)


@router.delete("/slot-alerts/{alert_id}", status_code=204)
async def delete_slot_alert(session: DatabaseSession, scope: AnyMember, alert_id: UUID) -> None:
    await alerts.delete_alert(session, scope, alert_id)


@reminders_router.get("/me/reminders")
async def list_reminders(session: DatabaseSession, user: CurrentUser) -> ItemList[ReminderResponse]:
    """The future booking reminders in every club, for the phone to schedule."""
    return ItemList(items=await reminders.list_reminders(session, user))
