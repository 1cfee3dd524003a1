import maxBy from 'lodash/maxBy'
import {
    assignField,
    type ColumnField,
    hasRequiredColumns,
    matchColumns,
} from './columns'
import { type DateOrder, detectDateOrder, isDate } from './dates'
import { countFilledCells, type Sheet, type SheetRow } from './sheet'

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

const createTable = (
    sheetName: string | null,
    headings: string[],
    rows: SheetRow[],
): WinTable => {
    const fields = matchColumns(headings)
    return {
        sheetName,
        headings,
        rows,
        fields,
        isIncluded: true,
        ...detectDateSettings(rows, fields),
    }
}

const isHeadingRow = ({ cells }: SheetRow): boolean =>
    // The first test only saves time: nearly every other row has a date with two numbers.
    !cells.some(cell => /\d\D{1,14}\d/.test(cell)) &&
    hasRequiredColumns(matchColumns(cells)) &&
    !cells.some(isDate)

/** Returns one table for each distinct row of headings. Rows above the first are titles. */
const splitAtHeadings = ({ name, rows }: Sheet): WinTable[] => {
    const sections = new Map<string, { headings: string[]; rows: SheetRow[] }>()
    let sectionRows: SheetRow[] = []
    for (const row of rows) {
        if (isHeadingRow(row)) {
            const key = row.cells.join().toLowerCase()
            const section = sections.get(key) ?? {
                headings: row.cells,
                rows: [],
            }
            sections.set(key, section)
            sectionRows = section.rows
        } else {
            sectionRows.push(row)
        }
    }
    return [...sections.values()].map(section =>
        createTable(name, section.headings, section.rows),
    )
}

/** For dated rows whose headings are unknown or missing. The user matches the columns. */
const findUnmatchedTable = ({ name, rows }: Sheet): WinTable[] => {
    const hasSeveralCells = (row: SheetRow): boolean =>
        countFilledCells(row.cells) > 1
    const firstIndex = rows.findIndex(
        row => hasSeveralCells(row) && row.cells.some(isDate),
    )
    if (firstIndex === -1) {
        return []
    }
    const headingRow = maxBy(
        rows.slice(0, firstIndex).filter(hasSeveralCells),
        row => countFilledCells(row.cells),
    )
    const headings = headingRow?.cells ?? rows[firstIndex].cells.map(() => '')
    const startIndex = headingRow ? rows.indexOf(headingRow) + 1 : firstIndex
    return [createTable(name, headings, rows.slice(startIndex))]
}

/** Empty when the sheet has neither the headings of wins nor a dated row. */
export const findWinTables = (sheet: Sheet): WinTable[] => {
    const tables = splitAtHeadings(sheet)
    return tables.length > 0 ? tables : findUnmatchedTable(sheet)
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
