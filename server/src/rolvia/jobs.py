"""Every background job, and the periodic sweep that a worker runs."""

from rolvia.auth.cleanup import delete_expired_rows
from rolvia.auth.password_reset import SEND_RESET_CODE_JOB
from rolvia.osm.links.revocation import REVOKE_OSM_TOKEN_JOB
from rolvia.osm.push.job import PUSH_PLACE_JOB
from rolvia.photos.objects import DELETE_PHOTO_OBJECTS_JOB
from rolvia.services import AppContext, Job

JOBS: tuple[Job, ...] = (
    SEND_RESET_CODE_JOB,
    DELETE_PHOTO_OBJECTS_JOB,
    PUSH_PLACE_JOB,
    REVOKE_OSM_TOKEN_JOB,
)
JOBS_BY_NAME = {job.name: job for job in JOBS}


def run_sweep(context: AppContext) -> None:
    """Delete expired rows, then enqueue each job for every row on which it is due."""
    delete_expired_rows(context.session_factory)
    for job in JOBS:
        with context.session_factory() as session:
            row_ids = list(job.list_due_ids(session))
        for row_id in row_ids:
            context.services.job_queue.enqueue_job(job, row_id)
