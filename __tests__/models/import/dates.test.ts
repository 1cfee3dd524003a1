import { detectDateOrder, parseDate } from '../../../src/models/import/dates'

describe('parseDate', () => {
    it.each([
        '2026-09-03',
        '2026/9/3',
        '20260903',
        '03/09/2026',
        '3/9/26',
        '03.09.2026',
        '3-Sep-26',
        '3rd Sept 2026',
        "3 Sep '26",
        'Thursday 3rd of September, 2026',
        'SEPTEMBER 3, 2026',
        '03/09/2026 11:30 PM',
        '2026-09-03T00:00:00Z',
        '46268',
    ])('reads %s as 3 September 2026', text => {
        expect(parseDate(text, false)).toEqual({ dayDate: '2026-09-03' })
    })

    it.each([
        ['29/02/2026', 'nonexistent'],
        ['01/13/2026', 'nonexistent'],
        ['3 Sep', 'incomplete'],
        ['September 2026', 'incomplete'],
        ['3/9/202', 'unreadable'],
        ['early last spring', 'unreadable'],
    ])('reports %s as %s', (text, failure) => {
        expect(parseDate(text, false)).toEqual({ failure })
    })

    it.each(['9/3/2026', '3 Sep 2026', '2026-09-03'])(
        'reads %s as 3 September with the month first',
        text => {
            expect(parseDate(text, true)).toEqual({ dayDate: '2026-09-03' })
        },
    )
})

describe('detectDateOrder', () => {
    it.each([
        [['1/2/26', '13/2/26'], 'dayFirst'],
        [['2/13/26', '1/2/26'], 'monthFirst'],
        [['2/13/26', '13/2/26'], 'dayFirst'],
        [['1/2/26', 'Total'], 'ambiguous'],
        [['2026-02-01'], 'dayFirst'],
    ])('finds that %j is %s', (texts, expectedOrder) => {
        expect(detectDateOrder(texts)).toBe(expectedOrder)
    })
})
