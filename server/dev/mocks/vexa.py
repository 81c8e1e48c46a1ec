"""A Vexa notetaker whose bots join a scripted call.

A bot advances one status every `seconds_per_status`; with None it moves only when a test sets
`app.state.bots[id].status`. It fails to join FAILING_CALL_URL. `app.state.scripted_failures` holds
HTTP statuses with which the next requests are answered.
"""

import time
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

from fastapi import Depends, FastAPI, HTTPException, Request

from dev.mocks.meeting_notes import CONVERSATION
from throughline.core.clock import get_now
from throughline.gateways.call_links import parse_call_link

FAILING_CALL_URL = "https://meet.google.com/bad-join-now"
SUCCESS_STATUSES = ("joining", "active", "active", "stopping", "completed")
FAILURE_STATUSES = ("joining", "awaiting_admission", "failed")


@dataclass
class MockBot:
    id: int
    platform: str
    native_meeting_id: str
    request: dict[str, Any]
    seconds_per_status: float | None
    status: str = "requested"
    is_erased: bool = False
    started_at: float = field(default_factory=time.monotonic)
    start_time: datetime = field(default_factory=get_now)

    def is_live(self) -> bool:
        if self.seconds_per_status and self.status not in ("completed", "failed"):
            is_failing = self.request["meeting_url"] == FAILING_CALL_URL
            statuses = FAILURE_STATUSES if is_failing else SUCCESS_STATUSES
            index = int((time.monotonic() - self.started_at) / self.seconds_per_status)
            self.status = statuses[min(index, len(statuses) - 1)]
        return self.status not in ("completed", "failed")

    def to_json(self) -> dict[str, Any]:
        reason = "join_failure" if self.status == "failed" else "stopped"
        return {
            "id": self.id,
            "platform": self.platform,
            "native_meeting_id": self.native_meeting_id,
            "completion_reason": None if self.is_live() else reason,
            "status": self.status,
            "start_time": self.start_time.isoformat(),
        }


async def check_request(request: Request) -> None:
    if not request.headers.get("X-API-Key"):
        raise HTTPException(401, "Missing API key")
    if request.app.state.scripted_failures:
        raise HTTPException(request.app.state.scripted_failures.pop(0), "Scripted failure")


def get_bot(request: Request, bot_id: int) -> MockBot:
    bot: MockBot | None = request.app.state.bots.get(bot_id)
    if bot is None:
        raise HTTPException(404, "Meeting not found")
    return bot


def find_live_bot(request: Request, platform: str, native_meeting_id: str) -> MockBot | None:
    bots: list[MockBot] = list(request.app.state.bots.values())
    call = (platform, native_meeting_id)
    return next(
        (bot for bot in bots if bot.is_live() and (bot.platform, bot.native_meeting_id) == call),
        None,
    )


async def start_bot(request: Request, body: dict[str, Any]) -> dict[str, Any]:
    state = request.app.state
    link = parse_call_link(body.get("meeting_url"))
    if link is None or "nb" in body.get("allowed_languages", []):
        raise HTTPException(422, "Invalid meeting_url or language")
    if find_live_bot(request, link.platform, link.native_meeting_id):
        raise HTTPException(409, "A bot is already in this meeting")
    # Time-based, so that an ID stays unique across restarts of the development stack.
    bot_id = time.time_ns() // 1_000
    bot = MockBot(bot_id, link.platform, link.native_meeting_id, body, state.seconds_per_status)
    state.bots[bot_id] = bot
    return bot.to_json()


async def list_running_bots(request: Request) -> dict[str, Any]:
    bots = request.app.state.bots.values()
    return {"running_bots": [bot.to_json() for bot in bots if bot.is_live()]}


async def stop_bot(request: Request, platform: str, native_meeting_id: str) -> None:
    bot = find_live_bot(request, platform, native_meeting_id)
    if bot is None:
        raise HTTPException(404, "No bot is in this meeting")
    bot.status = "completed"


async def get_meeting(request: Request, bot_id: int) -> dict[str, Any]:
    return get_bot(request, bot_id).to_json()


async def get_transcript(request: Request, bot_id: int) -> dict[str, Any]:
    bot = get_bot(request, bot_id)
    if bot.is_erased:
        raise HTTPException(410, "Transcript was deleted")
    segments = [
        {"speaker": speaker, "text": text, "start": index * 5.0, "completed": True}
        for index, (speaker, text) in enumerate(request.app.state.conversation)
    ]
    return bot.to_json() | {"segments": segments}


async def get_newest_transcript(
    request: Request, platform: str, native_meeting_id: str
) -> dict[str, Any]:
    for bot in reversed(request.app.state.bots.values()):
        if (bot.platform, bot.native_meeting_id) == (platform, native_meeting_id):
            return await get_transcript(request, bot.id)
    raise HTTPException(404, "Meeting not found")


async def erase_meeting(request: Request, bot_id: int) -> None:
    bot = get_bot(request, bot_id)
    if bot.is_live():
        raise HTTPException(409, "The meeting is live")
    bot.is_erased = True


def create_vexa_mock(seconds_per_status: float | None = 1.75) -> FastAPI:
    app = FastAPI(dependencies=[Depends(check_request)])
    app.state.seconds_per_status = seconds_per_status
    app.state.bots = {}
    app.state.scripted_failures = []
    app.state.conversation = CONVERSATION
    app.post("/bots", status_code=201)(start_bot)
    app.get("/bots/status")(list_running_bots)
    app.delete("/bots/{platform}/{native_meeting_id}")(stop_bot)
    app.get("/meetings/{bot_id}")(get_meeting)
    app.delete("/meetings/{bot_id}", status_code=204)(erase_meeting)
    app.get("/transcripts/by-id/{bot_id}")(get_transcript)
    app.get("/transcripts/{platform}/{native_meeting_id}")(get_newest_transcript)
    return app
