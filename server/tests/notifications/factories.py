from datetime import timedelta
from uuid import uuid4

from pennant.core.localization import MessageTemplate, MessageText
from pennant.notifications.pushes import Push, queue_push
from pennant.notifications.schemas import PushKind
from tests.factory import NOW

GREETING = MessageTemplate(
    en=MessageText("Hello", "Welcome"), de=MessageText("Hallo", "Willkommen")
).render_text()


async def send_push(context, member, **values):
    defaults = {
        "club": member.club,
        "kind": PushKind.NEWS,
        "ref_id": uuid4(),
        "text": GREETING,
        "expires_at": NOW + timedelta(days=1),
    }
    async with context.session_factory.begin() as session:
        await queue_push(session, [member.user.id], Push(**defaults | values))
