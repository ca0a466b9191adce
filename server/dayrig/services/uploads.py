from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO, Literal
from uuid import UUID, uuid4

from PIL import Image, ImageOps
from sqlalchemy.orm import Session

from dayrig.domain.errors.requests import ImageSideTooLongError, ImageTooLargeError, InvalidImageError
from dayrig.domain.limits import MAX_IMAGE_PIXELS, MAX_IMAGE_SIDE_PIXELS
from dayrig.models.outbox_task import TaskKind
from dayrig.runtime import get_providers
from dayrig.services.outbox import enqueue_task


@dataclass(frozen=True)
class ImageEncoding:
    format: Literal["png", "jpeg"]
    mode: Literal["RGB", "RGBA"]
    max_side_pixels: int


LOGO_ENCODING = ImageEncoding("png", "RGBA", max_side_pixels=400)
PHOTO_ENCODING = ImageEncoding("jpeg", "RGB", max_side_pixels=2048)

# Decoding MAX_IMAGE_PIXELS takes hundreds of MiB. A lock would not bound that: malloc retains freed memory per thread.
image_executor = ThreadPoolExecutor(max_workers=1)


def reencode_image(source: BinaryIO, encoding: ImageEncoding) -> bytes:
    """Decode `source`, turn it upright, shrink it and encode its pixels without any metadata."""
    too_large_error = ImageTooLargeError(limit_megapixels=MAX_IMAGE_PIXELS // 1_000_000)
    try:
        with Image.open(source, formats=["JPEG", "PNG"]) as image:
            if image.width * image.height > MAX_IMAGE_PIXELS:
                raise too_large_error
            if max(image.size) > MAX_IMAGE_SIDE_PIXELS:
                raise ImageSideTooLongError(limit_pixels=MAX_IMAGE_SIDE_PIXELS)
            image.thumbnail((encoding.max_side_pixels, encoding.max_side_pixels))
            upright_image = ImageOps.exif_transpose(image).convert(encoding.mode)
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, EOFError, ValueError, SyntaxError) as error:
        raise InvalidImageError() from error

    output = BytesIO()
    upright_image.info.clear()
    upright_image.save(output, encoding.format, quality=85)
    return output.getvalue()


def store_image(session: Session, business_id: UUID, source: BinaryIO, encoding: ImageEncoding) -> str:
    """Store a re-encoded copy of `source` and return its file key."""
    key = f"{business_id}/{uuid4()}.{encoding.format}"
    content = image_executor.submit(reencode_image, source, encoding).result()
    get_providers(session).file_storage.write(key, content)
    return key


def enqueue_file_deletion(session: Session, business_id: UUID, key: str) -> None:
    enqueue_task(session, TaskKind.DELETE_FILE, key, business_id)


def delete_file(session: Session, key: str) -> None:
    get_providers(session).file_storage.delete(key)
