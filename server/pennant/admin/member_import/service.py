"""Imports a member list. The route and the `pennant` command both call `import_members`."""

import asyncio
from collections.abc import Callable

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.admin.member_import.billing_start import parse_plan_start_dates
from pennant.admin.member_import.directory import lock_directory
from pennant.admin.member_import.errors import CellMessages, InvalidMemberListError
from pennant.admin.member_import.importer import RowImporter
from pennant.admin.member_import.list_checks import check_rows, drop_note_rows
from pennant.admin.member_import.rows import RowContext, parse_rows
from pennant.admin.member_import.schemas import ImportOptions, ImportResult
from pennant.admin.member_import.table import read_table
from pennant.clubs.models import Club
from pennant.clubs.service import list_plans, list_sections, normalize_name
from pennant.core.errors import ConflictError
from pennant.members.family import lock_member_list
from pennant.notifications.schemas import LiveTopic
from pennant.notifications.updates import publish_club_update

# Small enough that other requests on the same worker do not notice a batch.
BATCH_SIZE = 250

ProgressCallback = Callable[[int, int], None]


async def import_members(
    session: AsyncSession,
    club: Club,
    content: bytes,
    options: ImportOptions,
    report_progress: ProgressCallback = lambda completed_count, total_count: None,
) -> ImportResult:
    """Raise InvalidMemberListError with all errors, after which the caller must not commit."""
    table = await asyncio.to_thread(read_table, content)
    errors, warnings = CellMessages(table.headings), CellMessages(table.headings)
    rows = drop_note_rows(table.rows, warnings)
    await asyncio.to_thread(check_rows, rows, errors, warnings)

    await lock_member_list(session, club.id)
    context = await _load_row_context(session, club, options)
    directory = await lock_directory(session, club.id)
    importer = RowImporter(
        club=club,
        plans={plan.id: plan for plan in context.plans.values()},
        plan_start_dates=parse_plan_start_dates(options.billing_start_date, context),
        locale=options.locale,
        directory=directory,
        file_rows={row.number: row for row in rows},
        errors=errors,
        warnings=warnings,
    )
    rows.sort(key=lambda row: bool(row.manager_number) or directory.is_dependant(row.number))
    try:
        # A rejected row leaves half-applied changes, which no query may flush.
        with session.no_autoflush:
            for start in range(0, len(rows), BATCH_SIZE):
                batch = rows[start : start + BATCH_SIZE]
                member_rows = await asyncio.to_thread(parse_rows, batch, context, errors)
                await importer.import_rows(session, member_rows)
                report_progress(start + len(batch), len(rows))
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        raise ConflictError(
            "import_conflict", "an address in the list was registered meanwhile; import it again"
        ) from error
    if errors:
        raise InvalidMemberListError(errors.list_messages())

    publish_club_update(session, club.id, LiveTopic.MEMBERSHIP)
    if options.dry_run:
        await session.rollback()

    members = [member for _, member in sorted(importer.members_by_line.items())]
    created_count = sum(member.action == "created" for member in members)
    return ImportResult(
        is_saved=not options.dry_run,
        created_count=created_count,
        updated_count=len(members) - created_count,
        warnings=[
            *(f"the column '{heading}' is not imported" for heading in table.ignored_headings),
            *warnings.list_messages(),
        ],
        members=members,
    )


async def _load_row_context(
    session: AsyncSession, club: Club, options: ImportOptions
) -> RowContext:
    plans = await list_plans(session, club.id)
    sections = await list_sections(session, club.id)
    return RowContext(
        plans={normalize_name(plan.name): plan for plan in plans},
        sections={normalize_name(section.name): section for section in sections},
        date_order=options.date_order,
    )
