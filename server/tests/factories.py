from uuid import uuid4

from rolvia.columns import get_current_time
from rolvia.geometry import METRES_PER_DEGREE, Point
from rolvia.measurements.current import refresh_current_measurements
from rolvia.measurements.models import Measurement, MeasurementSource
from rolvia.places.categories import CategoryId
from rolvia.places.models import Place

CENTER = Point(lat=50.8467, lng=4.3525)


def offset_latitude(distance_m):
    """Return the latitude distance_m north of CENTER."""
    return CENTER.lat + distance_m / METRES_PER_DEGREE


def create_place(session, **overrides):
    defaults = {"id": uuid4(), "name": "Maison Orla", "category_id": CategoryId.RESTAURANT}
    place = Place(**defaults | CENTER._asdict() | overrides)
    session.add(place)
    session.commit()
    return place


def create_measurement(session, place, **overrides):
    defaults = {
        "id": uuid4(),
        "source": MeasurementSource.CONTRIBUTOR,
        "measured_at": get_current_time(),
    }
    measurement = Measurement(place_id=place.id, **defaults | overrides)
    session.add(measurement)
    refresh_current_measurements(session, [place.id])
    session.commit()
    return measurement
