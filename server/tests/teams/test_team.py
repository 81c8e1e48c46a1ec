from tests.support.goals import create_goal, record_value
from tests.support.pulses import request_pulse, submit_pulse
from tests.support.responses import read_json
from tests.support.tasks import complete_task, create_task


def get_team_member(viewer, member):
    reports = read_json(viewer.get("/team"))["reports"]["items"]
    return next(report for report in reports if report["id"] == str(member.id))


def test_task_counts_leave_out_done_and_hidden_tasks(org):
    create_task(org.manager)
    create_task(org.manager, dueDate="2020-01-01")
    complete_task(org.manager, create_task(org.manager, dueDate="2020-01-01"))
    create_task(org.manager, pair_id=org.report.pair_id)

    member = get_team_member(org.leader, org.manager)

    assert (member["openTaskCount"], member["overdueTaskCount"]) == (2, 1)


def test_status_mix_counts_the_goals_that_the_viewer_reads(org):
    create_goal(org.manager)
    record_value(org.manager, create_goal(org.manager, pair_id=org.manager.pair_id), "1", "at_risk")
    record_value(org.manager, create_goal(org.manager, pair_id=org.report.pair_id), "1", "on_track")

    status_counts = get_team_member(org.leader, org.manager)["statusCounts"]

    assert status_counts == {"onTrack": 0, "uncertain": 1, "atRisk": 1}


def test_last_pulse_is_the_latest_answered_one(org):
    pulse = read_json(submit_pulse(org.report, request_pulse(org.manager, org.report)))
    request_pulse(org.manager, org.report)

    assert get_team_member(org.manager, org.report)["lastPulseAt"] == pulse["submittedAt"]


def test_people_led_needs_no_statistics_row(org):
    assert get_team_member(org.leader, org.manager)["peopleLedCount"] == 2


def test_totals_cover_the_reports_of_every_page(org):
    for member in (org.manager, org.report, org.peer, org.other_report):
        create_goal(member)

    team = read_json(org.manager.get("/team", limit=1))

    assert len(team["reports"]["items"]) == 1
    assert (team["reportCount"], team["statusCounts"]["uncertain"]) == (2, 2)


def test_pending_approvals_are_those_of_the_direct_reports(org):
    for member in (org.report, org.manager):
        create_task(member)
        member.execute_sql("UPDATE tasks SET status = 'pending_approval'")

    assert read_json(org.manager.get("/team"))["pendingApprovalCount"] == 1


def test_member_without_reports_has_an_empty_team(org):
    team = read_json(org.report.get("/team"))

    assert (team["reportCount"], team["reports"]["items"]) == (0, [])
