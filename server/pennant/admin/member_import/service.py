"""Imports a member list. The route and the `pennant` command both call `import_members`."""

import asyncio
from collections.abc import Callable

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.admin.member_import.accounts import list_email_owner_ids
from pennant.admin.member_import.billing_start import parse_plan_start_dates
from pennant.admin.member_import.directory import load_directory, lock_families
from pennant.admin.member_import.errors import CellMessages, InvalidMemberListError
from pennant.admin.member_import.importer import RowImporter
from pennant.admin.member_import.list_checks import check_rows, drop_note_rows
from pennant.admin.member_import.member_index import load_member_index
from pennant.admin.member_import.rows import RowContext, parse_rows
from pennant.admin.member_import.schemas import ImportOptions, ImportResult
from pennant.admin.member_import.table import Row, read_table
from pennant.clubs.models import Club
from pennant.clubs.service import list_plans, list_sections, normalize_name
from pennant.core.errors import ConflictError
from pennant.members.family import lock_member_list
from pennant.notifications.schemas import LiveTopic
from pennant.notifications.updates import publish_club_update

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

    if not options.dry_run:
        await lock_member_list(session, club.id)
        publish_club_update(session, club.id, LiveTopic.MEMBERSHIP)
    context = await _load_row_context(session, club, options)
    file_rows = {row.number: row for row in rows}
    importer = RowImporter(
        club=club,
        plans={plan.id: plan for plan in context.plans.values()},
        plan_start_dates=parse_plan_start_dates(options.billing_start_date, context),
        locale=options.locale,
        index=await load_member_index(session, club.id, file_rows),
        file_rows=file_rows,
        errors=errors,
        warnings=warnings,
    )
    completed_count = 0
    for batch in importer.index.split_into_batches(rows):
        await _import_batch(session, importer, batch, context, options)
        completed_count += len(batch)
        report_progress(completed_count, len(rows))
    if errors:
        raise InvalidMemberListError(errors.list_messages())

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


async def _import_batch(
    session: AsyncSession,
    importer: RowImporter,
    batch: list[Row],
    context: RowContext,
    options: ImportOptions,
) -> None:
    club_id = importer.club.id
    rows = await asyncio.to_thread(parse_rows, batch, context, importer.errors)
    user_ids = importer.index.list_manager_user_ids(rows)
    user_ids |= await list_email_owner_ids(session, rows)
    if not options.dry_run:
        await lock_families(session, club_id, user_ids)
    directory = await load_directory(session, club_id, user_ids, context.sections.values())
    write_batch = importer.apply_rows(rows, directory)
    if options.dry_run or importer.errors:
        # Keeps the next query and the commit from flushing the changed objects.
        session.expunge_all()
        return
    try:
        await write_batch.flush_rows(session)
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        raise ConflictError(
            "import_conflict", "a member in the list got an account meanwhile; import it again"
        ) from error


async def _load_row_context(
    session: AsyncSession, club: Club, options: ImportOptions
) -> RowContext:
    plans = await list_plans(session, club.id)
    sections = await list_sections(session, club.id)
    return RowContext(
        plans={normalize_name(plan.name): plan for plan in plans},
        sections={normalize_name(section.name): section for section in sections},
        date_order=options.date_order,
        today=club.get_current_date(),
    )
