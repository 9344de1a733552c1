"""Pushes and e-mails about events."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import SelectBase, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.clubs.models import Club
from pennant.core.localization import LocalizedText, MessageTemplate, MessageText, TemplateValue
from pennant.events.models import Event, EventKind, EventRegistration
from pennant.events.visibility import select_audience_user_ids
from pennant.members.models import Person
from pennant.notifications.announcements import queue_announcement, update_announcement
from pennant.notifications.emails import queue_email
from pennant.notifications.pushes import Push, queue_push
from pennant.notifications.schemas import PushKind

ANNOUNCEMENTS = {
    EventKind.EVENT: MessageTemplate(
        en=MessageText("New event: {title}", "{start} · {location}"),
        de=MessageText("Neue Veranstaltung: {title}", "{start} · {location}"),
    ),
    EventKind.APPOINTMENT: MessageTemplate(
        en=MessageText("New in the calendar: {title}", "{start} · {location}"),
        de=MessageText("Neuer Termin: {title}", "{start} · {location}"),
    ),
}
EVENT_MOVED = MessageTemplate(
    en=MessageText(
        "Changed: {title}",
        "{club} has changed the time or place of “{title}”. It now runs from {start} to {end}. "
        "Place: {location}. If that does not suit you, please cancel in the app.",
    ),
    de=MessageText(
        "Geändert: {title}",
        "{club} hat Zeit oder Ort von „{title}“ geändert. Neu: {start} bis {end}. "
        "Ort: {location}. Falls dir das nicht passt, sag bitte in der App ab.",
    ),
)
EVENT_CANCELLED = MessageTemplate(
    en=MessageText(
        "Cancelled: {title}",
        "{club} has cancelled “{title}” on {start}. You do not need to do anything.",
    ),
    de=MessageText(
        "Abgesagt: {title}",
        "{club} hat „{title}“ am {start} abgesagt. Du musst nichts weiter tun.",
    ),
)
WAITLIST_PROMOTED = MessageTemplate(
    en=MessageText(
        "A place for {name}: {title}",
        "A place has come free, so {name} is now registered for “{title}” at {club} on {start}. "
        "If your plans have changed, please cancel in the app.",
    ),
    de=MessageText(
        "Ein Platz für {name}: {title}",
        "Ein Platz ist frei geworden: {name} ist jetzt für „{title}“ ({club}) am {start} "
        "angemeldet. Falls es nicht mehr passt, sag bitte in der App ab.",
    ),
)


def render_event_text(
    template: MessageTemplate, club: Club, event: Event, **values: TemplateValue
) -> LocalizedText:
    return template.render_text(
        club=club.name,
        title=event.title,
        location=event.location,
        start=club.to_local_time(event.start),
        end=club.to_local_time(event.end),
        **values,
    )


def build_announcement(club: Club, event: Event) -> Push:
    text = render_event_text(ANNOUNCEMENTS[event.kind], club, event)
    return Push(club, PushKind.EVENT, event.id, text, expires_at=event.start)


async def announce_event(session: AsyncSession, club: Club, event: Event) -> None:
    push = build_announcement(club, event)
    await queue_announcement(session, select_audience_user_ids(event.id), push)


async def update_event_announcement(session: AsyncSession, club: Club, event: Event) -> None:
    push = build_announcement(club, event)
    await update_announcement(session, select_audience_user_ids(event.id), push)


async def notify_managers(
    session: AsyncSession,
    club: Club,
    event: Event,
    person_ids: Collection[UUID] | SelectBase,
    text: LocalizedText,
) -> None:
    """Send one push and one e-mail to each account holder who manages one of `person_ids`."""
    user_ids = select(Person.manager_user_id).where(Person.id.in_(person_ids))
    await queue_push(session, user_ids, Push(club, PushKind.EVENT, event.id, text, event.end))
    await queue_email(session, user_ids, text)


async def notify_participants(
    session: AsyncSession, club: Club, event: Event, template: MessageTemplate
) -> None:
    """Notify everyone who is registered or on the waitlist."""
    person_ids = select(EventRegistration.person_id).where(EventRegistration.event_id == event.id)
    text = render_event_text(template, club, event)
    await notify_managers(session, club, event, person_ids, text)


async def notify_promotion(session: AsyncSession, club: Club, event: Event, person: Person) -> None:
    text = render_event_text(WAITLIST_PROMOTED, club, event, name=person.first_name)
    await notify_managers(session, club, event, [person.id], text)
