"""The club's sections and fee plans."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.admin.club.schemas import PlanCreateRequest, PlanUpdateRequest
from pennant.clubs.models import FeePlan, Section
from pennant.clubs.schemas import FeePlanResponse, SectionResponse
from pennant.clubs.service import get_plan, get_section, list_plans, list_sections, normalize_name
from pennant.core.errors import ConflictError
from pennant.members.family import lock_member_list
from pennant.members.models import Membership


async def create_section(session: AsyncSession, club_id: UUID, name: str) -> SectionResponse:
    await lock_member_list(session, club_id)
    section = Section(club_id=club_id)
    _assign_name(section, name, await list_sections(session, club_id))
    session.add(section)
    await session.flush()
    return SectionResponse.model_validate(section)


async def rename_section(
    session: AsyncSession, club_id: UUID, section_id: UUID, name: str
) -> SectionResponse:
    await lock_member_list(session, club_id)
    section = await get_section(session, club_id, section_id)
    _assign_name(section, name, await list_sections(session, club_id))
    return SectionResponse.model_validate(section)


async def delete_section(session: AsyncSession, club_id: UUID, section_id: UUID) -> None:
    await lock_member_list(session, club_id)
    section = await get_section(session, club_id, section_id)
    await _delete_unused_row(session, section, "section_in_use")


async def create_plan(
    session: AsyncSession, club_id: UUID, request: PlanCreateRequest
) -> FeePlanResponse:
    await lock_member_list(session, club_id)
    plan = FeePlan(club_id=club_id, **request.model_dump(exclude={"name"}))
    _assign_name(plan, request.name, await list_plans(session, club_id))
    session.add(plan)
    await session.flush()
    return FeePlanResponse.model_validate(plan)


async def update_plan(
    session: AsyncSession, club_id: UUID, plan_id: UUID, request: PlanUpdateRequest
) -> FeePlanResponse:
    await lock_member_list(session, club_id)
    plan = await get_plan(session, club_id, plan_id)
    if request.name:
        _assign_name(plan, request.name, await list_plans(session, club_id))
    if request.amount_cents is not None:
        plan.amount_cents = request.amount_cents
    if request.interval and request.interval != plan.interval:
        await _require_unbilled_plan(session, plan)
        plan.interval = request.interval
    if request.is_default:
        await _set_default_plan(session, plan)
    return FeePlanResponse.model_validate(plan)


async def delete_plan(session: AsyncSession, club_id: UUID, plan_id: UUID) -> None:
    await lock_member_list(session, club_id)
    plan = await get_plan(session, club_id, plan_id)
    if plan.is_default:
        raise ConflictError("plan_in_use", f"plan_id={plan_id} is the default plan")
    await _delete_unused_row(session, plan, "plan_in_use")


def _assign_name(row: Section | FeePlan, name: str, siblings: Iterable[Section | FeePlan]) -> None:
    """Names must differ by more than case, which the member import ignores."""
    for sibling in siblings:
        if sibling is not row and normalize_name(sibling.name) == normalize_name(name):
            raise ConflictError("name_taken", f"name={name} belongs to id={sibling.id}")
    row.name = name


async def _require_unbilled_plan(session: AsyncSession, plan: FeePlan) -> None:
    is_billed = exists().where(Membership.plan_id == plan.id, Membership.billed_until.is_not(None))
    if await session.scalar(select(is_billed)):
        raise ConflictError(
            "plan_in_use", f"members were billed with interval={plan.interval}; create a new plan"
        )


async def _set_default_plan(session: AsyncSession, plan: FeePlan) -> None:
    if plan.family:
        raise ConflictError("family_plan_as_default", "a family plan cannot be the default plan")
    await session.execute(
        update(FeePlan).where(FeePlan.club_id == plan.club_id).values(is_default=False)
    )
    plan.is_default = True


async def _delete_unused_row(session: AsyncSession, row: Section | FeePlan, code: str) -> None:
    detail = f"name={row.name} is still assigned to members or other records"
    await session.delete(row)
    try:
        await session.flush()
    except IntegrityError as error:
        raise ConflictError(code, detail) from error
