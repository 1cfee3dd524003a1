import { type CompLink, createLink, type LinkFields } from '../../models/link'
import type { LinkStep } from '../../models/linkStep'
import {
    LINK_COLLECTION,
    storeRecords,
    updateRecords,
} from '../../services/local/collections'
import {
    storeLinkNotEntered,
    storeLinkStep,
    storeLinkStepUndo,
} from '../../services/local/linkSteps'
import { recordsChanged } from '../actions'
import { readClock } from '../calendar/thunks'
import { playEntryFeedback } from '../entries/thunks'
import type { AppThunk } from '../types'

export const addLink =
    (fields: LinkFields): AppThunk =>
    async (dispatch, _getState, { clock, database }) => {
        const links = [createLink(fields, clock.getNow())]
        await storeRecords(database, LINK_COLLECTION, links)
        dispatch(recordsChanged({ links }))
    }

export const updateLinks =
    (ids: string[], changes: Partial<CompLink>): AppThunk =>
    async (dispatch, _getState, { clock, database }) => {
        const links = await updateRecords(
            database,
            LINK_COLLECTION,
            ids,
            changes,
            clock.getNow(),
        )
        dispatch(recordsChanged({ links }))
    }

/** Logs one entry for the real today. Resolves to null when the link cannot be entered today. */
export const markLinkEntered =
    (linkId: string): AppThunk<Promise<LinkStep | null>> =>
    async (dispatch, _getState, { database }) => {
        const now = dispatch(readClock())
        const storedStep = await storeLinkStep(database, {
            linkId,
            outcome: 'entered',
            now,
        })
        if (storedStep === null) {
            return null
        }
        dispatch(playEntryFeedback())
        dispatch(recordsChanged(storedStep.changes))
        return storedStep.step
    }

export const undoLinkStep =
    (step: LinkStep): AppThunk =>
    async (dispatch, _getState, { clock, database }) => {
        dispatch(
            recordsChanged(
                await storeLinkStepUndo(database, step, clock.getNow()),
            ),
        )
    }

export const markLinkNotEntered =
    (linkId: string): AppThunk =>
    async (dispatch, _getState, { clock, database }) => {
        dispatch(
            recordsChanged(
                await storeLinkNotEntered(database, linkId, clock.getNow()),
            ),
        )
    }
