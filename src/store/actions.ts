import { createAction } from '@reduxjs/toolkit'
import type { MonthSummaries } from '../models/daySummary'
import type { CompLink } from '../models/link'
import type { Win } from '../models/win'

export interface RecordChanges {
    summaries?: MonthSummaries
    wins?: Win[]
    links?: CompLink[]
}

/** Records that were read from or written to storage. Nothing else changes the record slices. */
export const recordsChanged = createAction<RecordChanges>('records/changed')
