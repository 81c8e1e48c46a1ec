from functools import partial
from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile

import httpx2
import pytest
from PIL import Image

from tests.support.attachments import PDF, build_image, list_attachments, upload_file
from tests.support.responses import get_error, get_invalid_fields, read_json
from tests.support.servers import serve_in_thread, wait_until
from tests.support.simultaneous import run_simultaneously
from tests.support.tasks import create_task
from throughline.app import create_app
from throughline.attachments.file_types import (
    COMPOUND_FILE_SIGNATURE,
    DOCX,
    PPTX,
    XLSX,
    build_file_name,
)
from throughline.attachments.service import MAX_FILE_BYTES

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=part"}
MULTIPART_START = b'--part\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'
MULTIPART_END = b"\r\n--part--\r\n"


def build_zip(*names):
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        for name in names:
            archive.writestr(name, "<xml/>")
    return output.getvalue()


def build_compound_file(stream_name):
    entries = [name.encode("utf-16-le").ljust(128, b"\0") for name in ("Root Entry", stream_name)]
    return COMPOUND_FILE_SIGNATURE.ljust(512, b"\0") + b"".join(entries)


CONTENT_BY_MIME = {
    "image/jpeg": build_image("JPEG"),
    "image/png": build_image("PNG"),
    "image/gif": build_image("GIF"),
    "image/webp": build_image("WEBP"),
    "image/heic": build_image("HEIF"),
    "application/pdf": PDF,
    "application/msword": build_compound_file("WordDocument"),
    "application/vnd.ms-excel": build_compound_file("Workbook"),
    "application/vnd.ms-powerpoint": build_compound_file("PowerPoint Document"),
    DOCX: build_zip("word/document.xml", "[Content_Types].xml"),
    XLSX: build_zip("[Content_Types].xml", "xl/workbook.xml"),
    PPTX: build_zip("[Content_Types].xml", "ppt/presentation.xml"),
}

REFUSED_CONTENT = {
    "svg": b'<svg xmlns="http://www.w3.org/2000/svg"/>',
    "empty": b"",
    "zip": build_zip("notes.txt"),
    "broken_zip": b"PK\x03\x04broken",
    "installer": build_compound_file("SummaryInformation"),
    "video": b"\0\0\0\x18ftypmp42\0\0\0\0mp42isom",
    "tiff": build_image("TIFF"),
}


@pytest.fixture
def task(org):
    return create_task(org.report)


@pytest.mark.parametrize("mime", CONTENT_BY_MIME)
def test_type_comes_from_the_content(org, task, mime):
    assert read_json(upload_file(org.report, task, CONTENT_BY_MIME[mime], "a.bin"))["mime"] == mime


@pytest.mark.parametrize("name", REFUSED_CONTENT)
def test_other_content_answers_415(org, task, name):
    response = upload_file(org.report, task, REFUSED_CONTENT[name], "proof.jpg")

    assert get_error(response) == (415, "unsupported_file_type")


@pytest.mark.parametrize(
    ("client_name", "expected"),
    [
        ("../../etc/plan.pdf", "plan.pdf"),
        ('C:\\files\\"plan"\r\n\0.PDF', "plan.PDF"),
        ("plan.jpg", "plan.pdf"),
        ("plan.exe", "plan.exe.pdf"),
        ("", "attachment.pdf"),
        ("a" * 500 + ".pdf", "a" * 190 + ".pdf"),
    ],
)
def test_file_name_is_safe_and_fits_the_type(client_name, expected):
    assert build_file_name(client_name, "application/pdf") == expected


def test_file_at_the_limit_is_accepted(org, task):
    attachment = read_json(upload_file(org.report, task, PDF.ljust(MAX_FILE_BYTES)))

    assert attachment["sizeBytes"] == MAX_FILE_BYTES


def test_file_one_byte_over_the_limit_answers_413(org, task):
    response = upload_file(org.report, task, PDF.ljust(MAX_FILE_BYTES + 1))

    assert get_error(response) == (413, "file_too_large")


def test_oversized_body_without_a_length_answers_413(org, task):
    chunks = iter([MULTIPART_START, PDF.ljust(MAX_FILE_BYTES + 100_000), MULTIPART_END])

    response = org.report.post(
        f"/tasks/{task['id']}/attachments", content=chunks, headers=MULTIPART_HEADERS
    )

    assert get_error(response) == (413, "file_too_large")


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
def test_image_over_the_pixel_limit_answers_413(org, task):
    output = BytesIO()
    Image.new("1", (12_000, 10_001)).save(output, "PNG")

    assert get_error(upload_file(org.report, task, output.getvalue())) == (413, "image_too_large")


def test_body_without_a_file_names_the_field(org, task):
    assert get_invalid_fields(org.report.post(f"/tasks/{task['id']}/attachments", {})) == ["file"]


def test_caller_is_authorized_before_the_body_is_read(org, task):
    response = org.peer.post(
        f"/tasks/{task['id']}/attachments", content=b"malformed", headers=MULTIPART_HEADERS
    )

    assert get_error(response) == (404, "not_found")


def test_no_connection_is_held_while_the_body_arrives(org, runtime, task, owner_connection):
    def send_body():
        yield MULTIPART_START + PDF
        wait_until(lambda: owner_connection.exec_driver_sql("TABLE file_deletions").all())
        wait_until(lambda: runtime.engine.pool.checkedout() == 0)
        yield MULTIPART_END

    with serve_in_thread(create_app(runtime)) as url:
        response = httpx2.post(
            f"{url}/tasks/{task['id']}/attachments",
            content=send_body(),
            headers=org.report.headers | MULTIPART_HEADERS,
            trust_env=False,
        )

    assert response.status_code == 201


def test_client_chooses_the_id(org, task):
    client_id = str(uuid4())

    assert read_json(upload_file(org.report, task, params={"id": client_id}))["id"] == client_id


def test_reused_id_keeps_the_first_file(org, task):
    first = read_json(upload_file(org.report, task))

    response = upload_file(org.report, task, PDF + b"other", params={"id": first["id"]})

    assert get_error(response) == (409, "duplicate_id")
    assert org.report.get(first["fileUrl"]).content == PDF


def test_retried_upload_returns_the_first_attachment(org, task):
    first = read_json(upload_file(org.report, task, headers={"Idempotency-Key": "a"}))

    second = read_json(upload_file(org.report, task, headers={"Idempotency-Key": "a"}))

    assert list_attachments(org.report, task) == [first] == [second]


def test_simultaneous_uploads_stop_at_ten(org, task):
    for _ in range(8):
        upload_file(org.report, task)

    responses = run_simultaneously(*[partial(upload_file, org.report, task)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 201, 422, 422]
    assert len(list_attachments(org.report, task)) == 10
