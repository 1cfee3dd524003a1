import {
    assignField,
    type ColumnField,
    hasRequiredColumns,
    matchColumns,
} from './columns'
import { type DateOrder, detectDateOrder } from './dates'
import type { SheetRow } from './sheet'

const OUTCOME_HEADING = /^(wins?|won)\W*$/i
const COUNT_OR_ANSWER = /^(\d*|-|y|n|yes|no|true|false)$/i

/** The rows under one row of headings, with the user's choices for reading them. */
export interface WinTable {
    sheetName: string | null
    /** Empty strings when the table has no headings. */
    headings: string[]
    rows: SheetRow[]
    /** What the date column shows by itself. */
    detectedDateOrder: DateOrder
    fields: ColumnField[]
    isMonthFirst: boolean
    isIncluded: boolean
}

const detectDateSettings = (
    rows: SheetRow[],
    fields: ColumnField[],
): Pick<WinTable, 'detectedDateOrder' | 'isMonthFirst'> => {
    const dateIndex = fields.indexOf('dayDate')
    const order = detectDateOrder(rows.map(row => row.cells[dateIndex] ?? ''))
    return { detectedDateOrder: order, isMonthFirst: order === 'monthFirst' }
}

/** True for a column such as "Wins" or "Won?" that has counts or answers, not prizes. */
const isOutcomeColumn = (
    heading: string,
    rows: SheetRow[],
    columnIndex: number,
): boolean =>
    OUTCOME_HEADING.test(heading) &&
    rows.every(row => COUNT_OR_ANSWER.test(row.cells[columnIndex] ?? ''))

export const createTable = (
    sheetName: string | null,
    headings: string[],
    rows: SheetRow[],
): WinTable => {
    const fields = matchColumns(
        headings.map((heading, index) =>
            isOutcomeColumn(heading, rows, index) ? '' : heading,
        ),
    )
    return {
        sheetName,
        headings,
        rows,
        fields,
        isIncluded: true,
        ...detectDateSettings(rows, fields),
    }
}

export const assignColumn = (
    table: WinTable,
    columnIndex: number,
    field: ColumnField,
): WinTable => {
    const fields = assignField(table.fields, columnIndex, field)
    const hasSameDateColumn =
        fields.indexOf('dayDate') === table.fields.indexOf('dayDate')
    return hasSameDateColumn
        ? { ...table, fields }
        : { ...table, fields, ...detectDateSettings(table.rows, fields) }
}

export const isImportable = (table: WinTable): boolean =>
    table.isIncluded && hasRequiredColumns(table.fields)

export const isOwnExport = (table: WinTable): boolean =>
    table.fields.includes('id')
