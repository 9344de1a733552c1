from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from pennant.clubs.models import BillingInterval
from pennant.members.models import Membership

MONTH_COUNTS = {
    BillingInterval.MONTHLY: 1,
    BillingInterval.QUARTERLY: 3,
    BillingInterval.YEARLY: 12,
}


@dataclass(frozen=True)
class Period:
    """A billing period, including both days."""

    start: date
    end: date

    @property
    def day_count(self) -> int:
        return (self.end - self.start).days + 1


def generate_periods(
    membership: Membership, interval: BillingInterval, last_start: date
) -> Iterator[Period]:
    """Yield the membership's unbilled periods that start on or before `last_start`."""
    start = membership.first_unbilled_date
    if start is None or membership.billing_start_date is None:
        return
    # After 31 January and 28 February comes 31 March: a start that a short month moved returns to
    # the day of billing_start_date. Any other start, as after family cover, keeps its own day.
    billing_day = membership.billing_start_date.day
    day = billing_day if start == start + relativedelta(day=billing_day) else start.day
    while start <= last_start:
        next_start = start + relativedelta(months=MONTH_COUNTS[interval], day=day)
        yield Period(start, next_start - timedelta(days=1))
        start = next_start
