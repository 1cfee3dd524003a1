import groupBy from 'lodash/groupBy'
import maxBy from 'lodash/maxBy'
import orderBy from 'lodash/orderBy'
import sum from 'lodash/sum'
import sumBy from 'lodash/sumBy'
import { CATEGORY_IDS, type CategoryId } from './category'
import { countDays, type DayDate } from './day'
import { getEntryCount, type MonthSummaries } from './daySummary'
import { type DateRange, isInRange } from './period'
import { sortByKey } from './sort'
import { getPrizePence, sumPrizePence, type Win } from './win'

export interface LoggedDay {
    dayDate: DayDate
    /** In the order of CATEGORY_IDS. */
    categoryCounts: number[]
    /** At least 1. */
    entryCount: number
}

export interface Totals {
    entryCount: number
    winCount: number
    /** The wins that count in a win rate: those that were not imported. */
    ratedWinCount: number
    prizePence: number
}

export interface CategoryTotals extends Totals {
    category: CategoryId | null
}

export interface Stats extends Totals {
    /** Oldest first. */
    loggedDays: LoggedDay[]
    wins: Win[]
    /** The range from the first day that was ever logged. Null when that day is after it. */
    activeRange: DateRange | null
    bestDay: LoggedDay | undefined
    topPrize: Win | undefined
    /** The categories that have an entry or a win, with the most entries first. */
    categories: CategoryTotals[]
}

/** Oldest first. */
export const listLoggedDays = (summaries: MonthSummaries): LoggedDay[] => {
    const days = Object.values(summaries)
        .flatMap(monthSummary => Object.entries(monthSummary))
        .map(([dayDate, summary]) => {
            const categoryCounts = CATEGORY_IDS.map(category =>
                getEntryCount(summary, category),
            )
            return { dayDate, categoryCounts, entryCount: sum(categoryCounts) }
        })
        .filter(day => day.entryCount > 0)
    return sortByKey(days, day => day.dayDate)
}

const getActiveRange = (
    range: DateRange,
    firstLoggedDay: DayDate | undefined,
): DateRange | null => {
    if (firstLoggedDay === undefined || firstLoggedDay > range.lastDay) {
        return null
    }
    return firstLoggedDay > range.firstDay
        ? { ...range, firstDay: firstLoggedDay }
        : range
}

const computeTotals = (entryCount: number, wins: Win[]): Totals => ({
    entryCount,
    winCount: wins.length,
    ratedWinCount: wins.filter(win => !win.imported).length,
    prizePence: sumPrizePence(wins),
})

const computeCategoryTotals = (
    days: LoggedDay[],
    wins: Win[],
): CategoryTotals[] => {
    const winsByCategory = groupBy(wins, win => win.category)
    const categories = [...CATEGORY_IDS, null]
        .map((category, index) => {
            const entryCount =
                category === null
                    ? 0
                    : sumBy(days, day => day.categoryCounts[index])
            const categoryWins = winsByCategory[String(category)] ?? []
            return { category, ...computeTotals(entryCount, categoryWins) }
        })
        .filter(totals => totals.entryCount > 0 || totals.winCount > 0)
    return orderBy(categories, ['entryCount', 'winCount'], ['desc', 'desc'])
}

/** The one source of the figures on Stats and in an export. */
export const computeStats = (
    allDays: LoggedDay[],
    allWins: Win[],
    range: DateRange,
): Stats => {
    const loggedDays = allDays.filter(day => isInRange(day.dayDate, range))
    const wins = allWins.filter(win => isInRange(win.dayDate, range))
    const entryCount = sumBy(loggedDays, day => day.entryCount)
    const valuedWins = wins.filter(win => getPrizePence(win) > 0)
    return {
        ...computeTotals(entryCount, wins),
        loggedDays,
        wins,
        activeRange: getActiveRange(range, allDays.at(0)?.dayDate),
        // maxBy keeps the first of equal values, and a tie goes to the latest day.
        bestDay: maxBy([...loggedDays].reverse(), day => day.entryCount),
        topPrize: maxBy(valuedWins, getPrizePence),
        categories: computeCategoryTotals(loggedDays, wins),
    }
}

/** The number of days that the daily average covers. */
export const countActiveDays = ({ activeRange }: Stats): number =>
    activeRange === null
        ? 0
        : countDays(activeRange.firstDay, activeRange.lastDay)
