import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { sessionStarted } from '../account/slice'
import { appBackgrounded, appForegrounded } from '../calendar/slice'

/** What the sync listener decides by. None of it is stored. */
interface SyncState {
    isRunning: boolean
    isConnected: boolean
    isPullRequested: boolean
    /** The cursor of the latest live message since the last pull began. */
    announcedCursor: string | null
    /** Consecutive failed attempts. Setting it to 0 ends the backoff. */
    failureCount: number
}

const initialState: SyncState = {
    isRunning: false,
    isConnected: true,
    isPullRequested: false,
    announcedCursor: null,
    failureCount: 0,
}

const requestSync = (state: SyncState): void => {
    state.isPullRequested = true
    state.failureCount = 0
}

export const syncSlice = createSlice({
    name: 'sync',
    initialState,
    reducers: {
        syncStarted: state => {
            state.isRunning = true
            requestSync(state)
        },
        syncStopped: state => {
            state.isRunning = false
        },
        syncRequested: requestSync,
        syncSucceeded: state => {
            state.failureCount = 0
        },
        syncFailed: state => {
            state.isPullRequested = true
            state.failureCount += 1
        },
        connectivityChanged: (
            state,
            { payload: isConnected }: PayloadAction<boolean>,
        ) => {
            state.isConnected = isConnected
            if (isConnected) {
                requestSync(state)
            }
        },
        cursorAnnounced: (state, { payload }: PayloadAction<string>) => {
            state.announcedCursor = payload
        },
        pullRequested: state => {
            state.isPullRequested = true
        },
        pullStarted: state => {
            state.isPullRequested = false
            state.announcedCursor = null
        },
    },
    extraReducers: builder =>
        builder
            .addCase(sessionStarted, requestSync)
            .addCase(appForegrounded, requestSync)
            // The last chance to push before the system suspends the app.
            .addCase(appBackgrounded, state => {
                state.failureCount = 0
            }),
    selectors: {
        selectIsConnected: state => state.isConnected,
        selectFailureCount: state => state.failureCount,
    },
})

export const {
    connectivityChanged,
    cursorAnnounced,
    pullRequested,
    pullStarted,
    syncFailed,
    syncRequested,
    syncStarted,
    syncStopped,
    syncSucceeded,
} = syncSlice.actions
export const { selectFailureCount, selectIsConnected } = syncSlice.selectors
