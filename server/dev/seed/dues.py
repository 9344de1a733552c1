from datetime import datetime, time
from uuid import uuid4

from dateutil.relativedelta import relativedelta
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.sample_club import SampleClub, SampleMember
from pennant.clubs.models import Club, FeePlan
from pennant.dues.billing import build_periodic_due
from pennant.dues.models import Due, DueStatus
from pennant.dues.periods import generate_periods
from pennant.payments.models import Payment, PaymentPurpose, PaymentStatus, ReceiptCounter

# The current due of these accounts is open. Every other due is paid.
UNPAID_ACCOUNT_KEYS = ("member", "suspended")


async def seed_dues(session: AsyncSession, sample: SampleClub) -> None:
    """Bill every member up to today, so that the billing job finds nothing to add."""
    today = sample.club.get_current_date()
    parent = sample.members["member"]
    # Three paid quarters, and an open one that started this month.
    parent.membership.billing_start_date = today + relativedelta(months=-9, day=1)

    plans = {plan.id: plan for plan in sample.plans.values()}
    unpaid_members = [sample.members[key] for key in UNPAID_ACCOUNT_KEYS]
    payments = []
    for member in [*sample.members.values(), *sample.other_members]:
        dues = build_dues(sample.club, member, plans[member.membership.plan_id])
        paid_dues = dues[:-1] if member in unpaid_members else dues
        payments += [pay_due(sample.club, member, due) for due in paid_dues]
        session.add_all(dues)
    for member in [parent, *sample.children]:
        member.membership.billed_until = parent.membership.billed_until
        member.membership.valid_until = parent.membership.billed_until

    payments.sort(key=lambda payment: payment.created_at)
    for receipt_number, payment in enumerate(payments, start=1):
        payment.receipt_number = receipt_number
    session.add_all([*payments, ReceiptCounter(club_id=sample.club.id, last_number=len(payments))])
    await session.flush()


def build_dues(club: Club, member: SampleMember, plan: FeePlan) -> list[Due]:
    dues = []
    for period in generate_periods(member.membership, plan.interval, club.get_current_date()):
        due = build_periodic_due(member.membership, plan, period)
        due.id = uuid4()
        due.created_at = datetime.combine(period.start, time.min, club.zone_info)
        dues.append(due)
        member.membership.billed_until = period.end
    return dues


def pay_due(club: Club, member: SampleMember, due: Due) -> Payment:
    due.status = DueStatus.PAID
    due.paid_at = due.created_at
    due.payment_intent_id = f"pi_{uuid4().hex[:24]}"
    return Payment(
        club_id=club.id,
        purpose=PaymentPurpose.DUE,
        reference_id=due.id,
        person_id=member.person.id,
        person_name=member.person.full_name,
        payer_user_id=member.manager_user_id,
        payer_name=member.person.full_name,
        amount_cents=due.amount_cents,
        currency=club.currency,
        account_id=club.payment_account_id,
        intent_id=due.payment_intent_id,
        status=PaymentStatus.SUCCEEDED,
        created_at=due.paid_at,
        paid_at=due.paid_at,
        description=due.title,
        period_start=due.period_start,
        period_end=due.period_end,
    )
