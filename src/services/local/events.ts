import chunk from 'lodash/chunk'
import groupBy from 'lodash/groupBy'
import { type DayDate, getMonth } from '../../models/day'
import {
    addEventsToSummary,
    EMPTY_DAY_SUMMARY,
    type MonthSummaries,
    type MonthSummary,
    updateMarkCounts,
} from '../../models/daySummary'
import type { EntryEvent } from '../../models/entry'
import type { SyncMark } from '../../models/record'
import type { Transaction } from './database'
import {
    type ChunkAddress,
    EVENTS_PER_CHUNK,
    getChunkIndex,
    listChunkAddresses,
    readChunks,
    writeChunk,
} from './eventChunks'
import {
    addToMonthIndex,
    readMonthSummary,
    writeMonthSummary,
} from './summaries'

/**
 * Returns the events of `dayDate` in the order in which they were stored,
 * from the chunk that holds `firstEventIndex` onwards.
 */
export const readDayEvents = async (
    transaction: Transaction,
    dayDate: DayDate,
    firstEventIndex: number = 0,
): Promise<EntryEvent[]> => {
    const monthSummary = await readMonthSummary(transaction, getMonth(dayDate))
    const { eventCount } = monthSummary[dayDate] ?? EMPTY_DAY_SUMMARY
    const addresses = listChunkAddresses(dayDate, eventCount).slice(
        getChunkIndex(firstEventIndex),
    )
    return (await readChunks(transaction, addresses)).flat()
}

const appendDayEvents = async (
    transaction: Transaction,
    dayDate: DayDate,
    events: EntryEvent[],
): Promise<MonthSummary> => {
    const month = getMonth(dayDate)
    const monthSummary = await readMonthSummary(transaction, month)
    if (Object.keys(monthSummary).length === 0) {
        await addToMonthIndex(transaction, month)
    }

    const daySummary = monthSummary[dayDate] ?? EMPTY_DAY_SUMMARY
    const lastChunkIndex = getChunkIndex(daySummary.eventCount)
    const [lastChunk] = await readChunks(transaction, [
        { dayDate, chunkIndex: lastChunkIndex },
    ])
    chunk([...lastChunk, ...events], EVENTS_PER_CHUNK).forEach(
        (chunkEvents, offset) =>
            writeChunk(
                transaction,
                { dayDate, chunkIndex: lastChunkIndex + offset },
                chunkEvents,
            ),
    )

    monthSummary[dayDate] = addEventsToSummary(daySummary, events)
    writeMonthSummary(transaction, month, monthSummary)
    return monthSummary
}

/** Stores events that are not stored yet. Returns the summaries of the months that changed. */
export const appendEvents = async (
    transaction: Transaction,
    events: EntryEvent[],
): Promise<MonthSummaries> => {
    const changedSummaries: MonthSummaries = {}
    for (const [dayDate, dayEvents] of Object.entries(
        groupBy(events, event => event.dayDate),
    )) {
        changedSummaries[getMonth(dayDate)] = await appendDayEvents(
            transaction,
            dayDate,
            dayEvents,
        )
    }
    return changedSummaries
}

/** Sets the sync mark of each event in the chunks at `addresses`. Returns the summaries of the months that changed. */
export const writeEventMarks = async (
    transaction: Transaction,
    addresses: ChunkAddress[],
    getMark: (event: EntryEvent) => SyncMark,
): Promise<MonthSummaries> => {
    const changedSummaries: MonthSummaries = {}
    const chunks = await readChunks(transaction, addresses)
    for (const [index, address] of addresses.entries()) {
        const events = chunks[index]
        if (events.every(event => getMark(event) === event.syncedAt)) {
            continue
        }
        const markedEvents = events.map(event => ({
            ...event,
            syncedAt: getMark(event),
        }))
        writeChunk(transaction, address, markedEvents)

        const { dayDate } = address
        const month = getMonth(dayDate)
        changedSummaries[month] ??= await readMonthSummary(transaction, month)
        changedSummaries[month][dayDate] = updateMarkCounts(
            changedSummaries[month][dayDate],
            events,
            markedEvents,
        )
    }
    for (const [month, summary] of Object.entries(changedSummaries)) {
        writeMonthSummary(transaction, month, summary)
    }
    return changedSummaries
}
