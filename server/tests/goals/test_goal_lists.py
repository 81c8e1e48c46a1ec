from tests.support.goals import create_goal, get_goal, list_goal_names, record_value
from tests.support.responses import read_json
from throughline.goals.queries import list_pair_goals
from throughline.models.organizations import Pair


def create_goal_for_everyone(org):
    for name, member in vars(org).items():
        create_goal(member, name=name)


def test_mine_lists_own_goals_by_due_date(org):
    create_goal(org.report, name="Later", dueDate="2030-05-01")
    create_goal(org.manager, org.report, name="Sooner")
    create_goal(org.peer)

    assert list_goal_names(org.report, "mine") == ["Sooner", "Later"]


def test_managers_team_is_the_direct_reports(org):
    create_goal_for_everyone(org)

    assert sorted(list_goal_names(org.manager, "team")) == ["peer", "report"]


def test_members_team_is_the_manager_and_the_peers(org):
    create_goal_for_everyone(org)

    assert sorted(list_goal_names(org.report, "team")) == ["manager", "peer"]


def test_team_includes_a_private_goal_of_the_callers_manager(org):
    create_goal(org.leader, name="Shared", pair_id=org.manager.pair_id)

    assert list_goal_names(org.manager, "team") == ["Shared"]


def test_owner_filter_lists_one_persons_goals(org):
    create_goal_for_everyone(org)

    assert list_goal_names(org.leader, "mine", ownerId=str(org.report.id)) == ["report"]


def test_public_children_are_nested_and_not_summed(org):
    parent = create_goal(org.leader)
    record_value(org.report, create_goal(org.report, name="Child", parent=parent), "50")
    create_goal(org.report, parent=parent, pair_id=org.report.pair_id)

    (item,) = read_json(org.report.get("/goals", scope="public"))["items"]

    assert [(child["name"], child["progress"]) for child in item["children"]] == [("Child", 25)]
    assert (item["childCount"], item["progress"]) == (1, 0)


def test_children_beyond_the_nested_ones_are_paged(org):
    parent = create_goal(org.leader)
    for _ in range(7):
        create_goal(org.report, parent=parent)
    path = f"/goals/{parent['id']}/children"

    first = read_json(org.peer.get(path, limit=4))
    second = read_json(org.peer.get(path, cursor=first["nextCursor"]))

    assert len(get_goal(org.peer, parent)["children"]) == 5
    assert len({item["id"] for item in first["items"] + second["items"]}) == 7


def test_public_search_finds_a_child(org):
    create_goal(org.report, name="Waste", parent=create_goal(org.leader))

    assert list_goal_names(org.peer, "public", search="waste") == ["Waste"]


def test_own_goals_are_in_detail_shape(org):
    goals = [create_goal(org.report, dueDate=f"2030-0{month}-01") for month in (1, 2)]
    record_value(org.report, goals[0], "5")

    own_goals = org.report.get_snapshot()["goals"]

    assert own_goals == [get_goal(org.report, goal) for goal in goals]
    assert [len(goal["updates"]) for goal in own_goals] == [1, 0]


def test_pair_goals_leave_out_those_of_the_reports_other_pairs(org, runtime):
    create_goal(org.manager, name="Public")
    create_goal(org.manager, name="This pair", pair_id=org.manager.pair_id)
    create_goal(org.manager, name="Other pair", pair_id=org.report.pair_id)

    with runtime.begin_as_member(org.manager.id) as context:
        goals = list_pair_goals(context.session, context.session.get(Pair, org.manager.pair_id))

    assert {goal.name for goal in goals} == {"Public", "This pair"}
