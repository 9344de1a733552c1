import asyncio

from sqlalchemy import text

IS_BLOCKING_QUERY = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


async def commit_during_request(session, request):
    """Start `request`, commit `session` once the request waits for its locks, and return it."""
    task = asyncio.create_task(request)
    while not task.done() and not await session.scalar(IS_BLOCKING_QUERY):
        pass
    await session.commit()
    return await task
