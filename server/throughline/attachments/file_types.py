"""Detects a file's type from its content, and fits its name to that type."""

import re
import unicodedata
from pathlib import PurePosixPath
from typing import IO
from zipfile import BadZipFile, ZipFile

from throughline.attachments.images import detect_image_mime
from throughline.core.errors import UnsupportedMediaTypeError

OFFICE_XML = "application/vnd.openxmlformats-officedocument"
DOCX = f"{OFFICE_XML}.wordprocessingml.document"
XLSX = f"{OFFICE_XML}.spreadsheetml.sheet"
PPTX = f"{OFFICE_XML}.presentationml.presentation"

EXTENSIONS_BY_MIME = {
    "image/jpeg": (".jpg", ".jpeg"),
    "image/png": (".png",),
    "image/gif": (".gif",),
    "image/webp": (".webp",),
    "image/heic": (".heic", ".heif"),
    "application/pdf": (".pdf",),
    "application/msword": (".doc",),
    "application/vnd.ms-excel": (".xls",),
    "application/vnd.ms-powerpoint": (".ppt",),
    DOCX: (".docx", ".docm"),
    XLSX: (".xlsx", ".xlsm"),
    PPTX: (".pptx", ".pptm"),
}
KNOWN_EXTENSIONS = {extension for group in EXTENSIONS_BY_MIME.values() for extension in group}

MIME_BY_ZIP_DIRECTORY = {"word": DOCX, "xl": XLSX, "ppt": PPTX}

COMPOUND_FILE_SIGNATURE = bytes.fromhex("d0cf11e0a1b11ae1")
COMPOUND_ENTRY_BYTES = 128
MIME_BY_COMPOUND_STREAM = {
    "WordDocument\0".encode("utf-16-le"): "application/msword",
    "Workbook\0".encode("utf-16-le"): "application/vnd.ms-excel",
    "PowerPoint Document\0".encode("utf-16-le"): "application/vnd.ms-powerpoint",
}

MAX_STEM_LENGTH = 190


def detect_office_xml_mime(file: IO[bytes]) -> str | None:
    try:
        with ZipFile(file) as archive:
            names = archive.namelist()
    except (BadZipFile, NotImplementedError, ValueError, OSError):
        return None
    if "[Content_Types].xml" not in names:
        return None
    directories = {name.partition("/")[0] for name in names}
    return next((mime for name, mime in MIME_BY_ZIP_DIRECTORY.items() if name in directories), None)


def detect_legacy_office_mime(file: IO[bytes]) -> str | None:
    """Installers share the container, so this finds the directory entry of the main stream."""
    stream_names = tuple(MIME_BY_COMPOUND_STREAM)
    while entry := file.read(COMPOUND_ENTRY_BYTES):
        if entry.startswith(stream_names):
            return MIME_BY_COMPOUND_STREAM[next(filter(entry.startswith, stream_names))]
    return None


def detect_mime(file: IO[bytes]) -> str:
    """Leaves `file` at its start."""
    file.seek(0)
    signature = file.read(8)
    file.seek(0)
    mime: str | None
    if signature.startswith(b"%PDF-"):
        mime = "application/pdf"
    elif signature.startswith(b"PK\x03\x04"):
        mime = detect_office_xml_mime(file)
    elif signature == COMPOUND_FILE_SIGNATURE:
        mime = detect_legacy_office_mime(file)
    else:
        mime = detect_image_mime(file)
    if mime is None:
        raise UnsupportedMediaTypeError(
            "unsupported_file_type",
            "file must be JPEG, PNG, GIF, WebP, HEIC, PDF, Word, Excel or PowerPoint",
        )
    file.seek(0)
    return mime


def build_file_name(client_name: str, mime: str) -> str:
    """Drops directories, quotes and control characters, and ends in an extension of `mime`."""
    base_name = re.split(r"[/\\]", unicodedata.normalize("NFC", client_name))[-1]
    name = "".join(
        character
        for character in base_name
        if character != '"' and unicodedata.category(character) not in ("Cc", "Cf", "Cs")
    ).strip()
    suffix = PurePosixPath(name).suffix
    stem = name.removesuffix(suffix) if suffix.lower() in KNOWN_EXTENSIONS else name
    extensions = EXTENSIONS_BY_MIME[mime]
    extension = suffix if suffix.lower() in extensions else extensions[0]
    return (stem[:MAX_STEM_LENGTH] or "attachment") + extension
