from contextlib import contextmanager

from dev.mocks.language_model import create_language_model_mock
from tests.support.servers import serve_in_thread
from throughline.settings import LanguageModelSettings


@contextmanager
def serve_language_model():
    """Yields the mock's state, whose `settings` point at it."""
    mock = create_language_model_mock()
    with serve_in_thread(mock) as url:
        mock.state.settings = LanguageModelSettings(base_url=url, model="mock", api_key="test-key")
        yield mock.state
