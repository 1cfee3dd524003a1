import { countActiveDays, type Stats, type Totals } from './stats'
import { formatInteger } from './text'

export const NO_VALUE = '—'

/** Rounds halves up. toFixed alone would give 1.1 for 23 / 20. */
const formatQuotient = (dividend: number, divisor: number): string =>
    (Math.round((dividend * 10) / divisor) / 10).toFixed(1)

export const formatDailyAverage = (stats: Stats): string => {
    const dayCount = countActiveDays(stats)
    return dayCount === 0
        ? NO_VALUE
        : formatQuotient(stats.entryCount, dayCount)
}

export const formatWinRate = ({
    entryCount,
    ratedWinCount,
}: Totals): string => {
    if (entryCount === 0) {
        return NO_VALUE
    }
    const percentage = formatQuotient(ratedWinCount * 100, entryCount)
    return ratedWinCount > 0 && percentage === '0.0'
        ? '<0.1%'
        : `${percentage}%`
}

/** "1 in 20". Null without wins, or with more wins than entries. */
export const formatOdds = ({
    entryCount,
    ratedWinCount,
}: Totals): string | null =>
    ratedWinCount === 0 || ratedWinCount > entryCount
        ? null
        : `1 in ${formatInteger(Math.round(entryCount / ratedWinCount))}`

/** From 0 to 1. */
export const computeShare = (part: number, total: number): number =>
    total === 0 ? 0 : part / total

export const formatShare = (share: number): string => {
    const percentage = Math.round(share * 100)
    return share > 0 && percentage === 0 ? '<1%' : `${percentage}%`
}
