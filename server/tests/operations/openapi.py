"""Reads the operations of openapi.json and builds requests for them."""

import json
from dataclasses import dataclass, field
from urllib.parse import quote

from tests.operations.server import SERVER_DIRECTORY

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
BODY_LOCATIONS = {"application/json": "json", "multipart/form-data": "form"}


def resolve_schema(schema):
    """Follow a reference, and reduce a union to its last member that is not null."""
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    if "anyOf" in schema:
        return resolve_schema([each for each in schema["anyOf"] if each != {"type": "null"}][-1])
    return schema


def encode_text(value):
    return str(value).encode(errors="surrogatepass")


@dataclass(frozen=True)
class Parameter:
    location: str
    name: str
    is_required: bool
    schema: dict = field(compare=False, repr=False)


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    parameters: list[Parameter]

    def __str__(self):
        return f"{self.method} {self.path}"

    def build_request(self, values):
        """Return the arguments of `client.request` for `values`, which is keyed by Parameter."""
        groups = {"path": {}, "query": {}, "json": {}, "form": {}}
        for parameter, value in values.items():
            groups[parameter.location][parameter.name] = value
        path = self.path.format_map(
            {name: quote(encode_text(value), safe="") for name, value in groups["path"].items()}
        )
        query = "&".join(
            f"{name}={quote(encode_text(item))}"
            for name, value in groups["query"].items()
            for item in (value if isinstance(value, list) else [value])
        )
        request = {"method": self.method, "url": f"{path}?{query}"}
        if any(parameter.location == "json" for parameter in self.parameters):
            # Unlike httpx, json.dumps also writes NaN and unpaired surrogates.
            request["content"] = json.dumps(groups["json"])
            request["headers"] = {"Content-Type": "application/json"}
        request["files"] = {
            name: value if isinstance(value, tuple) else (None, encode_text(value))
            for name, value in groups["form"].items()
        }
        return request


def _list_parameters(definition):
    parameters = [
        Parameter(each["in"], each["name"], each["required"], resolve_schema(each["schema"]))
        for each in definition.get("parameters", [])
    ]
    for media_type, body in definition.get("requestBody", {}).get("content", {}).items():
        schema = resolve_schema(body["schema"])
        required_names = schema.get("required", [])
        parameters += [
            Parameter(
                BODY_LOCATIONS[media_type], name, name in required_names, resolve_schema(each)
            )
            for name, each in schema["properties"].items()
        ]
    return parameters


async def send_request(client, request, signed_in):
    auth_headers = signed_in.auth_headers if signed_in else {}
    return await client.request(**request | {"headers": request.get("headers", {}) | auth_headers})


OPERATIONS = [
    Operation(method.upper(), path, _list_parameters(definition))
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
