import type {
    Store,
    ThunkAction,
    ThunkDispatch,
    UnknownAction,
} from '@reduxjs/toolkit'
import type { Database } from '../services/local/database'
import type { Services } from '../types/services'
import type { rootReducer } from './rootReducer'

export type RootState = ReturnType<typeof rootReducer>

/** The third argument of every thunk. */
export interface ThunkServices extends Services {
    database: Database
}

export type AppThunk<Result = Promise<void>> = ThunkAction<
    Result,
    RootState,
    ThunkServices,
    UnknownAction
>

export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>

export type AppStore = Store<RootState> & { dispatch: AppDispatch }
