import type { ListenerEffectAPI } from '@reduxjs/toolkit'
import { getBackoffMs } from '../../models/backoff'
import { getErrorDetails, hasErrorCode } from '../../services/network/apiError'
import { selectIsForeground } from '../calendar/slice'
import type { AppDispatch, AppStartListening, RootState } from '../types'
import { runSyncOperation } from './runSyncOperation'
import { selectIsPullDue, selectIsPushDue } from './selectors'
import {
    selectFailureCount,
    syncFailed,
    syncStarted,
    syncStopped,
    syncSucceeded,
} from './slice'
import { runSyncCycle } from './syncCycle'

// Collects quick taps into one push. Later taps do not extend it.
const PUSH_DELAY_MS = 1000

type Listener = ListenerEffectAPI<RootState, AppDispatch>

const selectIsSyncDue = (state: RootState): boolean =>
    selectIsPullDue(state) || selectIsPushDue(state)

const selectIsSyncUrgent = (state: RootState): boolean =>
    selectIsPullDue(state) || !selectIsForeground(state)

const waitUntil = (
    listener: Listener,
    selector: (state: RootState) => boolean,
    timeoutMs?: number,
): Promise<boolean> =>
    listener.condition((_action, state) => selector(state), {
        checkCurrent: true,
        timeout: timeoutMs,
    })

const attemptSync = async (listener: Listener): Promise<void> => {
    const { dispatch, getState } = listener
    const wasPushDue = selectIsPushDue(getState())
    try {
        await dispatch(
            runSyncOperation(context => dispatch(runSyncCycle(context))),
        )
        dispatch(syncSucceeded())
    } catch (error) {
        if (hasErrorCode(error, 'cancelled')) {
            return
        }
        dispatch(syncFailed())
        const { retryAfterMs = 0 } = getErrorDetails(error)
        const backoffMs = getBackoffMs(selectFailureCount(getState()))
        // A small push can succeed where a pull keeps failing.
        const canPushEarly = !wasPushDue && retryAfterMs === 0
        await waitUntil(
            listener,
            state =>
                selectFailureCount(state) === 0 ||
                (canPushEarly && selectIsPushDue(state)),
            Math.max(backoffMs, retryAfterMs),
        )
    }
}

/** Decides when to sync, from syncStarted until syncStopped. */
export const addSyncListener = (startListening: AppStartListening): void => {
    startListening({
        actionCreator: syncStarted,
        effect: async (_action, listener) => {
            // Cancelling makes a pending waitUntil reject, which ends this effect.
            listener.take(syncStopped.match).then(listener.cancel)
            while (!listener.signal.aborted) {
                await waitUntil(listener, selectIsSyncDue)
                await waitUntil(listener, selectIsSyncUrgent, PUSH_DELAY_MS)
                await attemptSync(listener)
            }
        },
    })
}
