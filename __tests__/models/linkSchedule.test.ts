import fc from 'fast-check'
import { getLinkStatus, getNextDueDate } from '../../src/models/linkSchedule'
import { dayDateArbitrary } from '../test-data/arbitraries'
import { linkFactory, TODAY, YESTERDAY } from '../test-data/records'

/** An independent calculation, in UTC. */
const computeExpectedDueDate = (recurrence: string, dayDate: string) => {
    const [year, month, day] = dayDate.split('-').map(Number)
    const nextMonthLength = new Date(Date.UTC(year, month + 1, 0)).getUTCDate()
    const dueTimes = {
        daily: Date.UTC(year, month - 1, day + 1),
        weekly: Date.UTC(year, month - 1, day + 7),
        monthly: Date.UTC(year, month, Math.min(day, nextMonthLength)),
    }
    return new Date(dueTimes[recurrence]).toISOString().slice(0, 10)
}

describe('getNextDueDate', () => {
    it.each([
        ['daily', '2027-10-31', '2027-11-01'],
        ['weekly', '2027-03-25', '2027-04-01'],
        ['monthly', '2027-01-31', '2027-02-28'],
        ['monthly', '2028-01-31', '2028-02-29'],
        ['oneoff', TODAY, null],
    ])(
        'of a %s link entered on %s is %s',
        (recurrence, lastEnteredDate, expectedDate) => {
            expect(
                getNextDueDate(
                    linkFactory.build({ recurrence, lastEnteredDate }),
                ),
            ).toBe(expectedDate)
        },
    )

    it('follows the calendar from any day', () => {
        fc.assert(
            fc.property(
                fc.constantFrom('daily', 'weekly', 'monthly'),
                dayDateArbitrary,
                (recurrence, lastEnteredDate) => {
                    const link = linkFactory.build({
                        startDate: lastEnteredDate,
                        recurrence,
                        lastEnteredDate,
                    })

                    expect(getNextDueDate(link)).toBe(
                        computeExpectedDueDate(recurrence, lastEnteredDate),
                    )
                },
            ),
            { seed: 1, numRuns: 1000 },
        )
    })
})

describe('getLinkStatus', () => {
    it.each([
        ['closes today', { closingDate: TODAY }, 'dueToday'],
        [
            'closed yesterday',
            { startDate: YESTERDAY, closingDate: YESTERDAY },
            'done',
        ],
        [
            'closes before it is next due',
            {
                recurrence: 'weekly',
                lastEnteredDate: TODAY,
                closingDate: '2027-01-14',
            },
            'done',
        ],
        ['starts tomorrow', { startDate: '2027-01-09' }, 'upcoming'],
        [
            'was skipped today while overdue',
            { startDate: '2027-01-01', skippedDate: TODAY },
            'upcoming',
        ],
        [
            'was skipped yesterday',
            { startDate: '2027-01-01', skippedDate: YESTERDAY },
            'dueToday',
        ],
        [
            'was entered last year and starts again in December',
            { lastEnteredDate: '2026-12-24', startDate: '2027-12-01' },
            'upcoming',
        ],
        ['is archived', { startDate: YESTERDAY, archived: true }, 'paused'],
    ])('of a link that %s', (_description, fields, expectedStatus) => {
        expect(getLinkStatus(linkFactory.build(fields), TODAY)).toBe(
            expectedStatus,
        )
    })
})
