from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pennant.auth.schemas import Code, DateOfBirth, PersonName
from pennant.bookings.schemas import CancellationPreview
from pennant.core.schemas import EmailAddress, RequestModel, ResponseModel
from pennant.members.schemas import MembershipResponse, SectionIds

DependantRelation = Literal["child", "partner", "other"]


class PlanSelection(RequestModel):
    plan_id: UUID
    section_ids: SectionIds


class DependantRequest(RequestModel):
    first_name: PersonName
    last_name: PersonName
    date_of_birth: DateOfBirth
    relation: DependantRelation


class InvitationRequest(RequestModel):
    email: EmailAddress


class InvitationAcceptRequest(RequestModel):
    code: Code


class InvitationResponse(ResponseModel):
    email: str
    expires_at: datetime


class DependantResponse(ResponseModel):
    id: UUID
    """The person_id."""
    first_name: str
    last_name: str
    date_of_birth: date
    relation: DependantRelation
    membership: MembershipResponse
    can_be_invited: bool
    invitation: InvitationResponse | None
    """Null once the code has expired or is void."""


class EndingPreview(ResponseModel):
    """What a member gives up by removing a dependant or deleting the account."""

    bookings: list[CancellationPreview]
    registration_count: int
    """Includes waitlist entries."""
    unpaid_cents: int
    """Dues that stay payable after a removal, and that a deletion voids."""
