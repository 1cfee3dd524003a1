import sumBy from 'lodash/sumBy'
import { CATEGORY_IDS, type CategoryId } from './category'
import type { DayDate, Month } from './day'
import type { EntryEvent } from './entry'

/** All that screens, stats and exports know of a day's events. */
export interface DaySummary {
    /** A sum is negative when an undo has been restored before its entry. */
    deltaSums: Partial<Record<CategoryId, number>>
    eventCount: number
    unsentCount: number
}

export type MonthSummary = Record<DayDate, DaySummary>

export type MonthSummaries = Record<Month, MonthSummary>

export const EMPTY_DAY_SUMMARY: DaySummary = {
    deltaSums: {},
    eventCount: 0,
    unsentCount: 0,
}

export const addEventsToSummary = (
    summary: DaySummary,
    events: EntryEvent[],
): DaySummary => {
    const deltaSums = { ...summary.deltaSums }
    for (const { category, delta } of events) {
        deltaSums[category] = (deltaSums[category] ?? 0) + delta
    }
    const unsentEvents = events.filter(event => event.syncedAt === null)
    return {
        deltaSums,
        eventCount: summary.eventCount + events.length,
        unsentCount: summary.unsentCount + unsentEvents.length,
    }
}

export const getEntryCount = (
    summary: DaySummary,
    category: CategoryId,
): number => Math.max(0, summary.deltaSums[category] ?? 0)

export const getDayTotal = (summary: DaySummary): number =>
    sumBy(CATEGORY_IDS, category => getEntryCount(summary, category))
