import dayjs from 'dayjs'

/** A local calendar day as YYYY-MM-DD. String order is date order. */
export type DayDate = string

/** A calendar month as YYYY-MM. */
export type Month = string

/** A UTC time in ISO 8601 with milliseconds. String order is time order. */
export type Instant = string

export const MS_PER_DAY = 24 * 60 * 60 * 1000

export const toDayDate = (date: Date | dayjs.Dayjs): DayDate =>
    dayjs(date).format('YYYY-MM-DD')

export const getMonth = (dayDate: DayDate): Month => dayDate.slice(0, 7)

/** Adds calendar days, so a day with a clock change counts as one. */
export const addDays = (dayDate: DayDate, dayCount: number): DayDate =>
    toDayDate(dayjs(dayDate).add(dayCount, 'day'))

/** Clamps to the last day of a shorter month. */
export const addMonths = (dayDate: DayDate, monthCount: number): DayDate =>
    toDayDate(dayjs(dayDate).add(monthCount, 'month'))

/** Counts both `firstDay` and `lastDay`. */
export const countDays = (firstDay: DayDate, lastDay: DayDate): number =>
    dayjs(lastDay).diff(firstDay, 'day') + 1

const isSameYear = (first: DayDate, second: DayDate): boolean =>
    first.slice(0, 4) === second.slice(0, 4)

/** "8 Jan" */
export const formatDayOfMonth = (dayDate: DayDate): string =>
    dayjs(dayDate).format('D MMM')

/** "8 Jan", with the year when it is not the year of `today`. */
export const formatShortDay = (dayDate: DayDate, today: DayDate): string =>
    dayjs(dayDate).format(isSameYear(dayDate, today) ? 'D MMM' : 'D MMM YYYY')

/** "8 January 2027" */
export const formatLongDay = (dayDate: DayDate): string =>
    dayjs(dayDate).format('D MMMM YYYY')

/** "Today, 8 January", "Yesterday, 7 Jan" or "Wed, 6 Jan". */
export const formatDayHeading = (dayDate: DayDate, today: DayDate): string => {
    if (dayDate === today) {
        return dayjs(dayDate).format('[Today], D MMMM')
    }
    const dayName =
        dayDate === addDays(today, -1)
            ? 'Yesterday'
            : dayjs(dayDate).format('ddd')
    return `${dayName}, ${formatShortDay(dayDate, today)}`
}

/** "January 2027" */
export const formatMonth = (month: Month): string =>
    dayjs(month).format('MMMM YYYY')

/** "today at 14:05" or "7 Jan at 14:05", in local time. */
export const formatInstant = (instant: Instant, today: DayDate): string => {
    const time = dayjs(instant)
    const dayDate = toDayDate(time)
    return `${dayDate === today ? 'today' : formatShortDay(dayDate, today)} at ${time.format('HH:mm')}`
}
