"""Today is 2027-05-14, and the factory's memberships are billed yearly from 2027-01-01."""

import asyncio
from datetime import date

from pennant.dues.jobs import generate_periodic_dues
from pennant.family.jobs import apply_membership_changes


async def test_concurrent_jobs_list_new_dues_of_family_in_one_email(context, factory, outbox):
    club = await factory.create_club()
    adult_plan = await factory.create_plan(club, name="Adult", amount_cents=12000)
    junior_plan = await factory.create_plan(club, name="Junior", amount_cents=6000)
    manager = await factory.create_member(club, plan=adult_plan)
    await factory.create_dependant(manager, plan=junior_plan)

    await asyncio.gather(generate_periodic_dues(context), generate_periodic_dues(context))

    [email] = await outbox.list_emails(manager.user.email)
    assert email.subject == "Membership fee at TC Example: €180.00"
    assert email.body.splitlines()[2:4] == [
        "Anna Keller, Adult, 1 January 2027 – 31 December 2027: €120.00",
        "Mia Keller, Junior, 1 January 2027 – 31 December 2027: €60.00",
    ]


async def test_email_uses_locale_of_manager(context, factory, outbox):
    member = await factory.create_member(user=await factory.create_user(locale="de"))

    await generate_periodic_dues(context)

    [email] = await outbox.list_emails(member.user.email)
    assert "1. Januar 2027 – 31. Dezember 2027: 120,00\N{NO-BREAK SPACE}€" in email.body


async def test_dues_before_and_after_plan_change_share_one_email(context, factory, outbox):
    manager = await factory.create_member()
    await factory.create_dependant(
        manager, plan=await factory.create_plan(manager.club, amount_cents=6000)
    )
    next_plan = await factory.create_plan(manager.club, amount_cents=9000)
    await factory.update_row(
        manager.membership, billed_until=date(2027, 5, 13), next_plan_id=next_plan.id
    )

    await apply_membership_changes(context)

    [email] = await outbox.list_emails(manager.user.email)
    assert email.subject == "Membership fee at TC Example: €150.00"


async def test_unverified_address_gets_no_email(context, factory, outbox):
    member = await factory.create_member(user=await factory.create_user(email_verified_at=None))

    await generate_periodic_dues(context)

    assert await outbox.list_emails(member.user.email) == []


async def test_free_plan_sends_no_email(context, factory, outbox):
    club = await factory.create_club()
    member = await factory.create_member(club, plan=await factory.create_plan(club, amount_cents=0))

    await generate_periodic_dues(context)

    assert await outbox.list_emails(member.user.email) == []
