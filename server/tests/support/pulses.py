from tests.support.dispatcher import run_enqueued_jobs
from tests.support.responses import read_json

TEXT_QUESTION = {"text": "What went well?"}


def build_pulse_body(*recipients, goals=(), **fields):
    return {
        "questions": [*({"goalId": goal["id"]} for goal in goals), TEXT_QUESTION],
        "recipientIds": [str(recipient.id) for recipient in recipients],
        **fields,
    }


def build_schedule_body(*recipients, **fields):
    return {"frequency": "weekly", "weekday": 1} | build_pulse_body(*recipients, **fields)


def create_schedule(manager, *recipients, **fields):
    return read_json(manager.post("/pulse-schedules", build_schedule_body(*recipients, **fields)))


def list_pulses(member):
    return read_json(member.get("/pulses", recipientId=str(member.id)))["items"]


def get_pulse(member, pulse):
    return read_json(member.get(f"/pulses/{pulse['id']}"))


def request_pulse(manager, recipient, **fields):
    read_json(manager.post("/pulses", build_pulse_body(recipient, **fields)))
    return get_pulse(recipient, list_pulses(recipient)[0])


def submit_pulse(member, pulse, *, value="50", confidence="at_risk", text="Sales", **fields):
    answers = [
        {"questionId": question["id"], "value": value, "confidence": confidence}
        if question["kind"] == "goal"
        else {"questionId": question["id"], "text": text}
        for question in pulse["questions"]
    ]
    return member.put(f"/pulses/{pulse['id']}/answers", {"answers": answers, **fields})


def summarize_pulse(member, pulse, **answers):
    """Submits, runs the summary job and returns the summary."""
    read_json(submit_pulse(member, pulse, **answers))
    run_enqueued_jobs(member.runtime)
    return get_pulse(member, pulse)["summary"]


def get_summary_text(summary):
    return "".join(segment["text"] for segment in summary["segments"])


def get_response_list(manager):
    recipients = read_json(manager.get("/pulse-overview"))["recipients"]["items"]
    return {item["displayName"]: (item["latestPulse"] or {}).get("status") for item in recipients}
