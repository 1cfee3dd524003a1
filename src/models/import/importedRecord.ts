import { parse as parseUuid } from 'uuid'
import { deriveUuid } from '../deriveUuid'
import { type EditableRecord, reviseRecord } from '../record'

// Part of the stored format, like the keys: a change would import every file a second time.
const ID_NAMESPACE = parseUuid('5d0c8f0e-6b1a-4c57-9f43-2a7be1c9d384')

/** The version of a record that has been read but not stored. */
export const INITIAL_VERSION: Omit<EditableRecord, 'id'> = {
    updatedAt: new Date(0).toISOString(),
    deleted: false,
    syncedAt: null,
}

export const deriveRecordId = (contentKey: string): string =>
    deriveUuid(contentKey, ID_NAMESPACE)

/**
 * Like reviseRecord, for an import or its undo. Dividing the time puts `updatedAt`
 * in January 1970, so in a shared backup imports and undos keep their order
 * and none overwrites an edit from another phone.
 */
export const reviseImportedRecord = <T extends EditableRecord>(
    record: T,
    changes: Partial<T>,
    now: Date,
): T => reviseRecord(record, changes, new Date(now.getTime() / 1000))
