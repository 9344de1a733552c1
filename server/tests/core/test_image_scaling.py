import re
import sys
from concurrent.futures import ProcessPoolExecutor
from multiprocessing import get_context
from pathlib import Path
from random import Random

import pytest
from PIL import Image, ImageChops

from pennant.core.image_scaling import reduce_to_rgb
from pennant.core.images import reencode_image
from tests.sample_files import encode_image


def read_peak_megabytes():
    return int(re.search(r"VmHWM:\s+(\d+) kB", Path("/proc/self/status").read_text())[1]) / 1000


def measure_added_megabytes(content):
    initial_megabytes = read_peak_megabytes()
    reencode_image(content, 3000)
    return read_peak_megabytes() - initial_megabytes


@pytest.mark.parametrize(
    ("size", "max_side", "expected_size"),
    [((1301, 1103), 1000, (1000, 848)), ((1103, 1301), 97, (82, 97)), ((9000, 2), 512, (512, 1))],
)
def test_tiles_match_a_resize_of_the_whole_image(size, max_side, expected_size):
    noise = Image.frombytes("RGB", size, Random(0).randbytes(size[0] * size[1] * 3))
    expected_image = noise.resize(expected_size, Image.Resampling.LANCZOS)

    image = reduce_to_rgb(noise, max_side)

    differences = ImageChops.difference(image, expected_image).getextrema()
    assert image.size == expected_size
    assert max(maximum for _, maximum in differences) <= 2


@pytest.mark.parametrize(
    ("mode", "color", "info", "expected_pixel"),
    [
        ("RGBA", (255, 0, 0, 40), {}, (255, 0, 0, 40)),
        ("P", (255, 0, 0), {}, (255, 0, 0)),
        ("P", (255, 0, 0), {"transparency": bytes([40])}, (255, 0, 0, 40)),
        ("I;16", 32768, {}, (128, 128, 128)),
    ],
)
def test_reduced_image_keeps_its_colour_and_transparency(mode, color, info, expected_pixel):
    source = Image.new(mode, (600, 600), color)
    source.info = info

    assert reduce_to_rgb(source, 300).getcolors() == [(300 * 300, expected_pixel)]


@pytest.mark.skipif(sys.platform != "linux", reason="reads the peak memory from /proc")
def test_transparent_png_of_50_megapixels_is_never_copied_at_full_size():
    """Its pixels take 200 MB, and the output 36 MB."""
    content = encode_image(Image.new("RGBA", (7071, 7071)), "PNG", compress_level=1)

    with ProcessPoolExecutor(max_workers=1, mp_context=get_context("spawn")) as executor:
        added_megabytes = executor.submit(measure_added_megabytes, content).result()

    assert added_megabytes < 280
