import type { DayDate } from '../../../models/day'
import {
    findDays,
    getDaySummary,
    type MonthSummaries,
} from '../../../models/daySummary'
import type { CompLink } from '../../../models/link'
import { isQueued } from '../../../models/record'
import type { Win } from '../../../models/win'
import type { SyncContext } from './context'
import {
    type EventSearchResult,
    findEvents,
    listDayChunks,
} from './eventSearch'

// The server's limit.
const MAX_RECORDS = 1000
// A link can be 50 times the size of an event, and a push must upload within the timeout.
const MAX_RECORDS_PER_COLLECTION = 100

export interface Batch extends EventSearchResult {
    wins: Win[]
    links: CompLink[]
}

export const countRecords = ({ events, wins, links }: Batch): number =>
    events.length + wins.length + links.length

/** Whether `batch` reached a limit, so that more records may be queued. */
export const isBatchFull = (batch: Batch): boolean =>
    countRecords(batch) === MAX_RECORDS ||
    batch.wins.length === MAX_RECORDS_PER_COLLECTION ||
    batch.links.length === MAX_RECORDS_PER_COLLECTION

/** Returns the latest days with queued events, enough of them to hold `eventLimit`. */
const findQueuedDays = (
    summaries: MonthSummaries,
    eventLimit: number,
): DayDate[] => {
    const dayDates: DayDate[] = []
    let eventCount = 0
    for (const dayDate of findDays(summaries, day => day.unsentCount > 0)) {
        if (eventCount >= eventLimit) {
            break
        }
        dayDates.push(dayDate)
        eventCount += getDaySummary(summaries, dayDate).unsentCount
    }
    return dayDates
}

/** Reads the next records to push. Today's taps go ahead of a long first backup. */
export const readBatch = async (context: SyncContext): Promise<Batch> => {
    const { summaries, ...records } = context.getLoadedRecords()
    const wins = records.wins
        .filter(isQueued)
        .slice(0, MAX_RECORDS_PER_COLLECTION)
    const links = records.links
        .filter(isQueued)
        .slice(0, MAX_RECORDS_PER_COLLECTION)
    const eventLimit = MAX_RECORDS - wins.length - links.length
    const addresses = listDayChunks(
        summaries,
        findQueuedDays(summaries, eventLimit),
    )
    return {
        ...(await findEvents(context, addresses, isQueued, eventLimit)),
        wins,
        links,
    }
}
