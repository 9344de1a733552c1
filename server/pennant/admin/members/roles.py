"""The callers hold lock_member_list, so two admins cannot remove each other at the same time."""

from sqlalchemy.ext.asyncio import AsyncSession

from pennant.core.errors import ConflictError
from pennant.members.family import Member
from pennant.members.models import Role
from pennant.members.service import select_admin_user_ids


async def protect_last_admin(session: AsyncSession, member: Member) -> None:
    admin_user_ids = await session.scalars(select_admin_user_ids(member.membership.club_id))
    if list(admin_user_ids) == [member.person.user_id]:
        raise ConflictError(
            "last_admin", f"membership_id={member.membership.id} is the club's only active admin"
        )


async def set_role(session: AsyncSession, member: Member, role: Role) -> None:
    if role == Role.MEMBER:
        await protect_last_admin(session, member)
    elif member.is_dependant:
        raise ConflictError("dependant_has_no_login", f"a dependant cannot have role={role}")
    member.membership.role = role
