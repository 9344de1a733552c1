"""The job schedule. Every worker runs every job, so each job claims its rows in the database."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from pennant.admin.files.jobs import delete_unused_files
from pennant.auth.jobs import delete_expired_credentials
from pennant.bookings.jobs import delete_past_alerts, expire_holds, send_reminders
from pennant.core.clock import get_current_time
from pennant.core.context import AppContext
from pennant.dues.jobs import generate_periodic_dues, withdraw_replacement_dues
from pennant.family.jobs import apply_membership_changes
from pennant.news.jobs import announce_scheduled_posts
from pennant.notifications.jobs import delete_expired_notifications, send_queued_emails
from pennant.payments.jobs import cancel_intents, send_refunds
from pennant.webhooks.jobs import reconcile_events

Job = Callable[[AppContext], Awaitable[None]]

SHUTDOWN_TIMEOUT_SECONDS = 10
JOB_INTERVALS: dict[Job, timedelta] = {
    send_queued_emails: timedelta(seconds=5),
    send_refunds: timedelta(seconds=5),
    cancel_intents: timedelta(seconds=5),
    expire_holds: timedelta(seconds=5),
    announce_scheduled_posts: timedelta(seconds=5),
    send_reminders: timedelta(seconds=30),
    delete_past_alerts: timedelta(hours=1),
    reconcile_events: timedelta(minutes=1),
    withdraw_replacement_dues: timedelta(minutes=1),
    generate_periodic_dues: timedelta(hours=1),
    apply_membership_changes: timedelta(minutes=5),
    delete_expired_credentials: timedelta(hours=1),
    delete_expired_notifications: timedelta(hours=1),
    delete_unused_files: timedelta(hours=1),
}


@asynccontextmanager
async def run_jobs(context: AppContext) -> AsyncIterator[None]:
    running_tasks: set[asyncio.Future[None]] = set()

    async def run_job(job: Job) -> None:
        task = asyncio.ensure_future(job(context))
        running_tasks.add(task)
        task.add_done_callback(running_tasks.discard)
        await task

    scheduler = AsyncIOScheduler(timezone=UTC)
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            run_job,
            "interval",
            args=[job],
            name=job.__name__,
            seconds=interval.total_seconds(),
            # Running at start-up keeps frequent restarts from starving jobs with long intervals.
            next_run_time=get_current_time(),
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        # APScheduler's shutdown cancels running jobs, after which a sent e-mail is sent again.
        scheduler.pause()
        if running_tasks:
            await asyncio.wait(running_tasks, timeout=SHUTDOWN_TIMEOUT_SECONDS)
        scheduler.shutdown()
