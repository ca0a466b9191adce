from tests.exports.downloads import download_archive, parse_csv
from tests.factories import (
    create_admin_client,
    create_approved_estimate,
    create_job,
    create_sent_invoice,
    encode_image,
    record_cash_payment,
    upload_logo,
)


def list_paths_containing(archive, text):
    return [path for path, content in archive.items() if text.encode() in content]


def test_archive_holds_rows_of_business_tables(admin_client):
    invoice = create_sent_invoice(admin_client)

    line_items = parse_csv(download_archive(admin_client)["data/line_items.csv"])

    assert [(line["invoice_id"], line["description"]) for line in line_items] == [(invoice["id"], "Leak repair")]


def test_archive_holds_logo(admin_client):
    logo_url = upload_logo(admin_client)

    logo = download_archive(admin_client)[f"files/{logo_url.rpartition('/')[2]}"]

    assert logo == admin_client.get(f"http://testserver{logo_url}").content


def test_archive_holds_job_photos(admin_client):
    job = create_job(admin_client)
    admin_client.post(f"/jobs/{job['id']}/photos", files={"file": encode_image()}).raise_for_status()

    archive = download_archive(admin_client)

    (photo,) = parse_csv(archive["data/photos.csv"])
    assert f"files/{photo['image_key'].rpartition('/')[2]}" in archive


def test_archive_holds_signature_images(admin_client):
    estimate = create_approved_estimate(admin_client)

    assert download_archive(admin_client)[f"signatures/{estimate['signatureId']}.svg"].startswith(b"<svg")


def test_missing_file_is_named_in_readme(admin_client, providers):
    key = upload_logo(admin_client).removeprefix("/logos/")
    providers.file_storage.delete(key)

    assert "README.html" in list_paths_containing(download_archive(admin_client), key.rpartition("/")[2])


def test_archive_holds_no_secrets(admin_client):
    admin_client.put_json("/me/push-token", pushToken="device-push-token")
    estimate = create_approved_estimate(admin_client)
    invoice = record_cash_payment(admin_client, create_sent_invoice(admin_client), amount_minor=100)
    admin_client.post_json(f"/invoices/{invoice['id']}/send", channel="sms")
    urls = (estimate["publicUrl"], invoice["publicUrl"], invoice["payments"][0]["receiptUrl"])
    secrets = ["$argon2", "device-push-token", *(url.rpartition("/")[2] for url in urls)]

    archive = download_archive(admin_client)

    assert [path for secret in secrets for path in list_paths_containing(archive, secret)] == []


def test_archive_holds_nothing_of_another_business(app, admin_client):
    other_client = create_admin_client(app)
    upload_logo(other_client)
    create_approved_estimate(other_client)

    archive = download_archive(admin_client)

    assert list_paths_containing(archive, other_client.get_json("/me")["business"]["id"]) == []
    assert [path for path in archive if path.startswith(("files/", "signatures/"))] == []
