"""The Celery configuration that publishers and workers share."""

from celery import Celery
from sqlalchemy import make_url

from throughline.settings import Settings

REDIS_TIMEOUTS = {"socket_timeout": 0.5, "socket_connect_timeout": 0.5}


def get_namespace(settings: Settings) -> str:
    """Prefixes queues, channels and keys, so that several databases can share one Redis."""
    return f"throughline:{make_url(settings.database_url).database}"


def create_celery(settings: Settings) -> Celery:
    celery = Celery("throughline", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        task_default_queue=f"{get_namespace(settings)}:jobs",
        task_ignore_result=True,
        worker_enable_remote_control=False,
    )
    return celery


def create_job_publisher(settings: Settings) -> Celery:
    """Returns a Celery client that fails within half a second when Redis is down or stalled."""
    celery = create_celery(settings)
    celery.conf.update(
        task_publish_retry=False,
        broker_transport_options={"max_retries": 0, **REDIS_TIMEOUTS},
    )
    return celery
