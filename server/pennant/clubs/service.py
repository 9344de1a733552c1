import unicodedata
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.clubs.models import Club, FeePlan, Section
from pennant.clubs.schemas import ClubResponse, ClubSettingsResponse, ClubSummary
from pennant.core.errors import NotFoundError
from pennant.core.search import build_search_condition

MAX_SEARCH_RESULTS = 30

SECTIONS_QUERY = (
    select(Section).where(Section.club_id == bindparam("club_id")).order_by(Section.name)
)
PLANS_QUERY = select(FeePlan).where(FeePlan.club_id == bindparam("club_id")).order_by(FeePlan.name)


async def search_clubs(session: AsyncSession, query: str) -> list[ClubSummary]:
    clubs = await session.scalars(
        select(Club)
        .where(Club.active, build_search_condition(Club.search_text, query))
        .order_by(Club.search_text, Club.id)
        .limit(MAX_SEARCH_RESULTS)
    )
    return [ClubSummary.model_validate(club) for club in clubs]


async def get_club(session: AsyncSession, club_id: UUID) -> Club:
    club = await session.get(Club, club_id)
    if club is None:
        raise NotFoundError("club_not_found", f"club_id={club_id} does not exist")
    return club


async def get_club_details(session: AsyncSession, club_id: UUID) -> ClubResponse:
    club = await get_club(session, club_id)
    return ClubResponse.model_validate(
        {
            **ClubSettingsResponse.model_validate(club).model_dump(),
            "sections": await list_sections(session, club_id),
            "plans": await list_plans(session, club_id),
        }
    )


async def get_logo_key(session: AsyncSession, club_id: UUID) -> str:
    club = await get_club(session, club_id)
    if club.logo_key is None:
        raise NotFoundError("logo_not_found", f"club_id={club_id} has no logo")
    return club.logo_key


def normalize_name(name: str) -> str:
    """Return the form in which the names of sections and plans are compared."""
    return " ".join(unicodedata.normalize("NFKC", name).casefold().split())


async def list_sections(session: AsyncSession, club_id: UUID) -> Sequence[Section]:
    return (await session.scalars(SECTIONS_QUERY, {"club_id": club_id})).all()


async def get_section(session: AsyncSession, club_id: UUID, section_id: UUID) -> Section:
    await validate_section_ids(session, club_id, [section_id])
    return await session.get_one(Section, section_id)


async def validate_section_ids(
    session: AsyncSession, club_id: UUID, section_ids: Collection[UUID]
) -> None:
    known_ids = {section.id for section in await list_sections(session, club_id)}
    for section_id in section_ids:
        if section_id not in known_ids:
            raise NotFoundError("section_not_found", f"section_id={section_id} does not exist")


async def list_plans(session: AsyncSession, club_id: UUID) -> Sequence[FeePlan]:
    return (await session.scalars(PLANS_QUERY, {"club_id": club_id})).all()


async def get_plan(session: AsyncSession, club_id: UUID, plan_id: UUID) -> FeePlan:
    plan = await session.get(FeePlan, plan_id)
    if plan is None or plan.club_id != club_id:
        raise NotFoundError("plan_not_found", f"plan_id={plan_id} does not exist")
    return plan
