"""JSON logs without tokens or personal data.

PostgreSQL, Pydantic and smtplib quote values in exception messages, and uvicorn and Celery pass URLs and exceptions as
log arguments. So an exception is logged as its type and stack, and a library's record without its arguments.
"""

import logging
import sys
from traceback import walk_tb

import structlog
from structlog.typing import EventDict, WrappedLogger

ERROR_CODE_ATTRIBUTES = ("errno", "sqlstate", "smtp_code")
MAX_CAUSE_DEPTH = 5


def list_causes(error: BaseException) -> list[BaseException]:
    if isinstance(error, BaseExceptionGroup):
        return list(error.exceptions)
    cause = error.__cause__ or error.__context__
    return [cause] if cause else []


def describe_exception(error: BaseException, depth: int = 0) -> dict[str, object]:
    causes = list_causes(error) if depth < MAX_CAUSE_DEPTH else []
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        **{name: getattr(error, name) for name in ERROR_CODE_ATTRIBUTES if hasattr(error, name)},
        "stack": [f"{frame.f_code.co_filename}:{line}" for frame, line in walk_tb(error.__traceback__)],
        "causes": [describe_exception(cause, depth + 1) for cause in causes],
    }


def remove_sensitive_values(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    record: logging.LogRecord = event["_record"]
    if record.name.partition(".")[0] != "dayrig":
        # asyncio and `warnings` format their own messages, with the values after the first line.
        event["event"] = record.msg.partition("\n")[0] if isinstance(record.msg, str) else type(record.msg).__name__
    exception_info = event.pop("exc_info", None)
    error = exception_info[1] if exception_info else record.msg
    if isinstance(error, BaseException):
        event["exception"] = describe_exception(error)
    return event


def create_log_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.stdlib.ExtraAdder(allow=["method", "route", "status", "duration_ms"]),
            structlog.processors.TimeStamper(fmt="iso"),
            remove_sensitive_values,
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ]
    )


def configure_logging() -> None:
    """Replace the handlers of the process, including those that uvicorn installs before it imports the app."""
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(create_log_formatter())
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    logging.getLogger("dayrig").setLevel(logging.INFO)
    for name in ("uvicorn", "uvicorn.access", "uvicorn.asgi", "uvicorn.error"):
        logger = logging.getLogger(name)
        logger.handlers.clear()
        logger.propagate = True
        logger.setLevel(logging.WARNING)
