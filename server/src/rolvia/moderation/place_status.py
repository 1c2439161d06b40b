"""Moderation actions on the status of a place. Repeating one changes and records nothing."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from rolvia.errors import ConflictError
from rolvia.moderation.action_log import record_action
from rolvia.moderation.models import ModerationAction, ModerationActionKind
from rolvia.places.editing import publish_place_change
from rolvia.places.models import Place, PlaceStatus
from rolvia.places.service import get_place


def _set_status(
    session: Session, place: Place, status: PlaceStatus, kind: ModerationActionKind, actor_id: UUID
) -> None:
    if place.status is status:
        return
    record_action(
        session,
        kind,
        actor_id=actor_id,
        target_id=place.id,
        place_id=place.id,
        previous_values={"status": place.status},
    )
    place.status = status
    place.edited_columns = sorted({*place.edited_columns, "status"})
    publish_place_change(session, place)


def _find_latest_action(
    session: Session, place_id: UUID, *kinds: ModerationActionKind
) -> ModerationAction | None:
    return session.scalar(
        select(ModerationAction)
        .where(ModerationAction.target_id == place_id, ModerationAction.kind.in_(kinds))
        .order_by(ModerationAction.created_at.desc())
        .limit(1)
    )


def _get_unhidden_place(session: Session, place_id: UUID) -> Place:
    place = get_place(session, place_id, for_update=True)
    if place.status is PlaceStatus.HIDDEN:
        raise ConflictError("place_hidden", f"place {place_id} must be unhidden first")
    return place


def hide_place(session: Session, place_id: UUID, *, actor_id: UUID) -> None:
    place = get_place(session, place_id, for_update=True)
    _set_status(session, place, PlaceStatus.HIDDEN, ModerationActionKind.HIDE_PLACE, actor_id)


def unhide_place(session: Session, place_id: UUID, *, actor_id: UUID) -> None:
    """Restore the status that the place had before it was hidden."""
    place = get_place(session, place_id, for_update=True)
    if place.status is not PlaceStatus.HIDDEN:
        return
    hide = _find_latest_action(session, place_id, ModerationActionKind.HIDE_PLACE)
    status = PlaceStatus(hide.previous_values["status"]) if hide else PlaceStatus.ACTIVE
    _set_status(session, place, status, ModerationActionKind.UNHIDE_PLACE, actor_id)
    # Imports may close and reopen the place again, unless a moderator has decided that too.
    if not _find_latest_action(
        session, place_id, ModerationActionKind.CLOSE_PLACE, ModerationActionKind.REOPEN_PLACE
    ):
        place.edited_columns = sorted(set(place.edited_columns) - {"status"})


def close_place(session: Session, place_id: UUID, *, actor_id: UUID) -> None:
    place = _get_unhidden_place(session, place_id)
    _set_status(session, place, PlaceStatus.CLOSED, ModerationActionKind.CLOSE_PLACE, actor_id)


def reopen_place(session: Session, place_id: UUID, *, actor_id: UUID) -> None:
    place = _get_unhidden_place(session, place_id)
    _set_status(session, place, PlaceStatus.ACTIVE, ModerationActionKind.REOPEN_PLACE, actor_id)
