import clamp from 'lodash/clamp'
import type { Instant } from './day'

/** Why Today shows a notice about backup. */
export type BackupNotice =
    | 'off'
    /** Backup is on, but the trial or premium has ended. */
    | 'planEnded'
    | 'signInAgain'
    | 'cloudDeleted'
    | 'failed'

/** Both counts are of entries, wins and links, without undone or deleted ones. */
export interface Restore {
    restoredCount: number
    totalCount: number
}

export interface Backup {
    /** The account that the cursor and the records' sync marks belong to. */
    ownerId: string | null
    cursor: string | null
    isOn: boolean
    /** Null unless a restore has pages left to pull. */
    restore: Restore | null
    lastBackupAt: Instant | null
    /** Whether a deletion of the cloud data turned backup off. */
    isCloudDeleted: boolean
    dismissedNotice: BackupNotice | null
}

export const DEFAULT_BACKUP: Backup = {
    ownerId: null,
    cursor: null,
    isOn: false,
    restore: null,
    lastBackupAt: null,
    isCloudDeleted: false,
    dismissedNotice: null,
}

/** The fields that change when the server no longer holds the backup. */
export const DELETED_BACKUP_FIELDS: Partial<Backup> = {
    cursor: null,
    isOn: false,
    restore: null,
    lastBackupAt: null,
    isCloudDeleted: true,
}

/** From 0 to 1. Another phone can add records after `totalCount` is read. */
export const getRestoreProgress = (restore: Restore): number =>
    clamp(restore.restoredCount / Math.max(1, restore.totalCount), 0, 1)
