import { weakMapMemoize } from '@reduxjs/toolkit'
import sumBy from 'lodash/sumBy'
import type {
    DaySummary,
    MonthSummaries,
    MonthSummary,
} from '../../models/daySummary'
import { isFailed, isQueued, type SyncedRecord } from '../../models/record'
import type { RootState } from '../types'

/** Memoises each month and each list, so a tap recounts only the days of its month. */
const createCountSelector = (
    countDayEvents: (day: DaySummary) => number,
    isCounted: (record: SyncedRecord) => boolean,
): ((state: RootState) => number) => {
    const countMonthEvents = weakMapMemoize((month: MonthSummary) =>
        sumBy(Object.values(month), countDayEvents),
    )
    const countEvents = weakMapMemoize((summaries: MonthSummaries) =>
        sumBy(Object.values(summaries), countMonthEvents),
    )
    const countRecords = weakMapMemoize(
        (records: SyncedRecord[]) => records.filter(isCounted).length,
    )
    return state =>
        countEvents(state.summaries) +
        countRecords(state.wins) +
        countRecords(state.links)
}

/** The records in the backup queue. Failed records are not in it. */
export const selectUnsentCount = createCountSelector(
    day => day.unsentCount,
    isQueued,
)

export const selectFailedCount = createCountSelector(
    day => day.failedCount,
    isFailed,
)

const hasMonths = weakMapMemoize(
    (summaries: MonthSummaries) => Object.keys(summaries).length > 0,
)

/** Undone entries and tombstones count, because a backup uploads them. */
export const selectHasRecords = (state: RootState): boolean =>
    state.wins.length > 0 ||
    state.links.length > 0 ||
    hasMonths(state.summaries)
