import type { BackupNotice } from '../../models/backup'
import { selectMustSignInAgain } from '../account/slice'
import { selectHasPremiumFeatures } from '../plan/selectors'
import { selectIsReady } from '../startup/slice'
import { selectFailureCount, selectIsConnected } from '../sync/slice'
import type { RootState } from '../types'
import {
    selectFailedCount,
    selectHasRecords,
    selectUnsentCount,
} from './queueSelectors'
import { selectBackup, selectIsRestoring } from './selectors'

export type BackupStatus =
    | BackupNotice
    /** Backup is off, and the basic plan cannot turn it on. */
    | 'locked'
    | 'offline'
    /** The phone has a network, and the last attempt failed. */
    | 'retrying'
    | 'restoring'
    | 'sending'
    | 'upToDate'

const selectActiveStatus = (state: RootState): BackupStatus => {
    if (selectMustSignInAgain(state)) {
        return 'signInAgain'
    }
    if (selectFailedCount(state) > 0) {
        return 'failed'
    }
    if (!selectIsConnected(state)) {
        return 'offline'
    }
    if (selectFailureCount(state) > 0) {
        return 'retrying'
    }
    if (selectIsRestoring(state)) {
        return 'restoring'
    }
    return selectUnsentCount(state) > 0 ? 'sending' : 'upToDate'
}

export const selectBackupStatus = (state: RootState): BackupStatus => {
    if (selectIsRestoring(state)) {
        return selectActiveStatus(state)
    }
    const { isOn, isCloudDeleted } = selectBackup(state)
    if (!selectHasPremiumFeatures(state)) {
        return isOn ? 'planEnded' : 'locked'
    }
    if (!isOn) {
        return isCloudDeleted ? 'cloudDeleted' : 'off'
    }
    return selectActiveStatus(state)
}

/** The reason for a notice on Today, whether or not the user has dismissed it. */
export const selectNoticeReason = (state: RootState): BackupNotice | null => {
    if (!selectIsReady(state)) {
        return null
    }
    const status = selectBackupStatus(state)
    switch (status) {
        case 'off':
            return selectHasRecords(state) ? status : null
        case 'planEnded':
        case 'signInAgain':
        case 'cloudDeleted':
        case 'failed':
            return status
        default:
            return null
    }
}

export const selectBackupNotice = (state: RootState): BackupNotice | null => {
    const reason = selectNoticeReason(state)
    return reason === state.backup.dismissedNotice ? null : reason
}
