from dataclasses import dataclass
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from pennant.clubs.models import BillingInterval

MONTH_COUNTS = {
    BillingInterval.MONTHLY: 1,
    BillingInterval.QUARTERLY: 3,
    BillingInterval.YEARLY: 12,
}
ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Period:
    """A billing period, including both days."""

    start: date
    end: date


def get_next_period(
    billing_start_date: date, billed_until: date | None, interval: BillingInterval
) -> Period:
    start = max(billing_start_date, billed_until + ONE_DAY) if billed_until else billing_start_date
    # After 31 January and 28 February comes 31 March: a start that a short month moved returns to
    # the day of billing_start_date. Any other start, as after family cover, keeps its own day.
    is_aligned = start == start + relativedelta(day=billing_start_date.day)
    day = billing_start_date.day if is_aligned else start.day
    return Period(start, start + relativedelta(months=MONTH_COUNTS[interval], day=day) - ONE_DAY)
