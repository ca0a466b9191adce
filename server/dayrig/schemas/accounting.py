from dayrig.schemas.base import RequestModel
from dayrig.schemas.fields import Name


class AccountingConnectionInput(RequestModel):
    realm_id: Name
