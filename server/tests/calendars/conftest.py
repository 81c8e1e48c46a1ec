import pytest

from tests.support.calendars import GoogleCalendar, MicrosoftCalendar
from tests.support.dispatcher import run_enqueued_jobs
from tests.support.servers import serve_in_thread
from throughline.calendars.jobs import SYNC_INTERVAL, enqueue_due_links


@pytest.fixture(params=[GoogleCalendar, MicrosoftCalendar])
def calendar(request):
    return request.param()


@pytest.fixture
def settings_overrides(calendar):
    with serve_in_thread(calendar.app) as url:
        yield {f"{calendar.name}_calendar": calendar.build_settings(url)}


@pytest.fixture
def poll_calendars(runtime, time_machine):
    """Advances the clock by `delay`, then syncs every link that is due."""

    def sync_due_links(delay=SYNC_INTERVAL):
        time_machine.shift(delay)
        enqueue_due_links(runtime)
        run_enqueued_jobs(runtime)

    return sync_due_links
