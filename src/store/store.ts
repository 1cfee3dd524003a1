import { configureStore } from '@reduxjs/toolkit'
import { createDatabase } from '../services/local/database'
import type { Services } from '../types/services'
import { rootReducer } from './rootReducer'
import type { AppStore, ThunkServices } from './types'

export const createStore = (services: Services): AppStore => {
    const extraArgument: ThunkServices = {
        ...services,
        database: createDatabase(services.storage),
    }
    return configureStore({
        reducer: rootReducer,
        middleware: getDefaultMiddleware =>
            getDefaultMiddleware({
                thunk: { extraArgument },
                // Both checks walk years of history on every tap in a debug build.
                immutableCheck: false,
                serializableCheck: false,
            }),
    })
}
