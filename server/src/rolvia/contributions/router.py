from fastapi import APIRouter

from rolvia.auth.dependencies import AuthenticatedUser
from rolvia.contributions import service
from rolvia.contributions.schemas import ContributionKind, ContributionList
from rolvia.database import RequestSession
from rolvia.pagination import RequestedPage

router = APIRouter(tags=["contributions"])


@router.get("/contributions")
def list_contributions(
    user: AuthenticatedUser,
    session: RequestSession,
    page: RequestedPage,
    kind: ContributionKind | None = None,
) -> ContributionList:
    """The signed-in user's own contributions, newest first."""
    return service.list_contributions(session, user.id, kind, page)
