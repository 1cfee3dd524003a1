import type { Backup } from '../../models/backup'
import { BACKUP_DOCUMENT, updateDocument } from '../../services/local/documents'
import type { AppThunk } from '../types'
import { backupChanged } from './slice'

export const updateBackup =
    (changes: Partial<Backup>): AppThunk =>
    async (dispatch, _getState, { database }) => {
        dispatch(
            backupChanged(
                await updateDocument(database, BACKUP_DOCUMENT, changes),
            ),
        )
    }
