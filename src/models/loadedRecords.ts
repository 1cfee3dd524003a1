import type { MonthSummaries } from './daySummary'
import type { CompLink } from './link'
import type { Win } from './win'

/** The part of storage that is held in memory. */
export interface LoadedRecords {
    summaries: MonthSummaries
    wins: Win[]
    links: CompLink[]
}

/** The months, wins and links that an operation read or wrote. */
export type RecordChanges = Partial<LoadedRecords>
