from datetime import date

from pennant.dues.models import Due


async def create_due(factory, member, **values):
    """Create an open due for the second quarter of 2027. `member` can be a dependant."""
    defaults = {
        "title": "Family",
        "amount_cents": 12000,
        "due_date": date(2027, 4, 1),
        "period_start": date(2027, 4, 1),
        "period_end": date(2027, 6, 30),
    }
    return await factory.save_row(Due(membership_id=member.membership.id, **defaults | values))


async def create_one_off_due(factory, member, **values):
    defaults = {"title": "Camp", "amount_cents": 4500, "period_start": None, "period_end": None}
    return await create_due(factory, member, **defaults | values)
