from tests.factories import create_estimate, create_invoice
from tests.responses import get_error

PATH = "/business/document-numbers"


def test_next_numbers_follow_saved_documents(admin_client):
    create_invoice(admin_client)

    assert admin_client.get_json(PATH) == {"nextEstimateNumber": 1, "nextInvoiceNumber": 2}


def test_raised_number_applies_to_its_document_type_only(admin_client):
    admin_client.patch_json(PATH, nextInvoiceNumber=1042)

    assert (create_invoice(admin_client)["number"], create_estimate(admin_client)["number"]) == (1042, 1)


def test_number_cannot_be_lowered(admin_client):
    create_invoice(admin_client)

    assert get_error(admin_client.patch(PATH, json={"nextInvoiceNumber": 1})) == (422, "number_too_low")
