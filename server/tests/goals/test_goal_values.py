from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.support.goals import build_goal_body, create_goal, edit_goal, get_goal, record_value
from tests.support.notifications import count_notifications
from tests.support.responses import get_error, get_field_error, read_json
from tests.support.teams import get_team_figures
from throughline.core.clock import get_now

EURO = {"type": "currency", "currencyCode": "EUR"}
PERCENT = {"type": "percent", "targetValue": "100"}
BOOLEAN = {"type": "boolean", "targetValue": "1"}


def test_check_6_recorded_value_shows_in_progress_and_team_counts(org):
    goal = create_goal(org.report)

    updated = read_json(record_value(org.report, goal, "50", "at_risk"))

    assert updated["progress"] == 25
    assert read_json(org.manager.get("/team"))["statusCounts"]["atRisk"] == 1
    assert get_team_figures(org.leader)["atRisk"] == 1


def test_currency_change_is_exact(org):
    goal = create_goal(org.report, **EURO)
    record_value(org.report, goal, "0.10")

    latest = read_json(record_value(org.report, goal, 0.3))["updates"][0]

    assert (latest["value"], latest["change"]) == ("0.30", "0.20")


@pytest.mark.parametrize(
    ("value", "expected"),
    [("12.50", "12.5"), ("2E+2", "200"), ("-0", "0"), ("99999999999999.9999",) * 2],
)
def test_value_is_returned_as_a_plain_decimal_string(org, value, expected):
    goal = read_json(record_value(org.report, create_goal(org.report), value))

    assert goal["currentValue"] == expected


@pytest.mark.parametrize(
    ("fields", "value", "code"),
    [
        (PERCENT, "101", "percent_out_of_range"),
        (PERCENT, "-1", "percent_out_of_range"),
        ({}, "NaN", "finite_number"),
        ({}, "Infinity", "finite_number"),
        ({}, "many", "decimal_parsing"),
        ({}, "1e999999", "value_too_large"),
        ({}, "1e-999999", "too_many_decimals"),
        (EURO, "1.005", "too_many_decimals"),
        (BOOLEAN, "0.5", "not_boolean"),
    ],
)
def test_invalid_value_is_refused_at_its_field(org, fields, value, code):
    goal = create_goal(org.report, **fields)

    assert get_field_error(record_value(org.report, goal, value)) == ("value", code)


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        (EURO | {"currencyCode": "ABC"}, ("currencyCode", "unknown_currency")),
        ({"type": "currency"}, ("currencyCode", "missing")),
        (EURO | {"startValue": "0.001"}, ("startValue", "too_many_decimals")),
        (PERCENT | {"targetValue": "101"}, ("targetValue", "percent_out_of_range")),
        ({"name": "a\x00"}, ("name", "invalid_character")),
    ],
)
def test_invalid_goal_is_refused_at_its_field(org, fields, expected):
    response = org.report.post("/goals", build_goal_body(org.report, **fields))

    assert get_field_error(response) == expected


def test_latest_client_timestamp_sets_the_current_value(org):
    goal = create_goal(org.report)
    record_value(org.report, goal, "50", "on_track")
    yesterday = (get_now() - timedelta(days=1)).isoformat()

    goal = read_json(record_value(org.report, goal, "20", "at_risk", clientTimestamp=yesterday))

    assert (goal["currentValue"], goal["confidence"]) == ("50", "on_track")
    assert [update["change"] for update in goal["updates"]] == ["30", "20"]


def test_replayed_update_is_recorded_once(org):
    goal = create_goal(org.report)

    for _ in range(2):
        response = record_value(org.report, goal, "5", headers={"Idempotency-Key": "first"})

    assert read_json(response)["updateCount"] == 1


def test_history_is_paged_newest_first(org):
    goal = create_goal(org.report)
    for value in ("1", "3", "6"):
        record_value(org.report, goal, value)
    path = f"/goals/{goal['id']}/updates"

    first = read_json(org.report.get(path, limit=2))
    second = read_json(org.report.get(path, cursor=first["nextCursor"]))

    assert [item["change"] for item in first["items"] + second["items"]] == ["3", "2", "1"]


def test_only_the_owner_records_a_value(org):
    goal = create_goal(org.manager, org.report)

    assert get_error(record_value(org.manager, goal, "5")) == (403, "not_permitted")


def test_each_at_risk_update_alerts_the_manager(org):
    goal = create_goal(org.report)

    for confidence in ("at_risk", "on_track", "at_risk"):
        record_value(org.report, goal, "5", confidence)

    assert count_notifications(org.manager, "goal_at_risk") == 2


def test_at_risk_alert_never_leaves_the_pair(org):
    goal = create_goal(org.manager, pair_id=org.report.pair_id)

    read_json(record_value(org.manager, goal, "5", "at_risk"))

    assert count_notifications(org.leader, "goal_at_risk") == 0


def test_current_value_follows_the_start_until_the_first_update(org):
    goal = create_goal(org.report)

    assert read_json(edit_goal(org.report, goal, startValue="10"))["currentValue"] == "10"


def test_concurrent_updates_are_all_counted(org):
    goals = [create_goal(org.report) for _ in range(8)]

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(lambda goal: record_value(org.report, goal, "5", "at_risk"), goals))

    assert get_team_figures(org.leader)["atRisk"] == 8
    assert {get_goal(org.report, goal)["currentValue"] for goal in goals} == {"5"}
