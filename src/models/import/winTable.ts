import {
    assignField,
    type ColumnField,
    hasRequiredColumns,
    matchColumns,
} from './columns'
import { type DateOrder, detectDateOrder } from './dates'
import { findOutcomeColumn } from './outcomeColumn'
import type { SheetRow } from './sheet'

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

export const createTable = (
    sheetName: string | null,
    headings: string[],
    rows: SheetRow[],
): WinTable => {
    const outcomeIndex = findOutcomeColumn(headings, rows)
    const fields = matchColumns(
        headings.map((heading, index) =>
            index === outcomeIndex ? '' : heading,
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
