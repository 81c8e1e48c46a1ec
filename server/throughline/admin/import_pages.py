"""The people import: upload, preview, confirm. The preview page carries the file back."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request, Response
from starlette.datastructures import UploadFile

from throughline.admin.admin_request import Admin, create_admin_router
from throughline.admin.error_texts import describe_code
from throughline.admin.pages import verify_csrf_token
from throughline.core.errors import InvalidFieldError
from throughline.core.middleware import set_body_limit
from throughline.people.csv_reader import MAX_FILE_BYTES, create_file_error, read_people_file
from throughline.people.import_plan import apply_import, plan_import

# Base64 makes the file a third larger.
MAX_BODY_BYTES = MAX_FILE_BYTES * 3 // 2
MAX_PREVIEW_ROWS = 200

# The byte order mark makes Excel read and save the file as UTF-8.
TEMPLATE_CSV = (
    "\ufeffName,Email,Manager email,Role\r\n"
    "Ada Nilsen,ada@example.com,,Admin\r\n"
    "Bo Virtanen,bo@example.com,ada@example.com,Member\r\n"
)

router = create_admin_router()


@dataclass(frozen=True)
class ImportForm:
    """`previewed_digest` is None for an upload, which saves nothing."""

    data: bytes
    previewed_digest: str | None


async def read_import_form(request: Request, _admin: Admin) -> ImportForm:
    set_body_limit(request, MAX_BODY_BYTES)
    async with request.form(max_files=1, max_part_size=MAX_BODY_BYTES) as form:
        verify_csrf_token(request, form)
        if isinstance(file := form.get("file"), UploadFile):
            return ImportForm(await file.read(), None)
        try:
            return ImportForm(urlsafe_b64decode(str(form.get("data", ""))), str(form.get("digest")))
        except ValueError:
            raise create_file_error("not_csv", "data is not base64") from None


@router.get("/import")
def show_import_form(admin: Admin) -> Response:
    return admin.render_page("import.html")


@router.get("/import/template.csv")
def download_template(_admin: Admin) -> Response:
    headers = {"Content-Disposition": 'attachment; filename="people.csv"'}
    return Response(TEMPLATE_CSV, media_type="text/csv", headers=headers)


@router.post("/import")
def import_people(admin: Admin, form: Annotated[ImportForm, Depends(read_import_form)]) -> Response:
    try:
        rows = read_people_file(form.data)
    except InvalidFieldError as error:
        return admin.render_page("import.html", error)
    with admin.begin_transaction() as context:
        plan = plan_import(context, rows)
        if form.previewed_digest and apply_import(context, plan, form.previewed_digest):
            return admin.redirect_with_notice("people", "imported")
    changes = plan.changes
    return admin.render_page(
        "import_preview.html",
        plan=plan,
        changes=changes,
        changed_roster=plan.changed_roster,
        new_count=sum(entry.id not in plan.roster for entry in changes),
        is_outdated=form.previewed_digest is not None,
        data=urlsafe_b64encode(form.data).decode(),
        max_rows=MAX_PREVIEW_ROWS,
        describe_code=describe_code,
    )
