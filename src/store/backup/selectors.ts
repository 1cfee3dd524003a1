import {
    type Backup,
    DEFAULT_BACKUP,
    getRestoreProgress,
} from '../../models/backup'
import type { Instant } from '../../models/day'
import { selectAccount } from '../account/slice'
import type { RootState } from '../types'
import { selectHasRecords } from './queueSelectors'

export const selectIsBackupOwner = (state: RootState): boolean =>
    selectAccount(state)?.userId === state.backup.ownerId

/** The backup of the signed-in account. Another account's stays stored, and is not used. */
export const selectBackup = (state: RootState): Backup =>
    selectIsBackupOwner(state) ? state.backup : DEFAULT_BACKUP

/** The user's choice. It stays true on the basic plan, where nothing is sent. */
export const selectIsBackupOn = (state: RootState): boolean =>
    selectBackup(state).isOn

/** False for another account and after a deletion, when a record marked as synced is not in the cloud. */
export const selectHasValidSyncMarks = (state: RootState): boolean =>
    selectBackup(state).cursor !== null

export const selectLastBackupAt = (state: RootState): Instant | null =>
    selectBackup(state).lastBackupAt

export const selectIsRestoring = (state: RootState): boolean =>
    selectBackup(state).restore !== null

/** From 0 to 1 while a restore has pages left, and otherwise null. */
export const selectRestoreProgress = (state: RootState): number | null => {
    const { restore } = selectBackup(state)
    return restore === null ? null : getRestoreProgress(restore)
}

/** Whether this phone's records were last backed up to an account other than the signed-in one. */
export const selectNeedsMergeConfirmation = (state: RootState): boolean =>
    selectAccount(state) !== null &&
    state.backup.ownerId !== null &&
    !selectIsBackupOwner(state) &&
    selectHasRecords(state)
