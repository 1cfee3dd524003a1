import chunk from 'lodash/chunk'
import type { DayDate } from '../../../models/day'
import { getDaySummary, type MonthSummaries } from '../../../models/daySummary'
import type { EntryEvent } from '../../../models/entry'
import {
    type ChunkAddress,
    listChunkAddresses,
    readChunks,
} from '../../local/eventChunks'
import { throwIfAborted } from '../../network/apiError'
import { ITEMS_PER_TRANSACTION, type SyncContext } from './context'

export interface EventSearchResult {
    events: EntryEvent[]
    /** The chunks that hold `events`. */
    addresses: ChunkAddress[]
}

export const listDayChunks = (
    summaries: MonthSummaries,
    dayDates: DayDate[],
): ChunkAddress[] =>
    dayDates.flatMap(dayDate =>
        listChunkAddresses(
            dayDate,
            getDaySummary(summaries, dayDate).eventCount,
        ),
    )

/** Finds up to `limit` events that satisfy `predicate` in the chunks at `addresses`. */
export const findEvents = async (
    { database, signal }: SyncContext,
    addresses: ChunkAddress[],
    predicate: (event: EntryEvent) => boolean,
    limit: number,
): Promise<EventSearchResult> => {
    const result: EventSearchResult = { events: [], addresses: [] }
    for (const addressBatch of chunk(addresses, ITEMS_PER_TRANSACTION)) {
        throwIfAborted(signal)
        const chunks = await database.runTransaction(transaction =>
            readChunks(transaction, addressBatch),
        )
        for (const [index, events] of chunks.entries()) {
            const matches = events.filter(predicate)
            if (matches.length > 0) {
                result.events.push(
                    ...matches.slice(0, limit - result.events.length),
                )
                result.addresses.push(addressBatch[index])
            }
            if (result.events.length === limit) {
                return result
            }
        }
    }
    return result
}
