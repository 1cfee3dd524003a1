import noop from 'lodash/noop'
import type { Account } from '../../models/account'
import {
    loadDocument,
    SIGN_IN_DOCUMENT,
    updateDocument,
} from '../../services/local/documents'
import type { Tokens } from '../../types/network'
import type { AppThunk } from '../types'
import {
    sessionChangeStarted,
    sessionEnded,
    sessionStarted,
    signInChanged,
} from './slice'

const reportSessionStatus =
    (): AppThunk<void> =>
    (dispatch, _getState, { api }) => {
        dispatch(api.session.hasTokens() ? sessionStarted() : sessionEnded())
    }

export const loadAccount =
    (): AppThunk =>
    async (dispatch, _getState, { api, database }) => {
        const signIn = await loadDocument(database, SIGN_IN_DOCUMENT)
        if (signIn.account === null) {
            // The iOS keychain survives an uninstall. Tokens without an account
            // are never read, so a failure here need not stop the start-up.
            await api.session.clearTokens().catch(noop)
            return
        }
        await api.session.loadTokens()
        dispatch(signInChanged(signIn))
        dispatch(reportSessionStatus())
    }

/** Signs in, or out with nulls. No interruption leaves one account with another's tokens. */
export const replaceAccount =
    (account: Account | null, tokens: Tokens | null): AppThunk =>
    async (dispatch, _getState, { api, database }) => {
        dispatch(sessionChangeStarted())
        try {
            await api.session.clearTokens()
            const signIn = await updateDocument(database, SIGN_IN_DOCUMENT, {
                account,
            })
            dispatch(signInChanged(signIn))
            if (tokens !== null) {
                await api.session.storeTokens(tokens)
            }
        } finally {
            dispatch(reportSessionStatus())
        }
    }
