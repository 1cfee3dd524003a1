import sumBy from 'lodash/sumBy'
import {
    createRowLimitError,
    MAX_ROW_COUNT,
    ImportRefusedError,
} from '../../../models/import/limits'
import { findWinTables } from '../../../models/import/tableSearch'
import type { WinTable } from '../../../models/import/winTable'
import type { PickedFile } from '../../../types/device'
import { parseCsv } from './csv'
import { decodeText, readFileBytes } from './fileContent'
import { isCompoundFile, parseWorkbook } from './workbook'
import { isZipArchive } from './zip'

/** Resolves to at least one table, or rejects with ImportRefusedError. The file's name is not used. */
export const readWinFile = async (file: PickedFile): Promise<WinTable[]> => {
    const bytes = await readFileBytes(file)
    if (isCompoundFile(bytes)) {
        throw new ImportRefusedError(
            'This is an old Office file, such as .xls, or it has a password. Save your wins as .xlsx or CSV, without a password.',
        )
    }
    const sheets = isZipArchive(bytes)
        ? parseWorkbook(bytes)
        : parseCsv(decodeText(bytes))
    const tables = sheets.flatMap(findWinTables)
    if (tables.length === 0) {
        throw new ImportRefusedError(
            'There is no table of wins in this file. Choose a spreadsheet saved as .xlsx, CSV or TSV, with a Date column and a Prize column.',
        )
    }
    const rowCount = sumBy(tables, table => table.rows.length)
    if (rowCount === 0) {
        throw new ImportRefusedError(
            'This file has headings, but no wins under them.',
        )
    }
    if (rowCount > MAX_ROW_COUNT) {
        throw createRowLimitError('rows')
    }
    return tables.filter(table => table.rows.length > 0)
}
