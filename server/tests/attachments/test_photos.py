from datetime import timedelta
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.attachments import attach_photo, build_image, list_attachments, upload_file
from tests.support.dispatcher import run_enqueued_jobs
from tests.support.responses import get_error, read_json
from tests.support.tasks import create_task
from throughline.attachments.jobs import enqueue_stalled_photos, process_photo

LOCATION_NAME = b"Bergen harbour"


def build_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitude: (60.0, 23.0, 0.0),
        ExifTags.GPS.GPSMapDatum: LOCATION_NAME.decode(),
    }
    return exif.tobytes()


def download_image(member, url):
    return Image.open(BytesIO(member.get(url).content))


@pytest.fixture
def task(org):
    return create_task(org.report)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_rotated_photo_is_stored_upright(org, task, image_format):
    photo = attach_photo(org.report, task, build_image(image_format, (60, 40), exif=build_exif()))

    assert download_image(org.report, photo["fileUrl"]).size == (40, 60)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF", "GIF"])
def test_photo_is_stored_without_location(org, task, image_format):
    content = build_image(image_format, exif=build_exif(), xmp=LOCATION_NAME, comment=LOCATION_NAME)
    assert LOCATION_NAME in content

    photo = attach_photo(org.report, task, content)

    for url in (photo["fileUrl"], photo["thumbnailUrl"]):
        assert LOCATION_NAME not in org.report.get(url).content
        assert not download_image(org.report, url).getexif()


def test_heic_named_as_jpeg_becomes_viewable(org, task):
    photo = attach_photo(org.report, task, build_image("HEIF"), "proof.jpg")

    assert (photo["mime"], photo["fileName"]) == ("image/jpeg", "proof.jpg")
    assert download_image(org.report, photo["fileUrl"]).format == "JPEG"


def test_thumbnail_keeps_the_proportions(org, task):
    photo = attach_photo(org.report, task, build_image(size=(2_000, 1_000)))

    assert download_image(org.report, photo["thumbnailUrl"]).size == (480, 240)


def test_photo_cannot_be_downloaded_before_it_is_processed(org, task):
    photo = read_json(upload_file(org.report, task, build_image()))

    assert get_error(org.report.get(photo["fileUrl"])) == (409, "attachment_processing")


def test_truncated_photo_fails(org, task):
    photo = attach_photo(org.report, task, build_image(size=(900, 900))[:2_000])

    assert get_error(org.report.get(photo["fileUrl"])) == (409, "attachment_failed")


def test_repeated_job_changes_nothing(org, runtime, task):
    photo = attach_photo(org.report, task)

    process_photo(runtime, photo["id"])

    assert list_attachments(org.report, task) == [photo]


def test_periodic_job_recovers_a_lost_request(org, runtime, task, time_machine):
    upload_file(org.report, task, build_image())
    runtime.dispatcher.messages.clear()
    time_machine.shift(timedelta(minutes=2))

    enqueue_stalled_photos(runtime)
    run_enqueued_jobs(runtime)

    assert list_attachments(org.report, task)[0]["status"] == "ready"
