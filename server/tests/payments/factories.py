from dev.fakes.payment_gateway import SUCCESS_CARD

ACCOUNT_ID = "acct_test"
WEBHOOK_URL = "http://testserver/webhooks/payments"


def connect_payment_account(client):
    client.put_json("/payment-settings", paymentAccountId=ACCOUNT_ID)
    return client


def post_charge(client, invoice, card=SUCCESS_CARD, idempotency_key=None, **fields):
    body = {
        "method": "card_app",
        "amountMinor": invoice["balanceMinor"],
        "version": invoice["version"],
        "source": card.source,
    }
    headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    return client.post(f"/invoices/{invoice['id']}/charges", json=body | fields, headers=headers)


def pay_on_web(client, document, card=SUCCESS_CARD, amount_minor=None):
    form = {
        "amountMinor": amount_minor or document["balanceMinor"],
        "version": document["version"],
        "source": card.source,
    }
    return client.post(f"{document['publicUrl']}/pay", data=form)


def get_first_charge(gateway):
    return next(iter(gateway.charges.values()))
