"""The organization's settings."""

from fastapi import Response

from throughline.admin.admin_request import Admin, AdminRequest, create_admin_router
from throughline.admin.error_texts import METHOD_NAMES
from throughline.admin.pages import SubmittedForm
from throughline.auth.provider_sign_in import list_sign_in_methods
from throughline.core.schemas import get_timezone_names
from throughline.models.organizations import Organization
from throughline.people.organization_settings import update_settings
from throughline.people.schemas import OrganizationSettings

LANGUAGE_NAMES = {"en": "English", "nb": "Norwegian", "sv": "Swedish", "fi": "Finnish"}
TIMEZONE_AREAS = (
    "Africa/", "America/", "Antarctica/", "Arctic/", "Asia/",
    "Atlantic/", "Australia/", "Europe/", "Indian/", "Pacific/",
)  # fmt: skip

router = create_admin_router()


def list_timezone_options(selected_name: object) -> dict[str, str]:
    """Omits unselected aliases such as `US/Eastern`, which Hermes rejects on iOS."""
    return {
        name: name.replace("_", " ")
        for name in sorted(get_timezone_names())
        if name.startswith(TIMEZONE_AREAS) or name in ("UTC", selected_name)
    }


def render_settings(
    admin: AdminRequest, values: dict[str, object], error: Exception | None = None
) -> Response:
    methods = list_sign_in_methods(admin.runtime.settings)
    return admin.render_page(
        "settings.html",
        error,
        form=values,
        methods={method: METHOD_NAMES[method] for method in methods},
        timezones=list_timezone_options(values.get("timezone")),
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
