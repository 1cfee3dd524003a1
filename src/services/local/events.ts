import chunk from 'lodash/chunk'
import groupBy from 'lodash/groupBy'
import range from 'lodash/range'
import { type DayDate, getMonth } from '../../models/day'
import {
    addEventsToSummary,
    EMPTY_DAY_SUMMARY,
    type MonthSummaries,
    type MonthSummary,
} from '../../models/daySummary'
import type { EntryEvent } from '../../models/entry'
import type { Transaction } from './database'
import {
    addToMonthIndex,
    readMonthSummary,
    writeMonthSummary,
} from './summaries'

// Part of the stored format. A tap rewrites one chunk, which is at most 7 kB.
const EVENTS_PER_CHUNK = 32

const getChunkKey = (dayDate: DayDate, chunkIndex: number): string =>
    `events/${dayDate}/${chunkIndex}`

/** Returns the events of `dayDate` in the order in which they were stored. */
export const readDayEvents = async (
    transaction: Transaction,
    dayDate: DayDate,
): Promise<EntryEvent[]> => {
    const monthSummary = await readMonthSummary(transaction, getMonth(dayDate))
    const { eventCount } = monthSummary[dayDate] ?? EMPTY_DAY_SUMMARY
    const keys = range(Math.ceil(eventCount / EVENTS_PER_CHUNK)).map(
        chunkIndex => getChunkKey(dayDate, chunkIndex),
    )
    return (await transaction.readValues<EntryEvent[]>(keys, [])).flat()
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
    const lastChunkIndex = Math.floor(daySummary.eventCount / EVENTS_PER_CHUNK)
    const lastChunk = await transaction.readValue<EntryEvent[]>(
        getChunkKey(dayDate, lastChunkIndex),
        [],
    )
    chunk([...lastChunk, ...events], EVENTS_PER_CHUNK).forEach(
        (chunkEvents, offset) =>
            transaction.writeValue(
                getChunkKey(dayDate, lastChunkIndex + offset),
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
