import uuid
from datetime import datetime, timedelta

from django.db import models
from django.utils import timezone

from accounts.models import User

EXPORT_DIRECTORY = "account-exports"
EXPORT_LIFETIME = timedelta(days=7)
# An unfinished export without progress for this long has lost its task or its worker.
PROGRESS_TIMEOUT = timedelta(minutes=10)


class ExportStatus(models.TextChoices):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class AccountExport(models.Model):
    """A user's latest data download."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.OneToOneField(User, on_delete=models.CASCADE)
    status = models.TextField(choices=ExportStatus, default=ExportStatus.PENDING)
    progress_percent = models.PositiveSmallIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(default=timezone.now)

    @property
    def file_path(self) -> str:
        return f"{EXPORT_DIRECTORY}/{self.id}.zip"

    @property
    def expires_at(self) -> datetime:
        return self.created_at + EXPORT_LIFETIME

    @property
    def effective_status(self) -> str:
        """`status`, except that a pending export has failed after PROGRESS_TIMEOUT."""
        has_timed_out = timezone.now() > self.updated_at + PROGRESS_TIMEOUT
        if self.status == ExportStatus.PENDING and has_timed_out:
            return ExportStatus.FAILED
        return self.status
