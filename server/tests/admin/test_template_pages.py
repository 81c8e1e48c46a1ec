from tests.support.responses import read_json


def list_templates(member):
    return read_json(member.get("/agenda-templates"))


def test_new_template_has_one_item_per_line(browser, org):
    browser.submit_form("templates/new", name="A review", items="Wins\r\n\r\n Risks ")

    assert list_templates(org.report)[0]["items"] == ["Wins", "Risks"]


def test_template_is_edited(browser, org):
    template_id = list_templates(org.report)[0]["id"]

    browser.submit_form(f"templates/{template_id}", name="Renamed", items="Wins")

    assert 'value="Renamed"' in browser.open_page(f"templates/{template_id}").text


def test_template_is_deleted(browser, org):
    browser.submit_form(f"templates/{list_templates(org.report)[0]['id']}/delete")

    assert len(list_templates(org.report)) == 2


def test_deletion_asks_for_confirmation(browser, org):
    template = list_templates(org.report)[0]

    page = browser.open_page(f"templates/{template['id']}/delete")

    assert f"Delete “{template['name']}”?" in page.text
    assert template in list_templates(org.report)
