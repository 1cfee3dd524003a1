import { readWinFile } from '../../../../src/services/data/import/winFile'
import {
    BOOKMARKS_HTML,
    createFile,
    readWinContent,
} from '../../../support/import'

const HEADINGS = 'Date,Prize,Value,Category,Notified by'
const FIRST_ROW = '2026-05-02,Crème eggs,£12.50,Instagram,DM'
const SECOND_ROW = '2026-06-20,"Tent, blue",1100,Postal,Email'
const CLEAN_CSV = [HEADINGS, FIRST_ROW, SECOND_ROW].join('\n')

const readRow = (row: string, headings = HEADINGS) =>
    readWinContent(`${headings}\n${row}`)

describe('a CSV file of wins', () => {
    it('gives each field of each win', async () => {
        const { wins } = await readWinContent(CLEAN_CSV)

        expect(wins).toMatchObject([
            {
                dayDate: '2026-05-02',
                item: 'Crème eggs',
                valuePence: 1250,
                category: 'instagram',
                notifiedBy: 'dm',
                notes: null,
                imported: true,
            },
            { item: 'Tent, blue', valuePence: 110_000, category: 'postal' },
        ])
    })

    it('derives the id that earlier imports stored', async () => {
        const { wins } = await readRow(FIRST_ROW)

        expect(wins[0].id).toBe('767089ca-174e-5c86-adef-1327aeb01321')
    })

    it.each([
        ['Windows-1252', Buffer.from(CLEAN_CSV, 'latin1')],
        ['UTF-16', Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le')],
        ['decomposed accents', CLEAN_CSV.normalize('NFD')],
        ['U+0000', CLEAN_CSV.replace('eggs', 'eg\0gs')],
        ['mixed line endings', `${HEADINGS}\r\n${FIRST_ROW}\r${SECOND_ROW}\n`],
        ['spaces after commas', CLEAN_CSV.replace(/,(?! )/g, ', ')],
        ['tabs', CLEAN_CSV.replace(/,(?! )/g, '\t')],
        [
            'semicolons and decimal commas',
            `sep=;\n${CLEAN_CSV.replace(/,(?! )/g, ';').replace('12.50', '12,50')}`,
        ],
        ['final separators', `${HEADINGS}\n${FIRST_ROW},\n${SECOND_ROW},`],
        [
            'other spellings',
            CLEAN_CSV.replace('Instagram,DM', 'insta,ＤＭ').replace(
                '2026-05-02',
                '2nd May 26',
            ),
        ],
        [
            'longer names',
            CLEAN_CSV.replace('Instagram,DM', 'IG like & share,Insta message'),
        ],
        [
            'month-first dates',
            CLEAN_CSV.replace(/2026-(..)-(..)/g, '$1/$2/2026'),
        ],
        [
            'titles, subheadings, repeated headings and totals',
            [
                'My wins, 2026',
                '',
                HEADINGS,
                'May 2026',
                FIRST_ROW,
                'May total,1,12.50',
                ',,,',
                ',JUNE',
                'July,No wins this month',
                HEADINGS,
                SECOND_ROW,
                ',Grand total:,1112.50',
                ',,1112.50',
            ].join('\n'),
        ],
    ])('gives the same records with %s', async (_name, content) => {
        expect(await readWinContent(content)).toEqual(
            await readWinContent(CLEAN_CSV),
        )
    })

    it('keeps the space before a quotation within a cell', async () => {
        const { wins } = await readRow('2/5/26;Book, "Emma"', 'Date;Prize')

        expect(wins[0].item).toBe('Book, "Emma"')
    })

    it('reads a second table whose columns are in another order', async () => {
        const { wins } = await readRow(`${FIRST_ROW}\nPrize,Date\nMug,1/7/26`)

        expect(wins[1]).toMatchObject({ item: 'Mug', dayDate: '2026-07-01' })
    })

    it.each([
        ['31/04/2026,Mug', '“31/04/2026” is not a real date.'],
        ['9/1/2027,Mug', '“9/1/2027” is in the future.'],
        ['2 May,Mug', '“2 May” needs a day, a month and a year.'],
        [',Total War game,30', 'There is no date.'],
        [',£100,100,Text', 'There is no date.'],
        ['31 Feb 2026,50,50', '“31 Feb 2026” is not a real date.'],
        [',£100,100', 'There is no date.'],
        [',500,500', 'There is no date.'],
        ['3 March,250,250', '“3 March” needs a day, a month and a year.'],
        ['2/5/2026,,15', 'There is no prize.'],
        ['2/5/2026', 'There is no prize.'],
        [
            '2/5/2026,Tent,£1,100,Postal,',
            expect.stringContaining('don’t line up with the headings'),
        ],
    ])('lists the row %s with its cause', async (row, message) => {
        expect(await readRow(`\n${row}`)).toMatchObject({
            wins: [],
            errors: [{ rowNumber: 3, message }],
        })
    })

    it('does not read an unquoted £1,100 as £1 when every row has one', async () => {
        const { errors } = await readRow(
            '2/5/26,Tent,£1,100\n3/5/26,Car,£9,000',
            'Date,Prize,Value',
        )

        expect(errors).toMatchObject([{ rowNumber: 2 }, { rowNumber: 3 }])
    })

    it('does not read an unquoted £1,100 as £1 when rows omit their last cells', async () => {
        const { errors } = await readRow('2/5/26,Tent,£1,100\n3/5/26,Mug,5')

        expect(errors).toMatchObject([{ rowNumber: 2 }])
    })

    it('lists the rows of an entry log that are not marked as won', async () => {
        const result = await readRow(
            '2/5/26,Mug,Yes\n3/5/26,Car,No\n4/5/26,Tent,\n5/5/26,Hat,Runner-up',
            'Date,Prize,Won?',
        )

        expect(result).toMatchObject({
            wins: [{ item: 'Mug' }, { item: 'Hat' }],
            errors: [
                { rowNumber: 3, message: 'This is not marked as won.' },
                { rowNumber: 4 },
            ],
        })
    })

    it('keeps unmatched columns and unreadable values in the notes', async () => {
        const { wins } = await readRow(
            '2/5/26,Mug,$9,Radio,Pigeon,Mum',
            `${HEADINGS},Given to`,
        )

        expect(wins[0]).toMatchObject({
            valuePence: null,
            category: null,
            notifiedBy: 'other',
            notes: 'Given to: Mum\nValue: $9\nCategory: Radio\nNotified by: Pigeon',
        })
    })

    it.each([
        ['GBP', 2000],
        ['£', 2000],
        ['', 2000],
        ['EUR', null],
        ['AUD', null],
    ])(
        'reads 20 with a Currency column of "%s" as %s pence',
        async (currency, expectedPence) => {
            const { wins } = await readRow(
                `2026-05-02,Mug,20,${currency}`,
                'Date,Prize,Value,Currency',
            )

            expect(wins[0].valuePence).toBe(expectedPence)
        },
    )

    it('shortens a long prize by code points and keeps it whole in the notes', async () => {
        const item = '🎁'.repeat(121)

        const { wins } = await readRow(`2/5/26,${item}`)

        expect(wins[0]).toMatchObject({
            item: `${'🎁'.repeat(119)}…`,
            notes: `Prize: ${item}`,
        })
    })

    it('warns when it shortens the notes', async () => {
        const { wins, warnings } = await readRow(
            `2/5/26,Mug,${'a'.repeat(501)}`,
            'Date,Prize,Notes',
        )

        expect(wins[0].notes).toHaveLength(500)
        expect(warnings).toMatchObject([
            { rowNumber: 2, message: 'Notes shortened to 500 characters.' },
        ])
    })

    it.each([
        ['is empty', ''],
        ['no wins under them', HEADINGS],
        ['no table of wins', BOOKMARKS_HTML],
        [
            'Row 2 has a stray quotation mark',
            `${HEADINGS}\n2/5/26,"Mug\n${FIRST_ROW}`,
        ],
        ['more than 20,000 rows', HEADINGS + '\n2/5/26,Mug'.repeat(20_001)],
    ])('is refused with "%s"', async (message, content) => {
        await expect(readWinContent(content)).rejects.toThrow(message)
    })

    it('is refused unread when it is over 10 MB', async () => {
        const file = {
            ...createFile(''),
            byteCount: 11e6,
            readBytes: jest.fn(),
        }

        await expect(readWinFile(file)).rejects.toThrow('over 10 MB')
        expect(file.readBytes).not.toHaveBeenCalled()
    })
})
