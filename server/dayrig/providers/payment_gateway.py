from typing import Protocol, runtime_checkable


@runtime_checkable
class PaymentGateway(Protocol):
    def refund(self, processor_ref: str) -> None:
        """Refund the whole charge `processor_ref`, or raise a `ProviderError`."""
