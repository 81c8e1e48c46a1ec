from datetime import timedelta

import pytest

from tests.support.attachments import attach_photo, upload_file
from tests.support.dispatcher import run_enqueued_jobs
from tests.support.tasks import create_task
from throughline.attachments.jobs import delete_files
from throughline.gateways.storage import get_storage


@pytest.fixture
def settings_overrides(tmp_path):
    return {"storage_url": tmp_path.as_uri()}


def list_variants(directory):
    return sorted(path.suffix for path in directory.iterdir())


def test_original_of_a_processed_photo_is_removed(org, tmp_path):
    attach_photo(org.report, create_task(org.report))

    assert list_variants(tmp_path) == [".photo", ".thumbnail"]


def test_deleting_an_attachment_removes_its_files(org, runtime, tmp_path):
    photo = attach_photo(org.report, create_task(org.report))

    org.report.delete(f"/attachments/{photo['id']}")
    run_enqueued_jobs(runtime)

    assert list_variants(tmp_path) == []


def test_deleting_a_task_removes_its_files(org, runtime, tmp_path):
    task = create_task(org.manager, org.report)
    attach_photo(org.report, task)
    upload_file(org.report, task)

    org.manager.delete(f"/tasks/{task['id']}")
    run_enqueued_jobs(runtime)

    assert list_variants(tmp_path) == []


def test_copy_from_a_retried_upload_is_removed(org, runtime, tmp_path, time_machine):
    task = create_task(org.report)
    for _ in range(2):
        upload_file(org.report, task, headers={"Idempotency-Key": "a"})
    time_machine.shift(timedelta(days=2))

    delete_files(runtime)

    assert list_variants(tmp_path) == [".upload"]


def test_default_storage_is_a_directory(runtime, tmp_path, monkeypatch):
    monkeypatch.setenv("HOME", str(tmp_path))
    storage = get_storage(runtime.settings.model_copy(update={"storage_url": None}))

    storage.write_file("a", b"content")

    assert (tmp_path / ".local/share/throughline/attachments/a").read_bytes() == b"content"
