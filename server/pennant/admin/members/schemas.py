from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from pennant.admin.schemas import AdminRequest
from pennant.core.schemas import (
    SINGLE_LINE_PATTERN,
    CalendarDate,
    EmailAddress,
    ResponseModel,
)
from pennant.members.models import Relation, Role
from pennant.members.schemas import MembershipResponse, SectionIds

MembershipNumber = Annotated[
    str, StringConstraints(min_length=1, max_length=32, pattern=SINGLE_LINE_PATTERN)
]


class ApprovalRequest(AdminRequest):
    plan_id: UUID | None = None
    """Defaults to the plan of the application."""
    section_ids: SectionIds | None = None
    """Defaults to the sections of the application."""
    number: MembershipNumber | None = None
    """Defaults to a returning member's number, or else to the highest number plus one."""
    billing_start_date: CalendarDate | None = None
    """Defaults to today. It can be at most a year ago; every period since then is billed."""
    valid_until: CalendarDate | None = None
    """Defaults to billing_start_date, or to the manager's date under family cover."""
    confirm_duplicate: bool | None = None
    """True approves the person although a member has the same name and date of birth."""


class MemberUpdateRequest(AdminRequest):
    """An omitted field keeps its value."""

    plan_id: UUID | None = None
    """Takes effect at the end of the last billed period."""
    section_ids: SectionIds | None = None
    role: Role | None = None


class MemberEmailRequest(AdminRequest):
    email: EmailAddress


class AccountHolderResponse(ResponseModel):
    first_name: str
    last_name: str
    email: str | None
    is_email_verified: bool
    phone: str | None
    street: str | None
    postcode: str | None
    town: str | None


class MemberResponse(MembershipResponse):
    """`id` is the membership_id."""

    date_of_birth: date
    relation: Relation
    joined_at: datetime
    billing_start_date: date | None
    billed_until: date | None
    account_holder: AccountHolderResponse
    """The member, or a dependant's manager."""
