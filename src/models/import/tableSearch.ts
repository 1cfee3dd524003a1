import maxBy from 'lodash/maxBy'
import {
    countMatchedColumns,
    hasRequiredColumns,
    matchColumns,
} from './columns'
import { isDate } from './dates'
import { foldCase } from './normalize'
import { countFilledCells, type Sheet, type SheetRow } from './sheet'
import { createTable, isOwnExport, type WinTable } from './winTable'

const MAX_TITLE_ROW_COUNT = 20

type Section = Pick<WinTable, 'headings' | 'rows'>

const hasRequiredHeadings = (cells: string[]): boolean =>
    hasRequiredColumns(matchColumns(cells))

const isHeadingRow = ({ cells }: SheetRow): boolean =>
    // The first test only saves time: nearly every other row has a date with two numbers.
    !cells.some(cell => /\d\D{1,14}\d/.test(cell)) &&
    hasRequiredHeadings(cells) &&
    !cells.some(isDate)

/** True for a title such as "Last updated, 3/5/26". */
const isCaptionRow = ({ cells }: SheetRow): boolean =>
    countFilledCells(cells) <= 2 && !isDate(cells.find(Boolean) ?? '')

/** Returns one section for each distinct row of headings. `rows` starts with one. */
const splitAtHeadings = (rows: SheetRow[]): Section[] => {
    const sections = new Map<string, Section>()
    let sectionRows: SheetRow[] = []
    for (const row of rows) {
        if (isHeadingRow(row)) {
            const key = foldCase(row.cells.join())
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
    return [...sections.values()]
}

const sliceColumns = (
    { headings, rows }: Section,
    startIndex: number,
    endIndex?: number,
): Section => ({
    headings: headings.slice(startIndex, endIndex),
    rows: rows
        .map(row => ({ ...row, cells: row.cells.slice(startIndex, endIndex) }))
        .filter(row => row.cells.some(Boolean)),
})

/** A table to the right starts where a heading repeats. */
const splitSideBySide = (section: Section): Section[] => {
    const headings = section.headings.map(foldCase)
    const splitIndex = headings.findIndex(
        (heading, index) =>
            heading !== '' &&
            headings.indexOf(heading) < index &&
            hasRequiredHeadings(headings.slice(0, index)) &&
            hasRequiredHeadings(headings.slice(index)),
    )
    return splitIndex === -1
        ? [section]
        : [
              sliceColumns(section, 0, splitIndex),
              ...splitSideBySide(sliceColumns(section, splitIndex)),
          ]
}

/** For a list of prizes that has no dates, so that the user is told why it is left out. */
const findUndatedSection = (rows: SheetRow[]): Section[] => {
    const headingIndex = rows
        .slice(0, MAX_TITLE_ROW_COUNT)
        .map(row => matchColumns(row.cells))
        .findIndex(
            fields =>
                fields.includes('item') && countMatchedColumns(fields) > 1,
        )
    return headingIndex === -1
        ? []
        : [
              {
                  headings: rows[headingIndex].cells,
                  rows: rows.slice(headingIndex + 1),
              },
          ]
}

/** For rows whose headings are unknown or missing. The user matches the columns. */
const findUnmatchedSection = (rows: SheetRow[]): Section[] => {
    const hasSeveralCells = (row: SheetRow): boolean =>
        countFilledCells(row.cells) > 1
    const firstIndex = rows.findIndex(
        row => hasSeveralCells(row) && row.cells.some(isDate),
    )
    if (firstIndex === -1) {
        return findUndatedSection(rows)
    }
    const headingRow = maxBy(
        rows.slice(0, firstIndex).filter(hasSeveralCells),
        row => countFilledCells(row.cells),
    )
    const headings = headingRow?.cells ?? rows[firstIndex].cells.map(() => '')
    const startIndex = headingRow ? rows.indexOf(headingRow) + 1 : firstIndex
    return [{ headings, rows: rows.slice(startIndex) }]
}

/** Empty when the sheet has neither the headings of wins nor a dated row. */
export const findWinTables = ({ name, rows }: Sheet): WinTable[] => {
    const toTable = (section: Section): WinTable =>
        createTable(name, section.headings, section.rows)
    const headingIndex = rows.findIndex(isHeadingRow)
    if (headingIndex === -1) {
        return findUnmatchedSection(rows).map(toTable)
    }
    const tables = splitAtHeadings(rows.slice(headingIndex))
        .flatMap(splitSideBySide)
        .map(toTable)
    // The dated rows above an export's wins are its entries.
    const rowsAbove = tables.some(isOwnExport)
        ? []
        : rows.slice(0, headingIndex).filter(row => !isCaptionRow(row))
    return [...findUnmatchedSection(rowsAbove).map(toTable), ...tables]
}
