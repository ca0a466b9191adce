from pydantic import Field

from dayrig.schemas.base import ResponseModel


class QrCode(ResponseModel):
    text: str
    size: int = Field(description="Side of the square SVG viewBox, in modules, including the quiet zone.")
    path: str = Field(description="SVG path data of the dark modules. Fill it with black on white.")
