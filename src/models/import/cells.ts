import memoize from 'lodash/memoize'
import type { DayDate } from '../day'
import { FORMULA_PATTERN } from '../exportFormat'
import { truncateText } from '../text'
import { type ColumnField, isNotesHeading } from './columns'
import { type DateFailure, parseDate } from './dates'
import type { WinTable } from './winTable'

const MAX_QUOTED_LENGTH = 40
const GROUPED_AMOUNT = /^£?\d{1,3},\d{3}(\.\d+)?$/

const DATE_FAILURE_TEXTS: Record<DateFailure, string> = {
    unreadable: 'can’t be read as a date. Write it like 31/01/2026.',
    incomplete: 'needs a day, a month and a year.',
    nonexistent: 'is not a real date.',
}

export const quoteCell = (text: string): string =>
    `“${truncateText(text, MAX_QUOTED_LENGTH)}”`

/** Removes the apostrophe that keeps a spreadsheet from running the text as a formula. */
export const unescapeCell = (text: string = ''): string =>
    text[0] === "'" && FORMULA_PATTERN.test(text) ? text.slice(1).trim() : text

type CellGetter = (cells: string[], field: ColumnField) => string

/** The getter returns an empty string for a field without a column. */
export const createCellGetter = ({ fields }: WinTable): CellGetter => {
    const indexes = Object.fromEntries(
        fields.map((field, index) => [field, index]),
    )
    return (cells, field) =>
        field in indexes ? unescapeCell(cells[indexes[field]]) : ''
}

/** The check is true for a row in which an unquoted comma has moved the later cells. */
export const createSplitCellCheck = ({
    fields,
    headings,
    rows,
}: WinTable): ((cells: string[]) => boolean) => {
    const valueIndex = fields.indexOf('valuePence')
    const cellCounts = rows
        .map(row => row.cells.length)
        .concat(headings.length)
        .sort((first, second) => first - second)
    // Some programs end every row but the headings with a separator.
    const medianCellCount = cellCounts[Math.floor(rows.length / 2)]
    // A typed row can omit its last cells, so a split does not always make it too long.
    const isTyped = cellCounts[0] < headings.length
    const isTextAfterValue =
        fields[valueIndex + 1] !== 'notes' ||
        isNotesHeading(headings[valueIndex + 1])
    const hasSplitAmount = (cells: string[]): boolean =>
        GROUPED_AMOUNT.test(`${cells[valueIndex]},${cells[valueIndex + 1]}`)

    return cells =>
        cells.length > headings.length
            ? cells.length > medianCellCount || hasSplitAmount(cells)
            : isTyped && isTextAfterValue && hasSplitAmount(cells)
}

type WinDateResult = { dayDate: DayDate } | { errorMessage: string }

export const createDateReader = (
    { isMonthFirst }: WinTable,
    today: DayDate,
): ((text: string) => WinDateResult) =>
    memoize((text: string): WinDateResult => {
        if (text === '') {
            return { errorMessage: 'There is no date.' }
        }
        const { dayDate, failure } = parseDate(text, isMonthFirst)
        if (failure === undefined) {
            return dayDate > today
                ? { errorMessage: `${quoteCell(text)} is in the future.` }
                : { dayDate }
        }
        const cause = parseDate(text, !isMonthFirst).failure
            ? DATE_FAILURE_TEXTS[failure]
            : `is only a date with the ${isMonthFirst ? 'day' : 'month'} first.`
        return { errorMessage: `${quoteCell(text)} ${cause}` }
    })
