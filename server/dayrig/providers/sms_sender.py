from typing import Protocol, runtime_checkable


@runtime_checkable
class SmsSender(Protocol):
    def send(self, to: str, body: str) -> None:
        """Send `body` to the E.164 number `to`, or raise a `ProviderError`."""
