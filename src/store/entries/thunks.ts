import type { CategoryId } from '../../models/category'
import type { DayDate } from '../../models/day'
import { createEntryEvent } from '../../models/entry'
import {
    cancelLatestEntry,
    storeEntryCount,
    storeEvents,
} from '../../services/local/entries'
import { recordsChanged } from '../actions'
import { selectShownDay } from '../calendar/slice'
import { readClock } from '../calendar/thunks'
import { selectSettings } from '../settings/slice'
import type { AppThunk } from '../types'

export const playEntryFeedback =
    (): AppThunk<void> =>
    (_dispatch, getState, { haptics, sounds }) => {
        haptics.triggerHaptic()
        if (selectSettings(getState()).soundOn) {
            sounds.playSound('tap')
        }
    }

/** Adds one entry to the shown day. */
export const addEntry =
    (category: CategoryId): AppThunk =>
    async (dispatch, getState, { database }) => {
        dispatch(playEntryFeedback())
        const now = dispatch(readClock())
        const dayDate = selectShownDay(getState())
        const event = createEntryEvent({ dayDate, category, linkId: null }, now)
        const summaries = await storeEvents(database, [event])
        dispatch(recordsChanged({ summaries }))
    }

/** Cancels the shown day's latest entry in `category`, or in any category without one. */
export const undoEntry =
    (category?: CategoryId): AppThunk =>
    async (dispatch, getState, { clock, database }) => {
        const dayDate = selectShownDay(getState())
        const changes = await cancelLatestEntry(
            database,
            { dayDate, category },
            clock.getNow(),
        )
        dispatch(recordsChanged(changes))
    }

export const setEntryCount =
    (dayDate: DayDate, category: CategoryId, count: number): AppThunk =>
    async (dispatch, _getState, { clock, database }) => {
        const summaries = await storeEntryCount(
            database,
            { dayDate, category },
            count,
            clock.getNow(),
        )
        dispatch(recordsChanged({ summaries }))
    }
