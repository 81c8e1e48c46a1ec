from dev.people import PASSWORD
from tests.support.accounts import NEW_PASSWORD, sign_in
from tests.support.responses import get_invalid_fields


def change_password(member, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return member.put("/me/password", body)


def test_changed_password_signs_in(client, org):
    change_password(org.report)

    assert sign_in(client, org.report.email, NEW_PASSWORD).status_code == 200


def test_change_needs_the_current_password(org):
    assert get_invalid_fields(change_password(org.report, "incorrect")) == ["currentPassword"]


def test_change_signs_out_other_devices_only(org):
    other_device_headers = org.report.headers
    org.report.start_session()

    change_password(org.report)

    assert org.report.get("/tasks").status_code == 200
    assert org.report.request("GET", "/tasks", headers=other_device_headers).status_code == 401
