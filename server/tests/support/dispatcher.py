from throughline.core.outbox import Event, JobRequest
from throughline.worker import JOBS

JOBS_BY_NAME = {job.name: job for job in JOBS}


class RecordingDispatcher:
    """Keeps committed events and job requests in memory, in place of Redis."""

    def __init__(self):
        self.messages = []

    def dispatch(self, messages):
        self.messages.extend(messages)

    def get_recipient_ids(self, event_name):
        events = [message for message in self.messages if isinstance(message, Event)]
        return {id for event in events if event.name == event_name for id in event.recipient_ids}

    def pop_job_request(self):
        request = next((item for item in self.messages if isinstance(item, JobRequest)), None)
        if request:
            self.messages.remove(request)
        return request


def run_enqueued_jobs(runtime):
    """Runs requested jobs, and those they request, without waiting for their delay."""
    while request := runtime.dispatcher.pop_job_request():
        JOBS_BY_NAME[request.name].run(runtime, **request.arguments)
