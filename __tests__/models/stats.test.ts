import { getDateRange } from '../../src/models/period'
import { computeStats, listLoggedDays } from '../../src/models/stats'
import {
    formatDailyAverage,
    formatOdds,
    formatWinRate,
} from '../../src/models/statsFormat'
import { TODAY, winFactory } from '../test-data/records'
import { buildSummaries } from '../test-data/summaries'

const buildStats = ({
    counts = {},
    wins = [],
    kind = 'last7Days',
    offset = 0,
    today = TODAY,
}) =>
    computeStats(
        listLoggedDays(buildSummaries(counts)),
        wins,
        getDateRange({ kind, offset }, today),
    )

describe('the range', () => {
    it.each([
        ['last7Days', '2027-01-01', '2027-01-02'],
        ['last30Days', '2026-12-09', '2026-12-10'],
        ['year', '2026-12-31', '2027-01-01'],
    ])('%s excludes %s and includes %s', (kind, excludedDay, includedDay) => {
        expect(
            buildStats({ kind, counts: { [excludedDay]: 5, [includedDay]: 1 } })
                .entryCount,
        ).toBe(1)
    })
})

describe('the daily average', () => {
    it.each([
        [
            'starts on the first logged day',
            { counts: { '2027-01-07': 40 }, today: '2027-01-10' },
            '10.0',
        ],
        [
            'ends today in the current month',
            { counts: { '2027-01-01': 80 }, kind: 'month' },
            '10.0',
        ],
        [
            'covers the whole range after an earlier entry',
            { counts: { '2026-05-01': 1, [TODAY]: 7 } },
            '1.0',
        ],
        [
            'covers a past month to its end',
            { counts: { '2026-12-01': 62 }, kind: 'month', offset: -1 },
            '2.0',
        ],
        [
            'ignores a day whose count is 0',
            { counts: { '2027-01-02': 0, [TODAY]: 7 } },
            '7.0',
        ],
        ['is absent without entries', {}, '—'],
    ])('%s', (_description, options, expectedText) => {
        expect(formatDailyAverage(buildStats(options))).toBe(expectedText)
    })
})

describe('computeStats', () => {
    it('gives a tie for the best day to the latest', () => {
        const counts = { '2027-01-05': 3, '2027-01-03': 3, '2027-01-06': 2 }

        expect(buildStats({ counts }).bestDay.dayDate).toBe('2027-01-05')
    })

    it('counts an imported win everywhere but in the win rate', () => {
        const wins = [winFactory.build({ imported: true, valuePence: 500 })]

        expect(buildStats({ wins })).toMatchObject({
            winCount: 1,
            prizePence: 500,
            ratedWinCount: 0,
        })
    })

    it('leaves a prize that never arrived out of the value and the top prize', () => {
        const receivedWin = winFactory.build({ valuePence: 100 })
        const wins = [
            winFactory.build({
                valuePence: 900,
                deliveryStatus: 'not_received',
            }),
            receivedWin,
        ]

        expect(buildStats({ wins })).toMatchObject({
            prizePence: 100,
            topPrize: receivedWin,
        })
    })

    it('has a row for uncategorised wins', () => {
        expect(
            buildStats({ wins: [winFactory.build({ category: null })] })
                .categories,
        ).toMatchObject([{ category: null, winCount: 1 }])
    })
})

describe('the win rate and odds', () => {
    it.each([
        [0, 20, '0.0%', null],
        [1, 0, '—', null],
        [1, 2001, '<0.1%', '1 in 2,001'],
        [23, 2000, '1.2%', '1 in 87'],
        [3, 2, '150.0%', null],
    ])(
        'of %i wins in %i entries are %s and %s',
        (ratedWinCount, entryCount, expectedRate, expectedOdds) => {
            const totals = { ratedWinCount, entryCount }

            expect([formatWinRate(totals), formatOdds(totals)]).toEqual([
                expectedRate,
                expectedOdds,
            ])
        },
    )
})
