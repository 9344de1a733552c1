"""Converts and reduces a decoded image, without ever making a full-size copy of a large one."""

from itertools import product
from math import ceil, floor

from PIL import Image

# In source pixels.
TILE_SIDE = 512
# In output pixels: the distance up to which the Lanczos filter reads.
LANCZOS_RADIUS = 3


def get_rgb_mode(image: Image.Image) -> str:
    return "RGBA" if image.has_transparency_data else "RGB"


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Image.convert would clip 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256)
    return image.convert(get_rgb_mode(image))


def render_tile(
    source: Image.Image, output_size: tuple[int, int], tile_box: tuple[int, int, int, int]
) -> Image.Image:
    """Return the part `tile_box` of `source` resized to `output_size`."""
    x_ratio, y_ratio = source.width / output_size[0], source.height / output_size[1]
    left, top, right, bottom = tile_box
    # The margin gives the filter the neighbouring pixels, so that tiles join without a seam.
    crop_left = max(floor((left - LANCZOS_RADIUS) * x_ratio), 0)
    crop_top = max(floor((top - LANCZOS_RADIUS) * y_ratio), 0)
    crop_right = min(ceil((right + LANCZOS_RADIUS) * x_ratio), source.width)
    crop_bottom = min(ceil((bottom + LANCZOS_RADIUS) * y_ratio), source.height)
    cropped = convert_to_rgb(source.crop((crop_left, crop_top, crop_right, crop_bottom)))
    box_in_cropped = (
        left * x_ratio - crop_left,
        top * y_ratio - crop_top,
        right * x_ratio - crop_left,
        bottom * y_ratio - crop_top,
    )
    return cropped.resize((right - left, bottom - top), Image.Resampling.LANCZOS, box_in_cropped)


def resize_in_tiles(source: Image.Image, scale: float) -> Image.Image:
    """Image.resize on the whole of `source` would copy it to convert or premultiply its pixels."""
    width, height = (max(round(side * scale), 1) for side in source.size)
    output = Image.new(get_rgb_mode(source), (width, height))
    step = ceil(TILE_SIDE * scale)
    for top, left in product(range(0, height, step), range(0, width, step)):
        tile_box = (left, top, min(left + step, width), min(top + step, height))
        output.paste(render_tile(source, output.size, tile_box), tile_box)
    return output


def reduce_to_rgb(source: Image.Image, max_side: int) -> Image.Image:
    """Return `source` within `max_side` pixels, in RGB, or in RGBA if it has transparency."""
    scale = max_side / max(source.size)
    output = resize_in_tiles(source, scale) if scale < 1 else convert_to_rgb(source)
    output.info = source.info.copy()
    if output.mode != source.mode:
        output.info.pop("icc_profile", None)
    return output
