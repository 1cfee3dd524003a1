import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { DayDate } from '../../models/day'

const PICKED_DAY_TIMEOUT_MS = 30 * 60 * 1000

interface CalendarState {
    /** The clock when it was last read. */
    nowMs: number
    today: DayDate
    /** A past day that the user picked. Null follows the calendar. */
    pickedDay: DayDate | null
    /** Null in the foreground. */
    backgroundedAtMs: number | null
}

const initialState: CalendarState = {
    nowMs: 0,
    today: '1970-01-01',
    pickedDay: null,
    backgroundedAtMs: null,
}

export const calendarSlice = createSlice({
    name: 'calendar',
    initialState,
    reducers: {
        clockRead: (
            state,
            { payload }: PayloadAction<Pick<CalendarState, 'nowMs' | 'today'>>,
        ) => {
            state.nowMs = payload.nowMs
            state.today = payload.today
            // A clock or time zone change can move today back to the picked day.
            if (state.pickedDay !== null && state.pickedDay >= payload.today) {
                state.pickedDay = null
            }
        },
        dayPicked: (state, { payload: dayDate }: PayloadAction<DayDate>) => {
            state.pickedDay = dayDate < state.today ? dayDate : null
        },
        appBackgrounded: state => {
            state.backgroundedAtMs = state.nowMs
        },
        appForegrounded: state => {
            const backgroundDurationMs =
                state.nowMs - (state.backgroundedAtMs ?? state.nowMs)
            if (backgroundDurationMs >= PICKED_DAY_TIMEOUT_MS) {
                state.pickedDay = null
            }
            state.backgroundedAtMs = null
        },
    },
    selectors: {
        selectNowMs: state => state.nowMs,
        selectToday: state => state.today,
        selectShownDay: state => state.pickedDay ?? state.today,
        selectIsPastDayShown: state => state.pickedDay !== null,
        selectIsForeground: state => state.backgroundedAtMs === null,
    },
})

export const { appBackgrounded, appForegrounded, clockRead, dayPicked } =
    calendarSlice.actions
export const {
    selectIsForeground,
    selectIsPastDayShown,
    selectNowMs,
    selectShownDay,
    selectToday,
} = calendarSlice.selectors
