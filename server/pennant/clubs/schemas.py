from uuid import UUID

from pennant.clubs.models import BillingInterval
from pennant.core.schemas import ResponseModel


class SectionResponse(ResponseModel):
    id: UUID
    name: str


class FeePlanResponse(ResponseModel):
    id: UUID
    name: str
    amount_cents: int
    interval: BillingInterval
    family: bool
    is_default: bool


class ClubSummary(ResponseModel):
    id: UUID
    name: str
    city: str
    logo_url: str | None
    active: bool


class ClubSettingsResponse(ClubSummary):
    currency: str
    time_zone: str
    booking_window_days: int
    cancel_cutoff_hours: int
    max_active_bookings: int
    contact_email: str
    postal_address: str | None
    accepts_payments: bool


class ClubResponse(ClubSettingsResponse):
    sections: list[SectionResponse]
    plans: list[FeePlanResponse]
