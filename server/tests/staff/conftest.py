import re

import pytest


@pytest.fixture
def invitation(admin_client):
    return admin_client.post_json("/invitations", email="sam@example.com", role="technician")


@pytest.fixture
def receive_code(providers, drain_outbox):
    def read_latest_code():
        drain_outbox()
        return re.search(r"app: (\S+)", providers.email_sender.messages[-1].body)[1]

    return read_latest_code


@pytest.fixture
def code(invitation, receive_code):
    return receive_code()
