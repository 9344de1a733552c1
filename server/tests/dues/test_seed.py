from datetime import UTC, datetime

import pytest

from dev.accounts import load_accounts
from dev.seed.clubs import seed_club
from dev.seed.dues import seed_dues
from dev.seed.members import seed_members
from pennant.dues.jobs import generate_periodic_dues
from pennant.dues.models import Due
from pennant.notifications.models import QueuedEmail


@pytest.fixture(
    params=[datetime(2027, 11, 30, 12, tzinfo=UTC), datetime(2027, 12, 31, 23, 30, tzinfo=UTC)]
)
async def sample(request, context, clock):
    clock.move_to(request.param)
    async with context.session_factory.begin() as session:
        sample = await seed_club(session, context.integrations.file_storage, "TC Example")
        await seed_members(session, sample, load_accounts())
        await seed_dues(session, sample)
    return sample


async def test_seeded_family_has_one_open_due_after_billing_job(context, factory, sample):
    await generate_periodic_dues(context)

    membership_ids = [
        member.membership.id for member in [sample.members["member"], *sample.children]
    ]
    dues = await factory.list_rows(Due, Due.membership_id.in_(membership_ids))
    assert sorted((due.status, due.amount_cents) for due in dues) == [("open", 12000)] + 3 * [
        ("paid", 12000)
    ]


async def test_billing_job_sends_no_email_after_seed(context, factory, sample):
    await generate_periodic_dues(context)

    assert await factory.list_rows(QueuedEmail) == []
