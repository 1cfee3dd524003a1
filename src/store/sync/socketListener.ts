import { openLiveSocket } from '../../services/network/liveSocket'
import type { AppStartListening } from '../types'
import { selectIsSocketNeeded } from './selectors'
import { cursorAnnounced, pullRequested } from './slice'

/** Keeps the live socket open for as long as selectIsSocketNeeded is true. */
export const addSocketListener = (startListening: AppStartListening): void => {
    let closeSocket: (() => void) | undefined
    startListening({
        predicate: (_action, state, previousState) =>
            selectIsSocketNeeded(state) !== selectIsSocketNeeded(previousState),
        effect: (_action, { dispatch, extra, getState }) => {
            closeSocket?.()
            closeSocket = selectIsSocketNeeded(getState())
                ? openLiveSocket(extra.transport, extra.api.session, {
                      onOpen: () => dispatch(pullRequested()),
                      onCursor: cursor => dispatch(cursorAnnounced(cursor)),
                  })
                : undefined
        },
    })
}
