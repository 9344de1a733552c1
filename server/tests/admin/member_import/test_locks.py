from sqlalchemy import text

from pennant.members.family import lock_family
from pennant.members.models import MembershipStatus
from tests.admin.member_import.board import ADULT, OTHER_ADULT
from tests.locks import commit_during_request, is_request_blocked


async def test_dry_run_locks_and_writes_no_row(board, context):
    await board.import_rows(ADULT)

    async with context.session_factory() as session:
        # EXCLUSIVE mode conflicts with everything but a plain SELECT.
        await session.execute(text("LOCK TABLE users, persons, memberships IN EXCLUSIVE MODE"))
        dry_run = board.import_rows(ADULT, OTHER_ADULT, dry_run=True)

        assert not await is_request_blocked(session, dry_run)


async def test_import_does_not_lock_a_member_outside_the_list(board, context):
    async with context.session_factory() as session:
        await lock_family(session, board.admin.club, board.admin.user.id)

        assert not await is_request_blocked(session, board.import_rows(ADULT))


async def test_import_sees_a_membership_that_ends_while_it_waits(board, context):
    await board.import_rows(ADULT)
    user = await board.get_user("917")

    async with context.session_factory() as session:
        family = await lock_family(session, board.admin.club, user.id)
        family.manager.membership.status = MembershipStatus.ENDED
        result = await commit_during_request(session, board.import_rows(ADULT))

    assert result["warnings"] == [
        "line 2, column number: this membership has ended, so the line is ignored"
    ]
