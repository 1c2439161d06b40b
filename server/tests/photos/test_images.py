import random
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from rolvia.errors import ApiError
from rolvia.photos.images import process_image
from tests.contributions.factories import SMALL_JPEG, encode_image


def create_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Artist] = "private"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (50.0, 50.0, 48.0)}
    return exif


def find_error_code(content):
    try:
        process_image(BytesIO(content))
    except ApiError as error:
        return error.code
    return None


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "RGB"), ("PNG", "RGBA"), ("WEBP", "RGB")]
)
@pytest.mark.parametrize(
    ("orientation", "expected_size", "black_pixel"),
    [
        (1, (80, 40), (5, 5)),
        (3, (80, 40), (75, 35)),
        (6, (40, 80), (35, 5)),
        (8, (40, 80), (5, 75)),
    ],
)
def test_process_image_applies_orientation(
    image_format, mode, orientation, expected_size, black_pixel
):
    source = Image.new(mode, (80, 40), "white")
    source.paste("black", (0, 0, 16, 16))

    result = process_image(
        BytesIO(encode_image(source, image_format, exif=create_exif(orientation)))
    )

    assert (result.width, result.height) == expected_size
    assert max(Image.open(BytesIO(result.content)).getpixel(black_pixel)) < 30


def test_process_image_strips_all_metadata():
    metadata = {"comment": b"private", "xmp": b"private", "icc_profile": b"private"}
    source = encode_image(Image.new("RGB", (80, 40)), exif=create_exif(), **metadata)

    result = process_image(BytesIO(source + b"private"))

    for content in (result.content, result.thumbnail_content):
        assert [marker for marker, _data in Image.open(BytesIO(content)).applist] == ["APP0"]
        assert b"private" not in content


@pytest.mark.parametrize(
    ("size", "expected_size", "expected_thumbnail_size"),
    [
        ((4000, 2000), (1600, 800), (640, 320)),
        ((1, 9000), (1, 1600), (1, 640)),
        ((300, 200), (300, 200), (300, 200)),
    ],
)
def test_process_image_limits_dimensions(size, expected_size, expected_thumbnail_size):
    result = process_image(BytesIO(encode_image(Image.new("RGB", size))))

    assert Image.open(BytesIO(result.content)).size == expected_size
    assert Image.open(BytesIO(result.thumbnail_content)).size == expected_thumbnail_size


def test_process_image_limits_byte_count_of_noise():
    noise = Image.frombytes("RGB", (1600, 1600), random.Random(0).randbytes(1600 * 1600 * 3))

    assert len(process_image(BytesIO(encode_image(noise, quality=95))).content) <= 1_500_000


def test_process_image_replaces_transparency_with_white():
    result = process_image(BytesIO(encode_image(Image.new("RGBA", (8, 8)), "PNG")))

    assert Image.open(BytesIO(result.content)).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", SMALL_JPEG[:-20], encode_image(Image.new("RGB", (8, 8)), "TIFF")],
    ids=["empty", "svg", "truncated", "tiff"],
)
def test_process_image_refuses_other_content(content):
    assert find_error_code(content) == "invalid_image"


def test_process_image_refuses_decompression_bomb():
    assert find_error_code(encode_image(Image.new("1", (5001, 5000)), "PNG")) == "image_too_large"


@pytest.mark.filterwarnings("ignore:Corrupt EXIF data")
@given(
    image_format=st.sampled_from(["JPEG", "PNG", "WEBP"]),
    replacements=st.dictionaries(st.integers(0, 250), st.integers(0, 255), max_size=6),
)
def test_process_image_raises_only_api_errors_for_damaged_files(image_format, replacements):
    content = bytearray(encode_image(Image.new("RGB", (8, 8)), image_format, exif=create_exif(6)))
    for index, value in replacements.items():
        content[index % len(content)] = value

    assert find_error_code(content) in {None, "invalid_image", "image_too_large"}
