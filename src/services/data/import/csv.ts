import maxBy from 'lodash/maxBy'
import Papa from 'papaparse'
import { countMatchedColumns } from '../../../models/import/columns'
import {
    createRowLimitError,
    MAX_PARSED_ROW_COUNT,
    ImportRefusedError,
} from '../../../models/import/limits'
import type { Sheet, SheetRow } from '../../../models/import/sheet'
import { findWinTables } from '../../../models/import/tableSearch'
import { sanitizeText } from '../../../models/text'

const DELIMITERS = ['\t', ';', '|', ',']
const SAMPLE_LENGTH = 50_000
const SAMPLE_ROW_COUNT = 50

/**
 * Papa Parse accepts one kind of line ending, and an opening quote only directly
 * after the delimiter. The content of quoted cells is not changed.
 */
const normalizeCsv = (text: string, delimiter: string): string =>
    text.replace(
        new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")+)|\\r\\n?`, 'gm'),
        (_match, prefix?: string, quotedCell?: string) =>
            quotedCell ? prefix + quotedCell : '\n',
    )

/** Undefined when `delimiter` gives no table. */
const scoreDelimiter = (
    text: string,
    delimiter: string,
): number | undefined => {
    const sample = normalizeCsv(text.slice(0, SAMPLE_LENGTH), delimiter)
    const { data } = Papa.parse<string[]>(sample, {
        delimiter,
        newline: '\n',
        skipEmptyLines: 'greedy',
    })
    const rows = data.slice(0, SAMPLE_ROW_COUNT).map((cells, index) => ({
        rowNumber: index + 1,
        cells: cells.map(sanitizeText),
    }))
    const table = findWinTables({ name: null, rows }).at(0)
    return table && countMatchedColumns(table.fields)
}

const parseRows = (text: string, delimiter: string): SheetRow[] => {
    const rows: SheetRow[] = []
    let rowNumber = 0
    Papa.parse<string[]>(normalizeCsv(text, delimiter), {
        delimiter,
        newline: '\n',
        step: ({ data, errors }) => {
            rowNumber += 1
            // After a stray quote, the following rows would become part of one cell.
            if (errors.length > 0) {
                throw new ImportRefusedError(
                    `Row ${rowNumber} has a stray quotation mark ("). Remove it and try again.`,
                )
            }
            const cells = data.map(cell => cell && sanitizeText(cell))
            if (cells.some(Boolean)) {
                rows.push({ rowNumber, cells })
            }
            if (rows.length > MAX_PARSED_ROW_COUNT) {
                throw createRowLimitError('rows')
            }
        },
    })
    return rows
}

/** Returns one sheet, or none when the start of `text` has no table of wins. */
export const parseCsv = (text: string): Sheet[] => {
    // Papa Parse's own choice compares row lengths, which titles and decimal commas distort.
    const delimiter = maxBy(DELIMITERS, candidate =>
        scoreDelimiter(text, candidate),
    )
    return delimiter ? [{ name: null, rows: parseRows(text, delimiter) }] : []
}
