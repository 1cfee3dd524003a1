import type { AppThunk } from '../types'
import { connectivityChanged, syncStarted, syncStopped } from './slice'

/**
 * Starts syncing. Dispatch it once start-up is 'ready'. The returned function
 * stops syncing, closes the socket and cancels the requests in flight.
 */
export const startSync =
    (): AppThunk<() => void> =>
    (dispatch, _getState, { api, connectivity }) => {
        const unsubscribe = connectivity.onChange(isConnected =>
            dispatch(connectivityChanged(isConnected)),
        )
        dispatch(syncStarted())
        return () => {
            unsubscribe()
            dispatch(syncStopped())
            api.session.cancelRequests()
        }
    }
