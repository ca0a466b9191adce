from collections.abc import Mapping
from typing import Protocol, runtime_checkable


@runtime_checkable
class PushSender(Protocol):
    def send(self, push_token: str, title: str, body: str, data: Mapping[str, str]) -> None:
        """Send a notification to the device with `push_token`, or raise a `ProviderError`."""
