"""A demo cascade with its approvals and proof, and a spreadsheet on an ordinary task."""

from datetime import timedelta
from io import BytesIO
from uuid import UUID, uuid4
from zipfile import ZipFile

from PIL import Image, ImageDraw
from sqlalchemy import select

from dev.demo.organizations import DemoOrganizations
from dev.people import SeededPerson
from throughline.attachments import service as attachments
from throughline.attachments.images import encode_image
from throughline.attachments.jobs import process_photo
from throughline.cascades.approvals import approve_task, reject_task
from throughline.cascades.schemas import CascadeCreate
from throughline.cascades.service import create_cascade
from throughline.core.runtime import Runtime
from throughline.gateways.storage import get_storage
from throughline.models.organizations import Membership
from throughline.models.tasks import Task
from throughline.tasks.schemas import PostponeCreate, TaskStatusChange
from throughline.tasks.service import complete_task, postpone_task

# Reports precede their managers, because a parent is completed after its children.
APPROVED_NAMES = [
    *("Bjørn Sæther", "Emil Strand", "Amina Yusuf"),
    *("Thea Bakke", "Kasper Ruud", "Linh Tran", "Sindre Haug"),
    *("Eero Mäkinen", "Sofia Niemi", "Daniel Okafor", "Ida Solberg", "Aino Virtanen"),
    *("Viktor Ek", "Alva Lindqvist", "Yusuf Demir", "Freja Norén", "Elin Sandberg"),
    *("Marte Eide", "Oskar Wik", "Venla Salo", "Noah Ström"),
]
PENDING_NAMES = ["Jonas Lie", "Omar Haddad"]
REJECTED_NAME = "Lars Vik"
OVERDUE_NAMES = {"Sara Nyberg", "Lars Vik", "Piotr Nowak"}
WALL_COLORS_BY_NAME = {
    "Jonas Lie": ["#d9d4c7", "#c5d0d8"],
    "Omar Haddad": ["#e2dccf"],
    "Aino Virtanen": ["#cfd8cc"],
}

STOCK_COUNT_ROWS = [("Store", "Items"), ("Bergen", 4120), ("Stavanger", 3875), ("Tromsø", 2210)]
SCHEMAS = "http://schemas.openxmlformats.org"
SHEET_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml"


def draw_fire_exit(wall_color: str) -> bytes:
    image = Image.new("RGB", (900, 1200), wall_color)
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 1000, 900, 1200), fill="#8a8d91")
    draw.rectangle((230, 300, 670, 1000), fill="#4b5563")
    draw.rectangle((250, 320, 650, 1000), fill="#9aa5b1")
    draw.rectangle((380, 400, 520, 600), fill="#dbeafe", outline="#4b5563", width=8)
    draw.rounded_rectangle((275, 680, 625, 712), 12, fill="#b91c1c")
    draw.rounded_rectangle((320, 150, 580, 260), 10, fill="#15803d", outline="white", width=6)
    draw.text((450, 205), "EXIT", fill="white", anchor="mm", font_size=72)
    draw.rounded_rectangle((735, 700, 815, 920), 30, fill="#dc2626")
    draw.rectangle((760, 660, 790, 705), fill="#1f2937")
    draw.rectangle((735, 780, 815, 840), fill="white")
    return encode_image(image, "JPEG", quality=90)


def build_relationships(kind: str, target: str) -> str:
    return (
        f'<Relationships xmlns="{SCHEMAS}/package/2006/relationships"><Relationship Id="r1" '
        f'Type="{SCHEMAS}/officeDocument/2006/relationships/{kind}" Target="{target}"/>'
        "</Relationships>"
    )


def build_cell(value: object) -> str:
    if isinstance(value, int):
        return f"<c><v>{value}</v></c>"
    return f'<c t="inlineStr"><is><t>{value}</t></is></c>'


def build_spreadsheet() -> bytes:
    rows = "".join(f"<row>{''.join(map(build_cell, row))}</row>" for row in STOCK_COUNT_ROWS)
    namespace = f'xmlns="{SCHEMAS}/spreadsheetml/2006/main"'
    parts = {
        "[Content_Types].xml": (
            f'<Types xmlns="{SCHEMAS}/package/2006/content-types"><Default Extension="rels" '
            'ContentType="application/vnd.openxmlformats-package.relationships+xml"/>'
            f'<Override PartName="/xl/workbook.xml" ContentType="{SHEET_TYPE}.sheet.main+xml"/>'
            f'<Override PartName="/xl/sheet.xml" ContentType="{SHEET_TYPE}.worksheet+xml"/></Types>'
        ),
        "_rels/.rels": build_relationships("officeDocument", "xl/workbook.xml"),
        "xl/_rels/workbook.xml.rels": build_relationships("worksheet", "sheet.xml"),
        "xl/workbook.xml": (
            f'<workbook {namespace} xmlns:r="{SCHEMAS}/officeDocument/2006/relationships">'
            '<sheets><sheet name="Count" sheetId="1" r:id="r1"/></sheets></workbook>'
        ),
        "xl/sheet.xml": f"<worksheet {namespace}><sheetData>{rows}</sheetData></worksheet>",
    }
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        for name, content in parts.items():
            archive.writestr(name, content)
    return output.getvalue()


def attach_file(runtime: Runtime, task: Task, file_name: str, content: bytes) -> None:
    attachment_id = uuid4()
    storage = get_storage(runtime.settings)
    with runtime.begin_as_member(task.owner_id) as context:
        storage_key = attachments.authorize_upload(context, task.id)
        upload = attachments.store_upload(storage, storage_key, BytesIO(content), file_name)
        attachments.create_attachment(context, task.id, attachment_id, upload)
    process_photo(runtime, str(attachment_id))


def submit_task(runtime: Runtime, task: Task) -> UUID:
    """Returns the approver's ID."""
    with runtime.begin_as_member(task.owner_id) as context:
        complete_task(context, task.id, TaskStatusChange(expected_status="open"))
        assert context.manager_id
        return context.manager_id


def postpone_to_tomorrow(runtime: Runtime, task: Task) -> None:
    with runtime.begin_as_member(task.owner_id) as context:
        postpone = PostponeCreate(
            to_date=context.today + timedelta(days=1),
            reason="Waiting for the last stores to report.",
            expected_due_date=task.due_date,
        )
        postpone_task(context, task.id, postpone)


def send_fire_exit_cascade(runtime: Runtime, leader: SeededPerson) -> dict[str, Task]:
    """Returns its tasks by owner name."""
    with runtime.begin_as_member(leader.id) as context:
        body = CascadeCreate(
            title="Check fire exits",
            description="Make sure that every exit opens and is clear. Attach a photo of each.",
            due_date=context.today - timedelta(days=1),
            requires_approval=True,
        )
        create_cascade(context, body)
        rows = context.session.execute(
            select(Membership.display_name, Task)
            .join_from(Task, Membership, Membership.id == Task.owner_id)
            .where(Task.cascade_id == body.id)
        )
        return {row.display_name: row.Task for row in rows}


def seed_fire_exit_cascade(runtime: Runtime, leader: SeededPerson) -> None:
    tasks = send_fire_exit_cascade(runtime, leader)
    for name in tasks.keys() - OVERDUE_NAMES - set(APPROVED_NAMES):
        postpone_to_tomorrow(runtime, tasks[name])
    for name, wall_colors in WALL_COLORS_BY_NAME.items():
        for number, wall_color in enumerate(wall_colors, start=1):
            attach_file(runtime, tasks[name], f"exit-{number}.jpg", draw_fire_exit(wall_color))
    for name in APPROVED_NAMES:
        with runtime.begin_as_member(submit_task(runtime, tasks[name])) as context:
            approve_task(context, tasks[name].id)
    with runtime.begin_as_member(submit_task(runtime, tasks[REJECTED_NAME])) as context:
        reject_task(context, tasks[REJECTED_NAME].id, "Pallets still block the stockroom door.")
    for name in PENDING_NAMES:
        submit_task(runtime, tasks[name])


def seed_cascades(runtime: Runtime, demo: DemoOrganizations) -> None:
    seed_fire_exit_cascade(runtime, demo.nordlys["Erik Dahl"])
    with runtime.begin_as_member(demo.nordlys["Ingrid Berg"].id) as context:
        statement = select(Task).where(Task.title == "Send the quarterly stock count")
        stock_count = context.session.scalars(statement).one()
    attach_file(runtime, stock_count, "count.xlsx", build_spreadsheet())
