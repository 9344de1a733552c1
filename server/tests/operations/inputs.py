"""Valid and bad values for a JSON schema."""

from base64 import urlsafe_b64encode
from uuid import UUID

from tests.admin.member_import.board import ADULT, build_csv
from tests.operations.openapi import resolve_schema
from tests.sample_files import create_jpeg

UNKNOWN_ID = str(UUID(int=1))
VALID_VALUES_BY_NAME = {
    "code": "123456",
    "date_of_birth": "2000-01-01",
    "end": "2027-05-15T13:00:00+02:00",
    "file": ("photo.jpg", create_jpeg()),
    "month": "2027-05",
    "open_to": "22:00",
    "token": "t" * 43,
}
VALID_VALUES_BY_KIND = {
    "boolean": True,
    "date": "2027-05-15",
    "date-time": "2027-05-15T12:00:00+02:00",
    "email": "new@example.org",
    "string": "Valid text",
    "time": "08:00",
    "uuid": UNKNOWN_ID,
}

WRONG_TYPES = [None, True, [], {}, [[1]], -1, 0.5, 10**30, float("nan"), float("inf"), "text"]
BAD_VALUES_BY_KIND = {
    "boolean": [False, True],
    "date": ["0001-01-01", "1900-01-01", "2027-02-29", "2199-12-31", "9999-12-31"],
    "date-time": [
        "0001-01-01T00:00:00+23:59",
        "1970-01-01T00:00:00Z",
        "2027-05-15T12:00:00",
        "2199-12-31T23:59:59Z",
        "9999-12-31T23:59:59-23:59",
    ],
    "email": [
        "a\x00@example.org",
        "a@example.org\r\nBcc: b@example.org",
        "joerg@müller.example.org",
    ],
    "integer": [-1, 0, 2**31, 2**63],
    "string": ["", " ", "a\x00b", "a\ud800b", "a" * 5000, "%_\\'{0}", "😀\u202e\n", "\u0301\u0301"],
    "time": ["00:00", "23:59", "23:59:59.999999", "12:00+02:00"],
    "uuid": [UNKNOWN_ID, "\x00"],
}
BAD_VALUES_BY_NAME = {
    "cursor": [
        urlsafe_b64encode(text.encode()).decode()
        for text in ("[]", f'["0001-01-01T00:00:00Z","{UNKNOWN_ID}"]', f'[1e99,"{UNKNOWN_ID}"]')
    ],
    "file": [
        ("empty.pdf", b""),
        ("truncated.jpg", create_jpeg()[:200]),
        ("../\x00.jpg", create_jpeg()),
        ("damaged.xlsx", b"PK\x03\x04" + bytes(100)),
        ("members.csv", build_csv(ADULT | {"number": "\x00", "billing_start_date": "0001-01-01"})),
    ],
    "month": ["0000-01", "1900-01", "2199-12"],
}
MALFORMED_BODIES = [
    ("application/json", b"{"),
    ("application/json", b'{"\xff": 1}'),
    ("application/json", b"[" * 100_000),
    ("multipart/form-data; boundary=b", b"--b\r\n\x00"),
]


def get_kind(schema):
    return schema.get("format", schema["type"])


def build_valid_value(name, schema):
    if name in VALID_VALUES_BY_NAME:
        return VALID_VALUES_BY_NAME[name]
    match schema:
        case {"enum": [first_value, *_]}:
            return first_value
        case {"type": "integer"}:
            return int(schema.get("minimum", 0))
        case {"type": "array"}:
            return []
        case {"properties": properties}:
            return {
                key: build_valid_value(key, resolve_schema(each))
                for key, each in properties.items()
            }
        case _:
            return VALID_VALUES_BY_KIND[get_kind(schema)]


def build_valid_values(operation, values_by_name):
    return {
        parameter: values_by_name.get(parameter.name)
        or build_valid_value(parameter.name, parameter.schema)
        for parameter in operation.parameters
        if parameter.is_required
    }


def list_bad_values(name, schema):
    """Includes the schema's own extremes, which pass validation and reach the database."""
    if schema["type"] == "array":
        return [[value] * 2 for value in list_bad_values(name, resolve_schema(schema["items"]))]
    if "enum" in schema:
        return schema["enum"]
    extremes = [int(schema[bound]) for bound in ("minimum", "maximum") if bound in schema]
    if "maxLength" in schema:
        extremes.append("😀" * schema["maxLength"])
    return (
        BAD_VALUES_BY_NAME.get(name, []) + BAD_VALUES_BY_KIND.get(get_kind(schema), []) + extremes
    )


def generate_bad_requests(operation, valid_values, random):
    """Yield a description and a request: each parameter bad on its own, then in combinations."""
    bad_values = {
        parameter: list_bad_values(parameter.name, parameter.schema) + random.sample(WRONG_TYPES, 3)
        for parameter in operation.parameters
        # One dependency parses club_id for all routes, so its own routes cover it.
        if parameter.name != "club_id" or operation.path.endswith(("/{club_id}", "/home"))
    }
    changes = [{parameter: value} for parameter, values in bad_values.items() for value in values]
    changes += [{parameter: None} for parameter in bad_values if parameter.location == "json"]
    for _ in range(5 if len(bad_values) > 1 else 0):
        parameters = random.sample(list(bad_values), 2)
        changes.append({each: random.choice(bad_values[each]) for each in parameters})
    for change in changes:
        description = ", ".join(f"{key.name}={value!a:.60}" for key, value in change.items())
        yield description, operation.build_request(valid_values | change)

    if operation.method in ("POST", "PUT", "PATCH"):
        for content_type, content in MALFORMED_BODIES:
            body = {"content": content, "files": None, "headers": {"Content-Type": content_type}}
            yield f"body={content!a:.60}", operation.build_request(valid_values) | body
