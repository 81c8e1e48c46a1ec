from contextlib import contextmanager

import pytest
from sqlalchemy import text

from tests.support.attachments import PDF, build_image, list_attachments, upload_file
from tests.support.dispatcher import run_enqueued_jobs
from tests.support.responses import get_error, read_json
from tests.support.tasks import create_task
from throughline.attachments.jobs import enqueue_stalled_photos
from throughline.core.errors import UnavailableError


@pytest.fixture
def settings_overrides(tmp_path):
    return {"storage_url": (tmp_path / "files").as_uri()}


@contextmanager
def replace_directory_with_file(directory):
    """Fails every write, also for root, whom permissions do not stop."""
    moved_directory = directory.rename(directory.with_suffix(".moved"))
    directory.touch()
    yield
    directory.unlink()
    moved_directory.rename(directory)


def test_upload_is_a_503_until_storage_returns(installation, org, tmp_path):
    installation.start_api()
    report = installation.connect_member(org.report)
    task = create_task(report)
    read_json(upload_file(report, task))
    headers = {"Idempotency-Key": "retried"}

    with replace_directory_with_file(tmp_path / "files"):
        assert get_error(upload_file(report, task, headers=headers)) == (503, "unavailable")
    read_json(upload_file(report, task, headers=headers))

    contents = [report.get(item["fileUrl"]).content for item in list_attachments(report, task)]
    assert contents == [PDF, PDF]


def test_photo_is_processed_after_a_failed_write(
    org, runtime, owner_connection, tmp_path, time_machine
):
    task = create_task(org.report)
    read_json(upload_file(org.report, task, build_image(), "proof.jpg"))
    storage_key = owner_connection.scalar(text("SELECT storage_key FROM attachments"))
    blocking_directory = tmp_path / "files" / f"{storage_key}.thumbnail"
    blocking_directory.mkdir()
    with pytest.raises(UnavailableError):
        run_enqueued_jobs(runtime)

    blocking_directory.rmdir()
    time_machine.shift(120)
    enqueue_stalled_photos(runtime)
    run_enqueued_jobs(runtime)

    [photo] = list_attachments(org.report, task)
    assert org.report.get(photo["thumbnailUrl"]).status_code == 200
