"""What an accepted invitation does to the dependant's plan, dues and payments."""

from datetime import date

import pytest

from pennant.dues.jobs import generate_periodic_dues
from pennant.dues.models import Due
from pennant.payments.models import Payment
from tests.api import send_request
from tests.dues.factories import create_one_off_due
from tests.family.factories import create_paid_booking
from tests.family.requests import (
    MIA,
    accept_invitation,
    invite_dependant,
    request_change,
    update_member,
)
from tests.payments.clients import ClubClient, Payer


@pytest.fixture
async def club(factory):
    club = await factory.create_club()
    await factory.create_plan(club, name="Adult", is_default=True)
    return club


@pytest.fixture
async def family_plan(factory, club):
    return await factory.create_plan(club, name="Family", family=True)


@pytest.fixture
async def manager(factory, club, family_plan):
    return await factory.create_member(club, plan=family_plan)


@pytest.fixture
async def adult(factory, manager):
    return await factory.create_dependant(manager, date_of_birth=date(2005, 1, 1))


@pytest.fixture
async def invitee(factory):
    return await factory.sign_in_user()


@pytest.fixture
def transfer_adult(client, mailer, manager, adult, invitee):
    async def invite_and_accept():
        code = await invite_dependant(client, mailer, manager, adult, invitee.user.email)
        response = await accept_invitation(client, invitee, manager.club, code)
        return response.raise_for_status().json()

    return invite_and_accept


async def test_request_for_family_cover_is_withdrawn(
    client, factory, club, family_plan, manager, adult, transfer_adult
):
    await factory.update_row(adult.membership, plan_id=(await factory.create_plan(club)).id)
    (await request_change(client, manager, adult, family_plan)).raise_for_status()

    membership = await transfer_adult()

    assert membership["change_request"] is None


async def test_covered_days_are_not_billed_again(context, factory, adult, transfer_adult):
    await transfer_adult()

    await generate_periodic_dues(context)

    assert await factory.list_rows(Due, Due.membership_id == adult.membership.id) == []


async def test_invitees_new_dependant_is_billed_on_the_default_plan(
    client, factory, club, invitee, transfer_adult
):
    admin = await factory.create_admin(club)
    await transfer_adult()
    url = f"/clubs/{club.id}/dependants"
    child = (await client.post(url, json=MIA, headers=invitee.auth_headers)).json()
    membership_id = child["membership"]["id"]

    await send_request(client, admin, "POST", f"/admin/applications/{membership_id}/approve", {})

    [due] = await factory.list_rows(Due, Due.membership_id == membership_id)
    assert (due.title, due.period_start) == ("Adult", date(2027, 5, 14))


async def test_invitees_own_family_plan_starts_with_the_next_period(
    client, factory, club, family_plan, adult, transfer_adult
):
    admin = await factory.create_admin(club)
    await transfer_adult()

    await update_member(client, admin, adult, plan_id=str(family_plan.id))

    assert (await factory.reload_row(adult.membership)).next_plan_id == family_plan.id


async def test_card_is_valid_for_days_billed_to_former_manager(factory, adult, transfer_adult):
    await factory.update_row(adult.membership, valid_until=date(2026, 12, 31))

    membership = await transfer_adult()

    assert membership["valid_until"] == "2027-12-31"


async def test_own_unpaid_period_does_not_extend_card(factory, club, adult, transfer_adult):
    plan = await factory.create_plan(club)
    await factory.update_row(adult.membership, plan_id=plan.id, valid_until=date(2026, 12, 31))

    membership = await transfer_adult()

    assert membership["valid_until"] == "2026-12-31"


async def test_due_of_replaced_application_stays_with_invitee(
    client, factory, club, invitee, transfer_adult
):
    applicant = await factory.create_member(club, user=invitee.user, status="pending")
    await create_one_off_due(factory, applicant, title="Trial lesson")

    await transfer_adult()

    page = await ClubClient(client, applicant).get_json("/dues")
    assert [item["title"] for item in page["items"]] == ["Trial lesson"]


async def test_deletion_anonymizes_payment_of_replaced_application(
    client, factory, payment_provider, club, invitee, transfer_adult
):
    applicant = await factory.create_member(club, user=invitee.user)
    await create_paid_booking(factory, Payer(client, applicant, payment_provider))
    await factory.update_row(applicant.membership, status="pending", number=None)
    await transfer_adult()

    await client.delete("/me", headers=invitee.auth_headers)

    [payment] = await factory.list_rows(Payment)
    assert payment.person_name is None


async def test_invitee_is_told_when_former_managers_debit_fails(
    client, factory, payment_provider, outbox, manager, adult, invitee, transfer_adult
):
    payer = Payer(client, manager, payment_provider)
    intent_id = await payer.submit_debit(await create_one_off_due(factory, adult, title="Camp"))
    await transfer_adult()

    await payer.deliver_decline(intent_id)

    assert "Camp" in (await outbox.list_emails(invitee.user.email))[0].body


async def test_invitee_is_told_when_former_managers_payment_is_reversed(
    client, factory, payment_provider, outbox, manager, adult, invitee, transfer_adult
):
    payer = Payer(client, manager, payment_provider)
    intent_id = await payer.complete_payment(await create_one_off_due(factory, adult, title="Camp"))
    await transfer_adult()

    await payer.deliver_reversal(intent_id)

    assert "Camp" in (await outbox.list_emails(invitee.user.email))[0].body
