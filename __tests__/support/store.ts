import { loadStoredData } from '../../src/store/startup/thunks'
import { createStore } from '../../src/store/store'
import { createTestServices, type TestServices } from './services'
import { type SeedRecords, seedStorage } from './storage'

export interface StartOptions extends SeedRecords {
    services?: TestServices
}

/** The app's store after start-up, without any screen. */
export const startStore = async ({
    services = createTestServices(),
    ...records
}: StartOptions = {}) => {
    await seedStorage(services.storage, records)
    const store = createStore(services)
    await store.dispatch(loadStoredData())
    return { store, services }
}
