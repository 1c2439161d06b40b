"""Records and lists moderation actions."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import case, exists, select, tuple_
from sqlalchemy.orm import Session, selectinload

from rolvia.measurements.models import Measurement, MeasurementStatus
from rolvia.moderation.models import ModerationAction, ModerationActionKind
from rolvia.moderation.schemas import ModerationActionList, ModerationActionRead
from rolvia.pagination import Cursor, PageRequest, split_page
from rolvia.photos.models import Photo, PhotoStatus
from rolvia.places.models import Place, PlaceStatus
from rolvia.users.models import User

# For each kind that has an inverse: the target's id column, and the state that the kind sets.
_TARGET_STATE_BY_KIND = {
    ModerationActionKind.HIDE_PLACE: (Place.id, Place.status == PlaceStatus.HIDDEN),
    ModerationActionKind.CLOSE_PLACE: (Place.id, Place.status == PlaceStatus.CLOSED),
    ModerationActionKind.HIDE_PHOTO: (Photo.id, Photo.status == PhotoStatus.HIDDEN),
    ModerationActionKind.REMOVE_MEASUREMENT: (
        Measurement.id,
        Measurement.status == MeasurementStatus.REMOVED,
    ),
    ModerationActionKind.SUSPEND_USER: (User.id, User.is_suspended.is_(True)),
}
_CAN_UNDO = case(
    *(
        (
            ModerationAction.kind == kind,
            exists().where(id_column == ModerationAction.target_id, state),
        )
        for kind, (id_column, state) in _TARGET_STATE_BY_KIND.items()
    ),
    else_=False,
)


def record_action(
    session: Session,
    kind: ModerationActionKind,
    *,
    actor_id: UUID,
    target_id: UUID,
    place_id: UUID | None,
    previous_values: Mapping[str, Any] | None = None,
) -> None:
    """previous_values is keyed by column name."""
    session.add(
        ModerationAction(
            kind=kind,
            actor_id=actor_id,
            target_id=target_id,
            place_id=place_id,
            previous_values={
                to_camel(name): value for name, value in (previous_values or {}).items()
            },
        )
    )


def list_actions(
    session: Session, page: PageRequest, place_id: UUID | None
) -> ModerationActionList:
    """Return the actions on place_id, or all actions when it is None, newest first."""
    statement = (
        select(ModerationAction, _CAN_UNDO)
        .options(selectinload(ModerationAction.place))
        .order_by(ModerationAction.created_at.desc(), ModerationAction.id.desc())
        .limit(page.query_limit)
    )
    if place_id is not None:
        statement = statement.where(ModerationAction.place_id == place_id)
    if page.cursor is not None:
        statement = statement.where(
            tuple_(ModerationAction.created_at, ModerationAction.id) < page.cursor
        )
    actions = [
        ModerationActionRead.model_validate(action).model_copy(update={"can_undo": can_undo})
        for action, can_undo in session.execute(statement)
    ]
    items, next_cursor = split_page(actions, page, lambda row: Cursor(row.created_at, row.id))
    return ModerationActionList(items=items, next_cursor=next_cursor)
