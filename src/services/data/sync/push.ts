import {
    type EditableRecord,
    FAILED_MARK,
    type SyncedRecord,
    type SyncMark,
} from '../../../models/record'
import {
    type Collection,
    LINK_COLLECTION,
    WIN_COLLECTION,
} from '../../local/collections'
import { ApiError, getErrorDetails, hasErrorCode } from '../../network/apiError'
import type { Schemas } from '../../network/schemas'
import { getSyncStatus, pushRecords } from '../../network/syncRequests'
import { type Batch, countRecords, isBatchFull, readBatch } from './batch'
import type { SyncContext } from './context'
import { markEvents, markRecords } from './marks'

interface PushResult {
    acceptedCount: number
    rejectedCount: number
    /** Whether the batch was too small for the queue. */
    hasMore: boolean
}

// JSON leaves out a field that is undefined.
const removeMark = <T extends SyncedRecord>(
    record: T,
): Omit<T, 'syncedAt'> => ({
    ...record,
    syncedAt: undefined,
})

/** A refusal of the whole request counts as a rejection of each record. */
const sendBatch = async (
    { http, signal }: SyncContext,
    cursor: string,
    { events, wins, links }: Batch,
): Promise<Schemas['PushResponse']> => {
    const request = {
        cursor,
        entryEvents: events.map(removeMark),
        wins: wins.map(removeMark),
        links: links.map(removeMark),
    }
    try {
        return await pushRecords(http, request, signal)
    } catch (error) {
        const isCursorConflict = hasErrorCode(
            error,
            'backup_deleted',
            'resync_required',
        )
        if (isCursorConflict || !getErrorDetails(error).isRefusal) {
            throw error
        }
        if (hasErrorCode(error, 'unexpected_response')) {
            // The 4xx is a proxy's. If it refuses every request, this rejects and the batch stays queued.
            await getSyncStatus(http)
        }
        return {
            acceptedIds: [],
            rejectedRecords: [...events, ...wins, ...links].map(({ id }) => ({
                id,
                message: String(error),
            })),
        }
    }
}

/** A record that was edited while its push was in flight stays queued. */
const markSentVersions = <T extends EditableRecord>(
    context: SyncContext,
    collection: Collection<T>,
    sentRecords: T[],
    getMark: (record: T) => SyncMark,
): Promise<void> => {
    const sentVersions = new Map(
        sentRecords.map(record => [record.id, record.updatedAt]),
    )
    return markRecords(context, collection, sentRecords, record =>
        record.updatedAt === sentVersions.get(record.id)
            ? getMark(record)
            : record.syncedAt,
    )
}

/** Pushes one batch from the queue, and marks each of its records as synced or failed. */
export const pushBatch = async (
    context: SyncContext,
    cursor: string,
): Promise<PushResult> => {
    const batch = await readBatch(context)
    const { acceptedIds, rejectedRecords } = await sendBatch(
        context,
        cursor,
        batch,
    )

    const syncedAt = context.clock.getNow().toISOString()
    const marksById = new Map<string, SyncMark>()
    acceptedIds.forEach(id => marksById.set(id, syncedAt))
    rejectedRecords.forEach(({ id }) => marksById.set(id, FAILED_MARK))
    const getMark = (record: SyncedRecord): SyncMark =>
        marksById.get(record.id) ?? record.syncedAt

    await markEvents(context, batch.addresses, getMark)
    await markSentVersions(context, WIN_COLLECTION, batch.wins, getMark)
    await markSentVersions(context, LINK_COLLECTION, batch.links, getMark)

    // The records that the response omits are still queued, and need a backoff.
    if (marksById.size < countRecords(batch)) {
        throw new ApiError('unexpected_response')
    }
    return {
        acceptedCount: acceptedIds.length,
        rejectedCount: rejectedRecords.length,
        hasMore: isBatchFull(batch),
    }
}
