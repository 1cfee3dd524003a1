from tempfile import TemporaryFile

from celery import shared_task
from django.core.files import File
from django.core.files.storage import default_storage
from django.utils import timezone

from exports.archive import write_archive
from exports.models import EXPORT_DIRECTORY, EXPORT_LIFETIME, AccountExport, ExportStatus


@shared_task
def build_export(export_id: str) -> None:
    export = AccountExport.objects.select_related("user").filter(id=export_id).first()
    if export is None:
        return
    try:
        store_archive(export)
    except Exception:
        update_export(export, status=ExportStatus.FAILED)
        raise
    if not update_export(export, status=ExportStatus.READY, progress_percent=100):
        default_storage.delete(export.file_path)


def store_archive(export: AccountExport) -> None:
    with TemporaryFile() as archive:
        write_archive(
            export.user, archive, lambda percent: update_export(export, progress_percent=percent)
        )
        default_storage.save(export.file_path, File(archive))


def update_export(export: AccountExport, **fields: object) -> bool:
    """Returns False if the export has been deleted meanwhile."""
    return bool(
        AccountExport.objects.filter(id=export.id).update(updated_at=timezone.now(), **fields)
    )


@shared_task
def delete_expired_exports() -> None:
    """Deletes expired exports, then the orphaned files that a storage outage can leave."""
    AccountExport.objects.filter(created_at__lte=timezone.now() - EXPORT_LIFETIME).delete()
    # Files are listed first: a row exists before its file does.
    stored_paths = list_stored_paths()
    current_paths = {export.file_path for export in AccountExport.objects.all()}
    for path in stored_paths - current_paths:
        default_storage.delete(path)


def list_stored_paths() -> set[str]:
    try:
        _, file_names = default_storage.listdir(EXPORT_DIRECTORY)
    except FileNotFoundError:
        # A local directory is created with its first file.
        return set()
    return {f"{EXPORT_DIRECTORY}/{file_name}" for file_name in file_names}
