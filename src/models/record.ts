import type { Instant } from './day'

export const FAILED_MARK = 'failed'

/**
 * When the server confirmed a record. Null while the record is in the backup
 * queue, and FAILED_MARK after the server has refused it.
 */
export type SyncMark = Instant | typeof FAILED_MARK | null

export interface SyncedRecord {
    id: string
    /** Never sent to the server. */
    syncedAt: SyncMark
}

/** A win or a link. A deleted one remains as a tombstone, so the deletion syncs. */
export interface EditableRecord extends SyncedRecord {
    updatedAt: Instant
    deleted: boolean
}

export const isQueued = (record: SyncedRecord): boolean =>
    record.syncedAt === null

export const isFailed = (record: SyncedRecord): boolean =>
    record.syncedAt === FAILED_MARK

export const isSynced = (record: SyncedRecord): boolean =>
    !isQueued(record) && !isFailed(record)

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
