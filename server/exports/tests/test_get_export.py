from datetime import timedelta

from django.utils import timezone

from exports.models import PROGRESS_TIMEOUT, AccountExport
from tests.phone import get_error


def test_finished_export_is_ready(phone, export_path):
    export = phone.http.get(export_path).json()

    assert (export["status"], export["progressPercent"]) == ("ready", 100)


def test_export_without_progress_has_failed_after_the_timeout(phone, stop_worker):
    stop_worker()
    export_path = phone.start_export()

    AccountExport.objects.update(updated_at=timezone.now() - PROGRESS_TIMEOUT)

    assert phone.http.get(export_path).json()["status"] == "failed"


def test_export_is_not_found_after_7_days(phone, export_path):
    AccountExport.objects.update(created_at=timezone.now() - timedelta(days=7))

    assert get_error(phone.http.get(export_path)) == (404, "not_found")


def test_export_is_not_found_for_another_account(other_account_phone, export_path):
    assert get_error(other_account_phone.http.get(export_path)) == (404, "not_found")
