"""Moves a Person, with their membership and history, to another account."""

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.models import User
from pennant.clubs.models import Club, FeePlan
from pennant.core.errors import ConflictError
from pennant.dues.models import Due
from pennant.family.ending import end_membership_as_member
from pennant.family.notifications import publish_family_update
from pennant.family.plans import end_family_cover, update_billing
from pennant.members.family import Family, Member, lock_family_if_exists
from pennant.members.service import delete_change_request
from pennant.payments.models import Payment


async def detach_dependant(session: AsyncSession, family: Family, dependant: Member) -> None:
    """Make the membership independent of the manager's plan. Covered days are not billed again."""
    membership = dependant.membership
    await update_billing(session, family)
    await end_family_cover(session, dependant)
    if (await session.get_one(FeePlan, membership.plan_id)).family:
        # The manager's later payment for these days would no longer reach this membership.
        membership.extend_validity(membership.last_billed_date)
        # An account holder on a family plan covers dependants, so the change cannot wait.
        membership.plan_id = membership.upcoming_plan_id
        membership.next_plan_id = None
    # Approving a request for family cover would now bill the family plan in full.
    await delete_change_request(session, membership)


async def move_dues_and_payments(session: AsyncSession, source: Member, target: Member) -> None:
    await session.execute(
        update(Due)
        .where(Due.membership_id == source.membership.id)
        .values(membership_id=target.membership.id)
    )
    await session.execute(
        update(Payment)
        .where(Payment.person_id == source.person.id)
        .values(person_id=target.person.id)
    )


async def transfer_member(session: AsyncSession, club: Club, member: Member, user: User) -> None:
    """Make `member` the user's own, in place of an application that was never approved."""
    if family := await lock_family_if_exists(session, club, user.id):
        applicant = family.manager
        if applicant.membership.number is not None:
            raise ConflictError(
                "membership_exists", f"the user already has a membership in club_id={club.id}"
            )
        await end_membership_as_member(session, family, applicant)
        await move_dues_and_payments(session, applicant, member)
        applicant.person.anonymize()
        publish_family_update(session, family)
        # The unique (user_id, club_id) pair must be free before `member` takes it.
        await session.flush()
    member.person.assign_user(user)
