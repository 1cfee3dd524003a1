from typing import IO
from uuid import UUID

from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from core.errors import ApiError, ErrorCode
from core.tasks import queue_task
from core.throttling import DatabaseRateLimit
from exports.models import AccountExport, ExportStatus
from exports.tasks import build_export
from sync.state import lock_sync_state


def start_export(user: User) -> AccountExport:
    """Returns the user's pending export, or else replaces the previous one with a new one."""
    DatabaseRateLimit("export", str(user.id)).count_request()
    with transaction.atomic():
        lock_sync_state(user)
        previous_export = AccountExport.objects.filter(user=user).first()
        if previous_export and previous_export.effective_status == ExportStatus.PENDING:
            return previous_export
        delete_export(user)
        export = AccountExport.objects.create(user=user)
    try:
        queue_task(build_export, str(export.id))
    except ApiError:
        # Otherwise the next request would wait for a task that was never queued.
        export.delete()
        raise
    return export


def get_export(user: User, export_id: UUID) -> AccountExport:
    export = AccountExport.objects.filter(user=user, id=export_id).first()
    if export is None or export.expires_at <= timezone.now():
        raise ApiError(ErrorCode.NOT_FOUND, f"The account has no export with id {export_id}.")
    return export


def open_export_file(user: User, export_id: UUID) -> IO[bytes]:
    export = get_export(user, export_id)
    if export.status != ExportStatus.READY:
        raise ApiError(
            ErrorCode.EXPORT_NOT_READY, f"The export's status is {export.effective_status}."
        )
    try:
        return default_storage.open(export.file_path)
    except FileNotFoundError:
        # A database restore brings back rows whose files have been deleted.
        raise ApiError(
            ErrorCode.NOT_FOUND, f"The file of export {export_id} does not exist."
        ) from None


def delete_export(user: User) -> None:
    """Deletes the user's export, if any. delete_expired_exports removes an orphaned file."""
    export = AccountExport.objects.filter(user=user).first()
    if export:
        file_path = export.file_path
        export.delete()
        transaction.on_commit(lambda: default_storage.delete(file_path), robust=True)
