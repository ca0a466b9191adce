from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined

from dayrig.domain.clock import to_local_date
from dayrig.domain.formatting import format_date, format_decimal, format_money
from dayrig.domain.payments import PAYMENT_METHOD_LABELS
from dayrig.domain.phone import format_phone
from dayrig.domain.signature import render_signature_svg

PACKAGE_DIRECTORY = Path(__file__).parent.parent
STATIC_DIRECTORY = PACKAGE_DIRECTORY / "static"

environment = Environment(
    loader=FileSystemLoader(PACKAGE_DIRECTORY / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.globals.update(
    format_date=format_date,
    format_decimal=format_decimal,
    format_money=format_money,
    format_phone=format_phone,
    to_local_date=to_local_date,
    render_signature_svg=render_signature_svg,
    PAYMENT_METHOD_LABELS=PAYMENT_METHOD_LABELS,
)


def render_template(template_name: str, **context: object) -> str:
    return environment.get_template(template_name).render(context)
