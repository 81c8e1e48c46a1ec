def read_json(response):
    assert response.is_success, response.text
    return response.json()


def get_error(response):
    """Returns the status and the error code."""
    return response.status_code, response.json()["code"]


def get_invalid_fields(response):
    assert response.status_code == 422, response.text
    return [field["field"] for field in response.json()["fields"]]


def get_field_error(response):
    """Returns the field and the code of a 422's only error."""
    assert response.status_code == 422, response.text
    (error,) = response.json()["fields"]
    return error["field"], error["code"]
