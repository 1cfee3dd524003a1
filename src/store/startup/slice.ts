import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

/** Today is usable from 'countsLoaded'. Links and wins are loaded by 'ready'. */
type StartupStatus =
    'loading' | 'countsLoaded' | 'ready' | 'readFailed' | 'unsupportedFormat'

const initialState: { status: StartupStatus } = { status: 'loading' }

export const startupSlice = createSlice({
    name: 'startup',
    initialState,
    reducers: {
        startupStatusChanged: (
            state,
            { payload }: PayloadAction<StartupStatus>,
        ) => {
            state.status = payload
        },
    },
    selectors: {
        selectStartupStatus: state => state.status,
        selectHasCounts: state =>
            state.status === 'countsLoaded' || state.status === 'ready',
        selectIsReady: state => state.status === 'ready',
    },
})

export const { startupStatusChanged } = startupSlice.actions
export const { selectHasCounts, selectIsReady, selectStartupStatus } =
    startupSlice.selectors
