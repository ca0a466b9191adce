from celery import Celery

BROKER_TIMEOUT_SECONDS = 30


def create_celery_app(redis_url: str, timeout_seconds: float = BROKER_TIMEOUT_SECONDS) -> Celery:
    app = Celery("dayrig", broker=redis_url)
    app.conf.update(
        task_ignore_result=True,
        # By default, the worker and the beat exit after 100 failed connection attempts.
        broker_connection_max_retries=None,
        # Kombu passes None for these, which overrides redis-py's defaults: a silent Redis would block the beat forever.
        broker_transport_options={
            "socket_timeout": timeout_seconds,
            "socket_connect_timeout": timeout_seconds,
            "socket_keepalive": True,
        },
    )
    return app
