"""An OpenAI-compatible chat completions endpoint that can be scripted to fail.

`app.state.requests` records the request bodies. `app.state.scripted_replies` is consumed first:
an item is an output object, "truncate", "refuse", "throttle", "hang" or an HTTP status such as 500.
Otherwise the reply is computed from the user content.
"""

import json
from typing import Any

from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse

from dev.mocks.meeting_notes import summarize_meeting

CONFIDENCE_PHRASES = {
    "on_track": "is on track",
    "uncertain": "is uncertain",
    "at_risk": "is at risk",
}


def summarize_pulse(user_content: str) -> dict[str, Any]:
    pulse = json.loads(user_content)
    sentences = []
    for goal in pulse["goals"]:
        phrase = CONFIDENCE_PHRASES[goal["confidence"]]
        figures = f"{goal['value']} (target {goal['target']})"
        sentences.append(f"{goal['placeholder']} {phrase} at {figures}.")
        sentences.append(goal["comment"])
    sentences += [answer["answer"] for answer in pulse["answers"]]
    return {"summary": " ".join(sentence[:200] for sentence in sentences if sentence)}


RESPONDER_BY_SCHEMA_NAME = {
    "PulseSummaryOutput": summarize_pulse,
    "MeetingNotesOutput": summarize_meeting,
}


def create_completion(
    content: str | None, finish_reason: str = "stop", refusal: str | None = None
) -> JSONResponse:
    message = {"role": "assistant", "content": content, "refusal": refusal}
    choice = {"index": 0, "message": message, "finish_reason": finish_reason}
    return JSONResponse({"object": "chat.completion", "choices": [choice]})


def create_error(status_code: int, headers: dict[str, str] | None = None) -> JSONResponse:
    return JSONResponse({"error": {"message": f"Status {status_code}"}}, status_code, headers)


async def create_reply(request: Request, reply: object) -> JSONResponse:
    match reply:
        case "truncate":
            return create_completion('{"summary": "The week', "length")
        case "refuse":
            return create_completion(None, refusal="I cannot help with that.")
        case "throttle":
            return create_error(429, {"Retry-After": "1"})
        case "hang":
            # The body has been read, so the next message is the client's disconnect.
            await request.receive()
            return create_error(504)
        case int() | str():
            return create_error(int(reply))
    return create_completion(json.dumps(reply))


def create_language_model_mock() -> FastAPI:
    app = FastAPI()
    app.state.requests = []
    app.state.scripted_replies = []

    @app.post("/chat/completions")
    async def complete_chat(request: Request) -> JSONResponse:
        if not request.headers.get("Authorization", "").startswith("Bearer "):
            return create_error(401)
        body = await request.json()
        app.state.requests.append(body)
        if app.state.scripted_replies:
            return await create_reply(request, app.state.scripted_replies.pop(0))
        responder = RESPONDER_BY_SCHEMA_NAME.get(body["response_format"]["json_schema"]["name"])
        if responder is None:
            return create_error(400)
        return await create_reply(request, responder(body["messages"][-1]["content"]))

    return app
