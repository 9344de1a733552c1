"""The number of statements, the scope's included, does not grow with the result."""

import pytest
from sqlalchemy import event

from tests.documents.factories import create_document
from tests.events.factories import create_full_event, create_waitlist_entry
from tests.family.requests import send_request
from tests.news.factories import create_post


@pytest.fixture
def statements(engine):
    executed_statements = []

    def record_statement(connection, cursor, statement, *arguments):
        executed_statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement)
    yield executed_statements
    event.remove(engine.sync_engine, "before_cursor_execute", record_statement)


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [("/news", 2), ("/documents", 2), ("/events", 3), ("/events/months/2027-05", 3)],
)
async def test_list_has_a_fixed_query_count(client, factory, statements, path, expected_count):
    member = await factory.create_member()
    for _ in range(5):
        await create_post(factory, member.club)
        await create_document(factory, member.club)
        full_event = await create_full_event(factory, member)
        await create_waitlist_entry(factory, full_event, await factory.create_dependant(member))
    statements.clear()

    response = await send_request(client, member, "GET", path)

    assert (len(response.json()["items"]), len(statements)) == (5, expected_count)
