import { toDayDate } from '../../models/day'
import type { AppThunk } from '../types'
import { appBackgrounded, appForegrounded, clockRead } from './slice'

/** Brings the store's time and day up to date, and returns the time. */
export const readClock =
    (): AppThunk<Date> =>
    (dispatch, _getState, { clock }) => {
        const now = clock.getNow()
        dispatch(clockRead({ nowMs: now.getTime(), today: toDayDate(now) }))
        return now
    }

export const reportLifecycleChange =
    (isForeground: boolean): AppThunk<void> =>
    dispatch => {
        dispatch(readClock())
        dispatch(isForeground ? appForegrounded() : appBackgrounded())
    }
