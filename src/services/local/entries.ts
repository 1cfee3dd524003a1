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
import type { Database, Transaction } from './database'
import { appendEvents, readDayEvents } from './events'

export const storeEvents = (
    database: Database,
    events: EntryEvent[],
): Promise<MonthSummaries> =>
    database.runTransaction(transaction => appendEvents(transaction, events))

/** Cancels the latest entry among the day's events that match. Writes nothing when there is none. */
export const writeLatestEntryUndo = async (
    transaction: Transaction,
    dayDate: DayDate,
    isMatch: (event: EntryEvent) => boolean,
): Promise<MonthSummaries> => {
    const events = (await readDayEvents(transaction, dayDate)).filter(isMatch)
    return appendEvents(
        transaction,
        findUncancelledEntries(events, 1).map(createUndoEvent),
    )
}

/** Without `category`, cancels the latest entry of any. */
export const cancelLatestEntry = (
    database: Database,
    dayDate: DayDate,
    category?: CategoryId,
): Promise<MonthSummaries> =>
    database.runTransaction(transaction =>
        writeLatestEntryUndo(
            transaction,
            dayDate,
            event => category === undefined || event.category === category,
        ),
    )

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
