import sumBy from 'lodash/sumBy'
import times from 'lodash/times'
import type { CategoryId } from '../../models/category'
import type { DayDate } from '../../models/day'
import type { MonthSummaries } from '../../models/daySummary'
import {
    createEntryEvent,
    createUndoEvent,
    type EntryEvent,
    findUncancelledEntries,
} from '../../models/entry'
import type { RecordChanges } from '../../models/loadedRecords'
import { clearLastEntry } from '../../models/linkStep'
import { LINK_COLLECTION } from './collections'
import type { Database, Transaction } from './database'
import { appendEvents, readDayEvents } from './events'

export const storeEvents = (
    database: Database,
    events: EntryEvent[],
): Promise<MonthSummaries> =>
    database.runTransaction(transaction => appendEvents(transaction, events))

/** Returns the day's latest uncancelled entry that matches. */
const readLatestEntry = async (
    transaction: Transaction,
    dayDate: DayDate,
    isMatch: (event: EntryEvent) => boolean,
): Promise<EntryEvent | undefined> => {
    const events = (await readDayEvents(transaction, dayDate)).filter(isMatch)
    return findUncancelledEntries(events, 1).at(0)
}

/** Writes nothing when no entry matches. */
export const writeLatestEntryUndo = async (
    transaction: Transaction,
    dayDate: DayDate,
    isMatch: (event: EntryEvent) => boolean,
): Promise<MonthSummaries> => {
    const entry = await readLatestEntry(transaction, dayDate, isMatch)
    return entry ? appendEvents(transaction, [createUndoEvent(entry)]) : {}
}

/** Without `category`, cancels the latest entry of any. If it was a link's last entry, the link is due again. */
export const cancelLatestEntry = (
    database: Database,
    { dayDate, category }: { dayDate: DayDate; category?: CategoryId },
    now: Date,
): Promise<RecordChanges> =>
    database.runTransaction(async transaction => {
        const entry = await readLatestEntry(
            transaction,
            dayDate,
            event => category === undefined || event.category === category,
        )
        if (entry === undefined) {
            return {}
        }
        const summaries = await appendEvents(transaction, [
            createUndoEvent(entry),
        ])
        if (entry.linkId === null) {
            return { summaries }
        }
        const storedLinks = await LINK_COLLECTION.readRecords(transaction, [
            entry.linkId,
        ])
        const links = storedLinks
            .filter(link => link.lastEnteredDate === dayDate)
            .map(link => clearLastEntry(link, now))
        await LINK_COLLECTION.writeRecords(transaction, links)
        return { summaries, links }
    })

/** Appends the +1 or -1 events that bring the count to `count`. */
export const storeEntryCount = (
    database: Database,
    { dayDate, category }: Pick<EntryEvent, 'dayDate' | 'category'>,
    count: number,
    now: Date,
): Promise<MonthSummaries> =>
    database.runTransaction(async transaction => {
        const dayEvents = await readDayEvents(transaction, dayDate)
        const events = dayEvents.filter(event => event.category === category)
        const difference = count - sumBy(events, event => event.delta)
        const newEvents =
            difference >= 0
                ? times(difference, () =>
                      createEntryEvent(
                          { dayDate, category, linkId: null },
                          now,
                      ),
                  )
                : findUncancelledEntries(events, -difference).map(
                      createUndoEvent,
                  )
        return appendEvents(transaction, newEvents)
    })
