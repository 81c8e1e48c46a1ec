import pytest
from fastapi.testclient import TestClient
from redis import Redis

from tests.support.accounts import sign_in
from tests.support.servers import find_free_port, serve_in_thread, wait_until
from tests.support.sockets import connect_socket
from tests.support.tasks import build_task_body
from throughline.app import create_app
from throughline.core.dispatch import RedisDispatcher
from throughline.core.outbox import Event
from throughline.core.realtime import EventEmitter, get_channel
from throughline.core.runtime import Runtime


def create_publishing_client(runtime, **settings_overrides):
    settings = runtime.settings.model_copy(update=settings_overrides)
    return TestClient(create_app(Runtime(settings, runtime.engine, RedisDispatcher(settings))))


def wait_for_subscriber(settings):
    redis = Redis.from_url(settings.redis_url)
    wait_until(lambda: redis.pubsub_numsub(get_channel(settings))[0][1])


@pytest.fixture
def socket_url(runtime):
    with serve_in_thread(create_app(runtime)) as url:
        yield url


def test_event_reaches_a_socket_on_another_server(runtime, org, socket_url):
    with connect_socket(socket_url, org.manager) as socket:
        wait_for_subscriber(runtime.settings)
        response = create_publishing_client(runtime).post(
            "/tasks", json=build_task_body(org.report), headers=org.report.headers
        )

        assert socket.receive_event() == ("task:updated", {"id": response.json()["id"]})


def test_socket_with_an_invalid_token_is_refused(org, socket_url):
    org.report.token = "invalid"

    with connect_socket(socket_url, org.report) as socket:
        assert socket.refusal == "invalid_session"


def test_socket_of_a_revoked_session_receives_no_further_events(runtime, org, socket_url):
    emitter = EventEmitter(runtime.settings)
    with connect_socket(socket_url, org.report) as socket:
        wait_for_subscriber(runtime.settings)
        org.report.post("/auth/logout-all")
        emitter.emit_access_change(runtime.dispatcher.messages.pop())
        emitter.emit_event(Event("task:updated", None, frozenset([org.report.id])))
        # A broadcast needs no room, and arrives after anything that was emitted earlier.
        emitter.manager.emit("broadcast", {})

        assert [socket.receive_event()[0] for _ in range(2)] == ["access:changed", "broadcast"]


@pytest.fixture
def client_without_redis(runtime):
    return create_publishing_client(runtime, redis_url=f"redis://127.0.0.1:{find_free_port()}")


def test_write_succeeds_while_redis_is_down(org, client_without_redis):
    response = client_without_redis.post(
        "/tasks", json=build_task_body(org.report), headers=org.report.headers
    )

    assert response.status_code == 201


def test_sign_in_succeeds_while_redis_is_down(org, client_without_redis):
    assert sign_in(client_without_redis, org.report.email).status_code == 200
