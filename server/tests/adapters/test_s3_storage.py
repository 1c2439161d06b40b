import socket

import boto3
import pytest
from moto.server import ThreadedMotoServer

from rolvia.adapters.s3_storage import S3Settings, S3Storage
from rolvia.errors import ServiceUnavailableError

BUCKET = "photos"
REGION = "us-east-1"
DUMMY_CREDENTIAL = "testing"


def create_storage(endpoint_url, bucket=BUCKET):
    return S3Storage(
        S3Settings(
            s3_bucket=bucket,
            s3_region=REGION,
            s3_access_key_id=DUMMY_CREDENTIAL,
            s3_secret_access_key=DUMMY_CREDENTIAL,
            s3_endpoint_url=endpoint_url,
        )
    )


@pytest.fixture(scope="module")
def endpoint_url():
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    url = f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    boto3.client(
        "s3",
        endpoint_url=url,
        region_name=REGION,
        aws_access_key_id=DUMMY_CREDENTIAL,
        aws_secret_access_key=DUMMY_CREDENTIAL,
    ).create_bucket(Bucket=BUCKET)
    yield url
    server.stop()


@pytest.fixture(scope="module")
def storage(endpoint_url):
    return create_storage(endpoint_url)


def test_get_object_returns_stored_content(storage):
    storage.put_object("photos/stored.jpg", b"\xff\xd8", "image/jpeg")

    assert storage.get_object("photos/stored.jpg") == b"\xff\xd8"


def test_get_object_returns_none_after_repeated_deletion(storage):
    storage.put_object("photos/deleted.jpg", b"\xff\xd8", "image/jpeg")

    storage.delete_object("photos/deleted.jpg")
    storage.delete_object("photos/deleted.jpg")

    assert storage.get_object("photos/deleted.jpg") is None


def test_get_object_raises_for_missing_bucket(endpoint_url):
    with pytest.raises(ServiceUnavailableError, match="NoSuchBucket"):
        create_storage(endpoint_url, bucket="missing").get_object("photos/stored.jpg")


def test_put_object_raises_when_connection_is_refused():
    # A socket that is bound but does not listen refuses connections.
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        storage = create_storage(f"http://127.0.0.1:{bound_socket.getsockname()[1]}")

        with pytest.raises(ServiceUnavailableError, match="EndpointConnectionError"):
            storage.put_object("photos/stored.jpg", b"\xff\xd8", "image/jpeg")
