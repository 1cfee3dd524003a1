import noop from 'lodash/noop'
import { selectIsReady } from '../startup/slice'
import type { AppStartListening, RootState } from '../types'
import { selectNoticeReason } from './statusSelectors'
import { updateBackup } from './updateBackup'

const selectIsDismissalStale = (state: RootState): boolean =>
    selectIsReady(state) &&
    state.backup.dismissedNotice !== null &&
    state.backup.dismissedNotice !== selectNoticeReason(state)

/** Ends a dismissal with its reason, so that the notice shows when that reason returns. */
export const addNoticeListener = (startListening: AppStartListening): void => {
    startListening({
        predicate: (_action, state, previousState) =>
            selectIsDismissalStale(state) &&
            !selectIsDismissalStale(previousState),
        // The next launch repeats a write that fails.
        effect: (_action, { dispatch }) =>
            dispatch(updateBackup({ dismissedNotice: null })).catch(noop),
    })
}
