from datetime import UTC, date, datetime

from pennant.dues.jobs import generate_periodic_dues
from pennant.dues.models import Due
from tests.admin.member_import.board import ADULT, CHILD, OTHER_ADULT


async def list_due_dates(board, number):
    await generate_periodic_dues(board.factory.context)
    membership = await board.get_membership(number)
    dues = await board.factory.list_rows(Due, Due.membership_id == membership.id)
    return [due.due_date for due in dues]


async def test_billing_start_date_is_required(board):
    result = await board.import_rows(ADULT, billing_start_date=[])

    assert result["errors"] == [
        "line 2, column billing_start_date: "
        "give the first unpaid day, in this column or for the plan 'Adult'"
    ]


async def test_column_overrides_the_plan_date_which_overrides_the_general_date(board):
    result = await board.import_rows(
        ADULT,
        OTHER_ADULT | {"plan": "Family"},
        CHILD | {"billing_start_date": "01.06.2027"},
        billing_start_date=["adult=2027-07-01", "2028-01-01"],
    )

    start_dates = [member["billing_start_date"] for member in result["members"]]
    assert start_dates == ["2027-07-01", "2028-01-01", "2027-06-01"]


async def test_date_for_an_unknown_plan_is_refused(board):
    result = await board.import_rows(ADULT, billing_start_date="Gold=2028-01-01")

    assert result["errors"][0].startswith("option billing_start_date: unknown plan 'Gold'")


async def test_date_of_joining_is_refused_as_billing_start_date(board):
    result = await board.import_rows(ADULT | {"billing_start_date": "1998-04-01"})

    assert "1998-04-01 is too far from today" in result["errors"][0]


async def test_second_run_keeps_the_billing_start_date(board):
    await board.import_rows(ADULT, billing_start_date="2028-01-01")

    await board.import_rows(ADULT, billing_start_date="2027-01-01")

    assert (await board.get_membership("917")).billing_start_date == date(2028, 1, 1)


async def test_days_before_the_billing_start_date_count_as_paid(board):
    await board.import_rows(ADULT, billing_start_date="2028-01-01")

    assert await list_due_dates(board, "917") == []
    assert (await board.get_membership("917")).valid_until == date(2027, 12, 31)


async def test_imported_family_gets_one_due_on_the_billing_start_date(board, clock):
    await board.import_sample("clean.csv", billing_start_date="2028-01-01")

    clock.move_to(datetime(2028, 1, 1, tzinfo=UTC))

    assert await list_due_dates(board, "00917") == [date(2028, 1, 1)]
    assert await list_due_dates(board, "00918") == []


async def test_plan_change_of_a_billed_member_waits_for_the_next_period(board, factory):
    senior_plan = await factory.create_plan(board.admin.club, name="Senior")
    await board.import_rows(ADULT, billing_start_date="2027-01-01")
    await generate_periodic_dues(factory.context)

    await board.import_rows(ADULT | {"plan": "Senior"})

    membership = await board.get_membership("917")
    assert membership.plan_id == board.plans["Adult"].id
    assert membership.next_plan_id == senior_plan.id


async def test_billed_member_cannot_be_moved_to_a_family_plan(board, context):
    await board.import_rows(ADULT, billing_start_date="2027-01-01")
    await generate_periodic_dues(context)

    result = await board.import_rows(ADULT | {"plan": "Family"})

    assert result["errors"][0].startswith("line 2, column plan: the member is billed for 'Adult'")
