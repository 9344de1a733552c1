import asyncio
from random import Random

from tests.operations.inputs import build_valid_values, generate_bad_requests
from tests.operations.openapi import OPERATIONS, Parameter, send_request
from tests.operations.scenario import create_scenario

CLIENT_COUNT = 3


async def list_failures(client, factory, operation):
    scenario = await create_scenario(factory, operation)
    valid_values = build_valid_values(operation, scenario.values_by_name)
    failures = []
    for description, request in generate_bad_requests(
        operation, valid_values, Random(str(operation))
    ):
        response = await send_request(client, request, scenario.admin)
        if response.is_server_error:
            failures.append(f"{operation} with {description}: {response.status_code}")

    # Bad values reach the handler only if the values around them are valid.
    response = await send_request(client, operation.build_request(valid_values), scenario.admin)
    if "validation_failed" in response.text:
        failures.append(f"{operation} needs an entry in VALID_VALUES_BY_NAME: {response.text}")
    return failures


async def test_no_route_answers_bad_input_with_a_server_error(start_server, factory):
    server = await start_server()
    remaining_operations = iter(OPERATIONS)
    failures = []

    async def run_client():
        for operation in remaining_operations:
            failures.extend(await list_failures(server.client, factory, operation))

    await asyncio.gather(*(run_client() for _ in range(CLIENT_COUNT)))

    assert not failures, "\n".join(failures)


async def test_every_paged_route_refuses_more_than_100_items(client, factory):
    admin = await factory.create_admin()
    details = set()
    for operation in OPERATIONS:
        if limit := {each: 101 for each in operation.parameters if each.name == "limit"}:
            values = build_valid_values(operation, {"club_id": admin.club_id}) | limit
            response = await send_request(client, operation.build_request(values), admin)
            details.add(response.json()["detail"])

    assert details == {"query.limit: Input should be less than or equal to 100"}


async def test_every_board_route_refuses_a_misspelled_field(client, factory):
    admin = await factory.create_admin()
    accepting_routes = []

    for operation in OPERATIONS:
        has_json_body = any(each.location == "json" for each in operation.parameters)
        if "/admin/" in operation.path and has_json_body:
            values = build_valid_values(operation, {"club_id": admin.club_id})
            values[Parameter("json", "misspelled", is_required=False, schema={})] = 1
            response = await send_request(client, operation.build_request(values), admin)
            if "body.misspelled" not in response.text:
                accepting_routes.append(str(operation))

    assert accepting_routes == []
