from datetime import UTC, datetime

import pytest
from sqlalchemy import select, update

from rolvia.measurements.current import refresh_current_measurements
from rolvia.measurements.models import Measurement, MeasurementStatus
from rolvia.places.models import Place
from tests.factories import create_measurement
from tests.osm.extracts import CAFE, create_extract, parse_tags

ENTRANCE_TAGS = "entrance:width=0.9 entrance:kerb:height=0"
BETWEEN_VERSIONS_1_AND_2 = datetime(2021, 6, 1, tzinfo=UTC)


@pytest.fixture
def import_version(run_import, session):
    """Import one place. Version n has the timestamp 1 January of the year 2020 + n."""

    def import_version(version, tags):
        timestamp = f"{2020 + version}-01-01T00:00:00Z"
        run_import(create_extract(CAFE | parse_tags(tags), version=version, timestamp=timestamp))
        return session.scalars(select(Place)).one()

    return import_version


def push_door_width(session, place, door_width_cm):
    """Store what a contributor's measurement and its successful push leave in the database."""
    create_measurement(session, place, door_width_cm=door_width_cm)
    place.osm_version += 1
    place.osm_values = place.osm_values | {"door_width_cm": door_width_cm}


def test_reimport_applies_changed_value(import_version):
    import_version(1, ENTRANCE_TAGS)

    place = import_version(2, "entrance:width=0.9 entrance:kerb:height=0.15")

    assert place.current_measurement["stepHeightCm"] == 15


def test_reimport_clears_removed_value(import_version):
    import_version(1, ENTRANCE_TAGS)

    current = import_version(2, "entrance:width=0.9").current_measurement

    assert (current["doorWidthCm"], current["stepHeightCm"]) == (90, None)


def test_reimport_clears_removed_group(import_version):
    import_version(1, ENTRANCE_TAGS)

    assert import_version(2, "").current_measurement is None


def test_reimport_keeps_contribution_when_group_is_removed(import_version, session):
    create_measurement(session, import_version(1, ENTRANCE_TAGS), door_width_cm=60)

    assert import_version(2, "").current_measurement["doorWidthCm"] == 60


def test_reimport_of_other_group_does_not_supersede_contribution(import_version, session):
    place = import_version(1, f"{ENTRANCE_TAGS} toilets:wheelchair=no")
    create_measurement(session, place, door_width_cm=60, measured_at=BETWEEN_VERSIONS_1_AND_2)

    current = import_version(2, f"{ENTRANCE_TAGS} toilets:wheelchair=yes").current_measurement

    assert (current["doorWidthCm"], current["toiletAccessible"]) == (60, True)


@pytest.mark.parametrize(
    ("measured_at", "expected_width_cm"),
    [(BETWEEN_VERSIONS_1_AND_2, 120), (datetime(2022, 6, 1, tzinfo=UTC), 60)],
)
def test_reimport_shows_later_of_contribution_and_osm_change(
    import_version, session, measured_at, expected_width_cm
):
    place = import_version(1, ENTRANCE_TAGS)
    create_measurement(session, place, door_width_cm=60, measured_at=measured_at)

    import_version(2, "entrance:width=1.2")

    assert place.current_measurement["doorWidthCm"] == expected_width_cm


def test_reimport_does_not_restore_measurement_removed_by_moderator(import_version, session):
    place = import_version(1, ENTRANCE_TAGS)
    session.execute(update(Measurement).values(status=MeasurementStatus.REMOVED))
    refresh_current_measurements(session, [place.id])

    import_version(2, f"{ENTRANCE_TAGS} toilets:wheelchair=yes")

    assert place.current_measurement["doorWidthCm"] is None


def test_reimport_does_not_duplicate_pushed_measurement(import_version, session):
    push_door_width(session, import_version(1, ""), 78)

    import_version(2, "entrance:width=0.78")

    assert session.scalars(select(Measurement.source)).all() == ["contributor"]


def test_reimport_ignores_values_of_version_before_push(import_version, session):
    push_door_width(session, import_version(1, "entrance:width=0.9"), 78)

    place = import_version(1, "entrance:width=0.9")

    assert (place.osm_version, place.osm_values) == (2, {"door_width_cm": 78})


def test_reimport_ignores_values_of_version_before_last_import(import_version):
    import_version(2, "entrance:width=0.6")

    assert import_version(1, ENTRANCE_TAGS).current_measurement["doorWidthCm"] == 60
