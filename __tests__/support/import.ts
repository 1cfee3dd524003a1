import { utils, type WorkSheet, write } from '@e965/xlsx/dist/xlsx.mini.min.js'
import { readWins } from '../../src/models/import/readWins'
import { readWinFile } from '../../src/services/data/import/winFile'
import type { PickedFile } from '../../src/types/device'
import { TODAY } from '../test-data/records'

type Content = string | Uint8Array

export const createFile = (content: Content, name = 'wins.csv'): PickedFile => {
    const bytes = new Uint8Array(Buffer.from(content))
    return { name, byteCount: bytes.length, readBytes: async () => bytes }
}

export const readWinContent = async (content: Content) =>
    readWins(await readWinFile(createFile(content)), TODAY)

export const createSheet = (rows: unknown[][]) => utils.aoa_to_sheet(rows)

export const createWorkbook = (
    sheets: Record<string, WorkSheet>,
    date1904 = false,
) =>
    new Uint8Array(
        write(
            {
                SheetNames: Object.keys(sheets),
                Sheets: sheets,
                Workbook: { WBProps: { date1904 } },
            },
            { type: 'array' },
        ),
    )

export const BOOKMARKS_HTML = `<!DOCTYPE NETSCAPE-Bookmark-file-1>
<H1>Bookmarks</H1>
<DL><p>
    <DT><H3>Comps</H3>
    <DL><p>
        <DT><H3>Advents</H3>
        <DL><p>
            <DT><A HREF="https://example.com/advent">Tea &amp; cake advent</A>
        </DL><p>
        <DT><A HREF="https://www.instagram.com/p/spa/">Spa day</A>
        <DD>Tag a friend
        <DT><A HREF="place:sort=8">Most visited</A>
    </DL><p>
    <DT><A HREF="https://bank.example.com/"></A>
</DL><p>`
