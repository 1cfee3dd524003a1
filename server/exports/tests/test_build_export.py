import io
from datetime import UTC, datetime, timedelta
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from django.utils import timezone

from exports.archive import write_archive
from exports.models import AccountExport
from exports.tasks import build_export
from tests.factories import EventFactory, WinFactory


@pytest.fixture
def archive_members(user):
    output = io.BytesIO()
    write_archive(user, output, lambda percent: None)
    return ZipFile(output).infolist()


def test_archive_members_have_the_time_of_the_export(archive_members):
    earliest_time = min(datetime(*member.date_time, tzinfo=UTC) for member in archive_members)

    assert abs(timezone.now() - earliest_time) < timedelta(minutes=1)


def test_archive_members_are_compressed(archive_members):
    assert {member.compress_type for member in archive_members} == {ZIP_DEFLATED}


def test_progress_covers_every_record_type(phone, user, monkeypatch):
    monkeypatch.setattr("exports.archive.RECORDS_PER_PROGRESS_REPORT", 1)
    phone.push_records(EventFactory.build_batch(3), [WinFactory()])
    percentages = []

    write_archive(user, io.BytesIO(), percentages.append)

    assert percentages == [0, 25, 50, 75]


def test_export_has_failed_when_the_storage_fails(user, settings):
    settings.MEDIA_ROOT.write_text("A file where the directory should be.")
    export = AccountExport.objects.create(user=user)

    with pytest.raises(NotADirectoryError):
        build_export(str(export.id))

    assert AccountExport.objects.get().status == "failed"


def test_export_deleted_while_it_is_built_leaves_no_file(
    phone, user, monkeypatch, list_stored_files
):
    monkeypatch.setattr("exports.tasks.write_archive", lambda *_: phone.http.delete("/sync/data"))

    build_export(str(AccountExport.objects.create(user=user).id))

    assert list_stored_files() == []
