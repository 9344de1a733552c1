from uuid import UUID

from pydantic import field_validator

from pennant.auth.schemas import AddressLine, DateOfBirth, PersonName, PhoneNumber, Postcode
from pennant.clubs.schemas import ClubSummary
from pennant.core.localization import Locale
from pennant.core.schemas import RequestModel
from pennant.family.schemas import EndingPreview
from pennant.members.models import MembershipStatus


class ProfileUpdateRequest(RequestModel):
    """An omitted field keeps its value. Null clears phone, street, postcode or town."""

    first_name: PersonName | None = None
    last_name: PersonName | None = None
    date_of_birth: DateOfBirth | None = None
    locale: Locale | None = None
    phone: PhoneNumber | None = None
    street: AddressLine | None = None
    postcode: Postcode | None = None
    town: AddressLine | None = None

    @field_validator("first_name", "last_name", "date_of_birth", "locale")
    @classmethod
    def reject_null(cls, value: object) -> object:
        if value is None:
            raise ValueError("must not be null")
        return value


class OwnClubResponse(ClubSummary):
    membership_status: MembershipStatus


class ClubDeletionPreview(EndingPreview):
    club_id: UUID
    club_name: str
    currency: str
    member_names: list[str]
    """The persons whose membership ends."""
    is_last_admin: bool
