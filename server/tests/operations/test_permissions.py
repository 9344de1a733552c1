import pytest

from pennant.members.models import MembershipStatus
from tests.operations.inputs import build_valid_values
from tests.operations.openapi import OPERATIONS, send_request
from tests.operations.route_roles import PUBLIC, ROLES_BY_ROUTE
from tests.operations.scenario import create_scenario

CLUB_PREFIX = "/clubs/{club_id}"


def get_route(operation):
    return str(operation).replace(CLUB_PREFIX, "~")


async def create_caller(factory, club, role):
    match role:
        case "signed_out":
            return None
        case "admin_of_other_club":
            return await factory.create_admin()
        case "admin":
            return await factory.create_admin(club)
        case "suspended_admin":
            return await factory.create_admin(club, status=MembershipStatus.SUSPENDED)
        case status:
            return await factory.create_member(club, status=MembershipStatus(status))


async def call_operation(client, operation, caller, values_by_name):
    request = operation.build_request(build_valid_values(operation, values_by_name))
    return await send_request(client, request, caller)


def test_table_lists_exactly_the_routes_of_the_openapi_document():
    assert set(ROLES_BY_ROUTE) == {get_route(operation) for operation in OPERATIONS}


@pytest.mark.parametrize("role", sorted(PUBLIC))
async def test_role_is_refused_exactly_where_the_table_says(client, factory, role):
    refusals = {}
    for operation in OPERATIONS:
        # Some routes deactivate the club or delete the caller.
        club = await factory.create_club()
        caller = await create_caller(factory, club, role)
        response = await call_operation(client, operation, caller, {"club_id": club.id})
        if response.status_code == 403 or "missing_token" in response.text:
            refusals[get_route(operation)] = response.status_code

    refused_routes = [route for route, roles in ROLES_BY_ROUTE.items() if role not in roles]
    assert refusals == dict.fromkeys(refused_routes, 401 if role == "signed_out" else 403)


async def test_no_route_finds_a_row_through_another_club(client, factory):
    statuses = {}
    for operation in OPERATIONS:
        if "_id}" in get_route(operation):
            scenario = await create_scenario(factory, operation)
            # The same user, so that only the club in the path can cause the refusal.
            admin = await factory.create_admin(user=scenario.admin.user)
            values_by_name = scenario.values_by_name | {"club_id": admin.club_id}
            response = await call_operation(client, operation, admin, values_by_name)
            statuses[get_route(operation)] = response.status_code

    assert statuses == dict.fromkeys(statuses, 404)


async def test_deactivated_club_keeps_only_its_public_and_board_routes(client, factory):
    open_routes = set()
    for operation in OPERATIONS:
        if operation.path.startswith(CLUB_PREFIX):
            admin = await factory.create_admin(active=False)
            response = await call_operation(client, operation, admin, {"club_id": admin.club_id})
            if response.status_code != 403:
                open_routes.add(get_route(operation))

    board_routes = {route for route in ROLES_BY_ROUTE if "~/admin/" in route}
    assert open_routes == board_routes | {"GET ~", "GET ~/logo"}
