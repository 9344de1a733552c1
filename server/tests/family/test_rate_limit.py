import pytest

from tests.api import get_error
from tests.family.requests import (
    add_dependant,
    request_change,
    request_termination,
    withdraw_termination,
)


@pytest.fixture
async def member(client, factory):
    """A member who has given and withdrawn notice 20 times."""
    member = await factory.create_member()
    for _ in range(20):
        await request_termination(client, member, member)
        (await withdraw_termination(client, member)).raise_for_status()
    return member


async def test_repeatable_requests_that_email_the_board_share_a_limit(client, factory, member):
    responses = [
        await withdraw_termination(client, member),
        await request_change(client, member, member, await factory.create_plan(member.club)),
        await add_dependant(client, member),
    ]

    assert [get_error(response) for response in responses] == [(429, "rate_limited")] * 3


async def test_notice_is_accepted_at_the_limit(client, member):
    assert (await request_termination(client, member, member)).status_code == 204
