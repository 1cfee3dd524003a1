import { parseAmount } from './amounts'
import { getMonthNumber, isDate, parseDate } from './dates'
import { splitWords } from './normalize'
import { countFilledCells } from './sheet'

const TOTAL_WORD = /\b((sub)?totals?|sum|average|count)\b/i
const LABEL_WORDS = new Set(
    splitWords(`total totals subtotal subtotals sum average count sub grand
        running overall all my for of the this to so far date number q quarter
        year yearly annual month monthly week weekly ytd spring summer autumn
        winter win wins won winnings prize prizes value amount entries gbp false no`),
)
const FULL_DATE_PREFIX = /^\d\w{0,3}[/. -]\w+[/. -]\d+/

/** True for text such as "January 2026", "3 wins" or "Grand total", but not "Total War". */
const isLabel = (text: string): boolean => {
    const words = splitWords(text)
    return words.length === 0
        ? /^[-–—=_*£\s]*$/.test(text)
        : words.every(
              word =>
                  LABEL_WORDS.has(word) ||
                  /^\d/.test(word) ||
                  getMonthNumber(word) > 0,
          )
}

const isTotalLabel = (text: string): boolean =>
    TOTAL_WORD.test(text) && isLabel(text)

/** True for a subheading, a total or an unused row, which is neither a win nor an error. */
export const isLayoutRow = (
    cells: string[],
    date: string,
    item: string,
    value: string,
): boolean => {
    if (!isLabel(item)) {
        return isTotalLabel(date)
    }
    const isSingleCell = countFilledCells(cells) === 1
    if (isDate(date)) {
        // A spreadsheet stores a typed "January 2026" as the first of that month.
        return isSingleCell
            ? Boolean(parseDate(date, false).dayDate?.endsWith('-01'))
            : isTotalLabel(item) && cells.every(isLabel)
    }
    // Three parts are a mistyped date, not the name of a period.
    if (FULL_DATE_PREFIX.test(date)) {
        return false
    }
    const isCashPrize =
        item.includes('£') ||
        (Number(item) > 0 && parseAmount(item) === parseAmount(value))
    return (
        isSingleCell ||
        cells.some(isTotalLabel) ||
        (!isCashPrize && cells.every(isLabel))
    )
}
