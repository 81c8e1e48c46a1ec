"""The `throughline` command. Every subcommand reads its settings from the environment."""

import json
from pathlib import Path

import typer
import uvicorn

from throughline.app import create_api
from throughline.core.logs import configure_logging
from throughline.core.runtime import create_runtime
from throughline.settings import Settings
from throughline.worker import create_worker

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("api")
def run_api(host: str = "127.0.0.1", port: int = 8000, processes: int = 1) -> None:
    """Serve HTTP and Socket.IO."""
    # Uvicorn's access log is off because a query string can hold search text or a token.
    uvicorn.run(
        "throughline.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=processes,
        access_log=False,
    )


@cli.command("worker")
def run_worker(processes: int = 4) -> None:
    """Run background jobs."""
    configure_logging()
    create_worker(create_runtime(Settings())).start(["--quiet", "worker", f"-c{processes}"])


@cli.command("scheduler")
def run_scheduler() -> None:
    """Enqueue the periodic jobs."""
    configure_logging()
    create_worker(create_runtime(Settings())).start(["--quiet", "beat"])


@cli.command("write-openapi")
def write_openapi(output_file: Path) -> None:
    """Write the OpenAPI description of the API."""
    output_file.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")
