import { DELETED_BACKUP_FIELDS } from '../../models/backup'
import type { SyncContext } from '../../services/data/sync/context'
import { advanceRestore, mergePage } from '../../services/data/sync/mergePage'
import { pushBatch } from '../../services/data/sync/push'
import { queueAllRecords } from '../../services/data/sync/requeue'
import { hasErrorCode } from '../../services/network/apiError'
import { pullRecords } from '../../services/network/syncRequests'
import { selectBackup } from '../backup/selectors'
import { updateBackup } from '../backup/updateBackup'
import type { AppThunk } from '../types'
import { selectIsPullDue, selectIsPushDue } from './selectors'
import { pullRequested, pullStarted, syncSucceeded } from './slice'

/** Resolves to whether more records are waiting behind the batch. */
const pushNextBatch =
    (context: SyncContext, cursor: string): AppThunk<Promise<boolean>> =>
    async dispatch => {
        const { acceptedCount, rejectedCount, hasMore } = await pushBatch(
            context,
            cursor,
        )
        if (acceptedCount > 0) {
            const lastBackupAt = context.clock.getNow().toISOString()
            await dispatch(updateBackup({ lastBackupAt }))
        }
        if (rejectedCount > 0) {
            // A dismissal covers only the records that had failed by then.
            await dispatch(updateBackup({ dismissedNotice: null }))
        }
        // Resets the backoff even if the pull that follows fails.
        dispatch(syncSucceeded())
        dispatch(pullRequested())
        return hasMore
    }

const pullNextPage =
    (context: SyncContext, cursor: string): AppThunk =>
    async (dispatch, getState) => {
        const { restore } = selectBackup(getState())
        dispatch(pullStarted())
        const page = await pullRecords(context.http, cursor, context.signal)
        await mergePage(context, page)
        await dispatch(
            updateBackup({
                cursor: page.cursor,
                restore: advanceRestore(restore, page),
            }),
        )
        if (page.hasMore) {
            dispatch(pullRequested())
        }
    }

/** Rethrows `error` unless it is the server's refusal of the cursor. */
const resolveCursorConflict =
    (context: SyncContext, error: unknown): AppThunk =>
    async dispatch => {
        if (hasErrorCode(error, 'backup_deleted')) {
            await dispatch(updateBackup(DELETED_BACKUP_FIELDS))
        } else if (
            hasErrorCode(error, 'resync_required') &&
            error.details.cursor
        ) {
            // Until the cursor is replaced, an interruption leads to the same error again.
            await queueAllRecords(context)
            await dispatch(updateBackup({ cursor: error.details.cursor }))
            dispatch(pullRequested())
        } else {
            throw error
        }
    }

/** Pushes one batch, then pulls one page, where each is due. The pull waits for the last batch of a long queue. */
export const runSyncCycle =
    (context: SyncContext): AppThunk =>
    async (dispatch, getState) => {
        const { cursor } = selectBackup(getState())
        if (cursor === null) {
            return
        }
        try {
            const hasMoreBatches =
                selectIsPushDue(getState()) &&
                (await dispatch(pushNextBatch(context, cursor)))
            if (!hasMoreBatches && selectIsPullDue(getState())) {
                await dispatch(pullNextPage(context, cursor))
            }
        } catch (error) {
            await dispatch(resolveCursorConflict(context, error))
        }
    }
