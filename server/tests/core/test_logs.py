from structlog.testing import capture_logs

from throughline.core.logs import describe_exception


def test_request_log_omits_the_query_string(org):
    with capture_logs() as logs:
        org.report.get("/tasks", search="salary")

    assert logs[0]["route"] == "/tasks"
    assert "salary" not in str(logs)


def test_exception_log_omits_the_message():
    event = describe_exception(None, "error", {"exc_info": ValueError("salary")})

    assert event == {"error_type": "ValueError", "stack": []}
