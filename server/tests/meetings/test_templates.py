import pytest

from tests.support.responses import read_json
from throughline.core.errors import ForbiddenError
from throughline.meetings.schemas import AgendaTemplateWrite
from throughline.meetings.templates import create_template, delete_template, update_template

TEMPLATE = AgendaTemplateWrite(name="Onboarding", items=["First impressions"])


def get_items_by_name(member):
    return {item["name"]: item["items"] for item in read_json(member.get("/agenda-templates"))}


@pytest.fixture
def template_id(org, runtime):
    with runtime.begin_as_member(org.admin.id) as context:
        return create_template(context, TEMPLATE)


def test_organization_starts_with_three_templates_in_its_language(create_members):
    member = create_members({"kari": None}, notes_language="nb")["kari"]

    assert list(get_items_by_name(member)) == [
        "Fast oppfølging",
        "Målgjennomgang",
        "Utvikling og tilbakemelding",
    ]


def test_template_stays_in_its_organization(org, outsider, template_id):
    assert "Onboarding" in get_items_by_name(org.report)
    assert (
        outsider.execute_sql("SELECT id FROM agenda_templates WHERE id = :id", id=template_id) == []
    )


def test_admin_changes_a_template(org, runtime, template_id):
    with runtime.begin_as_member(org.admin.id) as context:
        update_template(context, template_id, AgendaTemplateWrite(name="Start", items=["Tools"]))

    assert get_items_by_name(org.report)["Start"] == ["Tools"]


def test_admin_deletes_a_template(org, runtime, template_id):
    with runtime.begin_as_member(org.admin.id) as context:
        delete_template(context, template_id)

    assert "Onboarding" not in get_items_by_name(org.report)


def test_manager_cannot_create_a_template(org, runtime):
    with pytest.raises(ForbiddenError), runtime.begin_as_member(org.manager.id) as context:
        create_template(context, TEMPLATE)


def test_direct_sql_as_a_manager_deletes_no_template(org):
    assert org.manager.execute_sql("DELETE FROM agenda_templates") == 0
