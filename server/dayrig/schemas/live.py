from pydantic import Field

from dayrig.schemas.base import RequestModel


class LiveAuthenticationFrame(RequestModel):
    token: str = Field(max_length=4000)
