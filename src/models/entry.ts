import orderBy from 'lodash/orderBy'
import { v4 as createRandomUuid, parse as parseUuid } from 'uuid'
import type { CategoryId } from './category'
import type { DayDate, Instant } from './day'
import { deriveUuid } from './deriveUuid'
import type { SyncedRecord } from './record'

// Part of the stored format: every phone must derive the same undo id.
const UNDO_ID_NAMESPACE = parseUuid('6f1d3c0e-8b5a-4e27-9c41-2a7d90b3e5f8')

const MAX_TYPED_COUNT = 999

/** Events are only appended. An undo is a second event with a delta of -1. */
export interface EntryEvent extends SyncedRecord {
    dayDate: DayDate
    category: CategoryId
    delta: 1 | -1
    createdAt: Instant
    linkId: string | null
}

export const createEntryEvent = (
    fields: Pick<EntryEvent, 'dayDate' | 'category' | 'linkId'>,
    now: Date,
): EntryEvent => ({
    id: createRandomUuid(),
    ...fields,
    delta: 1,
    createdAt: now.toISOString(),
    syncedAt: null,
})

const deriveUndoId = (entry: EntryEvent): string =>
    deriveUuid(entry.id, UNDO_ID_NAMESPACE)

/** Two phones that undo the same entry create the same event, so it counts once. */
export const createUndoEvent = (entry: EntryEvent): EntryEvent => ({
    ...entry,
    id: deriveUndoId(entry),
    delta: -1,
    syncedAt: null,
})

/** Returns up to `limit` of the +1 events that no event in `events` cancels, latest first. */
export const findUncancelledEntries = (
    events: EntryEvent[],
    limit: number,
): EntryEvent[] => {
    const eventIds = new Set(events.map(event => event.id))
    const entries: EntryEvent[] = []
    for (const event of orderBy(
        events,
        ['createdAt', 'id'],
        ['desc', 'desc'],
    )) {
        if (entries.length === limit) {
            break
        }
        if (event.delta === 1 && !eventIds.has(deriveUndoId(event))) {
            entries.push(event)
        }
    }
    return entries
}

/** Returns the message for the user, or undefined for a valid count. */
export const validateTypedCount = (text: string): string | undefined =>
    /^\d+$/.test(text.trim()) && Number(text) <= MAX_TYPED_COUNT
        ? undefined
        : `Enter a whole number from 0 to ${MAX_TYPED_COUNT}.`
