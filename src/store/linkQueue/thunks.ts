import { EMPTY_LINK_QUEUE, type LinkQueue } from '../../models/linkQueue'
import type { LinkOutcome } from '../../models/linkStep'
import {
    LINK_QUEUE_DOCUMENT,
    updateDocument,
} from '../../services/local/documents'
import {
    type QueueUpdate,
    storeQueueStep,
    storeQueueUndo,
} from '../../services/local/linkQueue'
import { recordsChanged } from '../actions'
import { selectToday } from '../calendar/slice'
import { readClock } from '../calendar/thunks'
import { playEntryFeedback } from '../entries/thunks'
import type { AppThunk } from '../types'
import { selectIsQueueActive, selectQueuedLinks } from './selectors'
import { linkQueueChanged } from './slice'

const replaceQueue =
    (queue: LinkQueue): AppThunk =>
    async (dispatch, _getState, { database }) => {
        dispatch(
            linkQueueChanged(
                await updateDocument(database, LINK_QUEUE_DOCUMENT, queue),
            ),
        )
    }

const applyQueueUpdate =
    (update: QueueUpdate | null): AppThunk<void> =>
    dispatch => {
        if (update !== null) {
            dispatch(recordsChanged(update.changes))
            dispatch(linkQueueChanged(update.queue))
        }
    }

export const startLinkQueue = (): AppThunk => (dispatch, getState) => {
    dispatch(readClock())
    const dayDate = selectToday(getState())
    const currentLinkId = selectQueuedLinks(getState()).at(0)?.id ?? null
    return dispatch(
        replaceQueue({ ...EMPTY_LINK_QUEUE, dayDate, currentLinkId }),
    )
}

export const endLinkQueue = (): AppThunk => replaceQueue(EMPTY_LINK_QUEUE)

/** Does nothing once the day has changed, so last night's link is not marked for today. */
export const advanceLinkQueue =
    (linkId: string, outcome: LinkOutcome): AppThunk =>
    async (dispatch, getState, { database }) => {
        const now = dispatch(readClock())
        if (!selectIsQueueActive(getState())) {
            return
        }
        if (outcome === 'entered') {
            dispatch(playEntryFeedback())
        }
        const nextLink = selectQueuedLinks(getState()).find(
            link => link.id !== linkId,
        )
        const update = await storeQueueStep(
            database,
            { linkId, outcome, now },
            nextLink?.id ?? null,
        )
        dispatch(applyQueueUpdate(update))
    }

export const undoQueueStep =
    (): AppThunk =>
    async (dispatch, _getState, { clock, database }) => {
        const update = await storeQueueUndo(database, clock.getNow())
        dispatch(applyQueueUpdate(update))
    }
