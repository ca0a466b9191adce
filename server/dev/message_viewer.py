from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

from dayrig.providers.registry import Providers
from dev.fakes.senders import RecordedMessage, RecordingSender

dev_templates = Environment(loader=PackageLoader("dev"), autoescape=True)


def create_message_viewer(providers: Providers) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/messages.json")
    def list_messages(to: str | None = None) -> list[RecordedMessage]:
        senders = [provider for provider in vars(providers).values() if isinstance(provider, RecordingSender)]
        messages = [message for sender in senders for message in sender.messages if to in (None, message.to)]
        return sorted(messages, key=lambda message: message.sent_at, reverse=True)

    @router.get("/messages")
    def show_messages(to: str | None = None) -> HTMLResponse:
        return HTMLResponse(dev_templates.get_template("messages.html").render(messages=list_messages(to)))

    return router
