"""Celery's entry point, for `worker --without-gossip --without-mingle` and for one `beat`."""

from uuid import UUID

from kombu import Queue

from rolvia.adapters.celery_job_queue import RUN_JOB_TASK, CelerySettings, create_celery_app
from rolvia.adapters.production import create_production_services
from rolvia.database import create_database_engine, create_session_factory
from rolvia.jobs import JOBS_BY_NAME, run_sweep
from rolvia.log_filters import install_log_filters
from rolvia.services import AppContext
from rolvia.settings import Settings

install_log_filters()
# Nothing connects at import, so the forked pool processes share no socket.
settings = Settings()
session_factory = create_session_factory(create_database_engine(settings.database_url))
context = AppContext(settings, create_production_services(), session_factory)
celery_settings = CelerySettings()
app = create_celery_app(celery_settings)
# With the channel of remote control or gossip open, Celery 5.7 exits with an AttributeError
# when Redis stops while the worker holds prefetched messages.
app.conf.worker_enable_remote_control = False
# A worker without --queues consumes all of them. The default queue holds the sweeps.
app.conf.task_queues = [Queue(name) for name in (app.conf.task_default_queue, *JOBS_BY_NAME)]


@app.task(name=RUN_JOB_TASK)
def run_job_task(job_name: str, row_id: str) -> None:
    JOBS_BY_NAME[job_name].run(context, UUID(row_id))


@app.task
def run_sweep_task() -> None:
    run_sweep(context)


# expires discards the sweeps that accumulate while no worker is running.
app.add_periodic_task(
    celery_settings.sweep_interval_s,
    run_sweep_task.s(),
    name="sweep",
    expires=celery_settings.sweep_interval_s,
)
