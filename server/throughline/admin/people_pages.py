"""People: list, invite, change, deactivate."""

from uuid import UUID

from fastapi import Response
from fastapi.datastructures import FormData

from throughline.admin.admin_request import Admin, AdminRequest, create_admin_router
from throughline.admin.pages import SubmittedForm
from throughline.core.clock import get_now
from throughline.core.pagination import PageQuery
from throughline.core.schemas import SearchText
from throughline.people import directory, service
from throughline.people.schemas import Deactivation, PersonInvite, PersonUpdate

router = create_admin_router()


@router.get("/people")
def show_people(admin: Admin, page: PageQuery, search: SearchText = "") -> Response:
    with admin.begin_transaction() as context:
        people = directory.list_people(context, page, search)
    return admin.render_page(
        "people.html", people=people, search=search, is_first_page=not page.cursor, now=get_now()
    )


@router.get("/people/invite")
def show_invite_form(admin: Admin, name: SearchText = "", email: SearchText = "") -> Response:
    return admin.render_page("invite.html", form={"name": name, "email": email})


@router.post("/people/invite")
def invite_person(admin: Admin, form: SubmittedForm) -> Response:
    return admin.submit_form(
        lambda context: service.invite_person(context, PersonInvite.model_validate(dict(form))),
        next_path="people",
        notice="invited",
        render_error=lambda error: admin.render_page("invite.html", error, form=form),
    )


def render_person(
    admin: AdminRequest,
    template: str,
    membership_id: UUID,
    form: FormData | None = None,
    error: Exception | None = None,
) -> Response:
    with admin.begin_transaction() as context:
        person = directory.get_person(context, membership_id)
    stored_values = {
        "name": person.display_name,
        "managerEmail": person.manager_email or "",
        "isAdmin": person.role == "admin",
    }
    return admin.render_page(
        template, error, person=person, form=form or stored_values, now=get_now()
    )


@router.get("/people/{membership_id}")
def show_person(admin: Admin, membership_id: UUID) -> Response:
    return render_person(admin, "person.html", membership_id)


@router.post("/people/{membership_id}")
def update_person(admin: Admin, membership_id: UUID, form: SubmittedForm) -> Response:
    return admin.submit_form(
        lambda context: service.update_person(
            context, membership_id, PersonUpdate.model_validate(dict(form))
        ),
        next_path="people",
        notice="saved",
        render_error=lambda error: render_person(admin, "person.html", membership_id, form, error),
    )


@router.get("/people/{membership_id}/deactivate")
def show_deactivation_form(admin: Admin, membership_id: UUID) -> Response:
    return render_person(admin, "deactivate.html", membership_id)


@router.post("/people/{membership_id}/deactivate")
def deactivate_person(admin: Admin, membership_id: UUID, form: SubmittedForm) -> Response:
    return admin.submit_form(
        lambda context: service.deactivate_person(
            context, membership_id, Deactivation.model_validate(dict(form))
        ),
        next_path="people",
        notice="deactivated",
        render_error=lambda error: render_person(
            admin, "deactivate.html", membership_id, form, error
        ),
    )


@router.post("/people/{membership_id}/resend")
def resend_invitation(admin: Admin, membership_id: UUID, _form: SubmittedForm) -> Response:
    return admin.submit_form(
        lambda context: service.resend_invitation(context, membership_id),
        next_path="people",
        notice="invited",
        render_error=lambda error: render_person(admin, "person.html", membership_id, error=error),
    )


@router.get("/people/{membership_id}/revoke")
def show_revocation_form(admin: Admin, membership_id: UUID) -> Response:
    return render_person(admin, "revoke.html", membership_id)


@router.post("/people/{membership_id}/revoke")
def revoke_invitation(admin: Admin, membership_id: UUID, _form: SubmittedForm) -> Response:
    return admin.submit_form(
        lambda context: service.revoke_invitation(context, membership_id),
        next_path="people",
        notice="revoked",
        render_error=lambda error: render_person(
            admin, "deactivate.html", membership_id, error=error
        ),
    )
