import {
    describeSchedule,
    formatDueCounts,
    groupLinksByStatus,
} from '../../src/models/linkList'
import { linkFactory, TODAY, YESTERDAY } from '../test-data/records'

describe('groupLinksByStatus', () => {
    it('puts a link that closes today first in its section', () => {
        const olderLink = linkFactory.build({ startDate: '2027-01-01' })
        const closingLink = linkFactory.build({
            startDate: YESTERDAY,
            closingDate: TODAY,
        })

        expect(groupLinksByStatus([olderLink, closingLink], TODAY)).toEqual([
            { key: 'overdue', data: [closingLink, olderLink] },
        ])
    })
})

describe('formatDueCounts', () => {
    it.each([
        [3, 2, '3 links due, 2 overdue'],
        [1, 0, '1 link due'],
        [0, 2, '2 links overdue'],
        [0, 0, null],
    ])(
        'formats %i due and %i overdue as %j',
        (dueCount, overdueCount, expectedText) => {
            expect(formatDueCounts(dueCount, overdueCount)).toBe(expectedText)
        },
    )
})

describe('describeSchedule', () => {
    it.each([
        [{ closingDate: TODAY }, 'Closes today'],
        [{ startDate: YESTERDAY }, 'Yesterday'],
        [
            {
                lastEnteredDate: YESTERDAY,
                skippedDate: TODAY,
                closingDate: TODAY,
            },
            'Closes today',
        ],
        [{ startDate: '2028-02-01' }, '1 Feb 2028'],
        [
            {
                recurrence: 'oneoff',
                lastEnteredDate: '2027-01-01',
                closingDate: YESTERDAY,
            },
            'Entered',
        ],
        [{ lastEnteredDate: '2027-01-01', closingDate: YESTERDAY }, 'Closed'],
    ])('describes %j as %s', (fields, expectedText) => {
        expect(describeSchedule(linkFactory.build(fields), TODAY).text).toBe(
            expectedText,
        )
    })
})
