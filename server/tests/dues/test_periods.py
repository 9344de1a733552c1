from datetime import date

from pennant.clubs.models import BillingInterval
from pennant.dues.periods import generate_periods
from pennant.members.models import Membership


def list_periods(interval, last_start, **membership_values):
    periods = generate_periods(Membership(**membership_values), interval, last_start)
    return [f"{period.start} {period.end}" for period in periods]


def test_monthly_periods_from_31_january_return_to_the_31st():
    periods = list_periods(
        BillingInterval.MONTHLY, date(2027, 4, 30), billing_start_date=date(2027, 1, 31)
    )

    assert periods == [
        "2027-01-31 2027-02-27",
        "2027-02-28 2027-03-30",
        "2027-03-31 2027-04-29",
        "2027-04-30 2027-05-30",
    ]


def test_period_after_short_month_returns_to_billing_day():
    periods = list_periods(
        BillingInterval.QUARTERLY,
        date(2027, 2, 28),
        billing_start_date=date(2027, 1, 31),
        billed_until=date(2027, 2, 27),
    )

    assert periods == ["2027-02-28 2027-05-30"]


def test_yearly_periods_from_29_february_return_to_leap_day():
    periods = list_periods(
        BillingInterval.YEARLY, date(2028, 2, 29), billing_start_date=date(2024, 2, 29)
    )

    assert periods[-2:] == ["2027-02-28 2028-02-28", "2028-02-29 2029-02-27"]


def test_period_after_family_cover_has_full_length():
    periods = list_periods(
        BillingInterval.MONTHLY,
        date(2027, 7, 1),
        billing_start_date=date(2027, 5, 14),
        billed_until=date(2027, 6, 30),
    )

    assert periods == ["2027-07-01 2027-07-31"]


def test_periods_of_returning_member_start_at_new_billing_start_date():
    periods = list_periods(
        BillingInterval.YEARLY,
        date(2027, 5, 14),
        billing_start_date=date(2027, 5, 14),
        billed_until=date(2025, 12, 31),
    )

    assert periods == ["2027-05-14 2028-05-13"]


def test_membership_without_billing_start_date_has_no_periods():
    assert list_periods(BillingInterval.YEARLY, date(2027, 5, 14)) == []
