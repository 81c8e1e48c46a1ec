from io import BytesIO

from PIL import Image

from tests.support.dispatcher import run_enqueued_jobs
from tests.support.responses import read_json

PDF = b"%PDF-1.7\n1 0 obj <<>> endobj\n%%EOF\n"


def build_image(image_format="JPEG", size=(60, 40), **options):
    output = BytesIO()
    Image.new("RGB", size, "green").save(output, image_format, **options)
    return output.getvalue()


def upload_file(member, task, content=PDF, name="plan.pdf", **options):
    return member.post(
        f"/tasks/{task['id']}/attachments", files={"file": (name, content)}, **options
    )


def attach_photo(member, task, content=None, name="proof.jpg"):
    """Uploads an image, runs the worker's jobs and returns the processed attachment."""
    read_json(upload_file(member, task, content or build_image(), name))
    run_enqueued_jobs(member.runtime)
    return list_attachments(member, task)[-1]


def list_attachments(member, task):
    return read_json(member.get(f"/tasks/{task['id']}"))["attachments"]
