from typing import Protocol, runtime_checkable


@runtime_checkable
class AccountingSync(Protocol):
    def push_invoice(self, invoice: object) -> str:
        """Create or update `invoice` and return its accounting id, or raise a `ProviderError`."""
