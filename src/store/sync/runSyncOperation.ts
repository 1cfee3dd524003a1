import type { SyncContext } from '../../services/data/sync/context'
import { throwIfAborted } from '../../services/network/apiError'
import { recordsChanged } from '../actions'
import type { AppThunk } from '../types'

/** Runs `operation` after every earlier one, so that one sync request is in flight at a time. */
export const runSyncOperation =
    <Result>(
        operation: (context: SyncContext) => Promise<Result>,
    ): AppThunk<Promise<Result>> =>
    (dispatch, getState, { api, clock, database, syncMutex }) => {
        const context: SyncContext = {
            clock,
            database,
            http: api.http,
            signal: api.session.getSignal(),
            getLoadedRecords: getState,
            onRecordsChanged: changes => dispatch(recordsChanged(changes)),
        }
        return syncMutex.runExclusive(() => {
            throwIfAborted(context.signal)
            return operation(context)
        })
    }
