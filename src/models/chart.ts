import dayjs from 'dayjs'
import sortedIndex from 'lodash/sortedIndex'
import sumBy from 'lodash/sumBy'
import { countDays, type DayDate, toDayDate } from './day'
import type { DateRange } from './period'
import type { LoggedDay } from './stats'

const MAX_BAR_COUNT = 60
const MAX_DAYS_IN_DAY_BARS = 31
const MAX_DAYS_IN_WEEK_BARS = 26 * 7

const DATE_FORMATS = {
    day: { axis: 'D MMM', description: 'dddd D MMMM' },
    week: { axis: 'D MMM', description: '[Week of] D MMMM' },
    month: { axis: 'MMM [’]YY', description: 'MMMM YYYY' },
    year: { axis: 'YYYY', description: 'YYYY' },
}

type BarUnit = keyof typeof DATE_FORMATS

export interface Bar {
    axisLabel: string
    /** The bar's dates in full, for a screen reader. */
    description: string
    entryCount: number
}

export interface Chart {
    unit: BarUnit
    bars: Bar[]
}

const chooseUnit = ({ firstDay, lastDay }: DateRange): BarUnit => {
    const dayCount = countDays(firstDay, lastDay)
    if (dayCount <= MAX_DAYS_IN_DAY_BARS) {
        return 'day'
    }
    if (dayCount <= MAX_DAYS_IN_WEEK_BARS) {
        return 'week'
    }
    const monthCount =
        dayjs(lastDay).diff(dayjs(firstDay).startOf('month'), 'month') + 1
    return monthCount <= MAX_BAR_COUNT ? 'month' : 'year'
}

const getBarStart = (dayDate: DayDate, unit: BarUnit): dayjs.Dayjs =>
    // A UK week starts on Monday, and dayjs's starts on Sunday.
    unit === 'week'
        ? dayjs(dayDate).subtract(1, 'day').startOf('week').add(1, 'day')
        : dayjs(dayDate).startOf(unit)

/** `loggedDays` must be oldest first. */
export const computeChart = (
    loggedDays: LoggedDay[],
    range: DateRange,
): Chart => {
    const unit = chooseUnit(range)
    const axisFormat =
        countDays(range.firstDay, range.lastDay) <= 7
            ? 'ddd'
            : DATE_FORMATS[unit].axis
    const dayDates = loggedDays.map(day => day.dayDate)
    const bars: Bar[] = []
    for (
        let start = getBarStart(range.firstDay, unit);
        toDayDate(start) <= range.lastDay;
        start = start.add(1, unit)
    ) {
        const days = loggedDays.slice(
            sortedIndex(dayDates, toDayDate(start)),
            sortedIndex(dayDates, toDayDate(start.add(1, unit))),
        )
        bars.push({
            axisLabel: start.format(axisFormat),
            description: start.format(DATE_FORMATS[unit].description),
            entryCount: sumBy(days, day => day.entryCount),
        })
    }
    return { unit, bars: bars.slice(-MAX_BAR_COUNT) }
}
