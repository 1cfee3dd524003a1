import fc from 'fast-check'
import sumBy from 'lodash/sumBy'
import { CATEGORY_IDS } from '../../../src/models/category'
import { createUndoEvent } from '../../../src/models/entry'
import { createCsvExport } from '../../../src/services/data/csvExport'
import { addEntry } from '../../../src/store/entries/thunks'
import { selectStats } from '../../../src/store/stats/selectors'
import { decodeFile, parseRows, readTotalEntries } from '../../support/export'
import { startStore } from '../../support/store'
import { dayDateArbitrary } from '../../test-data/arbitraries'
import {
    entryEventFactory,
    winFactory,
    YESTERDAY,
} from '../../test-data/records'

const exportMonth = (store, offset = 0) =>
    createCsvExport(
        selectStats(store.getState(), { kind: 'month', offset }),
        'Month',
    )

const exportRecords = async records =>
    exportMonth((await startStore(records)).store)

describe('createCsvExport', () => {
    it('writes days, wins and totals with a byte order mark and CRLF', async () => {
        const win = winFactory.build({
            item: 'Café hamper',
            valuePence: 4550,
            deliveryStatus: 'pending',
        })
        const events = entryEventFactory.buildList(2, {
            dayDate: YESTERDAY,
            category: 'instagram',
        })

        const file = await exportRecords({ events, wins: [win] })

        expect(decodeFile(file).split('\r\n')).toEqual([
            '\uFEFFDate,Website,Instagram,Facebook,X/Twitter,TikTok,Text,Phone,App,Raffle,Email,Postal,YouTube,Total',
            '2027-01-07,0,2,0,0,0,0,0,0,0,0,0,0,2',
            '2027-01-08,0,0,0,0,0,0,0,0,0,0,0,0,0',
            '',
            'Wins',
            'Date,Prize,Value (£),Promoter,Category,Notified by,Status,Notes,Imported,Recorded at,Luckpenny ID',
            `2027-01-08,Café hamper,45.50,,Website,Email,Waiting,,No,${win.createdAt},${win.id}`,
            '',
            'Totals',
            'Total entries,2',
            'Total wins,1',
            'Total prize value (£),45.50',
        ])
    })

    it.each([
        ['item', '55" TV, black', '55" TV, black'],
        ['item', '=1+1', "'=1+1"],
        ['promoter', '@LocalDeli', "'@LocalDeli"],
        ['notes', '-collect\nby June', "'-collect\nby June"],
    ])(
        'keeps the %s %j as one text cell',
        async (field, text, expectedCell) => {
            const file = await exportRecords({
                wins: [winFactory.build({ [field]: text })],
            })

            expect(parseRows(file).flat()).toContain(expectedCell)
        },
    )

    it('puts a tap at 00:30 on 1 July in July, not June', async () => {
        jest.setSystemTime(new Date('2027-07-01T00:30'))
        const { store } = await startStore()

        await store.dispatch(addEntry('website'))

        expect(readTotalEntries(exportMonth(store, 0))).toBe(1)
        expect(readTotalEntries(exportMonth(store, -1))).toBe(0)
    })

    it('has day rows and a total that equal Stats for any history', async () => {
        jest.setSystemTime(new Date('2028-12-31T12:00'))
        const tapArbitrary = fc.record({
            dayDate: dayDateArbitrary,
            category: fc.constantFrom(...CATEGORY_IDS),
            isUndone: fc.boolean(),
        })

        await fc.assert(
            fc.asyncProperty(
                fc.array(tapArbitrary, { maxLength: 60 }),
                async taps => {
                    const events = taps.flatMap(({ isUndone, ...fields }) => {
                        const entry = entryEventFactory.build(fields)
                        return isUndone
                            ? [entry, createUndoEvent(entry)]
                            : [entry]
                    })
                    const expectedTotal = taps.filter(
                        tap => !tap.isUndone && tap.dayDate.startsWith('2027'),
                    ).length
                    const { store } = await startStore({ events })

                    const stats = selectStats(store.getState(), {
                        kind: 'year',
                        offset: -1,
                    })
                    const file = createCsvExport(stats, '2027')

                    const dayRows = parseRows(file).filter(row =>
                        row[0].startsWith('2027'),
                    )
                    expect(sumBy(dayRows, row => Number(row.at(-1)))).toBe(
                        expectedTotal,
                    )
                    expect(readTotalEntries(file)).toBe(expectedTotal)
                    expect(stats.entryCount).toBe(expectedTotal)
                },
            ),
            { seed: 1, numRuns: 40 },
        )
    })
})
