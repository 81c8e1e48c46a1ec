from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.meetings import (
    add_agenda_item,
    cancel_meeting,
    create_past_meeting,
    get_agenda_texts,
    get_meeting,
    get_meeting_path,
    list_meetings,
    schedule_meeting,
)
from tests.support.responses import get_error, read_json


@pytest.fixture
def meeting(org):
    return schedule_meeting(org.report)


def edit_item(member, meeting, item_id, text, expected_text):
    body = {"text": text, "expectedText": expected_text}
    return member.patch(get_meeting_path(meeting, f"/agenda/{item_id}"), body)


def post_action(member, meeting, item_id, action, **body):
    return member.post(get_meeting_path(meeting, f"/agenda/{item_id}/{action}"), body)


def test_addition_reaches_both_members_live(org, runtime, meeting):
    add_agenda_item(org.report, meeting, "Budget")

    assert runtime.dispatcher.get_recipient_ids("agenda:updated") == {org.manager.id, org.report.id}


def test_repeated_addition_adds_one_item(org, meeting):
    body = {"id": str(uuid4()), "text": "Budget"}

    for _ in range(2):
        read_json(org.report.post(get_meeting_path(meeting, "/agenda"), body))

    assert get_agenda_texts(org.report, meeting) == ["Budget"]


def test_concurrent_additions_get_distinct_positions(org, meeting):
    with ThreadPoolExecutor(2) as executor:
        members = [org.manager, org.report] * 4
        list(executor.map(lambda member: add_agenda_item(member, meeting, "Topic"), members))

    assert len(org.report.execute_sql("SELECT DISTINCT position FROM agenda_items")) == 8


def test_consecutive_offline_edits_do_not_conflict(org, meeting):
    item_id = add_agenda_item(org.report, meeting, "A")

    read_json(edit_item(org.report, meeting, item_id, "B", "A"))
    result = read_json(edit_item(org.report, meeting, item_id, "C", "B"))

    assert result["agenda"][0]["text"] == "C"


def test_stale_edit_conflicts_and_returns_the_stored_text(org, meeting):
    item_id = add_agenda_item(org.report, meeting, "A")
    edit_item(org.manager, meeting, item_id, "Theirs", "A")

    response = edit_item(org.report, meeting, item_id, "Mine", "A")

    assert get_error(response) == (409, "text_changed")
    assert response.json()["current"]["agenda"][0]["text"] == "Theirs"


def test_edit_of_a_deleted_item_conflicts(org, meeting):
    item_id = add_agenda_item(org.report, meeting, "A")
    post_action(org.manager, meeting, item_id, "delete", expectedText="A")

    assert get_error(edit_item(org.report, meeting, item_id, "B", "A")) == (409, "item_deleted")


def test_deletion_spares_an_item_that_was_edited_meanwhile(org, meeting):
    item_id = add_agenda_item(org.report, meeting, "A")
    edit_item(org.manager, meeting, item_id, "B", "A")

    response = post_action(org.report, meeting, item_id, "delete", expectedText="A")

    assert get_error(response) == (409, "text_changed")


@pytest.mark.parametrize(
    ("moved", "anchor", "expected"), [("C", None, "CAB"), ("A", "B", "BAC"), ("A", "C", "BCA")]
)
def test_move_places_an_item_after_its_anchor(org, meeting, moved, anchor, expected):
    ids = {text: add_agenda_item(org.report, meeting, text) for text in "ABC"}

    post_action(org.manager, meeting, ids[moved], "move", afterItemId=ids.get(anchor))

    assert get_agenda_texts(org.report, meeting) == list(expected)


def test_move_after_a_deleted_anchor_keeps_the_order(org, meeting):
    ids = {text: add_agenda_item(org.report, meeting, text) for text in "ABC"}
    post_action(org.manager, meeting, ids["C"], "delete", expectedText="C")

    result = read_json(post_action(org.report, meeting, ids["A"], "move", afterItemId=ids["C"]))

    assert [item["text"] for item in result["agenda"]] == ["A", "B"]


def test_tick_of_a_deleted_item_succeeds(org, meeting):
    result = read_json(post_action(org.report, meeting, uuid4(), "tick", discussed=True))

    assert result["agenda"] == []


def test_only_the_next_meeting_lists_undiscussed_items(org, meeting):
    past_meeting = create_past_meeting(org.report)
    later_meeting = schedule_meeting(org.report, days=8)
    add_agenda_item(org.report, past_meeting, "Open")
    discussed_id = add_agenda_item(org.report, past_meeting, "Done")
    post_action(org.report, past_meeting, discussed_id, "tick", discussed=True)

    [item] = get_meeting(org.manager, meeting)["agenda"]

    assert (item["text"], item["carriedOverFrom"]["id"]) == ("Open", past_meeting["id"])
    assert get_agenda_texts(org.manager, later_meeting) == []


def test_items_of_a_cancelled_meeting_carry_over(org, meeting):
    later_meeting = schedule_meeting(org.report, days=8)
    add_agenda_item(org.report, meeting, "Budget")

    cancel_meeting(org.manager, meeting)

    assert get_agenda_texts(org.manager, later_meeting) == ["Budget"]


def test_ticked_item_stays_with_the_meeting_that_discussed_it(org, meeting):
    item_id = add_agenda_item(org.report, create_past_meeting(org.report), "Budget")
    post_action(org.manager, meeting, item_id, "tick", discussed=True)

    earlier_meeting = schedule_meeting(org.report, days=0.5)

    assert get_agenda_texts(org.manager, meeting) == ["Budget"]
    assert get_agenda_texts(org.manager, earlier_meeting) == []


def test_carried_over_item_moves_among_the_own_items(org, meeting):
    carried_id = add_agenda_item(org.report, create_past_meeting(org.report), "Carried")
    own_id = add_agenda_item(org.report, meeting, "Own")

    post_action(org.report, meeting, carried_id, "move", afterItemId=own_id)

    assert get_agenda_texts(org.report, meeting) == ["Own", "Carried"]


def test_list_row_counts_its_agenda(org, meeting):
    add_agenda_item(org.report, create_past_meeting(org.report), "Carried")
    post_action(
        org.report, meeting, add_agenda_item(org.report, meeting, "Own"), "tick", discussed=True
    )

    [row] = list_meetings(org.manager)

    assert row["agendaCounts"] == {"total": 2, "discussed": 1, "carriedOver": 1}
