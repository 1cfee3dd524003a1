import type { Instant } from './day'

export interface SyncedRecord {
    id: string
    /** Null while the record is in the backup queue. Never sent to the server. */
    syncedAt: Instant | null
}

/** A win or a link. A deleted one remains as a tombstone, so the deletion syncs. */
export interface EditableRecord extends SyncedRecord {
    updatedAt: Instant
    deleted: boolean
}

/**
 * Returns the next version of `record`, queued for backup. `updatedAt` always
 * increases, so the edit also beats a version saved with a clock that was ahead.
 */
export const reviseRecord = <T extends EditableRecord>(
    record: T,
    changes: Partial<T>,
    now: Date,
): T => {
    const updatedAtMs = Math.max(
        now.getTime(),
        Date.parse(record.updatedAt) + 1,
    )
    return {
        ...record,
        ...changes,
        updatedAt: new Date(updatedAtMs).toISOString(),
        syncedAt: null,
    }
}
