from tests.support.responses import read_json


def build_goal_body(owner, *, pair_id=None, parent=None, **fields):
    return {
        "name": "Loyalty sign-ups",
        "type": "number",
        "startValue": "0",
        "targetValue": "200",
        "dueDate": "2030-03-10",
        "ownerId": str(owner.id),
        "pairId": str(pair_id) if pair_id else None,
        "parentGoalId": parent["id"] if parent else None,
        **fields,
    }


def create_goal(creator, owner=None, **fields):
    return read_json(creator.post("/goals", build_goal_body(owner or creator, **fields)))


def edit_goal(member, goal, **fields):
    body = {name: goal[name] for name in ("name", "unit", "startValue", "targetValue", "dueDate")}
    return member.put(f"/goals/{goal['id']}", body | fields)


def record_value(member, goal, value, confidence="on_track", *, headers=None, **fields):
    body = {"value": value, "confidence": confidence, **fields}
    return member.post(f"/goals/{goal['id']}/updates", body, headers=headers)


def get_goal(member, goal):
    return read_json(member.get(f"/goals/{goal['id']}"))


def list_goal_names(member, scope, **params):
    return [
        goal["name"] for goal in read_json(member.get("/goals", scope=scope, **params))["items"]
    ]
