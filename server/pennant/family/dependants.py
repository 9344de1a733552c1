from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.service import require_verified_user
from pennant.clubs.models import Club
from pennant.core.errors import ConflictError
from pennant.family.applications import create_member, submit_application
from pennant.family.models import Invitation
from pennant.family.notifications import publish_family_update
from pennant.family.plans import get_new_dependant_plan
from pennant.family.schemas import DependantRequest, DependantResponse, InvitationResponse
from pennant.members.family import Family, Member, PersonNotFoundError, lock_family
from pennant.members.models import Membership, MembershipStatus, Person, Relation
from pennant.members.responses import MEMBERSHIP_DETAILS_QUERY, build_membership_response
from pennant.members.scope import IS_FAMILY_PERSON, MemberScope, require_active_status
from pennant.members.service import get_section_ids

MAX_PENDING_DEPENDANTS = 5

DEPENDANTS_QUERY = (
    MEMBERSHIP_DETAILS_QUERY.add_columns(Invitation)
    .outerjoin(Invitation, Invitation.person_id == Person.id)
    .where(IS_FAMILY_PERSON, Person.user_id.is_(None), Membership.status != MembershipStatus.ENDED)
    .order_by(Person.date_of_birth, Person.first_name, Person.id)
)


def build_invitation_response(
    club: Club, invitation: Invitation | None
) -> InvitationResponse | None:
    if invitation is None or not invitation.is_valid:
        return None
    return InvitationResponse(
        email=invitation.email, expires_at=club.to_local_time(invitation.expires_at)
    )


def build_dependant_response(
    club: Club, membership: Membership, invitation: Invitation | None
) -> DependantResponse:
    person = membership.person
    return DependantResponse(
        id=person.id,
        first_name=person.first_name,
        last_name=person.last_name,
        date_of_birth=person.date_of_birth,
        relation=person.relation.value,
        membership=build_membership_response(club, membership),
        can_be_invited=person.is_adult_on(club.get_current_date()),
        invitation=build_invitation_response(club, invitation),
    )


async def list_dependants(session: AsyncSession, scope: MemberScope) -> list[DependantResponse]:
    rows = await session.execute(DEPENDANTS_QUERY, scope.family_parameters)
    return [
        build_dependant_response(scope.club, membership, invitation)
        for membership, invitation in rows.unique()
    ]


async def get_dependant(
    session: AsyncSession, scope: MemberScope, person_id: UUID
) -> DependantResponse:
    for dependant in await list_dependants(session, scope):
        if dependant.id == person_id:
            return dependant
    raise PersonNotFoundError(person_id)


def find_same_person(members: list[Member], request: DependantRequest) -> Member | None:
    full_name = f"{request.first_name} {request.last_name}".casefold()
    for member in members:
        person = member.person
        if (person.full_name.casefold(), person.date_of_birth) == (
            full_name,
            request.date_of_birth,
        ):
            return member
    return None


def set_personal_data(person: Person, request: DependantRequest) -> None:
    person.first_name = request.first_name
    person.last_name = request.last_name
    person.date_of_birth = request.date_of_birth
    person.relation = Relation(request.relation)


async def validate_new_dependant(
    session: AsyncSession, family: Family, request: DependantRequest
) -> None:
    await require_verified_user(session, family.user_id)
    if find_same_person([family.manager, *family.current_dependants], request):
        raise ConflictError(
            "dependant_exists", "a family member already has this name and date_of_birth"
        )
    statuses = [dependant.membership.status for dependant in family.dependants]
    if statuses.count(MembershipStatus.PENDING) >= MAX_PENDING_DEPENDANTS:
        raise ConflictError(
            "pending_dependant_limit_reached",
            f"a manager has at most {MAX_PENDING_DEPENDANTS} pending dependants",
        )


async def add_dependant(
    session: AsyncSession, scope: MemberScope, request: DependantRequest
) -> DependantResponse:
    family = await lock_family(session, scope.club, scope.user_id)
    # The lock refreshes scope.membership, which the board may have ended meanwhile.
    require_active_status(scope)
    await validate_new_dependant(session, family, request)
    plan = await get_new_dependant_plan(session, family)

    # A former dependant who returns keeps their Person, number and history.
    if dependant := find_same_person(family.dependants, request):
        set_personal_data(dependant.person, request)
    else:
        person = Person(club_id=scope.club.id, manager_user_id=scope.user_id)
        set_personal_data(person, request)
        dependant = await create_member(session, person, plan)
    section_ids = await get_section_ids(session, scope.membership)
    await submit_application(session, family, dependant, plan, section_ids)
    return await get_dependant(session, scope, dependant.person.id)


async def update_dependant(
    session: AsyncSession, scope: MemberScope, person_id: UUID, request: DependantRequest
) -> DependantResponse:
    family = await lock_family(session, scope.club, scope.user_id)
    set_personal_data(family.get_current_dependant(person_id).person, request)
    publish_family_update(session, family)
    return await get_dependant(session, scope, person_id)
