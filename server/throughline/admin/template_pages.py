"""The organization's agenda templates."""

from uuid import UUID

from fastapi import Response
from fastapi.datastructures import FormData

from throughline.admin.admin_request import Admin, create_admin_router
from throughline.admin.pages import SubmittedForm
from throughline.meetings import templates
from throughline.meetings.schemas import AgendaTemplateWrite

router = create_admin_router()


def parse_template(form: FormData) -> AgendaTemplateWrite:
    items = [line for line in str(form.get("items", "")).splitlines() if line.strip()]
    return AgendaTemplateWrite.model_validate({"name": form.get("name"), "items": items})


@router.get("/templates")
def show_templates(admin: Admin) -> Response:
    with admin.begin_transaction() as context:
        agenda_templates = templates.list_templates(context)
    return admin.render_page("templates.html", templates=agenda_templates)


@router.get("/templates/new")
def show_new_template(admin: Admin) -> Response:
    return admin.render_page("template.html", template_id=None)


@router.post("/templates/new")
def create_template(admin: Admin, form: SubmittedForm) -> Response:
    return admin.submit_form(
        lambda context: templates.create_template(context, parse_template(form)),
        next_path="templates",
        notice="saved",
        render_error=lambda error: admin.render_page(
            "template.html", error, form=form, template_id=None
        ),
    )


@router.get("/templates/{template_id}")
def show_template(admin: Admin, template_id: UUID) -> Response:
    with admin.begin_transaction() as context:
        template = templates.load_template(context, template_id)
    form = {"name": template.name, "items": "\n".join(template.items)}
    return admin.render_page("template.html", form=form, template_id=template_id)


@router.post("/templates/{template_id}")
def update_template(admin: Admin, template_id: UUID, form: SubmittedForm) -> Response:
    return admin.submit_form(
        lambda context: templates.update_template(context, template_id, parse_template(form)),
        next_path="templates",
        notice="saved",
        render_error=lambda error: admin.render_page(
            "template.html", error, form=form, template_id=template_id
        ),
    )


@router.get("/templates/{template_id}/delete")
def show_deletion_form(admin: Admin, template_id: UUID) -> Response:
    with admin.begin_transaction() as context:
        name = templates.load_template(context, template_id).name
    return admin.render_page("delete_template.html", name=name, template_id=template_id)


@router.post("/templates/{template_id}/delete")
def delete_template(admin: Admin, template_id: UUID, _form: SubmittedForm) -> Response:
    with admin.begin_transaction() as context:
        templates.delete_template(context, template_id)
    return admin.redirect_with_notice("templates", "deleted")
