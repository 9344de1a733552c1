from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Numeric, cast, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.admin.members.schemas import ApprovalRequest, MemberResponse
from pennant.admin.members.search import get_member
from pennant.auth.models import User
from pennant.clubs.models import Club
from pennant.core.errors import ConflictError, InvalidInputError
from pennant.core.search import list_spellings
from pennant.events.capacity import promote_skipped_persons
from pennant.family.ending import end_membership_as_club
from pennant.family.messages import APPLICATION_APPROVED, APPLICATION_REJECTED
from pennant.family.notifications import notify_manager, publish_family_update
from pennant.family.plans import get_assignable_plan, inherit_validity, update_billing
from pennant.members.family import lock_family_of_member, lock_member_list
from pennant.members.models import Membership, MembershipStatus, Person
from pennant.members.service import replace_sections

FIRST_NUMBER = "00001"
# Every period since billing_start_date is billed at once, so a mistyped year would be costly.
MAX_BACKDATING = timedelta(days=366)


def resolve_billing_start_date(club: Club, requested_date: date | None) -> date:
    today = club.get_current_date()
    if requested_date is not None and requested_date < today - MAX_BACKDATING:
        raise InvalidInputError(
            "billing_start_too_early",
            f"billing_start_date={requested_date} is more than {MAX_BACKDATING.days} days ago",
        )
    return requested_date or today


async def require_verified_email(session: AsyncSession, user_id: str) -> None:
    user = await session.get_one(User, user_id)
    if not user.is_email_verified:
        raise ConflictError("email_not_verified", "the applicant has not confirmed their email")


async def reject_duplicate_member(session: AsyncSession, applicant: Person) -> None:
    rows = await session.execute(
        select(Person, Membership.number)
        .join_from(Person, Membership)
        .where(
            Person.club_id == applicant.club_id,
            Person.date_of_birth == applicant.date_of_birth,
            Membership.status.in_([MembershipStatus.ACTIVE, MembershipStatus.SUSPENDED]),
        )
    )
    applicant_spellings = set(list_spellings(applicant.full_name))
    for person, number in rows:
        if applicant_spellings.intersection(list_spellings(person.full_name)):
            raise ConflictError(
                "duplicate_member",
                f"the member with number={number} has the same name and date_of_birth; "
                "pass confirm_duplicate=true if the applicant is another person",
            )


async def generate_number(session: AsyncSession, club_id: UUID) -> str:
    """Continue the club's numeric series, keeping its leading zeros."""
    highest_number = await session.scalar(
        select(Membership.number)
        .where(Membership.club_id == club_id, Membership.number.regexp_match("^[0-9]+$"))
        .order_by(cast(Membership.number, Numeric).desc())
        .limit(1)
    )
    if highest_number is None:
        return FIRST_NUMBER
    return str(int(highest_number) + 1).zfill(len(highest_number))


async def assign_number(session: AsyncSession, membership: Membership, number: str | None) -> str:
    number = number or membership.number or await generate_number(session, membership.club_id)
    holder_id = await session.scalar(
        select(Membership.id).where(
            Membership.club_id == membership.club_id, Membership.number == number
        )
    )
    if holder_id not in (None, membership.id):
        raise ConflictError("number_taken", f"number={number} belongs to membership_id={holder_id}")
    membership.number = number
    return number


async def approve_application(
    session: AsyncSession, club: Club, membership_id: UUID, request: ApprovalRequest
) -> MemberResponse:
    await lock_member_list(session, club.id)
    family, member = await lock_family_of_member(session, club, membership_id)
    membership = member.membership
    member.require_status(MembershipStatus.PENDING)
    await require_verified_email(session, family.user_id)
    if not request.confirm_duplicate:
        await reject_duplicate_member(session, member.person)
    plan = await get_assignable_plan(session, family, member, request.plan_id or membership.plan_id)

    number = await assign_number(session, membership, request.number)
    start_date = resolve_billing_start_date(club, request.billing_start_date)
    membership.status = MembershipStatus.ACTIVE
    membership.plan_id = plan.id
    membership.billing_start_date = start_date
    if request.valid_until is None:
        membership.extend_validity(start_date)
        inherit_validity(family, member, plan)
    else:
        membership.valid_until = request.valid_until
    if request.section_ids is not None:
        await replace_sections(session, membership, request.section_ids)

    await notify_manager(
        session, family, member, APPLICATION_APPROVED, number=number, plan=plan.name
    )
    await promote_skipped_persons(session, club, family.person_ids)
    await update_billing(session, family)
    publish_family_update(session, family)
    return await get_member(session, club, membership_id)


async def reject_application(
    session: AsyncSession, club: Club, membership_id: UUID
) -> MemberResponse:
    family, member = await lock_family_of_member(session, club, membership_id)
    member.require_status(MembershipStatus.PENDING)
    await end_membership_as_club(session, family, member, APPLICATION_REJECTED)
    return await get_member(session, club, membership_id)
