import asyncio

from sqlalchemy import text

IS_BLOCKING_QUERY = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


async def wait_until_blocked_or_done(session, task):
    while not task.done() and not await session.scalar(IS_BLOCKING_QUERY):
        pass


async def commit_during_request(session, request):
    """Start `request`, commit `session` once the request waits for its locks, and return it."""
    task = asyncio.create_task(request)
    await wait_until_blocked_or_done(session, task)
    await session.commit()
    return await task


async def is_request_blocked(session, request):
    task = asyncio.create_task(request)
    await wait_until_blocked_or_done(session, task)
    is_blocked = not task.done()
    await session.rollback()
    await task
    return is_blocked
