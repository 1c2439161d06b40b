"""An imported measurement exists only while OSM has its values."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Uuid, any_, delete, literal, or_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from rolvia.measurements.models import Measurement, MeasurementSource
from rolvia.measurements.schemas import FIELDS_BY_GROUP


def delete_imported_measurements(session: Session, place_ids: Sequence[UUID], group: str) -> None:
    session.execute(
        delete(Measurement).where(
            Measurement.source == MeasurementSource.OSM,
            Measurement.place_id == any_(literal(place_ids, ARRAY(Uuid))),
            or_(*(getattr(Measurement, field).is_not(None) for field in FIELDS_BY_GROUP[group])),
        )
    )
