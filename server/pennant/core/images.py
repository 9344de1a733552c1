"""Re-encodes an uploaded image, so that only its pixels and colour profile are stored."""

import struct
from io import BytesIO
from math import ceil

from PIL import ExifTags, Image

from pennant.core.errors import InvalidInputError, PayloadTooLargeError
from pennant.core.file_types import JPEG, PNG, TypedFile
from pennant.core.image_scaling import reduce_to_rgb

MAX_IMAGE_PIXELS = 50_000_000
# The limit of the JPEG format. Row pointers and filter weights grow with the length of a side.
MAX_SOURCE_SIDE = 65_535
DECODER_NAMES = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


class ImageTooLargeError(PayloadTooLargeError):
    def __init__(self) -> None:
        super().__init__(
            "image_too_large",
            f"the image has more than {MAX_IMAGE_PIXELS} pixels, or {MAX_SOURCE_SIDE} on one side",
        )


def apply_orientation(image: Image.Image) -> Image.Image:
    # ImageOps.exif_transpose also re-serializes the other tags and fails on a malformed one.
    orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    transposition = TRANSPOSITIONS_BY_ORIENTATION.get(orientation)
    return image if transposition is None else image.transpose(transposition)


def decode_image(content: bytes, max_side: int) -> Image.Image:
    # Image.open reads only the header, so the size is checked before pixels are allocated.
    image = Image.open(BytesIO(content), formats=DECODER_NAMES)
    if image.width * image.height > MAX_IMAGE_PIXELS or max(image.size) > MAX_SOURCE_SIDE:
        raise ImageTooLargeError
    # A JPEG is decoded at a reduced scale, which saves most of the time and memory.
    scale = max_side / max(image.size)
    image.draft(None, (ceil(image.width * scale), ceil(image.height * scale)))
    image.load()
    return image


def load_upright_image(content: bytes, max_side: int) -> Image.Image:
    try:
        # Reducing comes first, because a rotation copies the image.
        return apply_orientation(reduce_to_rgb(decode_image(content, max_side), max_side))
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except (OSError, SyntaxError, ValueError, struct.error) as error:
        raise InvalidInputError("invalid_image", "the image is damaged or incomplete") from error


def reencode_image(content: bytes, max_side: int) -> TypedFile:
    """Return an upright image within `max_side` pixels: a PNG if transparent, otherwise a JPEG."""
    image = load_upright_image(content, max_side)
    icc_profile = image.info.get("icc_profile")
    # The encoders copy comments and other metadata from `info`.
    image.info = {}

    output = BytesIO()
    if image.mode == "RGBA" and image.getchannel("A").getextrema() != (255, 255):
        image.save(output, "PNG", icc_profile=icc_profile)
        return TypedFile(output.getvalue(), PNG)
    image.convert("RGB").save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)
    return TypedFile(output.getvalue(), JPEG)
