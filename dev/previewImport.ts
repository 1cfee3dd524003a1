import omit from 'lodash/omit'
import { readFile, stat } from 'node:fs/promises'
import { toDayDate } from '../src/models/day'
import {
    createDefaultSchedule,
    createImportedLink,
    planLinkImport,
} from '../src/models/import/linkPlan'
import { readWins, type RowMessage } from '../src/models/import/readWins'
import { listTableWarnings } from '../src/models/import/tableMessages'
import { isImportable } from '../src/models/import/winTable'
import { readLinkFile } from '../src/services/data/import/linkFile'
import { readWinFile } from '../src/services/data/import/winFile'
import type { PickedFile } from '../src/types/device'

const OMITTED_FIELDS = ['id', 'createdAt', 'updatedAt', 'syncedAt', 'deleted']

type PrintedMessage = Omit<RowMessage, 'sheetName'>

interface Preview {
    records: object[]
    errors: PrintedMessage[]
}

const today = toDayDate(new Date())

const previewWins = async (file: PickedFile): Promise<Preview> => {
    const tables = await readWinFile(file)
    const tableWarnings = listTableWarnings(tables)
    if (!tables.some(isImportable)) {
        throw new Error(tableWarnings.join('\n'))
    }
    const { wins, errors, warnings } = readWins(tables, today)
    const addSheetName = ({
        sheetName,
        rowNumber,
        message,
    }: RowMessage): PrintedMessage => ({
        rowNumber,
        message:
            sheetName && tables.length > 1
                ? `${sheetName}: ${message}`
                : message,
    })
    tableWarnings.forEach(warning => console.warn(warning))
    for (const { rowNumber, message } of warnings.map(addSheetName)) {
        console.warn(`Row ${rowNumber}: ${message}`)
    }
    return { records: wins, errors: errors.map(addSheetName) }
}

const previewLinks = async (file: PickedFile): Promise<Preview> => {
    const { links } = await readLinkFile(file)
    const records = planLinkImport(links, [], today).newLinks.map(link =>
        createImportedLink(link, createDefaultSchedule(today)),
    )
    return { records, errors: [] }
}

const printPreview = async ([kind, path]: string[]): Promise<void> => {
    if (!['wins', 'links'].includes(kind) || !path) {
        throw new Error('Usage: npm run -s preview-import -- wins|links FILE')
    }
    const file = {
        name: path,
        byteCount: (await stat(path)).size,
        readBytes: () => readFile(path),
    }
    const preview = await (kind === 'wins' ? previewWins : previewLinks)(file)
    const records = preview.records.map(record => omit(record, OMITTED_FIELDS))
    console.log(JSON.stringify({ ...preview, records }, null, 2))
}

printPreview(process.argv.slice(2)).catch((error: Error) => {
    console.error(error.message)
    process.exitCode = 1
})
