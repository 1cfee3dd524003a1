import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit'
import { Mutex } from 'async-mutex'
import { createDatabase } from '../services/local/database'
import { createApiClient } from '../services/network/client'
import type { Services } from '../types/services'
import { sessionEnded } from './account/slice'
import { addNoticeListener } from './backup/noticeListener'
import { rootReducer } from './rootReducer'
import { addSocketListener } from './sync/socketListener'
import { addSyncListener } from './sync/syncListener'
import type { AppDispatch, AppStore, RootState, ThunkServices } from './types'

export const createStore = (services: Services): AppStore => {
    const extraArgument: ThunkServices = {
        ...services,
        api: createApiClient(services.transport, services.tokenStorage, () =>
            store.dispatch(sessionEnded()),
        ),
        database: createDatabase(services.storage),
        syncMutex: new Mutex(),
    }

    const listeners = createListenerMiddleware<
        RootState,
        AppDispatch,
        ThunkServices
    >({
        extra: extraArgument,
    })
    addSyncListener(listeners.startListening)
    addSocketListener(listeners.startListening)
    addNoticeListener(listeners.startListening)

    const store: AppStore = configureStore({
        reducer: rootReducer,
        middleware: getDefaultMiddleware =>
            getDefaultMiddleware({
                thunk: { extraArgument },
                // Both checks walk years of history on every tap in a debug build.
                immutableCheck: false,
                serializableCheck: false,
            }).concat(listeners.middleware),
    })
    return store
}
