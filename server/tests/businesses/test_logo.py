from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.factories import encode_image
from tests.responses import get_error


def put_logo(client, content):
    return client.put("/business/logo", files={"file": content})


def fetch_logo(client, upload_response):
    return client.get(f"http://testserver{upload_response.json()['logoUrl']}")


def encode_image_with_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return encode_image(size=(64, 48), exif=exif)


def test_logo_is_public(admin_client, anonymous_client):
    response = fetch_logo(anonymous_client, put_logo(admin_client, encode_image()))

    assert (response.status_code, response.headers["content-type"]) == (200, "image/png")


def test_upload_drops_exif(admin_client):
    response = fetch_logo(admin_client, put_logo(admin_client, encode_image_with_exif(ExifTags.Base.Artist, "Dana")))

    assert dict(Image.open(BytesIO(response.content)).getexif()) == {}


def test_upload_applies_exif_orientation(admin_client):
    response = fetch_logo(admin_client, put_logo(admin_client, encode_image_with_exif(ExifTags.Base.Orientation, 6)))

    assert Image.open(BytesIO(response.content)).size == (48, 64)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image((900, 900))[:2000], encode_image(image_format="webp")],
    ids=["empty", "svg", "truncated", "webp"],
)
def test_upload_refuses_undecodable_file(admin_client, content):
    assert get_error(put_logo(admin_client, content)) == (422, "invalid_image")


def test_upload_refuses_more_than_50_megapixels(admin_client):
    output = BytesIO()
    Image.new("1", (10_000, 5_001)).save(output, "png")

    assert get_error(put_logo(admin_client, output.getvalue())) == (422, "image_too_large")


def test_replaced_logo_is_deleted_from_storage(admin_client, settings, drain_outbox):
    put_logo(admin_client, encode_image())
    business = put_logo(admin_client, encode_image()).json()

    drain_outbox()

    assert len(list((settings.storage_directory / business["id"]).iterdir())) == 1
