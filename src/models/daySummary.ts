import sumBy from 'lodash/sumBy'
import { CATEGORY_IDS, type CategoryId } from './category'
import { type DayDate, getMonth, type Month } from './day'
import type { EntryEvent } from './entry'
import { isFailed, isQueued } from './record'

/** All that screens, stats and exports know of a day's events. */
export interface DaySummary {
    /** A sum is negative when an undo has been restored before its entry. */
    deltaSums: Partial<Record<CategoryId, number>>
    eventCount: number
    /** Events in the backup queue. */
    unsentCount: number
    /** Events that the server refused. */
    failedCount: number
}

export type MonthSummary = Record<DayDate, DaySummary>

export type MonthSummaries = Record<Month, MonthSummary>

export const EMPTY_DAY_SUMMARY: DaySummary = {
    deltaSums: {},
    eventCount: 0,
    unsentCount: 0,
    failedCount: 0,
}

export const getDaySummary = (
    summaries: MonthSummaries,
    dayDate: DayDate,
): DaySummary => summaries[getMonth(dayDate)]?.[dayDate] ?? EMPTY_DAY_SUMMARY

/** Returns the days whose summary satisfies `predicate`, latest first. */
export const findDays = (
    summaries: MonthSummaries,
    predicate: (summary: DaySummary) => boolean,
): DayDate[] =>
    Object.values(summaries)
        .flatMap(month =>
            Object.keys(month).filter(dayDate => predicate(month[dayDate])),
        )
        .sort()
        .reverse()

/** Counts the sync marks of `events` in place of those of `previousEvents`. */
export const updateMarkCounts = (
    summary: DaySummary,
    previousEvents: EntryEvent[],
    events: EntryEvent[],
): DaySummary => {
    const getIncrease = (hasMark: (event: EntryEvent) => boolean): number =>
        events.filter(hasMark).length - previousEvents.filter(hasMark).length
    return {
        ...summary,
        unsentCount: summary.unsentCount + getIncrease(isQueued),
        failedCount: summary.failedCount + getIncrease(isFailed),
    }
}

export const addEventsToSummary = (
    summary: DaySummary,
    events: EntryEvent[],
): DaySummary => {
    const deltaSums = { ...summary.deltaSums }
    for (const { category, delta } of events) {
        deltaSums[category] = (deltaSums[category] ?? 0) + delta
    }
    return {
        ...updateMarkCounts(summary, [], events),
        deltaSums,
        eventCount: summary.eventCount + events.length,
    }
}

export const getEntryCount = (
    summary: DaySummary,
    category: CategoryId,
): number => Math.max(0, summary.deltaSums[category] ?? 0)

export const getDayTotal = (summary: DaySummary): number =>
    sumBy(CATEGORY_IDS, category => getEntryCount(summary, category))
