from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.models import User
from pennant.clubs.models import Section
from pennant.clubs.service import list_sections, validate_section_ids
from pennant.members.models import (
    ChangeRequest,
    Membership,
    MembershipStatus,
    Person,
    Role,
    SectionMembership,
)


def select_admin_user_ids(club_id: UUID) -> Select[str]:
    """Select the users who can sign in and act for the club's board."""
    return (
        select(User.id)
        .join(Person, Person.user_id == User.id)
        .join(Membership, Membership.person_id == Person.id)
        .where(
            Membership.club_id == club_id,
            Membership.role == Role.ADMIN,
            Membership.status == MembershipStatus.ACTIVE,
            User.email.is_not(None),
        )
        .correlate(None)
    )


async def replace_sections(
    session: AsyncSession, membership: Membership, section_ids: Collection[UUID]
) -> None:
    await validate_section_ids(session, membership.club_id, section_ids)
    await session.execute(
        delete(SectionMembership).where(SectionMembership.membership_id == membership.id)
    )
    session.add_all(
        SectionMembership(membership_id=membership.id, section_id=section_id)
        for section_id in section_ids
    )


async def get_section_ids(session: AsyncSession, membership: Membership) -> set[UUID]:
    query = select(SectionMembership.section_id).where(
        SectionMembership.membership_id == membership.id
    )
    return set(await session.scalars(query))


async def get_sections(
    session: AsyncSession, club_id: UUID, section_ids: Collection[UUID]
) -> list[Section]:
    await validate_section_ids(session, club_id, section_ids)
    sections = await list_sections(session, club_id)
    return [section for section in sections if section.id in section_ids]


async def delete_change_request(session: AsyncSession, membership: Membership) -> None:
    await session.execute(delete(ChangeRequest).where(ChangeRequest.membership_id == membership.id))
