# Loaded with Django, so that shared_task binds to the configured Celery application.
from config.celery import app as celery_app

__all__ = ["celery_app"]
