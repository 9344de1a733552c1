from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.account.messages import APPLICANT_DELETED_ACCOUNT, MEMBER_DELETED_ACCOUNT
from pennant.account.profile import list_club_memberships
from pennant.account.schemas import ClubDeletionPreview
from pennant.auth.sessions import end_user_sessions
from pennant.clubs.models import Club
from pennant.core.localization import Amount
from pennant.dues.account_data import anonymize_dues
from pennant.dues.service import void_unpaid_dues
from pennant.events.account_data import delete_all_registrations
from pennant.family.applications import lock_account
from pennant.family.ending import end_membership_as_member, preview_ending
from pennant.family.models import Invitation
from pennant.members.family import Family, lock_family
from pennant.members.models import Membership, MembershipStatus, Person
from pennant.members.service import replace_sections, select_admin_user_ids
from pennant.notifications.emails import queue_email
from pennant.payments.account_data import anonymize_payments


async def preview_club_deletion(
    session: AsyncSession, club: Club, user_id: str
) -> ClubDeletionPreview:
    result = await session.execute(
        select(Person, Membership.status)
        .join_from(Person, Membership)
        .where(Person.club_id == club.id, Person.manager_user_id == user_id)
        .order_by(Person.user_id.is_(None), Person.date_of_birth)
    )
    members = result.all()
    ending = await preview_ending(session, [person.id for person, _ in members])
    admin_user_ids = list(await session.scalars(select_admin_user_ids(club.id)))
    return ClubDeletionPreview(
        **dict(ending),
        club_id=club.id,
        club_name=club.name,
        currency=club.currency,
        member_names=[
            person.full_name for person, status in members if status != MembershipStatus.ENDED
        ],
        is_last_admin=admin_user_ids == [user_id],
    )


async def preview_deletion(session: AsyncSession, user_id: str) -> list[ClubDeletionPreview]:
    return [
        await preview_club_deletion(session, club, user_id)
        for club, _ in await list_club_memberships(session, user_id)
    ]


async def leave_club(session: AsyncSession, family: Family) -> None:
    await end_membership_as_member(session, family, family.manager)
    await delete_all_registrations(session, family.club, family.person_ids)
    voided_dues = await void_unpaid_dues(session, family.membership_ids)
    voided_amount = Amount(sum(due.amount_cents for due in voided_dues), family.club.currency)
    numbers = sorted(filter(None, (member.membership.number for member in family.members)))
    template = MEMBER_DELETED_ACCOUNT if numbers else APPLICANT_DELETED_ACCOUNT
    text = template.render_text(
        club=family.club.name, numbers=", ".join(numbers), voided_amount=voided_amount
    )
    await queue_email(session, select_admin_user_ids(family.club.id), text)


async def anonymize_family(session: AsyncSession, family: Family) -> None:
    """Keep the Person and Membership rows, to which bookings, dues and payments refer."""
    await anonymize_dues(session, family.membership_ids)
    await anonymize_payments(session, family.user_id, family.person_ids)
    for member in family.members:
        member.person.anonymize()
        # The club's own lists, or a later import, would link the number to a name again.
        member.membership.number = None
        await replace_sections(session, member.membership, [])


async def delete_account(session: AsyncSession, user_id: str) -> None:
    user = await lock_account(session, user_id)
    families = [
        await lock_family(session, club, user_id)
        for club, _ in await list_club_memberships(session, user_id)
    ]
    for family in families:
        await leave_club(session, family)
        await anonymize_family(session, family)
    await session.execute(delete(Invitation).where(Invitation.email == user.email))
    await end_user_sessions(session, user_id)
    # Foreign keys delete the devices, queued messages, read marks and calendar feeds.
    await session.delete(user)
