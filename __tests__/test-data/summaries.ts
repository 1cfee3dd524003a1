import { getMonth } from '../../src/models/day'
import {
    addEventsToSummary,
    EMPTY_DAY_SUMMARY,
    type MonthSummaries,
} from '../../src/models/daySummary'
import { entryEventFactory } from './records'

/** Summaries with the given number of website entries on each day. */
export const buildSummaries = (countsByDay: Record<string, number>) => {
    const summaries: MonthSummaries = {}
    for (const [dayDate, count] of Object.entries(countsByDay)) {
        summaries[getMonth(dayDate)] ??= {}
        summaries[getMonth(dayDate)][dayDate] = addEventsToSummary(
            EMPTY_DAY_SUMMARY,
            entryEventFactory.buildList(count),
        )
    }
    return summaries
}
