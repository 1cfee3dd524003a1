import memoize from 'lodash/memoize'
import type { DayDate } from '../day'
import type { Win } from '../win'
import {
    createCellGetter,
    createDateReader,
    createSplitCellCheck,
} from './cells'
import { isLayoutRow } from './layoutRows'
import { createOutcomeCheck } from './outcomeColumn'
import { createDetailsReader } from './winDetails'
import { createWinBuilder, type WinBuilder } from './winIdentity'
import { isImportable, type WinTable } from './winTable'

export interface RowMessage {
    sheetName: string | null
    rowNumber: number
    /** For the user. */
    message: string
}

interface WinReadResult {
    wins: Win[]
    /** Rows that are not imported. */
    errors: RowMessage[]
    /** Rows that are imported with a cell moved to the notes or shortened. */
    warnings: RowMessage[]
}

interface RowResult {
    /** Null when the row cannot be read, and `message` is the cause. */
    win: Win | null
    message: string
}

/** The reader returns null for a row that is only layout. */
const createRowReader = (
    table: WinTable,
    today: DayDate,
    buildWin: WinBuilder,
): ((cells: string[]) => RowResult | null) => {
    const getCell = createCellGetter(table)
    const readDate = createDateReader(table, today)
    const readDetails = createDetailsReader(table)
    const isMarkedAsWon = createOutcomeCheck(table.headings, table.rows)
    const hasSplitCell = createSplitCellCheck(table)

    return cells => {
        const id = getCell(cells, 'id')
        const date = getCell(cells, 'dayDate')
        const item = getCell(cells, 'item')
        const value = getCell(cells, 'valuePence')
        if (id === '' && isLayoutRow(cells, date, item, value)) {
            return null
        }
        if (!isMarkedAsWon(cells)) {
            return { win: null, message: 'This is not marked as won.' }
        }
        if (hasSplitCell(cells)) {
            return {
                win: null,
                message:
                    'The cells don’t line up with the headings. Put quotation marks around anything with a comma in it.',
            }
        }
        const dateResult = readDate(date)
        if ('errorMessage' in dateResult) {
            return { win: null, message: dateResult.errorMessage }
        }
        if (item === '') {
            return { win: null, message: 'There is no prize.' }
        }
        const { fields, warnings } = readDetails(cells)
        const win = buildWin(
            { dayDate: dateResult.dayDate, ...fields },
            {
                id,
                imported: getCell(cells, 'imported'),
                createdAt: getCell(cells, 'createdAt'),
            },
        )
        return { win, message: warnings.join(' ') }
    }
}

/** Reads the importable tables of one file, in the file's order. */
export const readWins = (tables: WinTable[], today: DayDate): WinReadResult => {
    const result: WinReadResult = { wins: [], errors: [], warnings: [] }
    // With a builder for each sheet, a win that is listed on two sheets has one id.
    const getWinBuilder = memoize((_sheetName: string | null) =>
        createWinBuilder(),
    )
    const sheetNamesById = new Map<string, string | null>()
    for (const table of tables.filter(isImportable)) {
        const { sheetName } = table
        const readRow = createRowReader(table, today, getWinBuilder(sheetName))
        for (const { rowNumber, cells } of table.rows) {
            const { win, message } = readRow(cells) ?? {}
            if (win && sheetNamesById.has(win.id)) {
                result.errors.push({
                    sheetName,
                    rowNumber,
                    message: `The same win is on the sheet “${sheetNamesById.get(win.id)}”.`,
                })
                continue
            }
            if (win) {
                result.wins.push(win)
                sheetNamesById.set(win.id, sheetName)
            }
            if (message) {
                const messages = win ? result.warnings : result.errors
                messages.push({ sheetName, rowNumber, message })
            }
        }
    }
    return result
}
