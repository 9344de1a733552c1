from pennant.dues.account_data import export_dues
from pennant.dues.models import Due
from pennant.payments.account_data import export_payments
from pennant.payments.jobs import send_refunds
from pennant.payments.models import Payment
from tests.dues.factories import create_due, create_one_off_due


async def delete_account(payer):
    (await payer.client.delete("/me", headers=payer.member.auth_headers)).raise_for_status()


async def test_export_lists_dues_of_every_club_and_payments(payer, context, factory, member, due):
    await payer.complete_payment(due)
    await create_due(factory, await factory.create_member(user=member.user), title="Other club")
    await create_due(factory, await factory.create_member(member.club), title="Other family")

    async with context.session_factory() as session:
        dues = await export_dues(session, member.user.id)
        payments = await export_payments(session, member.user.id)

    assert sorted(due.title for due in dues) == ["Family", "Other club"]
    assert [payment.amount_cents for payment in payments] == [12000]


async def test_export_keeps_a_payment_for_a_person_who_left_the_family(
    payer, context, factory, member
):
    child = await factory.create_dependant(member)
    await payer.complete_payment(await create_one_off_due(factory, child, amount_cents=4500))
    new_manager = await factory.create_member(member.club)
    await factory.update_row(child.person, manager_user_id=new_manager.user.id)

    async with context.session_factory() as session:
        payments = await export_payments(session, member.user.id)

    assert [payment.amount_cents for payment in payments] == [4500]


async def test_export_lists_a_family_payment_by_another_payer(payer, context, factory, member, due):
    await payer.complete_payment(due)
    [payment] = await factory.list_rows(Payment)
    await factory.update_row(payment, payer_user_id=None)

    async with context.session_factory() as session:
        payments = await export_payments(session, member.user.id)

    assert [payment.amount_cents for payment in payments] == [12000]


async def test_anonymization_erases_names_and_keeps_amounts(payer, factory, member):
    due = await create_one_off_due(factory, member, title="Lesson for Anna", amount_cents=4500)
    await payer.complete_payment(due)

    await delete_account(payer)

    [payment] = await factory.list_rows(Payment)
    [due] = await factory.list_rows(Due)
    assert (payment.payer_name, payment.person_name, payment.description) == (None, None, "–")
    assert (due.title, due.status, due.amount_cents) == ("–", "paid", 4500)


async def test_debit_that_succeeds_after_deletion_is_refunded(
    payer, context, payment_provider, due
):
    intent_id = await payer.submit_debit(due)
    await delete_account(payer)

    await payer.deliver_success(intent_id)
    await send_refunds(context)

    [refund] = payment_provider.intents[intent_id].refunds
    assert refund.amount_cents == 12000


async def test_reversal_after_deletion_creates_no_due(payer, factory, due):
    intent_id = await payer.complete_payment(due)
    await delete_account(payer)

    await payer.deliver_reversal(intent_id)

    [payment] = await factory.list_rows(Payment)
    assert payment.is_reversed
    assert len(await factory.list_rows(Due)) == 1
