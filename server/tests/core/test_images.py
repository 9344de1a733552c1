from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps, PngImagePlugin

from pennant.core.errors import ApiError
from pennant.core.images import decode_image, reencode_image
from tests.sample_files import create_jpeg, encode_image


def open_reencoded_image(content, max_side=1600):
    return Image.open(BytesIO(reencode_image(content, max_side).content))


def create_jpeg_header(size):
    """Return a small JPEG whose frame header declares `size`."""
    width, height = size
    return create_jpeg((40, 20)).replace(
        b"\x00\x14\x00\x28", height.to_bytes(2) + width.to_bytes(2), 1
    )


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((4000, 3000), (1600, 1200)), ((1000, 3200), (500, 1600)), ((40, 20), (40, 20))],
)
def test_image_is_reduced_to_max_side_and_never_enlarged(size, expected_size):
    assert open_reencoded_image(create_jpeg(size)).size == expected_size


def test_panorama_is_decoded_at_a_reduced_scale():
    assert decode_image(create_jpeg((6400, 800)), 1600).size == (1600, 200)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_exif_orientation_is_applied(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = encode_image(Image.frombytes("RGBA", (3, 2), bytes(range(24))), "PNG", exif=exif)
    expected_image = ImageOps.exif_transpose(Image.open(BytesIO(content)))

    assert open_reencoded_image(content).tobytes() == expected_image.tobytes()


def test_exif_orientation_is_applied_to_a_reduced_image():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = encode_image(Image.new("RGB", (2000, 1000)), exif=exif)

    assert open_reencoded_image(content).size == (800, 1600)


def test_malformed_exif_tag_is_ignored():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "someone"
    content = encode_image(Image.new("RGB", (40, 20)), exif=exif)
    # Relabels the text of Artist (0x013b) as XResolution (0x011a), which must be a number.
    malformed_content = content.replace(b"\x01\x3b", b"\x01\x1a", 1)

    assert open_reencoded_image(malformed_content).size == (20, 40)


def test_jpeg_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    content = encode_image(Image.new("RGB", (8, 8)), exif=exif, comment="private", xmp=b"private")

    assert b"private" not in reencode_image(content + b"private", 1600).content


def test_png_metadata_is_removed():
    png_info = PngImagePlugin.PngInfo()
    png_info.add_text("Author", "private")
    content = encode_image(Image.new("RGBA", (8, 8)), "PNG", pnginfo=png_info)

    assert b"private" not in reencode_image(content, 1600).content


def test_colour_profile_is_kept():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    image = open_reencoded_image(encode_image(Image.new("RGB", (8, 8)), icc_profile=profile))

    assert image.info["icc_profile"] == profile


@pytest.mark.parametrize(
    ("mode", "color", "expected_format", "expected_pixel"),
    [
        ("RGBA", (10, 20, 30, 40), "PNG", (10, 20, 30, 40)),
        ("LA", (128, 40), "PNG", (128, 128, 128, 40)),
        ("RGBA", (128, 128, 128, 255), "JPEG", (128, 128, 128)),
        ("I;16", 32768, "JPEG", (128, 128, 128)),
    ],
)
def test_png_keeps_its_colour_and_transparency(mode, color, expected_format, expected_pixel):
    image = open_reencoded_image(encode_image(Image.new(mode, (8, 8), color), "PNG"))

    assert (image.format, image.getpixel((0, 0))) == (expected_format, expected_pixel)


@pytest.mark.parametrize(("mode", "image_format"), [("CMYK", "JPEG"), ("RGB", "WEBP")])
def test_opaque_image_becomes_rgb_jpeg(mode, image_format):
    image = open_reencoded_image(encode_image(Image.new(mode, (8, 8)), image_format))

    assert (image.format, image.mode) == ("JPEG", "RGB")


@pytest.mark.parametrize("size", [(10_000, 5_001), (14_000, 14_000)])
def test_image_over_50_megapixels_is_refused(size):
    with pytest.raises(ApiError) as raised:
        reencode_image(create_jpeg_header(size), 1600)

    assert raised.value.code == "image_too_large"


def test_image_with_a_side_over_65535_pixels_is_refused():
    with pytest.raises(ApiError) as raised:
        reencode_image(encode_image(Image.new("RGBA", (65_536, 1)), "PNG"), 1600)

    assert raised.value.code == "image_too_large"


def test_truncated_image_is_refused():
    with pytest.raises(ApiError) as raised:
        reencode_image(create_jpeg((400, 400))[:1000], 1600)

    assert raised.value.code == "invalid_image"
