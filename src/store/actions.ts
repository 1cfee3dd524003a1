import { createAction } from '@reduxjs/toolkit'
import type { RecordChanges } from '../models/loadedRecords'

/** Records that were read from or written to storage. Nothing else changes the record slices. */
export const recordsChanged = createAction<RecordChanges>('records/changed')
