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
    namespace = get_namespace(settings)
    celery.conf.update(
        broker_transport_options={
            "socket_timeout": 5,
            "socket_connect_timeout": 5,
            "socket_keepalive": True,
            # The worker replaces a connection on which BRPOP gets no reply for this long.
            "health_check_interval": 5,
            "unacked_key": f"{namespace}:unacked",
            "unacked_index_key": f"{namespace}:unacked_index",
            "unacked_mutex_key": f"{namespace}:unacked_mutex",
        },
        task_default_queue=f"{namespace}:jobs",
        task_ignore_result=True,
        worker_enable_remote_control=False,
    )
    return celery


def create_job_publisher(settings: Settings) -> Celery:
    """Returns a Celery client that fails within half a second when Redis is down or stalled."""
    celery = create_celery(settings)
    celery.conf.task_publish_retry = False
    celery.conf.broker_transport_options |= {"max_retries": 0, **REDIS_TIMEOUTS}
    return celery
