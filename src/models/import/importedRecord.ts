import { utf8fromStringLoose } from '@exodus/bytes/utf8.js'
import { v5 as deriveUuid, parse as parseUuid } from 'uuid'
import { type EditableRecord, reviseRecord } from '../record'

// Part of the stored format, like the keys: a change would import every file a second time.
const ID_NAMESPACE = parseUuid('5d0c8f0e-6b1a-4c57-9f43-2a7be1c9d384')

const EPOCH = new Date(0)

/** Older than every edit, so importing a file on a second phone overwrites none in the backup. */
export const INITIAL_VERSION: Omit<EditableRecord, 'id'> = {
    updatedAt: EPOCH.toISOString(),
    deleted: false,
    syncedAt: null,
}

export const deriveRecordId = (contentKey: string): string =>
    deriveUuid(utf8fromStringLoose(contentKey), ID_NAMESPACE)

/** The result is 1 ms newer than `tombstone`, so a later edit on another phone still wins. */
export const replaceTombstone = <T extends EditableRecord>(
    tombstone: T,
    record: T,
): T => reviseRecord(tombstone, record, EPOCH)
