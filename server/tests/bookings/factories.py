BOOKING_FORM = {
    "name": "Nina Patel",
    "phone": "(202) 555-0162",
    "email": "nina@example.com",
    "address": "205 Willow Avenue",
    "serviceText": "No hot water. The heater is old.",
}


def get_booking_url(client):
    return client.get_json("/booking-link")["url"]


def submit_booking(client, **fields):
    return client.post(get_booking_url(client), data=BOOKING_FORM | fields)


def list_bookings(client, query=""):
    return client.get_json(f"/bookings{query}")["items"]


def create_booking(client, **fields):
    submit_booking(client, **fields).raise_for_status()
    return list_bookings(client)[0]
