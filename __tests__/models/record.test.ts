import { reviseRecord } from '../../src/models/record'
import { NOW, winFactory } from '../test-data/records'

describe('reviseRecord', () => {
    it('queues the record for backup', () => {
        const win = winFactory.build({ syncedAt: NOW })

        expect(reviseRecord(win, {}, new Date(NOW)).syncedAt).toBeNull()
    })

    it('sets updatedAt to now', () => {
        expect(
            reviseRecord(winFactory.build(), {}, new Date(NOW)).updatedAt,
        ).toBe(NOW)
    })

    it('adds 1 ms to an updatedAt that is ahead of the clock', () => {
        const win = winFactory.build({ updatedAt: '2028-01-08T12:00:00.000Z' })

        expect(reviseRecord(win, {}, new Date(NOW)).updatedAt).toBe(
            '2028-01-08T12:00:00.001Z',
        )
    })
})
