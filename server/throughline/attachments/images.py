"""Reads image headers, and re-encodes photos upright and without metadata."""

import struct
from contextlib import closing
from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from throughline.core.errors import PayloadTooLargeError

MAX_PIXELS = 120_000_000
THUMBNAIL_SIZE = (480, 480)

MIME_BY_FORMAT = {
    "JPEG": "image/jpeg",
    "PNG": "image/png",
    "GIF": "image/gif",
    "WEBP": "image/webp",
    "HEIF": "image/heic",
}
# Everything else in `Image.info`, such as EXIF, XMP and comments, can hold a location.
RENDERING_INFO_KEYS = ("icc_profile", "transparency")
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError, struct.error)

Image.MAX_IMAGE_PIXELS = MAX_PIXELS
register_heif_opener()


@dataclass(frozen=True)
class ProcessedPhoto:
    mime: str
    content: bytes
    thumbnail: bytes


def open_image(file: IO[bytes]) -> Image.Image:
    return Image.open(file, formats=list(MIME_BY_FORMAT))


def get_format(image: Image.Image) -> str:
    """Pillow reports a JPEG with an embedded second picture, as phones write them, as MPO."""
    return "JPEG" if image.format == "MPO" else str(image.format)


def detect_image_mime(file: IO[bytes]) -> str | None:
    """Reads the header and decodes no pixels."""
    too_large = PayloadTooLargeError("image_too_large", f"Image exceeds {MAX_PIXELS} pixels")
    try:
        image = open_image(file)
    except Image.DecompressionBombError:
        raise too_large from None
    except DECODING_ERRORS:
        return None
    if image.width * image.height > MAX_PIXELS:
        raise too_large
    return MIME_BY_FORMAT[get_format(image)]


def encode_image(image: Image.Image, image_format: str, **options: object) -> bytes:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_thumbnail(image: Image.Image) -> bytes:
    """Shrinks `image` in place. Transparent areas become white."""
    image.thumbnail(THUMBNAIL_SIZE)
    background = Image.new("RGBA", image.size, "white")
    background.alpha_composite(image.convert("RGBA"))
    return encode_image(background.convert("RGB"), "JPEG", quality=80)


def process_photo(content: bytes) -> ProcessedPhoto:
    """HEIC becomes JPEG, which every device shows. An animation keeps its first frame."""
    with closing(open_image(BytesIO(content))) as original:
        image_format = get_format(original)
        image = ImageOps.exif_transpose(original)
    if image_format == "HEIF":
        image, image_format = image.convert("RGB"), "JPEG"
    image.info = {key: image.info[key] for key in RENDERING_INFO_KEYS if key in image.info}
    photo = encode_image(image, image_format, quality=90, icc_profile=image.info.get("icc_profile"))
    return ProcessedPhoto(MIME_BY_FORMAT[image_format], photo, create_thumbnail(image))
