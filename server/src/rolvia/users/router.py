from fastapi import APIRouter

from rolvia.auth.dependencies import (
    ActiveOrSuspendedUser,
    AuthenticatedUser,
    ExportRateLimit,
    WriteRateLimit,
)
from rolvia.database import RequestSession
from rolvia.services import RequestContext
from rolvia.users import account_data, service
from rolvia.users.profile import Profile, ProfileChanges
from rolvia.users.schemas import AccountExport, UserProfile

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


@router.patch("/profile", dependencies=[WriteRateLimit])
def merge_profile_changes(
    body: ProfileChanges, user: AuthenticatedUser, session: RequestSession
) -> UserProfile:
    """Keep the latest change of each value. Stores nothing while profile sync is disabled."""
    service.merge_profile_changes(session, user.id, body)
    return service.get_user_profile(session, user)


@router.delete("/profile", status_code=204, dependencies=[WriteRateLimit])
def delete_synced_profile(user: AuthenticatedUser, session: RequestSession) -> None:
    """Disable profile sync and delete the stored values."""
    service.delete_synced_profile(session, user.id)


@router.get("/export", dependencies=[ExportRateLimit])
def export_account(user: ActiveOrSuspendedUser, session: RequestSession) -> AccountExport:
    return account_data.export_account(session, user)


@router.delete("", status_code=204, dependencies=[WriteRateLimit])
def delete_account(
    user: ActiveOrSuspendedUser, session: RequestSession, context: RequestContext
) -> None:
    """Delete the account with its photos and reports. Places and measurements lose their author."""
    account_data.delete_account(session, context, user)
