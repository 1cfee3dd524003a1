import { DEFAULT_BACKUP } from '../../models/backup'
import { advanceRestore, mergePage } from '../../services/data/sync/mergePage'
import { queueAllRecords } from '../../services/data/sync/requeue'
import { ApiError } from '../../services/network/apiError'
import { getSyncStatus, pullRecords } from '../../services/network/syncRequests'
import { selectAccount } from '../account/slice'
import { selectIsBackupOn, selectIsBackupOwner } from '../backup/selectors'
import { updateBackup } from '../backup/updateBackup'
import { selectHasPremiumFeatures } from '../plan/selectors'
import type { AppThunk } from '../types'
import { runSyncOperation } from './runSyncOperation'
import { syncRequested } from './slice'

/**
 * The only pull without a cursor. It runs on the user's action and is never retried,
 * because a later retry could upload records that the user has since deleted from the cloud.
 */
export const pullFirstPage = (): AppThunk => (dispatch, getState) =>
    dispatch(
        runSyncOperation(async context => {
            const state = getState()
            const account = selectAccount(state)
            if (account === null) {
                throw new ApiError('sign_in_required')
            }
            const cloud = await getSyncStatus(context.http)
            const page = await pullRecords(context.http, null, context.signal)

            if (!selectIsBackupOwner(state)) {
                // The previous owner's cursor is invalid as soon as one sync mark changes.
                await dispatch(
                    updateBackup({
                        ...DEFAULT_BACKUP,
                        ownerId: account.userId,
                    }),
                )
            }
            await queueAllRecords(context)
            await mergePage(context, page)

            const totalCount =
                cloud.entryCount + cloud.winCount + cloud.linkCount
            await dispatch(
                updateBackup({
                    cursor: page.cursor,
                    isOn:
                        selectHasPremiumFeatures(state) ||
                        selectIsBackupOn(state),
                    restore: advanceRestore(
                        { restoredCount: 0, totalCount },
                        page,
                    ),
                    lastBackupAt: cloud.lastBackupAt,
                    isCloudDeleted: false,
                }),
            )
            dispatch(syncRequested())
        }),
    )
