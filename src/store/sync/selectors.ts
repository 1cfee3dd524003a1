import { selectIsSignedIn } from '../account/slice'
import { selectUnsentCount } from '../backup/queueSelectors'
import {
    selectBackup,
    selectIsBackupOn,
    selectIsRestoring,
} from '../backup/selectors'
import { selectIsForeground } from '../calendar/slice'
import { selectHasPremiumFeatures } from '../plan/selectors'
import type { RootState } from '../types'
import { selectFailureCount, selectIsConnected } from './slice'

// Connectivity is left out: a wrong "offline" from the system must not stop a backup.
const selectCanSync = (state: RootState): boolean =>
    state.sync.isRunning && selectIsSignedIn(state)

const selectIsBackupActive = (state: RootState): boolean =>
    selectCanSync(state) &&
    selectIsBackupOn(state) &&
    selectHasPremiumFeatures(state)

/** A restore goes first unless it is failing, because it takes what the server already has out of the queue. */
export const selectIsPushDue = (state: RootState): boolean =>
    selectIsBackupActive(state) &&
    (!selectIsRestoring(state) || selectFailureCount(state) > 0) &&
    selectUnsentCount(state) > 0

export const selectIsPullDue = (state: RootState): boolean => {
    if (selectIsRestoring(state)) {
        return selectCanSync(state)
    }
    const { announcedCursor, isPullRequested } = state.sync
    const isBehind =
        announcedCursor !== null &&
        announcedCursor !== selectBackup(state).cursor
    return (isPullRequested || isBehind) && selectIsBackupActive(state)
}

export const selectIsSocketNeeded = (state: RootState): boolean =>
    selectIsBackupActive(state) &&
    selectIsForeground(state) &&
    selectIsConnected(state)
