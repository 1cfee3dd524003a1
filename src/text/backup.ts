import type { BackupNotice } from '../models/backup'
import type { BackupStatus } from '../store/backup/statusSelectors'

export const BACKUP_STATUS_TEXTS: Record<BackupStatus, string> = {
    cloudDeleted: 'Off, because your cloud data was deleted.',
    failed: 'Some changes couldn’t be backed up.',
    locked: 'Part of Premium. New comps are kept on this phone only.',
    off: 'Off. New comps are kept on this phone only.',
    offline: 'Waiting for a connection.',
    planEnded: 'Stopped on Basic. Your changes are sent once you upgrade.',
    restoring: 'Restoring from the cloud…',
    retrying: 'Can’t reach Luckpenny. We’ll keep trying.',
    sending: 'Backing up…',
    signInAgain: 'Stopped until you sign in again.',
    upToDate: 'Everything is backed up.',
}

export const BACKUP_NOTICE_TEXTS: Record<BackupNotice, string> = {
    cloudDeleted: 'Cloud data deleted. Backup is off',
    failed: 'Some changes weren’t backed up',
    off: 'Backup is off. Turn it on?',
    planEnded: 'Backup has stopped',
    signInAgain: 'Sign in again to keep backing up',
}
