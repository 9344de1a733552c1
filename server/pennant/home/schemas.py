from pennant.bookings.schemas import BookingResponse, RebookingSuggestion
from pennant.core.schemas import ResponseModel
from pennant.dues.schemas import OutstandingDues
from pennant.events.schemas import EventSummary


class HomeResponse(ResponseModel):
    next_booking: BookingResponse | None
    outstanding_dues: OutstandingDues | None
    unread_count: int
    next_event: EventSummary | None
    rebooking_suggestion: RebookingSuggestion | None
