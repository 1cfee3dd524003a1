import { normalizeEmail } from '../../models/account'
import { fetchAccountExport } from '../../services/data/accountExport'
import { requestAccountDeletion } from '../../services/network/accountRequests'
import {
    type AuthRoute,
    postCredentials,
    postPasswordReset,
} from '../../services/network/authRequests'
import type { Schemas } from '../../services/network/schemas'
import { captureOutcome, type Outcome } from '../outcome'
import type { AppThunk } from '../types'
import { replaceAccount } from './sessionThunks'
import { downloadProgressChanged } from './slice'

export type Credentials = Schemas['Credentials']

const createAuthThunk =
    (route: AuthRoute) =>
    (credentials: Credentials): AppThunk<Promise<Outcome>> =>
    (dispatch, _getState, { api, syncMutex }) =>
        captureOutcome(async () => {
            const email = normalizeEmail(credentials.email)
            const { userId, ...tokens } = await postCredentials(
                api.publicHttp,
                route,
                {
                    email,
                    password: credentials.password,
                },
            )
            await syncMutex.runExclusive(() =>
                dispatch(replaceAccount({ userId, email }, tokens)),
            )
        })

export const registerAccount = createAuthThunk('register')

/** Backup continues if it was on for this account. */
export const signIn = createAuthThunk('login')

/** Keeps the records, the queue and the cursor. */
export const signOut = (): AppThunk<Promise<Outcome>> => dispatch =>
    captureOutcome(() => dispatch(replaceAccount(null, null)))

export const requestPasswordReset =
    (email: string): AppThunk<Promise<Outcome>> =>
    (_dispatch, _getState, { api }) =>
        captureOutcome(() =>
            postPasswordReset(api.publicHttp, { email: normalizeEmail(email) }),
        )

/** Keeps the records on this phone, and signs out. */
export const deleteAccount =
    (): AppThunk<Promise<Outcome>> =>
    (dispatch, _getState, { api }) =>
        captureOutcome(async () => {
            await requestAccountDeletion(api.http)
            await dispatch(replaceAccount(null, null))
        })

/** Opens the share sheet with a ZIP of everything that the server holds on the account. */
export const downloadAccountData =
    (): AppThunk<Promise<Outcome>> =>
    async (dispatch, _getState, { api, files }) => {
        dispatch(downloadProgressChanged(0))
        const outcome = await captureOutcome(async () => {
            const file = await fetchAccountExport(api, progress =>
                dispatch(downloadProgressChanged(progress)),
            )
            await files.shareFile(file)
        })
        dispatch(downloadProgressChanged(null))
        return outcome
    }
