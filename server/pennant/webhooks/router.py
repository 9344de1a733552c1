from fastapi import APIRouter, Request

from pennant.core.context import Context
from pennant.core.errors import BadRequestError
from pennant.integrations.payment_provider import InvalidEventError
from pennant.webhooks.service import handle_event

router = APIRouter(prefix="/webhooks", tags=["Webhooks"])


@router.post("/payments", status_code=204)
async def receive_payment_event(context: Context, request: Request) -> None:
    """Receives a signed event from the payment provider."""
    provider = context.integrations.payment_provider
    try:
        event = provider.verify_event(await request.body(), request.headers)
    except InvalidEventError as error:
        raise BadRequestError("invalid_event", str(error)) from error
    if event:
        await handle_event(context, event)
