"""Sends Schemathesis's valid and invalid cases for each operation of openapi.json."""

import os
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
from rolvia.routing.building.builder import build_graph_directory
from rolvia.routing.storage import activate_graph
from rolvia.users.models import UserRole
from tests.auth.fixtures import create_auth_headers, create_user
from tests.contributions.factories import create_photo, create_report
from tests.factories import CENTER, create_measurement, create_place
from tests.osm.sync.helpers import REDIRECT_URI

CASES_PER_OPERATION = int(os.environ.get("CASES_PER_OPERATION", "10"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

# One record of each kind has this id.
RECORD_ID = UUID("00000000-0000-4000-8000-000000000001")
# Random values would stop at 404 or 422, so half of the cases use these instead.
VALID_VALUES = {
    "placeId": str(RECORD_ID),
    "bbox": "4.34,50.84,4.36,50.85",
    **dict.fromkeys(["from", "point", "proximity"], f"{CENTER.lat},{CENTER.lng}"),
    "to": "50.848,4.355",
}

schema = schemathesis.openapi.from_path(OPENAPI_PATH)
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


@pytest.fixture
def settings(settings, osm_settings, data_directory):
    return settings.model_copy(update=osm_settings | {"data_directory": data_directory})


@pytest.fixture
def headers(session, services, settings):
    user = create_user(session, role=UserRole.MODERATOR)
    place = create_place(session, id=RECORD_ID, created_by=user.id)
    create_measurement(session, place, id=RECORD_ID, user_id=user.id, door_width_cm=80)
    create_photo(session, services.storage, place, user, id=RECORD_ID)
    create_report(session, place, user, id=RECORD_ID)
    create_user(session, id=RECORD_ID)
    return create_auth_headers(session, settings, user)


def substitute_valid_values(case):
    case.path_parameters.update(dict.fromkeys(case.path_parameters, str(RECORD_ID)))
    for values in (case.query, case.body):
        if isinstance(values, dict):
            values.update({name: VALID_VALUES[name] for name in values.keys() & VALID_VALUES})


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


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@hypothesis.settings(
    max_examples=CASES_PER_OPERATION, suppress_health_check=list(hypothesis.HealthCheck)
)
@hypothesis.given(data=st.data(), uses_valid_values=st.booleans())
def test_response_conforms_to_the_schema(
    client, session_factory, headers, operation, data, uses_valid_values
):
    case = data.draw(
        st.one_of(
            operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
        )
    )
    if uses_valid_values:
        substitute_valid_values(case)

    # The rollback restores deleted records and rate limit counters for the next case.
    with session_factory.kw["bind"].begin_nested() as savepoint:
        response = send_case(client, case, headers)
        savepoint.rollback()

    case.validate_response(response, checks=CHECKS)
