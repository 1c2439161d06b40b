"""Fixtures for the link and the push, which talk HTTP to the loopback fake."""

from uuid import uuid4

import pytest

from dev.fake_osm.server import create_fake_osm_app, create_osm_settings, serve_on_loopback
from dev.fake_osm.state import FakeOsm
from rolvia.measurements.models import Measurement
from tests.factories import create_place
from tests.osm.sync.helpers import (
    REDIRECT_URI,
    RESTAURANT,
    add_element,
    link_account,
    run_due_jobs,
    skip_backoff,
)


@pytest.fixture(scope="package")
def osm_app():
    return create_fake_osm_app(FakeOsm(REDIRECT_URI))


@pytest.fixture(scope="package")
def osm_url(osm_app):
    with serve_on_loopback(osm_app) as url:
        yield url


@pytest.fixture
def osm(osm_app):
    osm_app.state.osm = FakeOsm(REDIRECT_URI)
    return osm_app.state.osm


@pytest.fixture
def settings(settings, osm, osm_url):
    return settings.model_copy(update=create_osm_settings(osm, osm_url))


@pytest.fixture
def user_client(client, auth_headers):
    client.headers.update(auth_headers)
    return client


@pytest.fixture
def linked_client(user_client):
    link_account(user_client).raise_for_status()
    return user_client


@pytest.fixture
def place(session, osm):
    add_element(osm, "node/1", RESTAURANT)
    return create_place(session, osm_id="node/1", osm_version=1)


@pytest.fixture
def run_jobs(session, context):
    def run_jobs(*, after_backoff=False):
        if after_backoff:
            skip_backoff(session)
        session.commit()
        run_due_jobs(context)
        session.expire_all()

    return run_jobs


@pytest.fixture
def save_measurement(session, user_client):
    def save_measurement(place, **fields):
        body = {"id": str(uuid4()), "placeId": str(place.id), "doorWidthCm": 78, "pushToOsm": True}
        session.commit()
        user_client.post("/measurements", json=body | fields).raise_for_status()
        return session.get(Measurement, body["id"])

    return save_measurement


@pytest.fixture
def push_measurement(save_measurement, run_jobs):
    def push_measurement(place, **fields):
        measurement = save_measurement(place, **fields)
        run_jobs()
        return measurement

    return push_measurement
