"""Creates and edits places."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from rolvia.columns import get_current_time
from rolvia.contributions.idempotency import find_repeated_contribution
from rolvia.errors import InvalidInputError
from rolvia.live_updates.notifications import notify_place_change
from rolvia.moderation.action_log import record_action
from rolvia.moderation.models import ModerationActionKind
from rolvia.places.categories import CategoryId
from rolvia.places.models import Place
from rolvia.places.permissions import validate_can_modify_place
from rolvia.places.schemas import PlaceCreate, PlaceUpdate
from rolvia.places.service import get_visible_place
from rolvia.search.indexing import index_places
from rolvia.users.models import User

TRANSLATION_COLUMNS = {
    "name": "localized_names",
    "address": "localized_addresses",
    "city": "localized_cities",
}


def publish_place_change(session: Session, place: Place) -> None:
    place.updated_at = get_current_time()
    session.flush()
    index_places(session, [place.id])
    notify_place_change(session, place.id, place.point)


def _validate_name(place: Place) -> None:
    if not place.name and CategoryId(place.category_id).has_entrance:
        raise InvalidInputError(
            "validation_error",
            f"name must not be empty for categoryId {place.category_id}",
            field="name",
        )


def create_place(session: Session, body: PlaceCreate, *, user_id: UUID) -> Place:
    if stored := find_repeated_contribution(session, Place, body.id, user_id):
        return stored
    place = Place(**body.model_dump(), created_by=user_id, created_at=get_current_time())
    # Protects what the user entered from imports, once the place has been pushed to OSM.
    place.edited_columns = sorted(
        body.model_dump(exclude={"id", "is_position_surveyed"}, exclude_none=True)
    )
    _validate_name(place)
    session.add(place)
    publish_place_change(session, place)
    return place


def _apply_changes(place: Place, changes: Mapping[str, Any]) -> None:
    values = dict(changes)
    for name in changes.keys() & TRANSLATION_COLUMNS:
        values[TRANSLATION_COLUMNS[name]] = {}
    if changes.keys() & {"lat", "lng"}:
        # Both count as edited, so that an import cannot combine two positions.
        values = place.point._asdict() | values
        place.is_position_surveyed = False
    for name, value in values.items():
        setattr(place, name, value)
    place.edited_columns = sorted({*place.edited_columns, *values})


def update_place(session: Session, place_id: UUID, body: PlaceUpdate, *, user: User) -> Place:
    place = get_visible_place(session, place_id, for_update=True)
    validate_can_modify_place(user, place)
    changes = {
        name: value
        for name, value in body.model_dump(exclude_unset=True).items()
        if value != getattr(place, name)
    }
    if not changes:
        return place

    if place.created_by != user.id:
        record_action(
            session,
            ModerationActionKind.EDIT_PLACE,
            actor_id=user.id,
            target_id=place.id,
            place_id=place.id,
            previous_values={name: getattr(place, name) for name in changes},
        )
    previous_point = place.point
    _apply_changes(place, changes)
    # An imported place of any category can be unnamed, and must stay editable.
    if changes.keys() & {"name", "category_id"}:
        _validate_name(place)
    publish_place_change(session, place)
    if place.point != previous_point:
        notify_place_change(session, place.id, previous_point)
    return place
