import pytest
from sqlalchemy.exc import ProgrammingError

from tests.support.attachments import PDF, attach_photo, upload_file
from tests.support.cascades import SentCascade, approve_task
from tests.support.members import find_readers
from tests.support.responses import get_error, read_json
from tests.support.tasks import create_task

INSERT_ATTACHMENT = """
    INSERT INTO attachments VALUES (gen_random_uuid(), :task_id, :id, gen_random_uuid(), 'a.pdf',
        'application/pdf', 1, false, 'ready', now())
"""


def test_document_downloads_under_its_name(org):
    attachment = read_json(
        upload_file(org.report, create_task(org.report), name="Årsplan 计划.pdf")
    )

    response = org.manager.get(attachment["fileUrl"])

    assert response.content == PDF
    assert response.headers["X-Content-Type-Options"] == "nosniff"
    assert response.headers["Content-Disposition"] == (
        'attachment; filename="_rsplan __.pdf"; '
        "filename*=UTF-8''%C3%85rsplan%20%E8%AE%A1%E5%88%92.pdf"
    )


def test_attachment_is_readable_by_the_readers_of_its_task(org):
    upload_file(org.report, create_task(org.report))

    assert find_readers(org, "attachments") == {"report", "manager", "leader"}


def test_attachment_of_a_pair_task_is_readable_by_the_pair_only(org):
    upload_file(org.report, create_task(org.report, pair_id=org.report.pair_id))

    assert find_readers(org, "attachments") == {"report", "manager"}


@pytest.mark.parametrize("url_field", ["fileUrl", "thumbnailUrl"])
def test_download_stays_in_the_pair(org, outsider, url_field):
    photo = attach_photo(org.report, create_task(org.report, pair_id=org.report.pair_id))
    members = vars(org) | {"outsider": outsider}

    status_codes = {
        name: member.get(photo[url_field]).status_code for name, member in members.items()
    }

    assert status_codes == dict.fromkeys(members, 404) | {"report": 200, "manager": 200}


def test_upload_events_stay_in_the_pair(org, runtime):
    attach_photo(org.manager, create_task(org.manager, pair_id=org.report.pair_id))

    assert runtime.dispatcher.get_recipient_ids("task:updated") == {org.manager.id}


def test_attachment_cannot_be_inserted_under_a_hidden_task(org):
    task = create_task(org.report)

    with pytest.raises(ProgrammingError, match="row-level security"):
        org.peer.execute_sql(INSERT_ATTACHMENT, task_id=task["id"], id=org.peer.id)


def test_only_the_uploader_deletes(org):
    attachment = read_json(upload_file(org.report, create_task(org.report)))

    assert org.manager.delete(f"/attachments/{attachment['id']}").status_code == 403


def test_direct_sql_deletes_no_attachment_of_another_uploader(org):
    read_json(upload_file(org.report, create_task(org.report)))

    assert org.manager.execute_sql("DELETE FROM attachments") == 0


def test_approved_task_keeps_its_proof(org):
    task = SentCascade(org.leader).complete_task(org.report)
    photo = attach_photo(org.report, task)
    approve_task(org.manager, task)

    assert get_error(org.report.delete(f"/attachments/{photo['id']}")) == (409, "already_approved")
