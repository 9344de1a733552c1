from datetime import date, timedelta
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from pennant.core.clock import get_current_time
from pennant.core.localization import Locale
from pennant.core.schemas import (
    SINGLE_LINE_PATTERN,
    CalendarDate,
    EmailAddress,
    RequestModel,
    ResponseModel,
)

MAX_UTC_OFFSET = timedelta(hours=14)


def reject_future_date(value: date) -> date:
    # The user's calendar can be a day ahead of UTC.
    if value > (get_current_time() + MAX_UTC_OFFSET).date():
        raise ValueError("must not be in the future")
    return value


PersonName = Annotated[
    str, StringConstraints(min_length=1, max_length=60, pattern=SINGLE_LINE_PATTERN)
]
DateOfBirth = Annotated[CalendarDate, AfterValidator(reject_future_date)]
PhoneNumber = Annotated[str, StringConstraints(pattern=r"^[0-9 +]{6,20}$")]
Postcode = Annotated[
    str, StringConstraints(min_length=4, max_length=10, pattern=SINGLE_LINE_PATTERN)
]
AddressLine = Annotated[
    str, StringConstraints(min_length=1, max_length=120, pattern=SINGLE_LINE_PATTERN)
]
NewPassword = Annotated[
    str, StringConstraints(strip_whitespace=False, min_length=8, max_length=128)
]
EnteredPassword = Annotated[str, StringConstraints(strip_whitespace=False, max_length=128)]
Code = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]
Token = Annotated[str, StringConstraints(max_length=2000)]


class NewUserFields(RequestModel):
    first_name: PersonName
    last_name: PersonName
    date_of_birth: DateOfBirth
    locale: Locale = Locale.EN


class RegisterRequest(NewUserFields):
    email: EmailAddress
    password: NewPassword


class CodeRegisterRequest(NewUserFields):
    registration_token: Token


class LoginRequest(RequestModel):
    email: EmailAddress
    password: EnteredPassword


class CodeRequest(RequestModel):
    email: EmailAddress
    locale: Locale = Locale.EN
    """The language of the e-mail."""


class CodeVerifyRequest(RequestModel):
    email: EmailAddress
    code: Code


class RefreshTokenRequest(RequestModel):
    refresh_token: Token


class EmailConfirmRequest(RequestModel):
    code: Code


class PasswordChangeRequest(RequestModel):
    new_password: NewPassword
    current_password: EnteredPassword | None = None
    """Not needed within 15 minutes of a code sign-in, or if the account has no password."""


class SessionResponse(ResponseModel):
    access_token: str
    refresh_token: str
    user_id: str


class RegistrationRequiredResponse(ResponseModel):
    registration_token: str
    """Proves the address to POST /auth/code/register."""


class UserResponse(ResponseModel):
    id: str
    email: str
    is_email_verified: bool
    has_password: bool
    first_name: str
    last_name: str
    date_of_birth: date
    phone: str | None
    street: str | None
    postcode: str | None
    town: str | None
    locale: Locale
