from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from rolvia.columns import get_current_time
from rolvia.errors import ConflictError
from rolvia.osm.models import OsmLink
from rolvia.users.credentials import hash_password, normalize_email
from rolvia.users.models import SyncedProfile, User, UserRole
from rolvia.users.profile import Profile, ProfileChanges
from rolvia.users.schemas import UserProfile


def create_user(
    session: Session, email: str, password: str, role: UserRole = UserRole.CONTRIBUTOR
) -> User:
    user = session.scalar(
        insert(User)
        .values(email=normalize_email(email), password_hash=hash_password(password), role=role)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise ConflictError("email_taken", "email already has an account", field="email")
    return user


def get_user_profile(session: Session, user: User) -> UserProfile:
    synced_profile = session.get(SyncedProfile, user.id)
    profile_values = Profile.model_validate(synced_profile).model_dump() if synced_profile else {}
    osm_link = session.get(OsmLink, user.id)
    return UserProfile(
        id=user.id,
        email=user.email,
        role=user.role,
        created_at=user.created_at,
        updated_at=synced_profile.updated_at if synced_profile else user.created_at,
        is_profile_synced=synced_profile is not None,
        osm_linked=osm_link is not None and osm_link.encrypted_token is not None,
        osm_user_id=str(osm_link.osm_user_id) if osm_link else None,
        **profile_values,
    )


def save_synced_profile(session: Session, user_id: UUID, profile: Profile) -> None:
    values = profile.model_dump() | {"change_timestamps": {}, "updated_at": get_current_time()}
    session.execute(
        insert(SyncedProfile)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[SyncedProfile.user_id], set_=values)
    )


def merge_profile_changes(session: Session, user_id: UUID, changes: ProfileChanges) -> None:
    synced_profile = session.get(SyncedProfile, user_id, with_for_update=True)
    if synced_profile is None:
        return
    current_time = get_current_time()
    timestamps = dict(synced_profile.change_timestamps)
    for name, changed_at in changes.changed_at:
        if changed_at is None:
            continue
        # The cap keeps a device whose clock is ahead from blocking later changes.
        timestamp = min(changed_at, current_time).timestamp()
        if name not in timestamps or timestamp >= timestamps[name]:
            setattr(synced_profile, name, getattr(changes.profile, name))
            timestamps[name] = timestamp
    synced_profile.change_timestamps = timestamps
    synced_profile.updated_at = current_time


def delete_synced_profile(session: Session, user_id: UUID) -> None:
    session.execute(delete(SyncedProfile).where(SyncedProfile.user_id == user_id))
