from functools import cache
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

FONT_PATH = Path(__file__).parents[3] / "src" / "assets" / "fonts" / "Poppins-SemiBold.ttf"
# Pillow does not anti-alias polygons, so the crest is drawn large and scaled down.
CANVAS_SIZE = 1200
OUTPUT_SIZE = 300
CURVE_SEGMENT_COUNT = 40


def build_shield_outline(scale: float) -> list[tuple[float, float]]:
    right_half = [(0.0, -0.49), (0.42, -0.37)]
    for index in range(CURVE_SEGMENT_COUNT + 1):
        progress = index / CURVE_SEGMENT_COUNT
        right_half.append((0.42 * (1 - progress**2), 0.68 * progress - 0.19 * progress**2))
    outline = right_half + [(-x, y) for x, y in reversed(right_half)]
    return [((0.5 + x * scale) * CANVAS_SIZE, (0.5 + y * scale) * CANVAS_SIZE) for x, y in outline]


@cache
def render_crest(initials: str, color: str) -> bytes:
    image = Image.new("RGBA", (CANVAS_SIZE, CANVAS_SIZE))
    draw = ImageDraw.Draw(image)
    for scale, fill in ((1, color), (0.86, "#dfe5f0"), (0.82, color)):
        draw.polygon(build_shield_outline(scale), fill=fill)
    font = ImageFont.truetype(FONT_PATH, CANVAS_SIZE * 0.27)
    draw.text((CANVAS_SIZE * 0.5, CANVAS_SIZE * 0.48), initials, "white", font, anchor="mm")

    output = BytesIO()
    image.resize((OUTPUT_SIZE, OUTPUT_SIZE), Image.Resampling.LANCZOS).save(output, "PNG")
    return output.getvalue()
