"""Starts the development stack: API, worker, scheduler and mock services."""

import os
import shutil
import signal
import subprocess
import sys

import typer

from dev import environment
from dev.databases import check_servers, drop_database, prepare_database
from dev.demo.seed import seed_empty_database
from throughline.core.runtime import create_runtime
from throughline.settings import Settings


def get_uvicorn_command(factory: str, port: int) -> list[str]:
    return ["uvicorn", "--factory", factory, "--port", str(port), "--log-level", "warning"]


STOP_TIMEOUT_SECONDS = 5
COMMANDS = [
    get_uvicorn_command("dev.mocks.app:create_mocks_app", environment.MOCKS_PORT),
    get_uvicorn_command("dev.api:create_dev_app", environment.API_PORT),
    ["throughline", "worker", "--processes", "2"],
    ["throughline", "scheduler"],
]


def run_processes() -> None:
    """Runs until one process exits or a signal arrives, then stops the others."""
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    processes = [subprocess.Popen(command) for command in COMMANDS]
    print(f"API: http://localhost:{environment.API_PORT}", flush=True)
    try:
        os.wait()
        sys.exit("A server process exited")
    except KeyboardInterrupt:
        pass
    finally:
        for process in processes:
            process.terminate()
        for process in processes:
            try:
                process.wait(STOP_TIMEOUT_SECONDS)
            except subprocess.TimeoutExpired:
                process.kill()


def start_stack(reset: bool = False, demo: bool = True) -> None:
    """--reset drops the database and its files first. --no-demo leaves a new database empty."""
    check_servers()
    if reset:
        drop_database(environment.DATABASE_NAME)
        shutil.rmtree(environment.STORAGE_DIRECTORY, ignore_errors=True)
    prepare_database(environment.DATABASE_NAME)
    os.environ.update(environment.get_server_environment())
    if demo:
        runtime = create_runtime(Settings())
        seed_empty_database(runtime)
        runtime.engine.dispose()
    run_processes()


typer.run(start_stack)
