"""The `throughline` command. Every subcommand reads its settings from the environment."""

import json
import os
import signal
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer
import uvicorn
from celery.signals import beat_init
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.orm import Session

from throughline.app import create_api
from throughline.auth.provider_sign_in import list_sign_in_methods
from throughline.core.errors import ApiError
from throughline.core.logs import configure_logging
from throughline.core.runtime import create_runtime
from throughline.core.schemas import Language
from throughline.models.organizations import Organization
from throughline.people import operator_actions
from throughline.people.schemas import OrganizationSettings, PersonInvite
from throughline.settings import Settings
from throughline.worker import create_worker

RequiredOption = Annotated[str, typer.Option()]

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


def install_exit_handlers(**_arguments: object) -> None:
    """Celery's handler raises SystemExit, which Python discards when it interrupts a finalizer."""
    for signal_number in (signal.SIGTERM, signal.SIGINT):
        signal.signal(signal_number, lambda *_: os._exit(0))


@cli.command("scheduler")
def run_scheduler() -> None:
    """Enqueue the periodic jobs."""
    configure_logging()
    beat_init.connect(install_exit_handlers)
    create_worker(create_runtime(Settings())).start(["--quiet", "beat"])


@contextmanager
def begin_operator_transaction() -> Iterator[tuple[Session, Settings]]:
    """Exits with a message that names the invalid value."""
    runtime = create_runtime(Settings())
    try:
        with runtime.begin_as_system() as session:
            yield session, runtime.settings
    except ValidationError as error:
        sys.exit("\n".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors()))
    except ApiError as error:
        sys.exit(error.body.message)


@cli.command("create-organization")
def create_organization(
    name: RequiredOption,
    admin_name: RequiredOption,
    admin_email: RequiredOption,
    timezone: RequiredOption,
    language: Language = "en",
) -> None:
    """Create an organization and invite its first admin. The timezone is an IANA name."""
    with begin_operator_transaction() as (session, settings):
        organization = OrganizationSettings(
            name=name,
            timezone=timezone,
            notes_language=language,
            allowed_sign_in=list_sign_in_methods(settings),
        )
        admin = PersonInvite(name=admin_name, email=admin_email)
        org_id, url = operator_actions.create_organization_with_admin(
            session, settings, organization, admin
        )
    typer.echo(f"Organization: {org_id}\nInvitation: {url}")


@cli.command("list-organizations")
def list_organizations() -> None:
    """Print the ID and name of every organization."""
    with begin_operator_transaction() as (session, _settings):
        for organization in session.scalars(select(Organization).order_by(Organization.name)):
            typer.echo(f"{organization.id}  {organization.name}")


@cli.command("restore-admin")
def restore_admin(org_id: Annotated[UUID, typer.Option()], email: RequiredOption) -> None:
    """Make a person an active admin, allow passwords, and print a password-reset link."""
    with begin_operator_transaction() as (session, settings):
        admin = PersonInvite(name=email, email=email)
        url = operator_actions.restore_admin(session, settings, org_id, admin)
    typer.echo(f"Password reset: {url}")


@cli.command("write-openapi")
def write_openapi(output_file: Path) -> None:
    """Write the OpenAPI description of the API."""
    output_file.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")
