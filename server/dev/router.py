from uuid import UUID, uuid4

from fastapi import APIRouter

from dev.accounts import Account, load_accounts
from dev.fake_mailer import FakeMailer
from dev.seed import seed_sample_club
from pennant.core.context import Context, DatabaseSession
from pennant.core.schemas import EmailAddress, ItemList, RequestModel, ResponseModel
from pennant.integrations.mail import Email


class SampleClubRequest(RequestModel):
    name: str | None = None


class SampleClubResponse(ResponseModel):
    club_id: UUID
    name: str
    accounts: dict[str, Account]


def create_dev_router(mailer: FakeMailer) -> APIRouter:
    router = APIRouter(prefix="/dev", tags=["Development"])

    @router.get("/mail")
    async def list_emails(recipient: EmailAddress) -> ItemList[Email]:
        return ItemList(items=mailer.list_emails(recipient))

    @router.post("/sample-clubs")
    async def create_sample_club(
        context: Context, session: DatabaseSession, request: SampleClubRequest
    ) -> SampleClubResponse:
        """Seeds a copy of the sample club with its own accounts, for one end-to-end test."""
        suffix = uuid4().hex[:8]
        name = request.name or f"Sample Club {suffix}"
        accounts = {
            key: Account(account.email.replace("@", f".{suffix}@"), account.password)
            for key, account in load_accounts().items()
        }
        sample = await seed_sample_club(session, context, name, accounts)
        return SampleClubResponse(club_id=sample.club.id, name=name, accounts=accounts)

    return router
