"""Who may edit or delete a place."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from rolvia.errors import ForbiddenError
from rolvia.photos.models import Photo, PhotoStatus
from rolvia.places.models import Place
from rolvia.places.schemas import PlacePermissions
from rolvia.users.models import User, UserRole


def can_modify_place(user: User, place: Place) -> bool:
    return place.created_by == user.id or user.role is UserRole.MODERATOR


def validate_can_modify_place(user: User, place: Place) -> None:
    if not can_modify_place(user, place):
        raise ForbiddenError(
            "not_owner", f"only its creator or a moderator may change place {place.id}"
        )


def build_place_permissions(session: Session, user: User, place: Place) -> PlacePermissions:
    own_photo_ids = session.scalars(
        select(Photo.id).filter_by(place_id=place.id, user_id=user.id, status=PhotoStatus.ACTIVE)
    ).all()
    can_modify = can_modify_place(user, place)
    return PlacePermissions(can_edit=can_modify, can_delete=can_modify, own_photo_ids=own_photo_ids)
