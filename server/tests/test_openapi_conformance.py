"""Sends Schemathesis's valid and invalid cases for each operation of openapi.json.

With `-s`, pytest shows the request count and the status codes of each operation, and their total.
"""

import gc
import os
from collections import Counter
from uuid import UUID

import hypothesis
import pytest
import requests
import schemathesis
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.fake_osm.server import create_fake_osm_app, create_osm_settings, serve_on_loopback
from dev.fake_osm.state import FakeOsm
from dev.seed_data import write_seed_extract
from dev.write_openapi import OPENAPI_PATH
from rolvia.pagination import Cursor, encode_cursor
from rolvia.places.categories import CategoryId
from rolvia.routing.building.builder import build_graph_directory
from rolvia.routing.storage import activate_graph
from rolvia.search.indexing import AddressRecord, replace_addresses
from tests.auth.fixtures import PASSWORD, create_auth_headers, create_user
from tests.auth.requests import log_in, receive_reset_code
from tests.auth.software_authenticator import (
    SoftwareAuthenticator,
    create_assertion,
    register_passkey,
)
from tests.contributions.api_calls import post_place
from tests.contributions.factories import SMALL_JPEG, create_photo, create_report
from tests.factories import CENTER, create_measurement, create_place
from tests.osm.sync.helpers import REDIRECT_URI, link_account, submit_consent

CASES_PER_OPERATION = int(os.environ.get("CASES_PER_OPERATION", "10"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

# One record of each kind has this id.
RECORD_ID = UUID("00000000-0000-4000-8000-000000000001")
USES_VALID_VALUE = st.sampled_from([True, True, True, False])


def build_coordinates_strategy(*ranges):
    numbers = st.tuples(*(st.floats(minimum, maximum) for minimum, maximum in ranges))
    return numbers.map(lambda values: ",".join(map(str, values)))


POINTS = st.one_of(
    build_coordinates_strategy((50.845, 50.848), (4.35, 4.355)),
    build_coordinates_strategy((-90, 90), (-180, 180)),
)
BBOXES = st.one_of(
    build_coordinates_strategy((-180, 4.35), (-90, 50.845), (4.35, 180), (50.845, 90)),
    build_coordinates_strategy(*[(None, None)] * 4),
)
# The schema cannot describe these values, so a generated one stops at 404 or 422.
VALID_VALUES = {
    "placeId": str(RECORD_ID),
    "photoId": str(RECORD_ID),
    "bbox": BBOXES,
    "cursor": st.builds(Cursor, st.datetimes(), st.uuids()).map(encode_cursor),
    **dict.fromkeys(["from", "to", "point", "proximity"], POINTS),
}

schema = schemathesis.openapi.from_path(OPENAPI_PATH)
# A generated Authorization header is replaced, so it would only multiply identical requests.
schema.config.generation.update(with_security_parameters=False)
OPERATIONS = [result.ok() for result in schema.get_all_operations()]


@pytest.fixture(scope="module")
def data_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("data")
    write_seed_extract(directory / "seed.osm")
    activate_graph(build_graph_directory(directory / "seed.osm", directory))
    return directory


@pytest.fixture(scope="module")
def osm_settings():
    osm = FakeOsm(REDIRECT_URI)
    with serve_on_loopback(create_fake_osm_app(osm)) as url:
        yield create_osm_settings(osm, url)


@pytest.fixture(scope="module")
def total_status_counts():
    status_counts = Counter()
    yield status_counts
    print_status_counts("total", status_counts)


@pytest.fixture
def status_counts(operation, total_status_counts):
    status_counts = Counter()
    yield status_counts
    total_status_counts.update(status_counts)
    print_status_counts(operation.label, status_counts)


@pytest.fixture
def settings(settings, osm_settings, data_directory):
    return settings.model_copy(update=osm_settings | {"data_directory": data_directory})


@pytest.fixture
def client(client, moderator_headers):
    client.headers.update(moderator_headers)
    # The lifespan calls gc.freeze(), which would retain the cases of the previous operation.
    gc.collect()
    # Outside a with block, TestClient starts an event loop and its threads for each request.
    with client:
        yield client


@pytest.fixture(autouse=True)
def create_records(session, services, client, moderator, moderator_headers):
    replace_addresses(
        session, [AddressRecord("Rue Neuve", {}, "1", "1000", "Brussel", {}, *CENTER)]
    )
    place = create_place(session, id=RECORD_ID, created_by=moderator.id)
    create_measurement(session, place, id=RECORD_ID, user_id=moderator.id, door_width_cm=80)
    create_photo(session, services.storage, place, moderator, id=RECORD_ID)
    create_report(session, place, moderator, id=RECORD_ID)
    post_place(client, moderator_headers, categoryId=CategoryId.PARKING).raise_for_status()


@pytest.fixture
def header_strategy(session, settings, moderator_headers):
    """Mostly the moderator who owns the records; otherwise a contributor, or no token."""
    contributor_headers = create_auth_headers(session, settings, create_user(session, id=RECORD_ID))
    return st.sampled_from([*[moderator_headers] * 6, contributor_headers, {"Authorization": ""}])


@pytest.fixture
def operation_values(operation, client, moderator, moderator_headers):
    """The valid values that apply to operation alone, besides VALID_VALUES."""
    authenticator = SoftwareAuthenticator()
    match operation.path:
        case "/auth/login":
            return {"email": moderator.email, "password": PASSWORD}
        case "/auth/refresh" | "/auth/logout":
            return log_in(client, moderator.email).json()
        case "/auth/reset":
            return {"email": moderator.email, "code": receive_reset_code(client, moderator.email)}
        case "/auth/passkey":
            register_passkey(client, moderator_headers, authenticator)
            return create_assertion(client, authenticator)
        case "/me/passkeys":
            options = client.post("/me/passkeys/options").json()
            return {"credential": authenticator.create_credential(options)}
        case "/photos":
            return {"file": SMALL_JPEG}
        case "/osm/link" | "/osm/pushes" | "/measurements" | "/measurements/{id}/push":
            link_account(client)
            return submit_consent(client)
    return {}


def substitute_valid_values(data, values, valid_values):
    """Replace some of values in place. valid_values holds constants, strategies and dicts."""
    if not isinstance(values, dict):
        return
    for name in sorted(values.keys() & valid_values):
        value = valid_values[name]
        if isinstance(value, dict):
            substitute_valid_values(data, values[name], value)
        elif data.draw(USES_VALID_VALUE):
            values[name] = data.draw(value) if isinstance(value, st.SearchStrategy) else value


def send_case(client, case, headers):
    options = case.as_transport_kwargs(base_url=str(client.base_url), headers=headers)
    request = requests.Request(**options).prepare()
    return client.request(
        request.method,
        request.url,
        headers=request.headers,
        content=request.body,
        follow_redirects=False,
    )


def print_status_counts(label, status_counts):
    distribution = dict(sorted(status_counts.items()))
    print(f"\n{label}: {status_counts.total()} requests {distribution}")  # noqa: T201


@pytest.mark.parametrize(
    "operation", OPERATIONS, ids=lambda operation: operation.definition.raw["operationId"]
)
def test_response_conforms_to_the_schema(
    client, session_factory, operation, header_strategy, operation_values, status_counts
):
    cases = st.one_of(
        operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
    )
    connection = session_factory.kw["bind"]
    # One savepoint serves every case: begin_nested() would nest a new one for each.
    connection.exec_driver_sql("SAVEPOINT before_case")

    @hypothesis.settings(
        max_examples=CASES_PER_OPERATION, suppress_health_check=list(hypothesis.HealthCheck)
    )
    @hypothesis.given(case=cases, headers=header_strategy, data=st.data())
    def validate_case(case, headers, data):
        substitute_valid_values(data, case.path_parameters, {"id": str(RECORD_ID)})
        for values in (case.query, case.body):
            substitute_valid_values(data, values, VALID_VALUES | operation_values)
        # Restores the records and rate limit counters that the previous case changed.
        connection.exec_driver_sql("ROLLBACK TO SAVEPOINT before_case")

        response = send_case(client, case, headers)

        status_counts[response.status_code] += 1
        case.validate_response(response, checks=CHECKS)

    validate_case()
