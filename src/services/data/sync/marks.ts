import type { EntryEvent } from '../../../models/entry'
import type { EditableRecord, SyncMark } from '../../../models/record'
import type { Collection } from '../../local/collections'
import type { ChunkAddress } from '../../local/eventChunks'
import { writeEventMarks } from '../../local/events'
import { type SyncContext, writeInTransactions } from './context'

/** Sets the sync mark of each event in the chunks at `addresses`. */
export const markEvents = (
    context: SyncContext,
    addresses: ChunkAddress[],
    getMark: (event: EntryEvent) => SyncMark,
): Promise<void> =>
    writeInTransactions(
        context,
        addresses,
        async (transaction, addressBatch) => ({
            summaries: await writeEventMarks(
                transaction,
                addressBatch,
                getMark,
            ),
        }),
    )

/** Sets the sync mark of each of `records`. `getMark` gets the stored version, which can be newer. */
export const markRecords = <T extends EditableRecord>(
    context: SyncContext,
    collection: Collection<T>,
    records: T[],
    getMark: (storedRecord: T) => SyncMark,
): Promise<void> =>
    writeInTransactions(context, records, async (transaction, recordBatch) => {
        const storedRecords = await collection.readRecords(
            transaction,
            recordBatch.map(record => record.id),
        )
        const markedRecords = storedRecords.map(record => ({
            ...record,
            syncedAt: getMark(record),
        }))
        await collection.writeRecords(transaction, markedRecords)
        return { [collection.name]: markedRecords }
    })
