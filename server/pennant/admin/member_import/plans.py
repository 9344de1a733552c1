"""Applies a row's plan without billing a day twice or leaving a dependant unbilled."""

from collections.abc import Iterable
from uuid import UUID

from pennant.admin.member_import.errors import RowError
from pennant.clubs.models import FeePlan
from pennant.dues.coverage import APPROVED_STATUSES
from pennant.members.family import Member
from pennant.members.models import Membership


def assign_plan(membership: Membership, plan: FeePlan, plans: dict[UUID, FeePlan]) -> None:
    if plan.id in (membership.plan_id, membership.next_plan_id):
        return
    if membership.billed_until is None:
        membership.plan_id = plan.id
        membership.next_plan_id = None
    elif plan.family or plans[membership.plan_id].family or membership.next_plan_id:
        raise RowError(
            "plan",
            f"the member is billed for '{plans[membership.plan_id].name}'; "
            "make this change in the member's own route, which adjusts the whole family",
        )
    else:
        membership.next_plan_id = plan.id


def validate_family_cover(
    manager: Member, dependants: Iterable[Member], plans: dict[UUID, FeePlan]
) -> None:
    """A dependant on a family plan is never billed, so their manager must pay for that plan."""
    for membership in (dependant.membership for dependant in dependants):
        plan = plans[membership.plan_id]
        is_covered = plan.family and membership.status in APPROVED_STATUSES
        if is_covered and plan.id != manager.membership.plan_id:
            raise RowError(
                "plan",
                f"dependant {membership.number} has the family plan '{plan.name}', "
                f"but their manager {manager.membership.number} does not",
            )
