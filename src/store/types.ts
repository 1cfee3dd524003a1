import type {
    Store,
    ThunkAction,
    ThunkDispatch,
    TypedStartListening,
    UnknownAction,
} from '@reduxjs/toolkit'
import type { Mutex } from 'async-mutex'
import type { Database } from '../services/local/database'
import type { ApiClient } from '../services/network/client'
import type { Services } from '../types/services'
import type { rootReducer } from './rootReducer'

export type RootState = ReturnType<typeof rootReducer>

/** The third argument of every thunk. */
export interface ThunkServices extends Services {
    api: ApiClient
    database: Database
    /** Held by each sync operation and each sign-in, so an operation sees one account. */
    syncMutex: Mutex
}

export type AppThunk<Result = Promise<void>> = ThunkAction<
    Result,
    RootState,
    ThunkServices,
    UnknownAction
>

export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>

export type AppStore = Store<RootState> & { dispatch: AppDispatch }

export type AppStartListening = TypedStartListening<
    RootState,
    AppDispatch,
    ThunkServices
>
