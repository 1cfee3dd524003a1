import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { DEFAULT_SIGN_IN, type SignIn } from '../../models/account'

interface AccountState extends SignIn {
    /** Whether there are tokens. It is 'changing' while a sign-in or sign-out is stored. */
    sessionStatus: 'none' | 'changing' | 'active'
    /** From 0 to 1 during "Download my data", and otherwise null. */
    downloadProgress: number | null
}

const initialState: AccountState = {
    ...DEFAULT_SIGN_IN,
    sessionStatus: 'none',
    downloadProgress: null,
}

export const accountSlice = createSlice({
    name: 'account',
    initialState,
    reducers: {
        signInChanged: (state, { payload }: PayloadAction<SignIn>) => {
            state.account = payload.account
        },
        sessionChangeStarted: state => {
            state.sessionStatus = 'changing'
        },
        sessionStarted: state => {
            state.sessionStatus = 'active'
        },
        sessionEnded: state => {
            state.sessionStatus = 'none'
        },
        downloadProgressChanged: (
            state,
            { payload }: PayloadAction<number | null>,
        ) => {
            state.downloadProgress = payload
        },
    },
    selectors: {
        /** Not null while the user has to sign in again. */
        selectAccount: state => state.account,
        /** False while the user has to sign in again. */
        selectIsSignedIn: state => state.sessionStatus === 'active',
        selectMustSignInAgain: state =>
            state.account !== null && state.sessionStatus === 'none',
        selectDownloadProgress: state => state.downloadProgress,
    },
})

export const {
    downloadProgressChanged,
    sessionChangeStarted,
    sessionEnded,
    sessionStarted,
    signInChanged,
} = accountSlice.actions
export const {
    selectAccount,
    selectDownloadProgress,
    selectIsSignedIn,
    selectMustSignInAgain,
} = accountSlice.selectors
