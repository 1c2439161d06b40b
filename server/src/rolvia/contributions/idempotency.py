"""Makes writes with client-generated ids safe to repeat, concurrently too."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from rolvia.advisory_locks import acquire_lock
from rolvia.contributions.models import Tombstone
from rolvia.errors import ConflictError
from rolvia.measurements.models import Measurement
from rolvia.photos.models import Photo
from rolvia.places.models import Place
from rolvia.reports.models import Report

ContributionT = TypeVar("ContributionT", bound=Place | Measurement | Photo | Report)


def lock_contribution_id(session: Session, contribution_id: UUID) -> None:
    """Serialize the transactions that write contribution_id, whether or not its row exists."""
    acquire_lock(session, f"contribution:{contribution_id}")


def _get_author_id(contribution: Place | Measurement | Photo | Report) -> UUID | None:
    return contribution.created_by if isinstance(contribution, Place) else contribution.user_id


def find_repeated_contribution(
    session: Session, model: type[ContributionT], contribution_id: UUID, user_id: UUID
) -> ContributionT | None:
    """Return the row of user_id's earlier POST, or None when this transaction may insert it."""
    lock_contribution_id(session, contribution_id)
    contribution = session.get(model, contribution_id)
    if contribution is None:
        if session.get(Tombstone, (user_id, contribution_id)) is not None:
            raise ConflictError("contribution_deleted", f"id {contribution_id} was deleted")
    elif _get_author_id(contribution) != user_id:
        raise ConflictError("id_conflict", f"id {contribution_id} belongs to another user")
    return contribution


def record_tombstone(session: Session, contribution_id: UUID, user_id: UUID) -> None:
    statement = insert(Tombstone).values(user_id=user_id, contribution_id=contribution_id)
    session.execute(statement.on_conflict_do_nothing())
