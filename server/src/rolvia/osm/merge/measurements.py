"""Keeps at most one imported measurement for each place and group, equal to OSM's values."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import uuid4

from sqlalchemy import Table, insert, select, update
from sqlalchemy.orm import Session

from rolvia.columns import get_current_time
from rolvia.measurements.current import refresh_current_measurements
from rolvia.measurements.models import Measurement, MeasurementSource
from rolvia.measurements.schemas import FIELDS_BY_GROUP, MeasuredValues
from rolvia.osm.extract.contents import ExtractedPlace
from rolvia.osm.imported_measurements import delete_imported_measurements
from rolvia.osm.tags.measurements import select_group_values
from rolvia.places.models import Place


def _create_measurement_row(place: ExtractedPlace, group: str) -> dict[str, object]:
    timestamp = place.entrance_timestamp if group == "entrance" else place.timestamp
    return {
        "id": uuid4(),
        "source": MeasurementSource.OSM,
        "measured_at": min(timestamp, get_current_time()),
        **dict.fromkeys(MeasuredValues.model_fields),
        **select_group_values(place.values, group),
    }


def merge_measurements(session: Session, staged: Table, places: Iterable[ExtractedPlace]) -> int:
    """Replace the imported measurement of each group that differs from Place.osm_values.

    A group that OSM no longer has loses its imported measurement. Returns the inserted row count.
    """
    is_stale = staged.c.osm_version < Place.osm_version
    # The lock keeps a concurrent push from changing osm_values between this read and the update.
    stored_places = session.execute(
        select(Place.id, Place.osm_id, Place.osm_values)
        .join(staged, staged.c.osm_id == Place.osm_id)
        .where(staged.c.osm_values != Place.osm_values, is_stale.is_not(True))
        .with_for_update(of=Place, key_share=True)
    )
    stored_places_by_osm_id = {row.osm_id: row for row in stored_places}

    changed_place_ids_by_group = defaultdict(list)
    measurement_rows = []
    place_rows = []
    for place in places:
        if not (stored_place := stored_places_by_osm_id.get(place.osm_id)):
            continue
        place_rows.append({"id": stored_place.id, "osm_values": place.values})
        for group in FIELDS_BY_GROUP:
            values = select_group_values(place.values, group)
            if values != select_group_values(stored_place.osm_values, group):
                changed_place_ids_by_group[group].append(stored_place.id)
                if values:
                    row = _create_measurement_row(place, group)
                    measurement_rows.append(row | {"place_id": stored_place.id})

    for group, place_ids in changed_place_ids_by_group.items():
        delete_imported_measurements(session, place_ids, group)
    if measurement_rows:
        session.execute(insert(Measurement).execution_options(render_nulls=True), measurement_rows)
    session.execute(update(Place), place_rows)
    refresh_current_measurements(session, [row["id"] for row in place_rows])
    return len(measurement_rows)
