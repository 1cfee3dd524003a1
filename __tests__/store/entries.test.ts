import range from 'lodash/range'
import { CATEGORY_IDS } from '../../src/models/category'
import { addDays } from '../../src/models/day'
import { addEntry } from '../../src/store/entries/thunks'
import { readStoredEvents } from '../support/storage'
import { startStore } from '../support/store'
import { entryEventFactory, NOW } from '../test-data/records'

describe('the cost of a tap', () => {
    it('is one write of under 16 kB with a full month and a full chunk', async () => {
        const monthEvents = range(31).flatMap(dayIndex =>
            CATEGORY_IDS.flatMap(category =>
                entryEventFactory.buildList(16, {
                    category,
                    dayDate: addDays('2027-01-01', dayIndex),
                }),
            ),
        )
        const lastChunkEvents = entryEventFactory.buildList(31, {
            linkId: monthEvents[0].id,
            syncedAt: NOW,
        })
        const { store, services } = await startStore({
            events: [...monthEvents, ...lastChunkEvents],
        })
        const setMany = jest.spyOn(services.storage, 'setMany')

        await store.dispatch(addEntry('instagram'))

        expect(setMany).toHaveBeenCalledTimes(1)
        expect(
            Object.values(setMany.mock.calls[0][0]).join('').length,
        ).toBeLessThan(16_000)
    })
})

describe('stored events', () => {
    it('are not read at start-up', async () => {
        const { services } = await startStore({
            events: entryEventFactory.buildList(3),
        })
        const getMany = jest.spyOn(services.storage, 'getMany')

        await startStore({ services })

        const keys = getMany.mock.calls.flat(2)
        expect(keys).toContain('summaries/2027-01')
        expect(keys.filter(key => key.startsWith('events/'))).toEqual([])
    })

    it('stay under the value size limit on a day with 5,000 of them', async () => {
        const events = entryEventFactory.buildList(5000)

        const { services } = await startStore({ events })

        expect(await readStoredEvents(services.storage)).toEqual(events)
    })
})
