import chunk from 'lodash/chunk'
import groupBy from 'lodash/groupBy'
import uniq from 'lodash/uniq'
import type { DayDate, Instant } from '../../../models/day'
import { getDaySummary, type MonthSummaries } from '../../../models/daySummary'
import type { EntryEvent } from '../../../models/entry'
import { isSynced } from '../../../models/record'
import type { Transaction } from '../../local/database'
import { EVENTS_PER_CHUNK } from '../../local/eventChunks'
import { appendEvents, readDayEvents } from '../../local/events'
import type { Schemas } from '../../network/schemas'
import { type SyncContext, writeInTransactions } from './context'
import { findEvents, listDayChunks } from './eventSearch'
import { markEvents } from './marks'

type PulledEvent = Schemas['EntryEvent']

const listDays = (events: PulledEvent[]): DayDate[] =>
    uniq(events.map(event => event.dayDate))

const collectIds = (events: PulledEvent[]): Set<string> =>
    new Set(events.map(event => event.id))

const excludeEvents = (
    events: PulledEvent[],
    excludedEvents: EntryEvent[],
): PulledEvent[] => {
    const excludedIds = collectIds(excludedEvents)
    return events.filter(event => !excludedIds.has(event.id))
}

/** Returns at least the events of `dayDates` that `summaries` does not count yet. */
const readEventsSince = async (
    transaction: Transaction,
    summaries: MonthSummaries,
    dayDates: DayDate[],
): Promise<EntryEvent[]> => {
    const events: EntryEvent[] = []
    for (const dayDate of dayDates) {
        const { eventCount } = getDaySummary(summaries, dayDate)
        events.push(...(await readDayEvents(transaction, dayDate, eventCount)))
    }
    return events
}

/** Appends the pulled events that the phone lacks, and takes the others out of the queue. */
export const mergeEvents = async (
    context: SyncContext,
    pulledEvents: PulledEvent[],
    syncedAt: Instant,
): Promise<void> => {
    const { summaries } = context.getLoadedRecords()
    const pulledIds = collectIds(pulledEvents)
    const known = await findEvents(
        context,
        listDayChunks(summaries, listDays(pulledEvents)),
        event => pulledIds.has(event.id),
        pulledIds.size,
    )
    if (!known.events.every(isSynced)) {
        await markEvents(context, known.addresses, event =>
            pulledIds.has(event.id) ? syncedAt : event.syncedAt,
        )
    }

    const newChunks = Object.values(
        groupBy(
            excludeEvents(pulledEvents, known.events),
            event => event.dayDate,
        ),
    ).flatMap(dayEvents => chunk(dayEvents, EVENTS_PER_CHUNK))
    await writeInTransactions(
        context,
        newChunks,
        async (transaction, chunks) => {
            const events = chunks.flat()
            // An undo made on this phone since the search can have the id of a pulled one.
            const recentEvents = await readEventsSince(
                transaction,
                summaries,
                listDays(events),
            )
            const newEvents = excludeEvents(events, recentEvents).map(
                event => ({ ...event, syncedAt }),
            )
            return { summaries: await appendEvents(transaction, newEvents) }
        },
    )
}
