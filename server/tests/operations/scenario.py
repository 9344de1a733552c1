"""A club with one row of every kind that a route can name."""

from dataclasses import dataclass

from pennant.members.models import ChangeRequest, MembershipStatus
from pennant.payments.models import Payment, PaymentPurpose, PaymentStatus
from tests.bookings.factories import (
    build_time,
    create_alert,
    create_block,
    create_booking,
    create_resource,
)
from tests.documents.factories import create_document
from tests.dues.factories import create_due
from tests.events.factories import create_event
from tests.factory import NOW, Member
from tests.news.factories import create_post_with_image


@dataclass
class Scenario:
    admin: Member
    values_by_name: dict[str, str]


async def create_receipt(factory, member, due):
    return await factory.save_row(
        Payment(
            club_id=member.club_id,
            purpose=PaymentPurpose.DUE,
            reference_id=due.id,
            person_id=member.person.id,
            payer_user_id=member.user.id,
            amount_cents=due.amount_cents,
            currency="EUR",
            account_id=member.club.payment_account_id,
            status=PaymentStatus.SUCCEEDED,
            paid_at=NOW,
            receipt_number=1,
            description=due.title,
        )
    )


async def create_scenario(factory, operation):
    admin = await factory.create_admin(max_active_bookings=100)
    club = admin.club
    is_application = "/applications/" in operation.path
    dependant = await factory.create_dependant(
        admin,
        status=MembershipStatus.PENDING if is_application else MembershipStatus.ACTIVE,
        date_of_birth=admin.user.date_of_birth,
    )
    plan = await factory.create_plan(club)
    resource = await create_resource(factory, club)
    block = await create_block(factory, resource, build_time(20))
    post = await create_post_with_image(factory, club)
    rows = {
        "club_id": club,
        "plan_id": plan,
        "section_id": await factory.create_section(club),
        "person_id": dependant.person,
        "membership_id": dependant.membership,
        "request_id": await factory.save_row(
            ChangeRequest(membership_id=dependant.membership.id, plan_id=plan.id)
        ),
        "resource_id": resource,
        "block_id": block,
        "booking_id": await create_booking(factory, admin, resource),
        "alert_id": await create_alert(factory, admin, resource, build_time(20)),
        "due_id": await create_due(factory, admin),
        "payment_id": await create_receipt(factory, admin, await create_due(factory, dependant)),
        "post_id": post,
        "event_id": await create_event(factory, club),
        "document_id": await create_document(factory, club),
    }
    values = {"series_id": str(block.series_id), "image_key": post.image_keys[0]}
    return Scenario(admin, values | {name: str(row.id) for name, row in rows.items()})
