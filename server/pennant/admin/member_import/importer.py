"""Turns valid rows into users, persons and memberships."""

from dataclasses import dataclass, field
from datetime import date
from uuid import UUID, uuid4

from pennant.admin.member_import import accounts
from pennant.admin.member_import.batch import WriteBatch
from pennant.admin.member_import.billing_start import start_billing, start_family_cover
from pennant.admin.member_import.directory import MemberDirectory
from pennant.admin.member_import.errors import CellMessages, RowError
from pennant.admin.member_import.member_index import MemberIndex
from pennant.admin.member_import.plans import assign_plan, validate_family_cover
from pennant.admin.member_import.rows import CONTACT_COLUMNS, MemberRow
from pennant.admin.member_import.schemas import ImportedMember
from pennant.admin.member_import.table import Row
from pennant.auth.models import User, generate_user_id
from pennant.clubs.models import Club, FeePlan
from pennant.core.localization import Locale
from pennant.members.family import Member
from pennant.members.models import Membership, MembershipStatus, Person, Relation

ENDED_MANAGER_MESSAGE = "the manager's membership has ended"


@dataclass
class RowImporter:
    """Changes objects in memory only, so a dry run and an import differ only in the writing."""

    club: Club
    plans: dict[UUID, FeePlan]
    plan_start_dates: dict[FeePlan, date]
    locale: Locale
    index: MemberIndex
    file_rows: dict[str, Row]
    """All rows by number, including invalid ones."""
    errors: CellMessages
    warnings: CellMessages
    members_by_line: dict[int, ImportedMember] = field(default_factory=dict)
    _lines_by_email: dict[str, int] = field(default_factory=dict)
    # These three belong to the current batch.
    _directory: MemberDirectory = field(init=False)
    _managers_by_number: dict[str, Member] = field(init=False)
    _batch: WriteBatch = field(init=False)

    def apply_rows(self, rows: list[MemberRow], directory: MemberDirectory) -> WriteBatch:
        """Update the objects in `directory`, and return the new ones."""
        self._directory, self._managers_by_number, self._batch = directory, {}, WriteBatch()
        for row in sorted(rows, key=self._is_dependant_row):
            with self.errors.collect_row_error(row.line):
                self._import_row(row)
        return self._batch

    def _is_dependant_row(self, row: MemberRow) -> bool:
        return bool(row.manager_number) or self._directory.is_dependant(row.number)

    def _import_row(self, row: MemberRow) -> None:
        if self._directory.has_left(row.number):
            if row.status != MembershipStatus.ENDED:
                self.warnings.add_message(
                    row.line, "number", "this membership has ended, so the line is ignored"
                )
            return
        member = self._directory.find_by_number(row)
        if row.manager_number is None:
            manager = self._directory.find_manager(member) if member else None
            if manager:
                self._import_dependant(row, member, manager)
            else:
                self._import_account_holder(row, member)
        elif manager := self._find_manager(row.manager_number):
            self._import_dependant(row, member, manager)

    def _find_manager(self, number: str) -> Member | None:
        """Return None if the manager's own row was rejected."""
        if self._directory.has_left(number):
            raise RowError("manager_number", ENDED_MANAGER_MESSAGE)
        file_row = self.file_rows.get(number)
        if self._directory.is_dependant(number) or (file_row and file_row.manager_number):
            raise RowError("manager_number", f"manager {number} has a manager too")
        if file_row:
            return self._managers_by_number.get(number)
        if number not in self._directory.members_by_number:
            raise RowError("manager_number", f"unknown manager {number}")
        return self._directory.members_by_number[number]

    def _import_account_holder(self, row: MemberRow, member: Member | None) -> None:
        self._reject_shared_email(row)
        email_owner = self._directory.users_by_email.get(row.email)
        if member:
            user = self._directory.users_by_id[member.person.user_id]
        elif email_owner and accounts.can_link_account(email_owner, row, self._directory):
            user = email_owner
            member = self._directory.find_by_account(user)
        else:
            user = User(id=generate_user_id(), locale=self.locale)
            self._batch.users.append(user)
        if warning := accounts.update_account(user, row, email_owner):
            self.warnings.add_message(row.line, "email", warning)

        member = member or self._create_member(row)
        member.person.assign_user(user)
        self._update_membership(row, member.membership)
        self._start_billing(row, member.membership)
        unlisted_dependants = [
            dependant
            for dependant in self._directory.list_dependants(member)
            if dependant.membership.number not in self.file_rows
        ]
        validate_family_cover(member, unlisted_dependants, self.plans)
        self._managers_by_number[row.number] = member
        self._record_member(row, member, user, None)

    def _reject_shared_email(self, row: MemberRow) -> None:
        if row.email and (line := self._lines_by_email.setdefault(row.email, row.line)) != row.line:
            raise RowError(
                "email",
                f"line {line} has the same address; remove it from one member, "
                "or enter a manager's number to make one of them a dependant",
            )

    def _import_dependant(self, row: MemberRow, member: Member | None, manager: Member) -> None:
        if member and member.person.manager_user_id != manager.person.user_id:
            raise RowError("manager_number", "an import cannot move a member into another family")
        member = (
            member
            or self._directory.find_unapproved_dependant(row, manager)
            or self._create_member(row)
        )
        person, membership = member.person, member.membership
        person.manager_user_id = manager.person.user_id
        person.first_name = row.first_name
        person.last_name = row.last_name
        person.date_of_birth = row.date_of_birth
        is_adult = person.is_adult_on(self.club.get_current_date())
        default_relation = Relation.OTHER if is_adult else Relation.CHILD
        person.relation = row.relation or person.relation or default_relation

        self._update_membership(row, membership)
        if manager.has_ended and not member.has_ended:
            raise RowError("manager_number", ENDED_MANAGER_MESSAGE)
        validate_family_cover(manager, [member], self.plans)
        if row.plan.family:
            start_family_cover(membership, manager.membership)
        else:
            self._start_billing(row, membership)
        self._record_member(row, member, None, manager)

    def _create_member(self, row: MemberRow) -> Member:
        self.index.reject_duplicate(row)
        person = Person(id=uuid4(), club_id=self.club.id)
        member = Member(person, Membership(id=uuid4(), person_id=person.id, club_id=self.club.id))
        self._batch.members.append(member)
        return member

    def _update_membership(self, row: MemberRow, membership: Membership) -> None:
        if membership.number is None:
            membership.status = row.status or MembershipStatus.ACTIVE
            membership.ends_on = row.leaving_date
        elif row.status and row.status != membership.status:
            self.warnings.add_message(
                row.line, "status", f"stays {membership.status}; an import changes no status"
            )
        elif row.leaving_date and row.leaving_date != membership.ends_on:
            self.warnings.add_message(
                row.line, "leaving_date", "an import ends no existing membership"
            )
        membership.number = row.number
        assign_plan(membership, row.plan, self.plans)
        if row.sections and row.sections != self._directory.get_sections(membership):
            self._batch.sections_by_membership_id[membership.id] = row.sections

    def _start_billing(self, row: MemberRow, membership: Membership) -> None:
        if membership.billing_start_date or membership.status == MembershipStatus.ENDED:
            return
        start_date = row.billing_start_date or self.plan_start_dates.get(row.plan)
        if start_date:
            start_billing(membership, start_date, self.club.get_current_date())
        elif row.number not in self._directory.members_by_number:
            raise RowError(
                "billing_start_date",
                f"give the first unpaid day, in this column or for the plan '{row.plan.name}'",
            )

    def _record_member(
        self, row: MemberRow, member: Member, user: User | None, manager: Member | None
    ) -> None:
        person, membership = member.person, member.membership
        sections = row.sections or self._directory.get_sections(membership)
        self.members_by_line[row.line] = ImportedMember(
            action="updated" if member in self._directory.members else "created",
            number=row.number,
            first_name=person.first_name,
            last_name=person.last_name,
            date_of_birth=person.date_of_birth,
            plan=row.plan.name,
            sections=sorted(section.name for section in sections),
            manager_number=manager.membership.number if manager else None,
            relation=person.relation,
            status=membership.status,
            leaving_date=membership.ends_on,
            billing_start_date=membership.billing_start_date,
            **{column: getattr(user, column, None) for column in CONTACT_COLUMNS},
        )
