import { computeChart } from '../../src/models/chart'
import { TODAY } from '../test-data/records'

describe('computeChart', () => {
    it.each([
        ['2026-12-09', 31, 'day'],
        ['2026-12-08', 5, 'week'],
        ['2022-02-01', 60, 'month'],
        ['2017-01-08', 11, 'year'],
    ])(
        'from %s has %i bars of one %s',
        (firstDay, expectedCount, expectedUnit) => {
            const { bars, unit } = computeChart([], {
                firstDay,
                lastDay: TODAY,
            })

            expect([bars.length, unit]).toEqual([expectedCount, expectedUnit])
        },
    )

    it('starts a week on Monday', () => {
        const loggedDays = [
            { dayDate: '2027-01-03', entryCount: 5 },
            { dayDate: '2027-01-04', entryCount: 2 },
        ]

        const { bars } = computeChart(loggedDays, {
            firstDay: '2026-11-01',
            lastDay: TODAY,
        })

        expect(bars.slice(-2)).toMatchObject([
            { entryCount: 5 },
            { description: 'Week of 4 January', entryCount: 2 },
        ])
    })
})
