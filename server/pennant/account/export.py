from datetime import date, datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.models import User
from pennant.auth.schemas import UserResponse
from pennant.bookings.export import export_bookings, export_slot_alerts
from pennant.bookings.schemas import BookingExport, SlotAlertResponse
from pennant.calendar_feed.schemas import CalendarFeedExport
from pennant.calendar_feed.service import export_calendar_feeds
from pennant.clubs.models import Club
from pennant.core.clock import get_current_time
from pennant.core.schemas import ResponseModel
from pennant.dues.account_data import export_dues
from pennant.dues.schemas import DueResponse
from pennant.events.account_data import export_registrations
from pennant.events.schemas import EventRegistrationExport
from pennant.family.models import Invitation
from pennant.family.schemas import InvitationResponse
from pennant.members.models import Person, Relation
from pennant.members.responses import MEMBERSHIP_DETAILS_QUERY, build_membership_response
from pennant.members.schemas import MembershipResponse
from pennant.news.schemas import NewsReadExport
from pennant.news.service import export_news_reads
from pennant.notifications.models import DevicePlatform, DeviceToken
from pennant.payments.account_data import export_payments
from pennant.payments.schemas import PaymentResponse


class UserExport(UserResponse):
    created_at: datetime


class MembershipExport(MembershipResponse):
    club_name: str
    date_of_birth: date
    relation: Relation
    joined_at: datetime
    invitation: InvitationResponse | None


class DeviceExport(ResponseModel):
    platform: DevicePlatform
    prefs: dict[str, bool]


class AccountExport(ResponseModel):
    """Everything stored about a user and their dependants, without credentials."""

    exported_at: datetime
    user: UserExport
    memberships: list[MembershipExport]
    bookings: list[BookingExport]
    slot_alerts: list[SlotAlertResponse]
    calendar_feeds: list[CalendarFeedExport]
    dues: list[DueResponse]
    payments: list[PaymentResponse]
    event_registrations: list[EventRegistrationExport]
    news_reads: list[NewsReadExport]
    devices: list[DeviceExport]


async def export_memberships(session: AsyncSession, user_id: str) -> list[MembershipExport]:
    rows = await session.execute(
        MEMBERSHIP_DETAILS_QUERY.add_columns(Club, Invitation)
        .join(Club, Club.id == Person.club_id)
        .outerjoin(Invitation, Invitation.person_id == Person.id)
        .where(Person.manager_user_id == user_id)
        .order_by(Club.name, Person.user_id.is_(None), Person.date_of_birth)
    )
    return [
        MembershipExport(
            **dict(build_membership_response(club, membership)),
            club_name=club.name,
            date_of_birth=membership.person.date_of_birth,
            relation=membership.person.relation,
            joined_at=club.to_local_time(membership.joined_at),
            invitation=invitation,
        )
        for membership, club, invitation in rows.unique()
    ]


async def export_account(session: AsyncSession, user: User) -> AccountExport:
    devices = await session.scalars(select(DeviceToken).where(DeviceToken.user_id == user.id))
    return AccountExport(
        exported_at=get_current_time(),
        user=user,
        memberships=await export_memberships(session, user.id),
        bookings=await export_bookings(session, user.id),
        slot_alerts=await export_slot_alerts(session, user.id),
        calendar_feeds=await export_calendar_feeds(session, user.id),
        dues=await export_dues(session, user.id),
        payments=await export_payments(session, user.id),
        event_registrations=await export_registrations(session, user.id),
        news_reads=await export_news_reads(session, user.id),
        devices=devices.all(),
    )
