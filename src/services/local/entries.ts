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
import type { Database } from './database'
import { appendEvents, readDayEvents } from './events'

export const storeEvents = (
    database: Database,
    events: EntryEvent[],
): Promise<MonthSummaries> =>
    database.runTransaction(transaction => appendEvents(transaction, events))

/** Without `category`, cancels the latest entry of any. Stores nothing when there is none. */
export const cancelLatestEntry = (
    database: Database,
    dayDate: DayDate,
    category?: CategoryId,
): Promise<MonthSummaries> =>
    database.runTransaction(async transaction => {
        const dayEvents = await readDayEvents(transaction, dayDate)
        const events = dayEvents.filter(
            event => category === undefined || event.category === category,
        )
        return appendEvents(
            transaction,
            findUncancelledEntries(events, 1).map(createUndoEvent),
        )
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
