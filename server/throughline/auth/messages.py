"""The texts of the emails, and of the invitation and password-reset pages."""

import json
from functools import cache
from pathlib import Path

from throughline.core.schemas import Language


@cache
def load_messages(language: Language) -> dict[str, str]:
    messages: dict[str, str] = json.loads(
        (Path(__file__).parent / "locales" / f"{language}.json").read_bytes()
    )
    return messages
