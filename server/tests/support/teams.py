from tests.support.responses import read_json


def get_team_figures(member, **params):
    return read_json(member.get("/org-chart", **params))["lead"]["figures"]
