from tests.factories import build_line, create_estimate


def create_item(client):
    return client.post_json("/catalog-items", name="Drain clearing", unitPriceMinor=18_500)


def test_item_can_be_edited(admin_client):
    admin_client.put_json(
        f"/catalog-items/{create_item(admin_client)['id']}", name="Drain clearing", unitPriceMinor=19_500
    )

    assert admin_client.get_json("/catalog-items")["items"][0]["unitPriceMinor"] == 19_500


def test_item_can_be_deleted(admin_client):
    admin_client.delete(f"/catalog-items/{create_item(admin_client)['id']}")

    assert admin_client.get_json("/catalog-items")["items"] == []


def test_use_on_document_increments_use_count(admin_client):
    create_estimate(admin_client, lineItems=[build_line(description=create_item(admin_client)["name"])])

    assert admin_client.get_json("/catalog-items")["items"][0]["useCount"] == 1
