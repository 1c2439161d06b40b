from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from rolvia.database import RequestSession
from rolvia.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthRead(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(session: RequestSession) -> HealthRead:
    session.execute(select(1))
    return HealthRead()


@router.head("/reachability", status_code=204)
async def check_reachability() -> None:
    """Answer the phone's connectivity probe, which would otherwise go to a third party."""
