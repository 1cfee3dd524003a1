import {
    addEventsToSummary,
    EMPTY_DAY_SUMMARY,
    getDayTotal,
} from '../../src/models/daySummary'
import { createUndoEvent, findUncancelledEntries } from '../../src/models/entry'
import { entryEventFactory, NOW } from '../test-data/records'

describe('createUndoEvent', () => {
    it('copies the entry, with a derived id that must never change between releases', () => {
        const entry = entryEventFactory.build({
            id: '00000000-0000-4000-8000-000000000001',
            syncedAt: NOW,
        })

        expect(createUndoEvent(entry)).toEqual({
            ...entry,
            id: '68af0e5c-a9bf-572a-8ca9-6af024c5bcde',
            delta: -1,
            syncedAt: null,
        })
    })
})

describe('findUncancelledEntries', () => {
    it('skips an entry that is already cancelled', () => {
        const earlierEntry = entryEventFactory.build()
        const laterEntry = entryEventFactory.build({ createdAt: NOW })
        const events = [earlierEntry, laterEntry, createUndoEvent(laterEntry)]

        expect(findUncancelledEntries(events, 1)).toEqual([earlierEntry])
    })

    it('takes the greater id when createdAt is equal', () => {
        const events = [
            entryEventFactory.build({ id: 'a' }),
            entryEventFactory.build({ id: 'c' }),
            entryEventFactory.build({ id: 'b' }),
        ]

        expect(findUncancelledEntries(events, 1)).toMatchObject([{ id: 'c' }])
    })
})

describe('getDayTotal', () => {
    it('clamps each category at 0 before adding', () => {
        const events = [
            entryEventFactory.build({ category: 'website' }),
            entryEventFactory.build({ category: 'raffle', delta: -1 }),
        ]

        expect(getDayTotal(addEventsToSummary(EMPTY_DAY_SUMMARY, events))).toBe(
            1,
        )
    })
})
