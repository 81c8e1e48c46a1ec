"""The `throughline` command against the development database: `python -m dev.cli --help`."""

import os

from dev.environment import get_server_environment
from throughline.cli import cli

os.environ.update(get_server_environment())
cli()
