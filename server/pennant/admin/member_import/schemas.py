from dataclasses import dataclass
from datetime import date
from typing import Literal

from fastapi import UploadFile
from pydantic import Field

from pennant.admin.member_import.dates import DateOrder
from pennant.admin.schemas import AdminRequest
from pennant.core.localization import Locale
from pennant.core.schemas import ErrorResponse, ResponseModel
from pennant.members.models import MembershipStatus, Relation


class MemberListUpload(AdminRequest):
    file: UploadFile


class ImportOptions(AdminRequest):
    dry_run: bool = False
    """Shows the members as understood and saves nothing."""
    billing_start_date: list[str] = Field(default_factory=list, max_length=100)
    """The first day that is not paid for yet: `Adult=2028-01-01` for one plan, or `2028-01-01` for
    all plans. A column of the same name takes precedence."""
    date_order: DateOrder | None = None
    """How to read a date such as 03/04/1980."""
    locale: Locale = Locale.EN
    """The language of e-mails to members who have not used the app yet."""


# Not a model, which takes several times the memory: a result has up to 50,000 of these.
@dataclass(frozen=True, slots=True)
class ImportedMember:
    """A member as stored after the import."""

    action: Literal["created", "updated"]
    number: str
    first_name: str
    last_name: str
    date_of_birth: date | None
    email: str | None
    phone: str | None
    street: str | None
    postcode: str | None
    town: str | None
    plan: str
    sections: list[str]
    manager_number: str | None
    relation: Relation
    status: MembershipStatus
    leaving_date: date | None
    billing_start_date: date | None


class ImportResult(ResponseModel):
    is_saved: bool
    """False after a dry run."""
    created_count: int
    updated_count: int
    warnings: list[str]
    members: list[ImportedMember]


class ImportErrorResponse(ErrorResponse):
    errors: list[str]
