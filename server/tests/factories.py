"""Records as the app sends them."""

import uuid

import factory


class RecordFactory(factory.DictFactory):
    id = factory.LazyFunction(lambda: str(uuid.uuid4()))


class EventFactory(RecordFactory):
    dayDate = "2027-01-08"
    category = "instagram"
    delta = 1
    createdAt = "2027-01-08T09:30:00.123Z"
    linkId = None


class WinFactory(RecordFactory):
    dayDate = "2027-01-08"
    item = "Hamper"
    valuePence = 4550
    promoter = "Local Deli"
    category = "instagram"
    notifiedBy = "dm"
    notes = None
    deliveryStatus = None
    imported = False
    createdAt = "2027-01-08T09:00:00.000Z"
    updatedAt = "2027-01-08T09:00:00.000Z"
    deleted = False


class LinkFactory(RecordFactory):
    title = "Spa weekend draw"
    url = "https://example.com/win"
    category = "website"
    recurrence = "daily"
    startDate = "2027-01-07"
    closingDate = None
    lastEnteredDate = None
    skippedDate = None
    archived = False
    updatedAt = "2027-01-08T09:00:00.000Z"
    deleted = False
