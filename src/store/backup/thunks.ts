import { DELETED_BACKUP_FIELDS } from '../../models/backup'
import { queueFailedRecords } from '../../services/data/sync/requeue'
import type { Schemas } from '../../services/network/schemas'
import {
    deleteSyncData,
    getSyncStatus,
} from '../../services/network/syncRequests'
import { captureOutcome, createFailure, type Outcome } from '../outcome'
import { selectHasPremiumFeatures } from '../plan/selectors'
import { pullFirstPage } from '../sync/firstPage'
import { runSyncOperation } from '../sync/runSyncOperation'
import { syncRequested } from '../sync/slice'
import type { AppThunk } from '../types'
import { selectIsBackupOwner, selectNeedsMergeConfirmation } from './selectors'
import { selectNoticeReason } from './statusSelectors'
import { updateBackup } from './updateBackup'

export type CloudSummary = Schemas['SyncStatus']

interface MergeOptions {
    /** The user's answer to the question that selectNeedsMergeConfirmation calls for. */
    isMergeConfirmed?: boolean
}

export const fetchCloudSummary =
    (): AppThunk<Promise<Outcome<CloudSummary>>> =>
    (_dispatch, _getState, { api }) =>
        captureOutcome(() => getSyncStatus(api.http))

/**
 * Merges the cloud's records into this phone's, and turns backup on if the plan
 * allows. Resolves after the first page; selectRestoreProgress follows the rest.
 */
export const restoreFromCloud =
    ({ isMergeConfirmed }: MergeOptions = {}): AppThunk<Promise<Outcome>> =>
    async (dispatch, getState) =>
        selectNeedsMergeConfirmation(getState()) && !isMergeConfirmed
            ? createFailure('merge_not_confirmed')
            : captureOutcome(() => dispatch(pullFirstPage()))

/** The phones of one account hold the same records, so this also restores. */
export const turnOnBackup =
    (options?: MergeOptions): AppThunk<Promise<Outcome>> =>
    async (dispatch, getState) =>
        selectHasPremiumFeatures(getState())
            ? dispatch(restoreFromCloud(options))
            : createFailure('premium_required')

/** A restore in progress still finishes. */
export const turnOffBackup = (): AppThunk<Promise<Outcome>> => dispatch =>
    captureOutcome(() => dispatch(updateBackup({ isOn: false })))

/** Queues the failed records again, and ends any backoff. */
export const retryBackup = (): AppThunk<Promise<Outcome>> => dispatch =>
    captureOutcome(async () => {
        await dispatch(runSyncOperation(queueFailedRecords))
        dispatch(syncRequested())
    })

/** Keeps the records on this phone, and turns backup off. */
export const deleteCloudData =
    (): AppThunk<Promise<Outcome>> => (dispatch, getState) =>
        captureOutcome(() =>
            dispatch(
                runSyncOperation(async ({ http }) => {
                    await deleteSyncData(http)
                    if (selectIsBackupOwner(getState())) {
                        await dispatch(
                            updateBackup({
                                ...DELETED_BACKUP_FIELDS,
                                // The user of this phone needs no notice.
                                dismissedNotice: 'cloudDeleted',
                            }),
                        )
                    }
                }),
            ),
        )

/** Hides the notice for as long as its reason lasts. Rejects when the write fails. */
export const dismissBackupNotice = (): AppThunk => (dispatch, getState) =>
    dispatch(updateBackup({ dismissedNotice: selectNoticeReason(getState()) }))
