from tests.support.goals import create_goal, get_goal
from tests.support.teams import get_team_figures
from throughline.goals.reorganization import transfer_public_goals


def transfer_goals(member, successor):
    with member.runtime.begin_as_system() as session:
        transfer_public_goals(session, member.id, successor.id)


def test_successor_gets_every_permission_on_a_public_goal(org):
    goal = create_goal(org.manager)

    transfer_goals(org.manager, org.other_manager)

    assert all(get_goal(org.other_manager, goal)["permissions"].values())


def test_transferred_goal_is_no_longer_primary(org):
    goal = create_goal(org.manager)
    org.manager.put(f"/goals/{goal['id']}/primary")

    transfer_goals(org.manager, org.other_manager)

    assert get_goal(org.other_manager, goal)["isPrimary"] is False


def test_private_goal_keeps_its_owner(org):
    goal = create_goal(org.manager, pair_id=org.manager.pair_id)

    transfer_goals(org.manager, org.other_manager)

    assert get_goal(org.leader, goal)["owner"]["id"] == str(org.manager.id)


def test_transferred_goal_counts_for_the_successors_team(org):
    create_goal(org.manager)

    transfer_goals(org.manager, org.other_manager)

    leads = (org.manager, org.other_manager)
    assert [get_team_figures(lead)["uncertain"] for lead in leads] == [0, 1]
