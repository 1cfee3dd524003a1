from rest_framework import serializers

from core.fields import InstantField
from exports.models import AccountExport, ExportStatus
from sync.models import SyncState


class AccountExportSerializer(serializers.Serializer[AccountExport]):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(ExportStatus.choices, source="effective_status")
    progressPercent = serializers.IntegerField(
        source="progress_percent", min_value=0, max_value=100
    )
    expiresAt = InstantField(source="expires_at", help_text="When the file is deleted.")


class AccountDetailsSerializer(serializers.Serializer[SyncState]):
    """The content of account.json in the archive."""

    userId = serializers.UUIDField(source="user.id")
    email = serializers.EmailField(source="user.email")
    createdAt = InstantField(source="user.created_at")
    lastBackupAt = InstantField(source="last_backup_at")
    backupDeletedAt = InstantField(source="backup_deleted_at")
