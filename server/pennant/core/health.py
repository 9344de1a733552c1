from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from pennant.core.context import DatabaseSession
from pennant.core.schemas import ResponseModel

router = APIRouter(tags=["Health"])


class HealthResponse(ResponseModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_liveness() -> HealthResponse:
    """Answers without the database."""
    return HealthResponse()


@router.get("/ready")
async def check_readiness(session: DatabaseSession) -> HealthResponse:
    """Answers 503 while the database is unreachable."""
    await session.execute(select(1))
    return HealthResponse()
