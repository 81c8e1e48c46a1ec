from tests.support.responses import read_json


def count_notifications(member, kind):
    return len(member.execute_sql("SELECT id FROM notifications WHERE kind = :kind", kind=kind))


def list_notifications(member, **params):
    return read_json(member.get("/notifications", **params))["items"]
