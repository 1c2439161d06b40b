from fastapi import APIRouter

from rolvia.auth.dependencies import AuthenticatedUser, WriteRateLimit
from rolvia.database import RequestSession
from rolvia.users import service
from rolvia.users.profile import Profile
from rolvia.users.schemas import UserProfile

router = APIRouter(prefix="/me", tags=["users"])


@router.get("")
def get_user_profile(user: AuthenticatedUser, session: RequestSession) -> UserProfile:
    return service.get_user_profile(session, user)


@router.put("/profile", dependencies=[WriteRateLimit])
def save_synced_profile(
    body: Profile, user: AuthenticatedUser, session: RequestSession
) -> UserProfile:
    """Enable profile sync, or replace the stored values."""
    service.save_synced_profile(session, user.id, body)
    return service.get_user_profile(session, user)


@router.delete("/profile", status_code=204, dependencies=[WriteRateLimit])
def delete_synced_profile(user: AuthenticatedUser, session: RequestSession) -> None:
    """Disable profile sync and delete the stored values."""
    service.delete_synced_profile(session, user.id)
