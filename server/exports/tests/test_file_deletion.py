from datetime import timedelta

import pytest
from django.utils import timezone

from exports.models import AccountExport
from exports.tasks import delete_expired_exports, list_stored_paths


@pytest.mark.parametrize("path", ["/sync/data", "/account"])
def test_deletion_removes_the_file(committing_db, phone, export_path, list_stored_files, path):
    phone.http.delete(path)

    assert list_stored_files() == []


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, 1), (7, 0)])
def test_periodic_task_deletes_an_export_after_7_days(
    export_path, list_stored_files, age_days, expected_count
):
    AccountExport.objects.update(created_at=timezone.now() - timedelta(days=age_days))

    delete_expired_exports()

    assert AccountExport.objects.count() == len(list_stored_files()) == expected_count


def test_periodic_task_deletes_a_file_without_an_export(export_path, list_stored_files):
    AccountExport.objects.all().delete()

    delete_expired_exports()

    assert list_stored_files() == []


def test_storage_lists_no_paths_before_the_first_export():
    assert list_stored_paths() == set()
