// Metro inlines these named imports, so SheetJS is evaluated when the first workbook is opened.
import {
    type CellObject,
    read,
    SSF,
    utils,
    type WorkSheet,
} from '@e965/xlsx/dist/xlsx.mini.min.js'
import { zipSync } from 'fflate'
import memoize from 'lodash/memoize'
import round from 'lodash/round'
import sumBy from 'lodash/sumBy'
import times from 'lodash/times'
import { FOREIGN_CURRENCY } from '../../../models/import/amounts'
import {
    BYTES_PER_MEGABYTE,
    createRowLimitError,
    MAX_PARSED_ROW_COUNT,
    ImportRefusedError,
} from '../../../models/import/limits'
import type { Sheet, SheetRow } from '../../../models/import/sheet'
import { sanitizeText } from '../../../models/text'
import { decodeText, hasSignature } from './fileContent'
import { unpackArchive } from './zip'

const MAX_COLUMN_COUNT = 200

// A smaller workbook is parsed quickly enough without counting its rows first.
const ROW_CHECK_BYTE_COUNT = 2 * BYTES_PER_MEGABYTE
const CELL_VALUE_END_TAG = /<\/(v|is)>/

const isDateFormat = memoize(
    (format: string): boolean =>
        SSF.is_date(format) && /[dy]|mmm/i.test(format),
)

/** True for a time, a percentage or a foreign amount, whose number alone would mislead. */
const hasUnit = memoize(
    (format: string): boolean =>
        SSF.is_date(format) ||
        format.includes('%') ||
        FOREIGN_CURRENCY.test(format.replaceAll('[$', '[')),
)

const formatNumber = (
    value: number,
    format: string,
    date1904: boolean,
): string => {
    if (isDateFormat(format)) {
        return SSF.format('yyyy-mm-dd', value, { date1904 })
    }
    // A cash prize keeps its pound sign, but a format must not round the pence away.
    const isWholePounds = format.includes('£') && Number.isInteger(value)
    return hasUnit(format) || isWholePounds
        ? SSF.format(format, value)
        : String(round(value, 2))
}

const formatCell = (
    cell: CellObject | undefined,
    date1904: boolean,
): string => {
    if (cell?.v === undefined) {
        return ''
    }
    if (cell.t === 'e') {
        return utils.format_cell(cell)
    }
    return typeof cell.v === 'number'
        ? formatNumber(cell.v, String(cell.z ?? 'General'), date1904)
        : String(cell.v)
}

/** Every returned row has the same number of cells. */
const readRows = (sheet: WorkSheet, date1904: boolean): SheetRow[] => {
    // Object.entries skips the holes of this sparse array.
    const entries = Object.entries<CellObject[]>(sheet['!data'] ?? [])
    const columnCount = entries.reduce(
        (count, [, cells]) => Math.max(count, cells.length),
        0,
    )
    if (columnCount > MAX_COLUMN_COUNT) {
        throw new ImportRefusedError(
            `This workbook has more than ${MAX_COLUMN_COUNT} columns. Copy your wins into a new one.`,
        )
    }
    return entries
        .map(([rowIndex, cells]) => ({
            rowNumber: Number(rowIndex) + 1,
            cells: times(columnCount, index =>
                sanitizeText(formatCell(cells[index], date1904)),
            ),
        }))
        .filter(row => row.cells.some(Boolean))
}

/** A sheet's declared range is no measure: it includes rows that are only formatted. */
const countFilledRows = (content: Uint8Array): number =>
    decodeText(content)
        .split('</row>')
        .filter(rowXml => CELL_VALUE_END_TAG.test(rowXml)).length

const checkRowCount = (contents: Uint8Array[]): void => {
    if (
        sumBy(contents, content => content.length) > ROW_CHECK_BYTE_COUNT &&
        sumBy(contents, countFilledRows) > MAX_PARSED_ROW_COUNT
    ) {
        throw createRowLimitError('rows')
    }
}

const readSheets = (bytes: Uint8Array): Sheet[] => {
    const workbook = read(bytes, {
        type: 'array',
        dense: true,
        cellNF: true,
        cellText: false,
        cellHTML: false,
        cellFormula: false,
    })
    const date1904 = workbook.Workbook?.WBProps?.date1904 ?? false
    return workbook.SheetNames.map(name => ({
        name,
        rows: readRows(workbook.Sheets[name], date1904),
    }))
}

/** The container of an .xls workbook, and of an .xlsx workbook with a password. */
export const isCompoundFile = (bytes: Uint8Array): boolean =>
    hasSignature(bytes, '\xD0\xCF\x11\xE0')

/** `bytes` must be a ZIP archive. Date cells become YYYY-MM-DD. */
export const parseWorkbook = (bytes: Uint8Array): Sheet[] => {
    try {
        const entries = unpackArchive(bytes)
        checkRowCount(Object.values(entries))
        // SheetJS reads only archives, and would unpack the original without a limit.
        return readSheets(zipSync(entries, { level: 0 }))
    } catch (error) {
        throw error instanceof ImportRefusedError
            ? error
            : new ImportRefusedError(
                  'This file is damaged, or is not an Excel workbook. Save your wins as .xlsx or CSV and try again.',
              )
    }
}
