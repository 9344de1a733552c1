from collections.abc import Iterable

from sqlalchemy.ext.asyncio import AsyncSession

from pennant.clubs.models import Section
from pennant.core.localization import LocalizedText, MessageTemplate, TemplateValue
from pennant.members.family import Family, Member
from pennant.members.service import select_admin_user_ids
from pennant.notifications.emails import queue_email
from pennant.notifications.schemas import LiveTopic
from pennant.notifications.updates import publish_user_update

# Status and sections decide what a member sees under each of these topics.
MEMBERSHIP_TOPICS = (
    LiveTopic.MEMBERSHIP,
    LiveTopic.BOOKINGS,
    LiveTopic.DUES,
    LiveTopic.EVENTS,
    LiveTopic.NEWS,
    LiveTopic.DOCUMENTS,
)


def publish_family_update(session: AsyncSession, family: Family) -> None:
    for topic in MEMBERSHIP_TOPICS:
        publish_user_update(session, family.club.id, topic, [family.user_id])


def format_section_names(sections: Iterable[Section]) -> str:
    return ", ".join(section.name for section in sections) or "–"


def render_message(
    template: MessageTemplate, family: Family, member: Member, **values: TemplateValue
) -> LocalizedText:
    return template.render_text(
        club=family.club.name,
        contact_email=family.club.contact_email,
        manager=family.manager.person.full_name,
        name=member.person.full_name,
        **values,
    )


async def notify_manager(
    session: AsyncSession,
    family: Family,
    member: Member,
    template: MessageTemplate,
    **values: TemplateValue,
) -> None:
    await queue_email(session, [family.user_id], render_message(template, family, member, **values))


async def notify_board(
    session: AsyncSession,
    family: Family,
    member: Member,
    template: MessageTemplate,
    **values: TemplateValue,
) -> None:
    text = render_message(template, family, member, **values)
    await queue_email(session, select_admin_user_ids(family.club.id), text, family.user_id)
