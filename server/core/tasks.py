import logging
from typing import TYPE_CHECKING

from celery import shared_task
from django.core.cache import caches
from kombu.exceptions import OperationalError

from core.errors import ApiError, ErrorCode

if TYPE_CHECKING:
    from celery import Task

logger = logging.getLogger(__name__)


def queue_task(task: "Task[..., None]", *arguments: str) -> None:
    """Raises ApiError(SERVICE_UNAVAILABLE) when the broker is unreachable."""
    try:
        task.delay(*arguments)
    except OperationalError as error:
        logger.error("The task %s was not queued: %s", task.name, error)
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The task queue is unavailable.") from error


@shared_task
def clear_database_cache() -> None:
    """Django leaves expired rows in the cache table until it is full."""
    caches["database"].clear()
