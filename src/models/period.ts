import dayjs from 'dayjs'
import { addDays, type DayDate, formatMonth, getMonth, toDayDate } from './day'

export type PeriodKind = 'last7Days' | 'last30Days' | 'month' | 'year' | 'all'

export interface Period {
    kind: PeriodKind
    /** For a month or year: 0 is the current one, and -1 the one before. */
    offset: number
}

/** Includes both days. */
export interface DateRange {
    firstDay: DayDate
    lastDay: DayDate
}

/** A range never extends past `today`. */
export const getDateRange = (
    { kind, offset }: Period,
    today: DayDate,
): DateRange => {
    switch (kind) {
        case 'last7Days':
            return { firstDay: addDays(today, -6), lastDay: today }
        case 'last30Days':
            return { firstDay: addDays(today, -29), lastDay: today }
        case 'month':
        case 'year': {
            const start = dayjs(today).startOf(kind).add(offset, kind)
            return {
                firstDay: toDayDate(start),
                lastDay: offset === 0 ? today : toDayDate(start.endOf(kind)),
            }
        }
        case 'all':
            return { firstDay: '0001-01-01', lastDay: today }
    }
}

export const isInRange = (dayDate: DayDate, range: DateRange): boolean =>
    dayDate >= range.firstDay && dayDate <= range.lastDay

export const formatPeriod = (period: Period, today: DayDate): string => {
    const { firstDay } = getDateRange(period, today)
    switch (period.kind) {
        case 'last7Days':
            return 'Last 7 days'
        case 'last30Days':
            return 'Last 30 days'
        case 'month':
            return formatMonth(getMonth(firstDay))
        case 'year':
            return firstDay.slice(0, 4)
        case 'all':
            return 'All time'
    }
}
