"""Real API, worker and scheduler processes, which reach PostgreSQL and Redis through proxies."""

import os
import signal
import subprocess
import sys
from contextlib import suppress
from copy import copy
from pathlib import Path
from urllib.parse import urlsplit

import httpx2
from redis import Redis
from sqlalchemy import make_url

from tests.support.servers import find_free_port, wait_until
from tests.support.tcp_proxy import TcpProxy
from throughline.core.broker import get_namespace

EXECUTABLE = Path(sys.executable).with_name("throughline")
TIMEOUT_SECONDS = 120


def wait_for_recovery(condition):
    return wait_until(condition, TIMEOUT_SECONDS, interval_seconds=0.2)


def get_database_address(connection_info):
    if connection_info.host.startswith("/"):
        return f"{connection_info.host}/.s.PGSQL.{connection_info.port}"
    return connection_info.host, connection_info.port


class Installation:
    def __init__(self, settings, owner_connection):
        connection_info = owner_connection.connection.driver_connection.info
        redis_url = urlsplit(settings.redis_url)
        self.database_proxy = TcpProxy(get_database_address(connection_info))
        self.redis_proxy = TcpProxy((redis_url.hostname, redis_url.port or 6379))
        self.redis = Redis.from_url(settings.redis_url)
        self.namespace = get_namespace(settings)
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self.client = httpx2.Client(
            base_url=self.url,
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
            headers={"Connection": "close"},
        )
        self.processes = []
        database_url = make_url(settings.database_url).set(
            host="127.0.0.1",
            port=self.database_proxy.port,
            username=connection_info.user,
            password=connection_info.password or None,
            query={},
        )
        credentials, separator, _ = redis_url.netloc.rpartition("@")
        redis_location = f"{credentials}{separator}127.0.0.1:{self.redis_proxy.port}"
        # Nothing is inherited, so no gateway is configured.
        self.environment = {
            "DATABASE_URL": database_url.render_as_string(hide_password=False),
            "DATABASE_POOL_SIZE": "3",
            "REDIS_URL": redis_url._replace(netloc=redis_location).geturl(),
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "PUBLIC_URL": self.url,
            "STORAGE_URL": settings.storage_url,
        }

    def start_process(self, *arguments):
        process = subprocess.Popen(
            [EXECUTABLE, *arguments], env=self.environment, start_new_session=True
        )
        self.processes.append(process)
        return process

    def start_api(self):
        process = self.start_process("api", "--port", str(self.port))
        wait_for_recovery(self.is_healthy)
        return process

    def start_worker(self):
        return self.start_process("worker", "--processes", "2")

    def start_scheduler(self):
        return self.start_process("scheduler")

    def is_healthy(self):
        try:
            return self.client.get("/health").is_success
        except httpx2.TransportError:
            return False

    def connect_member(self, member):
        """Returns the member with requests that go to the API process."""
        connected_member = copy(member)
        connected_member.client = self.client
        return connected_member

    def count_queued_jobs(self):
        return self.redis.llen(f"{self.namespace}:jobs")

    def delete_redis_keys(self):
        for key in self.redis.scan_iter(f"*{self.namespace}:*", count=1_000):
            self.redis.delete(key)

    def kill_process(self, process):
        """Kills its children too."""
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()
        self.processes.remove(process)

    def close(self):
        for process in list(self.processes):
            self.kill_process(process)
        self.client.close()
        self.database_proxy.close()
        self.redis_proxy.close()
        self.delete_redis_keys()
