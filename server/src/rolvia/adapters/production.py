from rolvia.adapters.celery_job_queue import CeleryJobQueue, CelerySettings
from rolvia.adapters.s3_storage import S3Settings, S3Storage
from rolvia.adapters.smtp_mailer import SmtpMailer, SmtpSettings
from rolvia.services import Services


def create_production_services() -> Services:
    """Read each adapter's settings from the environment. No connection is opened yet."""
    return Services(
        storage=S3Storage(S3Settings()),
        mailer=SmtpMailer(SmtpSettings()),
        job_queue=CeleryJobQueue(CelerySettings()),
    )
