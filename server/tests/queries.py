def fetch_invoice(client, invoice):
    return client.get_json(f"/invoices/{invoice['id']}")


def list_notifications(client):
    """Newest first."""
    return client.get_json("/notifications")["items"]


def list_notification_kinds(client):
    return [notification["kind"] for notification in list_notifications(client)]


def list_notification_titles(client):
    return [notification["title"] for notification in list_notifications(client)]
