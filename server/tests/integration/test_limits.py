"""Each documented limit from both sides, against a production process under a memory cap."""

import json
import resource
import sys
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

import pytest
from PIL import Image

from dayrig.domain.limits import MEBIBYTE
from dev.processes import build_environment, create_http_client, run_api_server
from tests.factories import build_line, create_customer, create_job, encode_image
from tests.imports.uploads import import_customers, post_import

MEMORY_CAP_BYTES = 1024 * MEBIBYTE
CONCURRENT_UPLOAD_COUNT = 4

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="resource.prlimit requires Linux")


@pytest.fixture(scope="module")
def api_server(settings):
    with run_api_server(build_environment(settings)) as server:
        resource.prlimit(server.process.pid, resource.RLIMIT_DATA, (MEMORY_CAP_BYTES, MEMORY_CAP_BYTES))
        yield server


@pytest.fixture
def client(api_server, admin_client):
    with create_http_client(api_server, admin_client.get_token()) as client:
        yield client


def post_padded_json(client, byte_count):
    content = json.dumps({"name": "Pat"}).ljust(byte_count)
    return client.post("/customers", content=content, headers={"Content-Type": "application/json"})


def post_photo(client, content):
    return client.post(f"/jobs/{create_job(client)['id']}/photos", files={"file": content})


def post_document(client, path, lines):
    return client.post(path, json={"customerId": create_customer(client)["id"], "lineItems": lines})


def encode_blank_image(size, image_format, mode):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, compress_level=1, method=0, progressive=True)
    return output.getvalue()


def build_csv(row_count):
    return "Name,Notes\n" + "".join(f"Customer {index},{'n' * 192}\n" for index in range(row_count))


def test_json_body_at_limit_is_accepted(client):
    assert post_padded_json(client, MEBIBYTE).status_code == 201


def test_json_body_past_limit_is_refused(client):
    assert post_padded_json(client, MEBIBYTE + 1).json()["details"] == {"limitMib": 1}


def test_upload_at_limit_is_accepted(client):
    assert post_photo(client, encode_image().ljust(15 * MEBIBYTE)).status_code == 201


def test_upload_past_limit_is_refused(client):
    assert post_photo(client, encode_image().ljust(15 * MEBIBYTE + 1)).json()["details"] == {"limitMib": 15}


@pytest.mark.parametrize(("image_format", "mode"), [("png", "RGBA"), ("jpeg", "CMYK")])
def test_concurrent_images_at_pixel_limit_are_accepted(client, image_format, mode):
    content = encode_blank_image((10_000, 5000), image_format, mode)

    with ThreadPoolExecutor(CONCURRENT_UPLOAD_COUNT) as executor:
        responses = executor.map(lambda _: post_photo(client, content), range(CONCURRENT_UPLOAD_COUNT))

    assert {response.status_code for response in responses} == {201}


def test_image_past_pixel_limit_is_refused(client):
    response = post_photo(client, encode_blank_image((10_000, 5001), "png", "1"))

    assert response.json()["details"] == {"limitMegapixels": 50}


def test_single_row_image_at_pixel_limit_is_refused(client):
    assert post_photo(client, encode_blank_image((50_000_000, 1), "png", "LA")).status_code == 422


@pytest.mark.parametrize("path", ["/estimates", "/invoices"])
class TestDocumentLimits:
    def test_line_count_at_limit_is_accepted(self, client, path):
        assert post_document(client, path, [build_line()] * 500).status_code == 201

    def test_line_count_past_limit_is_refused(self, client, path):
        assert "at most 500" in post_document(client, path, [build_line()] * 501).json()["message"]

    def test_total_at_limit_is_accepted(self, client, path):
        assert post_document(client, path, [build_line(10**12)]).json()["totalMinor"] == 10**12

    def test_total_past_limit_is_refused(self, client, path):
        assert 10**12 in post_document(client, path, [build_line(10**12), build_line(1)]).json()["details"].values()


def test_import_at_size_and_row_limits_is_accepted(client):
    import_customers(client, build_csv(50_000).ljust(10 * MEBIBYTE, "\n"))

    assert client.get_json("/customers?query=Customer 49999")["items"][0]["name"] == "Customer 49999"


def test_import_past_size_limit_is_refused(client):
    assert post_import(client, build_csv(1).ljust(10 * MEBIBYTE + 1, "\n")).json()["details"] == {"limitMib": 10}


def test_import_past_row_limit_is_refused(client):
    assert post_import(client, build_csv(50_001)).json()["details"] == {"limit": 50_000}


def test_page_size_at_limit_is_accepted(client):
    import_customers(client, build_csv(201))

    assert len(client.get_json("/customers?limit=200")["items"]) == 200


def test_page_size_past_limit_is_refused(client):
    assert "200" in client.get("/customers?limit=201").json()["message"]
