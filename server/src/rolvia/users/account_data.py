"""The export and the deletion of an account."""

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from rolvia.auth.models import PasswordReset
from rolvia.auth.passkeys.service import list_passkeys
from rolvia.columns import get_current_time
from rolvia.contributions.account_data import delete_user_contributions, export_user_contributions
from rolvia.osm.links.service import delete_link
from rolvia.osm.models import OsmLink
from rolvia.services import AppContext
from rolvia.users.models import User
from rolvia.users.schemas import AccountExport
from rolvia.users.service import get_user_profile


def export_account(session: Session, user: User) -> AccountExport:
    return AccountExport(
        exported_at=get_current_time(),
        profile=get_user_profile(session, user),
        osm_display_name=session.scalar(select(OsmLink.display_name).filter_by(user_id=user.id)),
        passkeys=list_passkeys(session, user.id),
        **dict(export_user_contributions(session, user.id)),
    )


def delete_account(session: Session, context: AppContext, user: User) -> None:
    # Before the user's row is locked, which is the lock order of a password reset.
    session.execute(delete(PasswordReset).where(PasswordReset.email == user.email))
    # The lock waits for the user's uncommitted inserts, so that their rows are deleted too.
    session.execute(select(User.id).where(User.id == user.id).with_for_update())
    delete_user_contributions(session, context, user.id)
    delete_link(session, context.services.job_queue, user.id)
    # Foreign keys delete the sessions, passkeys and profile, and clear the remaining authorship.
    session.execute(delete(User).where(User.id == user.id))
