"""Writes everything that the server holds on an account as a ZIP of JSON files."""

import json
import time
from collections.abc import Callable, Iterator
from io import TextIOWrapper
from typing import IO, Any
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from accounts.models import User
from exports.serializers import AccountDetailsSerializer
from sync.record_serializers import (
    CompLinkSerializer,
    EntryEventSerializer,
    RecordSerializer,
    WinSerializer,
)
from sync.state import get_sync_state

SERIALIZERS_BY_FILE_NAME = {
    "entry-events.json": EntryEventSerializer,
    "wins.json": WinSerializer,
    "links.json": CompLinkSerializer,
}
RECORDS_PER_PROGRESS_REPORT = 10_000


def write_archive(user: User, output: IO[bytes], report_progress: Callable[[int], object]) -> None:
    """Streams the records to `output` in bounded memory. `report_progress` takes 0 to 99."""
    total_count = sum(
        serializer_class.model.objects.filter(user=user).count()
        for serializer_class in SERIALIZERS_BY_FILE_NAME.values()
    )
    written_count = 0

    def read_records(serializer: RecordSerializer) -> Iterator[dict[str, Any]]:
        nonlocal written_count
        records = serializer.model.objects.filter(user=user).order_by("sequence_number")
        for record in serializer.serialize_rows(serializer.select_rows(records).iterator()):
            if written_count % RECORDS_PER_PROGRESS_REPORT == 0:
                # A push during the export can take written_count past total_count.
                report_progress(100 * written_count // max(total_count, written_count + 1))
            written_count += 1
            yield record

    with ZipFile(output, "w") as archive:
        with create_text_member(archive, "account.json") as member:
            json.dump(AccountDetailsSerializer(get_sync_state(user)).data, member, indent=2)
        for file_name, serializer_class in SERIALIZERS_BY_FILE_NAME.items():
            with create_text_member(archive, file_name) as member:
                write_json_array(read_records(serializer_class()), member)


def create_text_member(archive: ZipFile, file_name: str) -> IO[str]:
    # Given only a name, ZipFile.open dates the member 1980-01-01.
    member_info = ZipInfo(file_name, time.gmtime()[:6])
    member_info.compress_type = ZIP_DEFLATED
    return TextIOWrapper(archive.open(member_info, "w"), encoding="utf-8")


def write_json_array(items: Iterator[dict[str, Any]], output: IO[str]) -> None:
    output.write("[")
    for index, item in enumerate(items):
        output.write(",\n" if index else "\n")
        output.write(json.dumps(item, ensure_ascii=False))
    output.write("\n]\n")
