from uuid import uuid4

import boto3
import pytest
from moto.server import ThreadedMotoServer

from tests.support.attachments import PDF, attach_photo, upload_file
from tests.support.dispatcher import run_enqueued_jobs
from tests.support.responses import read_json
from tests.support.servers import find_free_port
from tests.support.tasks import create_task


@pytest.fixture
def bucket(monkeypatch):
    port = find_free_port()
    endpoint = f"http://127.0.0.1:{port}"
    environment = {
        "AWS_ENDPOINT_URL": endpoint,
        "AWS_ACCESS_KEY_ID": "test",
        "AWS_SECRET_ACCESS_KEY": "test",
        "AWS_REGION": "us-east-1",
        "AWS_ALLOW_HTTP": "true",
        "AWS_EC2_METADATA_DISABLED": "true",
    }
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
    server = ThreadedMotoServer("127.0.0.1", port, verbose=False)
    server.start()
    s3 = boto3.resource(
        "s3",
        "us-east-1",
        endpoint_url=endpoint,
        aws_access_key_id="test",
        aws_secret_access_key="test",
    )
    yield s3.create_bucket(Bucket=uuid4().hex)
    server.stop()


@pytest.fixture
def settings_overrides(bucket):
    return {"storage_url": f"s3://{bucket.name}/attachments"}


def test_large_document_returns_from_s3_unchanged(org):
    content = PDF.ljust(6_000_000)

    attachment = read_json(upload_file(org.report, create_task(org.report), content))

    assert org.report.get(attachment["fileUrl"]).content == content


def test_deleted_photo_leaves_the_bucket(org, runtime, bucket):
    photo = attach_photo(org.report, create_task(org.report))
    assert len(list(bucket.objects.all())) == 2

    org.report.delete(f"/attachments/{photo['id']}")
    run_enqueued_jobs(runtime)

    assert list(bucket.objects.all()) == []
