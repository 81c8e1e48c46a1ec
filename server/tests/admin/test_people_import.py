import html

import pytest
from sqlalchemy import text

from tests.support.dispatcher import run_enqueued_jobs
from tests.support.pages import get_alerts

HEADER = "Name,Email,Manager email,Role\n"
CLEAN_FILE = (
    f"{HEADER}Bjørn Sæther,bjorn@new.example,ada@new.example,Member\n"
    "Ada Nilsen,ada@new.example,,Admin\n"
)
EXPECTED_PEOPLE = [("Ada Nilsen", None, True), ("Bjørn Sæther", "Ada Nilsen", False)]


@pytest.fixture
def list_new_people(owner_connection):
    statement = text("""
        SELECT member.display_name, manager.display_name, member.is_admin
        FROM memberships member JOIN users ON users.id = member.user_id
        LEFT JOIN memberships manager ON manager.id = member.manager_id
        WHERE users.email LIKE '%@new.example' ORDER BY 1
    """)
    return lambda: owner_connection.execute(statement).all()


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CLEAN_FILE, id="manager after report"),
        pytest.param(CLEAN_FILE.replace(",", ";"), id="semicolons"),
        pytest.param(CLEAN_FILE.replace(",", "\t").encode("utf-16"), id="UTF-16 with tabs"),
        pytest.param(CLEAN_FILE.encode("utf-8-sig"), id="BOM"),
        pytest.param(CLEAN_FILE.replace("\n", "\r\n").encode("cp1252"), id="Windows-1252"),
        pytest.param(CLEAN_FILE.replace("\n", "\n,,,\n\n"), id="blank rows"),
        pytest.param(f"Staff list, January\n\n{CLEAN_FILE}", id="title row"),
        pytest.param(CLEAN_FILE.replace(",", " , ").replace("ada@", "ADA@", 1), id="spaces, case"),
        pytest.param(
            "ROLE,MANAGER’S E-MAIL,Office,E-mail,name\nadmin,,Oslo,ada@new.example,Ada Nilsen\n"
            ",ada@new.example,Oslo,bjorn@new.example,Bjørn Sæther",
            id="other headers and order",
        ),
    ],
)
def test_file_as_saved_gives_the_same_people(browser, list_new_people, content):
    browser.import_people(content)

    assert list_new_people() == EXPECTED_PEOPLE


def test_two_line_windows_1252_file_keeps_the_name(browser, list_new_people):
    browser.import_people("name,email\nBjørn Sæther,bjorn@new.example".encode("cp1252"))

    assert list_new_people()[0][0] == "Bjørn Sæther"


def test_template_imports_as_it_is(browser):
    assert (
        browser.import_people(browser.open_page("import/template.csv").content).status_code == 303
    )


def test_preview_saves_nothing(browser, list_new_people):
    assert "Bjørn Sæther" in browser.preview_import(CLEAN_FILE).text
    assert list_new_people() == []


def test_repeated_import_changes_nothing(browser):
    browser.import_people(CLEAN_FILE)

    assert "already up to date" in browser.preview_import(CLEAN_FILE).text


def test_worker_invites_each_new_person(browser, runtime, mailbox):
    browser.import_people(CLEAN_FILE)

    run_enqueued_jobs(runtime)

    assert len(mailbox.list_messages("bjorn@new.example")) == 1


def test_file_without_a_manager_column_keeps_the_managers(browser, list_new_people):
    browser.import_people(CLEAN_FILE)

    browser.import_people("name,email\nBjørn Berg,bjorn@new.example")

    assert list_new_people()[1] == ("Bjørn Berg", "Ada Nilsen", False)


@pytest.mark.parametrize(
    ("row", "expected_text"),
    [
        ("Cy,not-an-email,,", "isn’t a valid email"),
        (",cy@new.example,,", "name is missing"),
        ("Cy,ADA@new.example,,", "earlier row"),
        ("Cy,cy@new.example,nobody@new.example,", "neither in the file"),
        ("Cy,cy@new.example,cy@new.example,", "their own manager"),
        ("Cy,cy@new.example,,Owner", "role must be"),
        ("Lund, Cy,cy@new.example,,Member", "more cells"),
    ],
)
def test_row_error_names_its_line_and_saves_nothing(browser, list_new_people, row, expected_text):
    preview = browser.preview_import(CLEAN_FILE + row)
    browser.confirm_import(preview)

    assert "<tr><td>4</td>" in preview.text
    assert expected_text in html.unescape(preview.text)
    assert list_new_people() == []


def test_import_does_not_reactivate_a_deactivated_person(browser, org):
    browser.deactivate_person(org.report)

    assert "is deactivated" in browser.preview_import(f"{HEADER}Rob,{org.report.email},,").text


def test_import_cannot_remove_the_last_admin(browser, org):
    assert (
        "at least one admin" in browser.preview_import(f"{HEADER}A,{org.admin.email},,Member").text
    )


def test_outdated_preview_is_shown_again(browser):
    preview = browser.preview_import(CLEAN_FILE)
    browser.invite_person("ada@new.example")

    assert get_alerts(browser.confirm_import(preview))[0].startswith("The organization changed")


@pytest.mark.parametrize(
    ("content", "expected_start"),
    [
        (b"PK\x03\x04workbook", "This isn’t a CSV file"),
        ("first,last\nAda,Nilsen", "The file needs a header"),
        (HEADER, "The file has no people"),
        ("name,email\n" + "a,b\n" * 50_001, "The file has more than 50,000"),
        ("x" * (10 * 2**20 + 1), "The file is larger"),
    ],
    ids=["workbook", "no header", "no rows", "too many rows", "too large"],
)
def test_unusable_file_names_the_cause(browser, content, expected_start):
    assert get_alerts(browser.preview_import(content))[0].startswith(expected_start)


def test_preview_without_new_people_promises_no_invitations(browser, org):
    preview = browser.preview_import(f"name,email\nRenamed,{org.report.email}")

    assert ">Save changes</button>" in preview.text
