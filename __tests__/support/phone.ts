import sortBy from 'lodash/sortBy'
import type { FakeServer } from '../../dev/stand-ins/fakeServer/fakeServer'
import type { CategoryId } from '../../src/models/category'
import { findDays } from '../../src/models/daySummary'
import { createDatabase } from '../../src/services/local/database'
import { loadMonthSummaries } from '../../src/services/local/summaries'
import { registerAccount, signIn } from '../../src/store/account/thunks'
import { turnOnBackup } from '../../src/store/backup/thunks'
import { addEntry } from '../../src/store/entries/thunks'
import { startSync } from '../../src/store/sync/thunks'
import type { RootState } from '../../src/store/types'
import type { KeyValueStorage } from '../../src/types/device'
import type { Transport } from '../../src/types/network'
import { createTestNetwork } from './network'
import { createTestServices } from './services'
import {
    readStoredEvents,
    readStoredLinks,
    readStoredWins,
    type SeedRecords,
} from './storage'
import { startStore } from './store'

export const CREDENTIALS = {
    email: 'pat@example.com',
    password: 'lucky-hamper-27',
}
export const OTHER_CREDENTIALS = {
    email: 'sam@example.com',
    password: 'lucky-teapot-27',
}

/** Longer than the push delay, and shorter than the first backoff. */
const SYNC_DURATION_MS = 1500

export const waitForSync = () => jest.advanceTimersByTimeAsync(SYNC_DURATION_MS)

const launchPhone = async (services, network, records: SeedRecords = {}) => {
    const { store } = await startStore({ services, ...records })
    return {
        services,
        network,
        dispatch: store.dispatch,
        select: <T>(selector: (state: RootState) => T) =>
            selector(store.getState()),
        stopSync: store.dispatch(startSync()),
    }
}

export type Phone = Awaited<ReturnType<typeof launchPhone>>

/** A signed-out phone: the app's store with syncing started, without any screen. */
export const startPhone = (server: Transport, records?: SeedRecords) => {
    const network = createTestNetwork(server)
    return launchPhone(createTestServices(network), network, records)
}

export const restartPhone = async (phone: Phone) => {
    phone.stopSync()
    const restartedPhone = await launchPhone(phone.services, phone.network)
    await waitForSync()
    return restartedPhone
}

/** Registers the account unless it exists. */
export const signInPhone = async (phone: Phone, credentials = CREDENTIALS) => {
    const { isSuccess } = await phone.dispatch(registerAccount(credentials))
    if (!isSuccess) {
        await phone.dispatch(signIn(credentials))
    }
}

export const startSignedInPhone = async (
    server: Transport,
    records?: SeedRecords,
) => {
    const phone = await startPhone(server, records)
    await signInPhone(phone)
    return phone
}

/** A phone whose backup is on and up to date. Its request log starts empty. */
export const startBackedUpPhone = async (
    server: Transport,
    records?: SeedRecords,
) => {
    const phone = await startSignedInPhone(server, records)
    await phone.dispatch(turnOnBackup())
    await waitForSync()
    phone.network.clearRequests()
    return phone
}

export const addEntries = async (
    phone: Phone,
    entryCount: number,
    category: CategoryId = 'website',
) => {
    for (let index = 0; index < entryCount; index++) {
        await phone.dispatch(addEntry(category))
    }
}

export const getCloudStatus = (server: FakeServer, email = CREDENTIALS.email) =>
    server.getBackup(email).getStatus()

/** The records in the API's form, ordered by id. */
export const normalizeRecords = records =>
    sortBy(records, 'id').map(record => ({ ...record, syncedAt: undefined }))

export const normalizeRecordSet = ({ entryEvents, wins, links }) => ({
    entryEvents: normalizeRecords(entryEvents),
    wins: normalizeRecords(wins),
    links: normalizeRecords(links),
})

export const readRecordSet = async (storage: KeyValueStorage) => {
    const summaries = await loadMonthSummaries(createDatabase(storage))
    const eventsByDay = await Promise.all(
        findDays(summaries, () => true).map(dayDate =>
            readStoredEvents(storage, dayDate),
        ),
    )
    return normalizeRecordSet({
        entryEvents: eventsByDay.flat(),
        wins: await readStoredWins(storage),
        links: await readStoredLinks(storage),
    })
}
