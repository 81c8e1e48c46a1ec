from contextlib import closing

import pytest

from tests.support.installation import Installation


@pytest.fixture
def installation(runtime, owner_connection):
    with closing(Installation(runtime.settings, owner_connection)) as installation:
        yield installation
