"""Decides from which day an imported member is billed."""

from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from pennant.admin.member_import.dates import parse_date
from pennant.admin.member_import.errors import InvalidMemberListError, RowError
from pennant.admin.member_import.rows import RowContext, get_by_name
from pennant.clubs.models import FeePlan
from pennant.members.models import Membership

# A date further back is probably the day of joining, and would bill every period since then.
MAX_PAST_DISTANCE = relativedelta(years=1)
MAX_FUTURE_DISTANCE = relativedelta(years=100)


def parse_plan_start_dates(options: list[str], context: RowContext) -> dict[FeePlan, date]:
    default_dates: dict[FeePlan, date] = {}
    plan_dates: dict[FeePlan, date] = {}
    for option in filter(str.strip, options):
        plan_name, _, date_text = option.rpartition("=")
        try:
            start_date = parse_date(date_text.strip(), context.date_order)
            if plan_name:
                plan_dates[get_by_name(context.plans, plan_name, "plan")] = start_date
            else:
                default_dates = dict.fromkeys(context.plans.values(), start_date)
        except ValueError as error:
            raise InvalidMemberListError([f"option billing_start_date: {error}"]) from None
    return default_dates | plan_dates


def start_billing(membership: Membership, start_date: date, today: date) -> None:
    """The days before `start_date` count as paid."""
    if not today - MAX_PAST_DISTANCE <= start_date <= today + MAX_FUTURE_DISTANCE:
        raise RowError(
            "billing_start_date",
            f"{start_date} is too far from today; give the first day that is not paid for yet",
        )
    membership.billing_start_date = start_date
    membership.valid_until = start_date - timedelta(days=1)


def start_family_cover(membership: Membership, manager: Membership) -> None:
    if membership.billing_start_date is None:
        membership.billing_start_date = manager.first_unbilled_date
        membership.valid_until = manager.valid_until
