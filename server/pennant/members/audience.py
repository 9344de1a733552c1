"""What the visibility rules of news, events and documents have in common."""

from collections.abc import Collection
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import Exists, exists
from sqlalchemy.orm import InstrumentedAttribute, aliased

from pennant.core.errors import ForbiddenError
from pennant.members.models import Membership, MembershipStatus, Person, SectionMembership
from pennant.members.scope import AnyMember, MemberScope


def build_family_section_condition(
    section_id: InstrumentedAttribute[UUID | None], statuses: Collection[MembershipStatus]
) -> Exists:
    """Match if the enclosing query's Person, or a dependant of theirs, is in `section_id`.

    Only memberships with one of `statuses` count.
    """
    relative = aliased(Person)
    relative_membership = aliased(Membership)
    return exists().where(
        relative.manager_user_id == Person.user_id,
        relative.club_id == Person.club_id,
        relative_membership.person_id == relative.id,
        relative_membership.status.in_(statuses),
        SectionMembership.membership_id == relative_membership.id,
        SectionMembership.section_id == section_id,
    )


async def get_current_member_scope(scope: AnyMember) -> MemberScope:
    if scope.membership.status == MembershipStatus.ENDED:
        raise ForbiddenError("membership_not_active", "membership status=ended has no access")
    return scope


# A pending, active or suspended member.
CurrentMember = Annotated[MemberScope, Depends(get_current_member_scope)]
