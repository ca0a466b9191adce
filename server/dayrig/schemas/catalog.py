from uuid import UUID

from dayrig.schemas.base import RequestModel, ResponseModel
from dayrig.schemas.fields import AmountMinor, Name


class CatalogItemInput(RequestModel):
    name: Name
    unit_price_minor: AmountMinor
    taxable: bool = True


class CatalogItemDetail(ResponseModel):
    id: UUID
    name: str
    unit_price_minor: int
    taxable: bool
    use_count: int
