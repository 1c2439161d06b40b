"""Turns an uploaded file into an upright JPEG and a thumbnail, both without metadata."""

import struct
from io import BytesIO
from typing import BinaryIO, NamedTuple

from PIL import ExifTags, Image, ImageOps

from rolvia.errors import ContentTooLargeError, InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_UPLOAD_PIXEL_COUNT = 25_000_000
MAX_EDGE_PX = 1600
MAX_THUMBNAIL_EDGE_PX = 640
MAX_STORED_BYTES = 1_500_000
JPEG_QUALITIES = (85, 70, 50, 25)
MEDIA_TYPE = "image/jpeg"

# Pillow has no common base class for the errors of damaged pixel data and damaged EXIF.
_DECODING_ERRORS = (IndexError, OSError, SyntaxError, TypeError, ValueError, struct.error)


class ProcessedImage(NamedTuple):
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


def _create_size_error(limit: str) -> ContentTooLargeError:
    return ContentTooLargeError("image_too_large", f"file must have at most {limit}", field="file")


def _calculate_size(image: Image.Image, max_edge_px: int) -> tuple[int, int]:
    # Image.thumbnail rounds the short edge of a very narrow image down to 0.
    scale = min(max_edge_px / max(image.size), 1)
    return max(round(image.width * scale), 1), max(round(image.height * scale), 1)


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return image.convert("RGB")


def _decode_image(file: BinaryIO) -> Image.Image:
    with Image.open(file, formats=ACCEPTED_FORMATS) as source:
        # Only the header has been read at this point.
        if source.width * source.height > MAX_UPLOAD_PIXEL_COUNT:
            raise Image.DecompressionBombError
        size = _calculate_size(source, MAX_EDGE_PX)
        # The JPEG decoder downscales by powers of two much faster than a resize does.
        source.draft("RGB", size)
        image = _convert_to_rgb(source).resize(size)
        orientation = source.getexif().get(ExifTags.Base.Orientation)
    # Pillow copies some entries of info, such as the comment, into the file that it writes.
    image.info.clear()
    # exif_transpose gets this one tag, because it fails on a damaged value of any other.
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def _encode_jpeg(image: Image.Image) -> bytes:
    for quality in JPEG_QUALITIES:
        output = BytesIO()
        image.save(output, "JPEG", quality=quality)
        if output.tell() <= MAX_STORED_BYTES:
            return output.getvalue()
    raise _create_size_error(f"{MAX_STORED_BYTES} bytes after compression")


def process_image(file: BinaryIO) -> ProcessedImage:
    try:
        image = _decode_image(file)
    except Image.DecompressionBombError:
        raise _create_size_error(f"{MAX_UPLOAD_PIXEL_COUNT} pixels") from None
    except _DECODING_ERRORS:
        raise InvalidInputError(
            "invalid_image", "file must be an undamaged JPEG, PNG or WebP image", field="file"
        ) from None
    thumbnail = image.resize(_calculate_size(image, MAX_THUMBNAIL_EDGE_PX), reducing_gap=1)
    return ProcessedImage(_encode_jpeg(image), _encode_jpeg(thumbnail), *image.size)
