"""The NOTIFY message that tells every API process that a place changed."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from rolvia.geometry import Point

CHANNEL = "place_changes"


class PlaceChange(BaseModel):
    place_id: UUID
    point: Point


def notify_place_change(session: Session, place_id: UUID, point: Point) -> None:
    """Notify the subscribers of point when session commits. For a move, call it for both points."""
    payload = PlaceChange(place_id=place_id, point=point).model_dump_json()
    session.execute(select(func.pg_notify(CHANNEL, payload)))
