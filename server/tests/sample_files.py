"""File contents for upload tests."""

from io import BytesIO

from PIL import Image

PDF_CONTENT = b"%PDF-1.7\n%%EOF"


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_jpeg(size=(40, 20)):
    return encode_image(Image.new("RGB", size, "orange"))


def list_stored_keys(context):
    return [path.name for path in context.settings.file_directory.iterdir()]
