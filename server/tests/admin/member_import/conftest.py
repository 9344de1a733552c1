import pytest

from tests.admin.member_import.board import create_board


@pytest.fixture
async def board(client, factory):
    return await create_board(client, factory)
