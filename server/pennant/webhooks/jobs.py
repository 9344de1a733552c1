import logging
from datetime import timedelta

from sqlalchemy import update

from pennant.core.clock import get_current_time
from pennant.core.context import AppContext
from pennant.integrations.payment_provider import PaymentProviderError
from pennant.payments.jobs import claim_next_row
from pennant.payments.models import ProviderAccount
from pennant.webhooks.service import handle_event

logger = logging.getLogger(__name__)

RECONCILIATION_INTERVAL = timedelta(minutes=5)
# Covers clock skew, and events that the provider lists only some time after creating them.
RECONCILIATION_OVERLAP = timedelta(minutes=15)


async def reconcile_events(context: AppContext) -> None:
    """Handle the events whose webhook requests never arrived."""
    while account := await claim_next_row(context, ProviderAccount, RECONCILIATION_INTERVAL):
        try:
            await _reconcile_account(context, account)
        except PaymentProviderError as error:
            logger.warning("account_id=%s was not reconciled: %s", account.id, error)


async def _reconcile_account(context: AppContext, account: ProviderAccount) -> None:
    started_at = get_current_time()
    since = account.reconciled_until - RECONCILIATION_OVERLAP
    for event in await context.integrations.payment_provider.list_events(account.id, since):
        await handle_event(context, event)
    async with context.session_factory.begin() as session:
        await session.execute(
            update(ProviderAccount)
            .where(ProviderAccount.id == account.id)
            .values(reconciled_until=started_at)
        )
