from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pennant.clubs.schemas import FeePlanResponse, SectionResponse
from pennant.core.schemas import ResponseModel
from pennant.members.models import MembershipStatus, Role

SectionIds = Annotated[set[UUID], Field(max_length=100)]


class ScheduledChangeResponse(ResponseModel):
    plan: FeePlanResponse
    starts_on: date


class ChangeRequestResponse(ResponseModel):
    id: UUID
    plan: FeePlanResponse
    sections: list[SectionResponse]


class MembershipResponse(ResponseModel):
    id: UUID
    person_id: UUID
    first_name: str
    last_name: str
    status: MembershipStatus
    role: Role
    number: str | None
    valid_until: date | None
    plan: FeePlanResponse
    sections: list[SectionResponse]
    change_request: ChangeRequestResponse | None
    """A request that the board has not decided yet."""
    scheduled_change: ScheduledChangeResponse | None
    """An approved plan change that waits for the end of the billed period."""
    earliest_end_date: date
    """The last day of the membership if notice is given today."""
    ends_on: date | None
    """The last day of a membership that is under notice or has ended."""
