from uuid import UUID

from fastapi import APIRouter

from rolvia.auth.dependencies import AuthenticatedUser, WriteRateLimit
from rolvia.database import RequestSession
from rolvia.measurements import service
from rolvia.measurements.schemas import MeasurementCreate, MeasurementRead, MeasurementUpdate
from rolvia.services import RequestContext

router = APIRouter(prefix="/measurements", tags=["measurements"], dependencies=[WriteRateLimit])


@router.post("", status_code=201)
def create_measurement(
    body: MeasurementCreate,
    user: AuthenticatedUser,
    session: RequestSession,
    context: RequestContext,
) -> MeasurementRead:
    measurement = service.create_measurement(session, context, body, user_id=user.id)
    return MeasurementRead.model_validate(measurement)


@router.patch("/{id}")
def update_measurement(
    id: UUID,
    body: MeasurementUpdate,
    user: AuthenticatedUser,
    session: RequestSession,
    context: RequestContext,
) -> MeasurementRead:
    measurement = service.update_measurement(session, context, id, body, user_id=user.id)
    return MeasurementRead.model_validate(measurement)


@router.delete("/{id}", status_code=204)
def delete_measurement(id: UUID, user: AuthenticatedUser, session: RequestSession) -> None:
    service.delete_measurement(session, id, user_id=user.id)
