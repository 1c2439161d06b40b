"""ObjectStorage on S3 or an S3-compatible server."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from pydantic import SecretStr

from rolvia.errors import ServiceUnavailableError
from rolvia.settings import EnvironmentSettings

logger = logging.getLogger(__name__)

# An outage must be answered with 503 before the app's request timeout of 15 s.
CONNECT_TIMEOUT_S = 2
READ_TIMEOUT_S = 3
MAX_ATTEMPT_COUNT = 2


class S3Settings(EnvironmentSettings):
    s3_bucket: str
    s3_region: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr
    # None selects Amazon S3.
    s3_endpoint_url: str | None = None


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        # The message can name the bucket and the endpoint, so only the log gets it.
        logger.warning("the S3 request failed: %s", error)
        raise ServiceUnavailableError(
            "storage_unavailable", f"the object storage request failed with {type(error).__name__}"
        ) from error


class S3Storage:
    def __init__(self, settings: S3Settings) -> None:
        self._bucket = settings.s3_bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=Config(
                connect_timeout=CONNECT_TIMEOUT_S,
                read_timeout=READ_TIMEOUT_S,
                retries={"mode": "standard", "total_max_attempts": MAX_ATTEMPT_COUNT},
            ),
        )

    def put_object(self, key: str, content: bytes, content_type: str) -> None:
        with _translate_errors():
            self._client.put_object(
                Bucket=self._bucket, Key=key, Body=content, ContentType=content_type
            )

    def get_object(self, key: str) -> bytes | None:
        with _translate_errors():
            try:
                return self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read()
            except self._client.exceptions.NoSuchKey:
                return None

    def delete_object(self, key: str) -> None:
        with _translate_errors():
            self._client.delete_object(Bucket=self._bucket, Key=key)
