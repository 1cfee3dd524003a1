import { type DayDate, MS_PER_DAY } from '../day'
import { splitWords } from './normalize'

const MONTH_NAMES = splitWords(
    'january february march april may june july august september october november december',
)

const MAX_DATE_LENGTH = 60
const MIN_YEAR = 1970
// A spreadsheet's serial number for 1 January 1970.
const UNIX_EPOCH_SERIAL = 25_569

const SERIAL_NUMBER = /^[3-6]\d{4}(\.\d+)?$/
const COMPACT_DATE = /^((?:19|20)\d\d)([01]\d)(\d\d)$/
const TIME_SUFFIX = /(t|\s)\d{1,2}:\d\d.*/i
const IGNORED_WORD =
    /^(st|nd|rd|th|of|the|at|(mon|tues?|wed(s|nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?)$/

/** From 1, for a lower-case name or abbreviation. 0 for any other word. */
export const getMonthNumber = (word: string): number =>
    word.length < 3
        ? 0
        : MONTH_NAMES.findIndex(name => name.startsWith(word)) + 1

const formatUtcDay = (timeMs: number): DayDate =>
    new Date(timeMs).toISOString().slice(0, 10)

const splitDate = (text: string): string[] =>
    splitWords(
        SERIAL_NUMBER.test(text)
            ? formatUtcDay((Number(text) - UNIX_EPOCH_SERIAL) * MS_PER_DAY)
            : text.replace(TIME_SUFFIX, '').replace(COMPACT_DATE, '$1-$2-$3'),
    ).filter(word => !IGNORED_WORD.test(word))

/** Returns the year, the month and the day. */
const orderParts = (
    [first, second, third]: string[],
    isMonthFirst: boolean,
): string[] => {
    if (/^\d{4}$/.test(first)) {
        return [first, second, third]
    }
    return getMonthNumber(first) || (isMonthFirst && !getMonthNumber(second))
        ? [third, first, second]
        : [third, second, first]
}

const parseYear = (text: string): number => {
    if (text.length !== 2) {
        return text.length === 4 ? Number(text) : NaN
    }
    const year = 1900 + Number(text)
    return year < MIN_YEAR ? year + 100 : year
}

export type DateFailure = 'unreadable' | 'incomplete' | 'nonexistent'

type DateResult =
    | { dayDate: DayDate; failure?: undefined }
    | { dayDate?: undefined; failure: DateFailure }

/**
 * `isMonthFirst` applies only to dates such as 01/02/2026. A time is ignored.
 * Trying a list of dayjs formats on each cell is too slow without a JIT.
 */
export const parseDate = (text: string, isMonthFirst: boolean): DateResult => {
    const parts = text.length > MAX_DATE_LENGTH ? [] : splitDate(text)
    if (parts.length !== 3) {
        const isIncomplete =
            parts.length === 2 &&
            parts.every(part => Number(part) || getMonthNumber(part))
        return { failure: isIncomplete ? 'incomplete' : 'unreadable' }
    }
    const [yearText, monthText, dayText] = orderParts(parts, isMonthFirst)
    const year = parseYear(yearText)
    const month = getMonthNumber(monthText) || Number(monthText)
    const day = Number(dayText)
    if (Number.isNaN(year + month + day) || year < MIN_YEAR) {
        return { failure: 'unreadable' }
    }
    const date = new Date(Date.UTC(year, month - 1, day))
    return date.getUTCMonth() === month - 1 && date.getUTCDate() === day
        ? { dayDate: formatUtcDay(date.getTime()) }
        : { failure: 'nonexistent' }
}

export const isDate = (text: string): boolean =>
    !parseDate(text, false).failure || !parseDate(text, true).failure

/** `ambiguous` means that both orders read every date, with different results. */
export type DateOrder = 'dayFirst' | 'monthFirst' | 'ambiguous'

/** One date that can only be day first decides for the whole column. */
export const detectDateOrder = (texts: string[]): DateOrder => {
    let order: DateOrder = 'dayFirst'
    for (const text of new Set(texts)) {
        const dayFirstDate = parseDate(text, false).dayDate
        const monthFirstDate = parseDate(text, true).dayDate
        if (dayFirstDate && !monthFirstDate) {
            return 'dayFirst'
        }
        if (dayFirstDate !== monthFirstDate && order !== 'monthFirst') {
            order = dayFirstDate ? 'ambiguous' : 'monthFirst'
        }
    }
    return order
}
