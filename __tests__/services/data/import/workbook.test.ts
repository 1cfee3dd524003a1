import { CFB } from '@e965/xlsx/dist/xlsx.mini.min.js'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import {
    createSheet,
    createWorkbook,
    readWinContent,
} from '../../../support/import'

const HEADINGS = ['Date', 'Prize', 'Value']
const SHEET_PATH = 'xl/worksheets/sheet1.xml'

const createNumberCell = (value: number, format: string) => ({
    t: 'n',
    v: value,
    z: format,
})

// 3 September 2026, in British Summer Time.
const DATE_CELL = createNumberCell(46_268, 'm/d/yy')

const createMugWorkbook = (valueCell: unknown = 5) =>
    createWorkbook({
        Wins: createSheet([HEADINGS, [DATE_CELL, 'Mug', valueCell]]),
    })

const appendRows = (workbook: Uint8Array, cellXml: string) => {
    const entries = unzipSync(workbook)
    const rowsXml = `<row>${cellXml}</row>`.padEnd(100).repeat(25_000)
    const xml = strFromU8(entries[SHEET_PATH])
        .replace('A1:C2', 'A1:C25002')
        .replace('</sheetData>', `${rowsXml}</sheetData>`)
    return zipSync({ ...entries, [SHEET_PATH]: strToU8(xml) })
}

describe('a workbook of wins', () => {
    it('gives the same records as a CSV file', async () => {
        const workbook = createMugWorkbook(
            createNumberCell(45.5, '[$£-809]#,##0'),
        )

        expect(await readWinContent(workbook)).toEqual(
            await readWinContent('Date,Prize,Value\n3/9/26,Mug,45.50'),
        )
    })

    it.each([
        [59.970000000000006, '"£"#,##0', 5997],
        [100 / 3, '0', 3333],
        [12.345, 'General', 1235],
        [1250, '_-"£"* #,##0.00_-', 125_000],
        [1250, '[$£-809]#,##0.00', 125_000],
    ])(
        'reads %d in the format %s as %d pence',
        async (value, format, expectedPence) => {
            const { wins } = await readWinContent(
                createMugWorkbook(createNumberCell(value, format)),
            )

            expect(wins[0].valuePence).toBe(expectedPence)
        },
    )

    it('keeps the pound sign of a cash prize', async () => {
        const sheet = createSheet([
            HEADINGS,
            [DATE_CELL, createNumberCell(1000, '"£"#,##0')],
        ])

        const { wins } = await readWinContent(createWorkbook({ Wins: sheet }))

        expect(wins[0].item).toBe('£1,000')
    })

    it('reads the 1904 date system', async () => {
        const sheet = createSheet([
            HEADINGS,
            [createNumberCell(44_806, 'dd/mm/yyyy'), 'Mug'],
        ])

        const { wins } = await readWinContent(
            createWorkbook({ Wins: sheet }, true),
        )

        expect(wins[0].dayDate).toBe('2026-09-03')
    })

    it('does not read a number formatted in dollars as pounds', async () => {
        const { wins } = await readWinContent(
            createMugWorkbook(createNumberCell(120, '[$$-409]0')),
        )

        expect(wins[0]).toMatchObject({
            valuePence: null,
            notes: 'Value: $120',
        })
    })

    it('reads every sheet that has a table of wins', async () => {
        const workbook = createWorkbook({
            Tips: createSheet([['Enter early']]),
            Spring: createSheet([HEADINGS, ['1/4/26', 'Mug']]),
            Autumn: createSheet([
                [],
                ['Prize', 'Date'],
                ['Hat', DATE_CELL],
                ['Pen'],
            ]),
        })

        expect(await readWinContent(workbook)).toMatchObject({
            wins: [{ item: 'Mug' }, { item: 'Hat' }],
            errors: [{ sheetName: 'Autumn', rowNumber: 4 }],
        })
    })

    it('reads a win once when it is on two sheets', async () => {
        const sheet = createSheet([HEADINGS, [DATE_CELL, 'Mug']])

        const result = await readWinContent(
            createWorkbook({ All: sheet, Autumn: sheet }),
        )

        expect(result).toMatchObject({
            wins: [{ item: 'Mug' }],
            errors: [
                {
                    sheetName: 'Autumn',
                    rowNumber: 2,
                    message: 'The same win is on the sheet “All”.',
                },
            ],
        })
    })

    it('does not count rows that are only formatted towards the limit', async () => {
        const { wins } = await readWinContent(
            appendRows(createMugWorkbook(), '<c s="1"/>'),
        )

        expect(wins).toHaveLength(1)
    })

    it('is refused when it has too many filled rows', async () => {
        await expect(
            readWinContent(appendRows(createMugWorkbook(), '<c><v>1</v></c>')),
        ).rejects.toThrow('more than 20,000 rows')
    })

    it('is refused by name in the .xls format', async () => {
        const bytes = CFB.write(CFB.utils.cfb_new(), { type: 'buffer' })

        await expect(readWinContent(bytes)).rejects.toThrow('such as .xls,')
    })

    it('is refused when it would unpack to over 30 MB', async () => {
        const bytes = zipSync({ 'sheet.xml': new Uint8Array(32 * 1024 * 1024) })

        await expect(readWinContent(bytes)).rejects.toThrow('too big to open')
    })

    it('is refused when it is truncated', async () => {
        await expect(
            readWinContent(createMugWorkbook().slice(0, 500)),
        ).rejects.toThrow('damaged')
    })
})
