import type { Reducer } from '@reduxjs/toolkit'
import type { MonthSummaries } from '../models/daySummary'
import type { RecordChanges } from '../models/loadedRecords'
import type { EditableRecord } from '../models/record'
import { recordsChanged } from './actions'

// These are plain reducers because Immer would draft and freeze thousands of
// records at start-up and on each change.

export const summariesReducer: Reducer<MonthSummaries> = (
    state = {},
    action,
) =>
    recordsChanged.match(action) && action.payload.summaries
        ? { ...state, ...action.payload.summaries }
        : state

/** The state holds tombstones too, in no particular order. */
const createCollectionReducer =
    <T extends EditableRecord>(
        getChangedRecords: (changes: RecordChanges) => T[] | undefined,
    ): Reducer<T[]> =>
    (state = [], action) => {
        const records = recordsChanged.match(action)
            ? getChangedRecords(action.payload)
            : undefined
        if (!records?.length) {
            return state
        }
        const changedIds = new Set(records.map(record => record.id))
        return state
            .filter(record => !changedIds.has(record.id))
            .concat(records)
    }

export const winsReducer = createCollectionReducer(changes => changes.wins)
export const linksReducer = createCollectionReducer(changes => changes.links)
