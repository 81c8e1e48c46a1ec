"""The organization's settings and agenda templates."""

from uuid import UUID

from fastapi import Response
from fastapi.datastructures import FormData

from throughline.admin.admin_request import Admin, AdminRequest, create_admin_router
from throughline.admin.error_texts import METHOD_NAMES
from throughline.admin.pages import SubmittedForm
from throughline.auth.provider_sign_in import list_sign_in_methods
from throughline.core.schemas import get_timezone_names
from throughline.meetings import templates
from throughline.meetings.schemas import AgendaTemplateWrite
from throughline.models.organizations import Organization
from throughline.people.schemas import OrganizationSettings
from throughline.people.service import update_settings

LANGUAGE_NAMES = {"en": "English", "nb": "Norwegian", "sv": "Swedish", "fi": "Finnish"}

router = create_admin_router()


def render_settings(
    admin: AdminRequest, values: dict[str, object], error: Exception | None = None
) -> Response:
    methods = list_sign_in_methods(admin.runtime.settings)
    return admin.render_page(
        "settings.html",
        error,
        form=values,
        methods={method: METHOD_NAMES[method] for method in methods},
        timezones={name: name.replace("_", " ") for name in sorted(get_timezone_names())},
        languages=LANGUAGE_NAMES,
    )


@router.get("/settings")
def show_settings(admin: Admin) -> Response:
    with admin.begin_transaction() as context:
        organization = context.session.get_one(Organization, context.org_id)
    return render_settings(
        admin, OrganizationSettings.model_validate(organization).model_dump(by_alias=True)
    )


@router.post("/settings")
def save_settings(admin: Admin, form: SubmittedForm) -> Response:
    values: dict[str, object] = {**form, "allowedSignIn": form.getlist("allowedSignIn")}
    return admin.submit_form(
        lambda context: update_settings(
            context, admin.runtime.settings, OrganizationSettings.model_validate(values)
        ),
        next_path="settings",
        notice="saved",
        render_error=lambda error: render_settings(admin, values, error),
    )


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


@router.post("/templates/{template_id}/delete")
def delete_template(admin: Admin, template_id: UUID, _form: SubmittedForm) -> Response:
    with admin.begin_transaction() as context:
        templates.delete_template(context, template_id)
    return admin.redirect_with_notice("templates", "deleted")
