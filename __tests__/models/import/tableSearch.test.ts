import { listTableWarnings } from '../../../src/models/import/tableMessages'
import { readWinFile } from '../../../src/services/data/import/winFile'
import {
    createFile,
    createSheet,
    createWorkbook,
    readWinContent,
} from '../../support/import'

const WINS_SHEET = createSheet([
    ['Date', 'Prize'],
    ['20/5/26', 'Mug'],
])

const readTableWarnings = async content =>
    listTableWarnings(await readWinFile(createFile(content)))

describe('the search for tables', () => {
    it('reads tables that stand side by side', async () => {
        const result = await readWinContent(
            [
                'Date,Prize,Value,,Date,Prize,Value',
                '20/5/25,Mug,5,,20/5/26,Hat,6',
                ',,,,21/5/26,Pen,1',
            ].join('\n'),
        )

        expect(result).toMatchObject({
            wins: [
                { item: 'Mug', valuePence: 500, notes: null },
                { item: 'Hat', valuePence: 600 },
                { item: 'Pen', valuePence: 100 },
            ],
            errors: [],
        })
    })

    it('reports dated rows above the first headings', async () => {
        expect(
            await readTableWarnings('20/5/25,Mug\nDate,Prize\n20/5/26,Hat'),
        ).toEqual([expect.stringContaining('Table 1: No column is matched')])
    })

    it('skips a dated caption above the headings', async () => {
        expect(
            await readTableWarnings('Updated,1/6/26\nDate,Prize\n20/5/26,Hat'),
        ).toEqual([])
    })

    it('reports a sheet of prizes without dates', async () => {
        const workbook = createWorkbook({
            Wins: WINS_SHEET,
            Older: createSheet([
                ['Prize', 'Value'],
                ['Hat', 6],
            ]),
        })

        expect(await readTableWarnings(workbook)).toEqual([
            expect.stringContaining('Older: No column is matched to Date,'),
        ])
    })

    it('reports ambiguous dates when another table has the month first', async () => {
        const warnings = await readTableWarnings(
            'Date,Prize\n5/20/26,Mug\nPrize,Date\nHat,6/2/26',
        )

        expect(warnings[1]).toContain(
            'Table 2: These dates may have the month first',
        )
    })

    it('does not read a daily count of wins as prizes', async () => {
        const workbook = createWorkbook({
            Wins: WINS_SHEET,
            Tally: createSheet([
                ['Date', 'Entries', 'Wins'],
                ['20/5/26', 120, 1],
            ]),
        })

        const { wins } = await readWinContent(workbook)

        expect(wins).toMatchObject([{ item: 'Mug' }])
    })
})
