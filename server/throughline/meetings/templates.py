"""Agenda templates, which every member reads and an admin maintains."""

from uuid import UUID

from sqlalchemy import select

from throughline.core.errors import (
    InvalidFieldError,
    NotFoundError,
    require_permission,
)
from throughline.core.member import MemberContext
from throughline.meetings.schemas import AgendaTemplateRead, AgendaTemplateWrite
from throughline.models.meetings import AgendaTemplate

MAX_TEMPLATE_COUNT = 100


def load_template(context: MemberContext, template_id: UUID) -> AgendaTemplate:
    template = context.session.get(AgendaTemplate, template_id)
    if template is None:
        raise NotFoundError("Agenda template")
    return template


def list_templates(context: MemberContext) -> list[AgendaTemplateRead]:
    templates = context.session.scalars(
        select(AgendaTemplate)
        .where(AgendaTemplate.org_id == context.org_id)
        .order_by(AgendaTemplate.name, AgendaTemplate.id)
    )
    return [AgendaTemplateRead.model_validate(template) for template in templates]


def create_template(context: MemberContext, body: AgendaTemplateWrite) -> UUID:
    require_permission(context.is_admin, "change agenda templates")
    if len(list_templates(context)) >= MAX_TEMPLATE_COUNT:
        raise InvalidFieldError(
            "name", "too_many_templates", f"The limit is {MAX_TEMPLATE_COUNT} templates"
        )
    template = AgendaTemplate(org_id=context.org_id, name=body.name, items=body.items)
    context.session.add(template)
    context.session.flush()
    return template.id


def update_template(context: MemberContext, template_id: UUID, body: AgendaTemplateWrite) -> None:
    require_permission(context.is_admin, "change agenda templates")
    template = load_template(context, template_id)
    template.name, template.items = body.name, body.items


def delete_template(context: MemberContext, template_id: UUID) -> None:
    require_permission(context.is_admin, "change agenda templates")
    context.session.delete(load_template(context, template_id))
