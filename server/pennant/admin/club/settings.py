from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.admin.club.schemas import ClubCreateRequest, ClubUpdateRequest
from pennant.clubs.models import BillingInterval, Club, FeePlan
from pennant.clubs.schemas import ClubSettingsResponse
from pennant.clubs.service import get_club
from pennant.core.errors import ConflictError
from pennant.dues.models import Due
from pennant.members.models import Membership
from pennant.notifications.schemas import LiveTopic
from pennant.notifications.updates import publish_club_update
from pennant.payments.models import Payment

INITIAL_PLAN_NAME = "Standard"


async def create_club(session: AsyncSession, request: ClubCreateRequest) -> Club:
    """Create an inactive club with a free default plan, which its first admin needs."""
    club = Club(**request.model_dump())
    session.add(club)
    await session.flush()
    session.add(
        FeePlan(
            club_id=club.id,
            name=INITIAL_PLAN_NAME,
            amount_cents=0,
            interval=BillingInterval.YEARLY,
            is_default=True,
        )
    )
    return club


async def set_payment_account(session: AsyncSession, club_id: UUID, account_id: str) -> Club:
    club = await get_club(session, club_id)
    club.payment_account_id = account_id
    return club


async def update_settings(
    session: AsyncSession, club: Club, request: ClubUpdateRequest
) -> ClubSettingsResponse:
    if request.currency not in (None, club.currency) and await _has_charges(session, club.id):
        raise ConflictError(
            "currency_in_use", f"the club has dues or payments in currency={club.currency}"
        )
    for name, value in request.model_dump(exclude_none=True).items():
        setattr(club, name, value)
    return publish_settings(session, club)


def activate_club(session: AsyncSession, club: Club) -> ClubSettingsResponse:
    club.active = True
    return publish_settings(session, club)


def deactivate_club(session: AsyncSession, club: Club) -> ClubSettingsResponse:
    club.active = False
    return publish_settings(session, club)


def publish_settings(session: AsyncSession, club: Club) -> ClubSettingsResponse:
    publish_club_update(session, club.id, LiveTopic.MEMBERSHIP)
    return ClubSettingsResponse.model_validate(club)


async def _has_charges(session: AsyncSession, club_id: UUID) -> bool:
    dues = select(Due.id).join(Membership).where(Membership.club_id == club_id)
    payments = select(Payment.id).where(Payment.club_id == club_id)
    return bool(await session.scalar(select(or_(dues.exists(), payments.exists()))))
