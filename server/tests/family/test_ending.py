from datetime import date, timedelta

import pytest

from pennant.family.jobs import apply_membership_changes
from pennant.payments.models import Payment, Refund
from tests.api import send_request
from tests.bookings.factories import create_alert, create_booking, create_resource
from tests.dues.factories import create_one_off_due
from tests.factory import NOW
from tests.family.factories import create_event_registration, create_paid_booking
from tests.family.requests import change_status, list_dependants, reject_application
from tests.payments.clients import Payer

# The club's cancel_cutoff_hours is 2.
AFTER_CUTOFF = NOW + timedelta(hours=1)
BEFORE_CUTOFF = NOW + timedelta(hours=3)


@pytest.fixture
async def admin(factory):
    return await factory.create_admin()


@pytest.fixture
async def manager(factory, admin):
    plan = await factory.create_plan(admin.club, family=True)
    return await factory.create_member(admin.club, plan=plan)


@pytest.fixture
async def child(factory, manager):
    return await factory.create_dependant(manager)


@pytest.fixture
def payer(client, manager, payment_provider):
    return Payer(client, manager, payment_provider)


@pytest.fixture(params=["rejection", "board", "notice"])
def end_by_club(request, client, context, factory, admin, manager, child):
    """Each way in which the child's membership ends without the manager removing them."""

    async def end_membership():
        if request.param == "rejection":
            await factory.update_row(child.membership, status="pending")
            await reject_application(client, admin, child)
        elif request.param == "board":
            await change_status(client, admin, manager, "end")
        else:
            await factory.update_row(manager.membership, ends_on=date(2027, 5, 13))
            await apply_membership_changes(context)

    return end_membership


async def remove_dependant(client, manager, dependant):
    return await send_request(client, manager, "DELETE", f"/dependants/{dependant.person.id}")


async def list_refunded_booking_ids(factory):
    payments = await factory.list_rows(Payment, Payment.id == Refund.payment_id)
    return [payment.reference_id for payment in payments]


async def test_end_by_club_ends_the_dependants_membership(factory, child, end_by_club):
    await end_by_club()

    assert (await factory.reload_row(child.membership)).status == "ended"


async def test_end_by_club_refunds_booking_after_the_cutoff(factory, payer, child, end_by_club):
    booking = await create_paid_booking(factory, payer, person=child.person, start=AFTER_CUTOFF)

    await end_by_club()

    assert (await factory.reload_row(booking)).status == "cancelled"
    assert await list_refunded_booking_ids(factory) == [booking.id]


async def test_end_by_club_reports_cancellation_by_push_and_email(
    factory, outbox, manager, child, end_by_club
):
    device = await factory.create_device(manager)
    booking = await create_booking(factory, manager, person=child.person)

    await end_by_club()

    assert [push.ref_id for push in await outbox.list_pushes(device)] == [booking.id]
    assert any("Court 1" in email.body for email in await outbox.list_emails(manager.user.email))


@pytest.mark.parametrize("status", ["registered", "waitlisted"])
async def test_end_by_club_cancels_registration(factory, manager, child, end_by_club, status):
    registration = await create_event_registration(factory, manager.club, child, status=status)

    await end_by_club()

    assert await factory.reload_row(registration) is None


async def test_end_by_club_keeps_unpaid_due(factory, child, end_by_club):
    due = await create_one_off_due(factory, child)

    await end_by_club()

    assert (await factory.reload_row(due)).is_unpaid


async def test_end_deletes_slot_alerts(client, factory, admin, manager):
    alert = await create_alert(factory, manager, await create_resource(factory, admin.club))

    await change_status(client, admin, manager, "end")

    assert await factory.reload_row(alert) is None


async def test_removal_ends_only_that_dependant(client, factory, manager, child):
    await factory.create_dependant(manager, first_name="Ben")

    await remove_dependant(client, manager, child)

    assert [item["first_name"] for item in await list_dependants(client, manager)] == ["Ben"]
    assert (await factory.reload_row(child.membership)).status == "ended"


async def test_removal_cancels_only_the_dependants_future_bookings(client, factory, manager, child):
    bookings = [
        await create_booking(factory, manager, person=child.person, start=AFTER_CUTOFF),
        await create_booking(factory, manager, person=child.person, start=NOW - timedelta(days=1)),
        await create_booking(factory, manager, start=AFTER_CUTOFF),
    ]

    await remove_dependant(client, manager, child)

    statuses = [(await factory.reload_row(booking)).status for booking in bookings]
    assert statuses == ["cancelled", "confirmed", "confirmed"]


async def test_removal_refunds_only_bookings_before_the_cutoff(client, factory, payer, child):
    refunded = await create_paid_booking(factory, payer, person=child.person, start=BEFORE_CUTOFF)
    await create_paid_booking(factory, payer, person=child.person, start=AFTER_CUTOFF)

    await remove_dependant(client, payer.member, child)

    assert await list_refunded_booking_ids(factory) == [refunded.id]


async def test_removal_tells_the_board(client, outbox, admin, manager, child):
    await remove_dependant(client, manager, child)

    [email] = await outbox.list_emails(admin.user.email)
    assert email.body.startswith("Anna Keller has removed Mia Keller")


async def test_manager_pays_due_of_removed_dependant(client, factory, payer, child):
    due = await create_one_off_due(factory, child)
    await remove_dependant(client, payer.member, child)

    await payer.complete_payment(due)

    assert (await factory.reload_row(due)).status == "paid"


async def test_removal_preview_lists_refunds_registrations_and_dues(factory, manager, payer, child):
    await create_paid_booking(factory, payer, person=child.person, start=AFTER_CUTOFF)
    await create_paid_booking(factory, payer, person=child.person, start=BEFORE_CUTOFF)
    await create_event_registration(factory, manager.club, child)
    await create_one_off_due(factory, child, amount_cents=4500)
    await create_one_off_due(factory, payer.member)

    preview = await payer.get_json(f"/dependants/{child.person.id}/removal-preview")

    assert [booking["refund_cents"] for booking in preview["bookings"]] == [0, 1200]
    assert (preview["registration_count"], preview["unpaid_cents"]) == (1, 4500)
