import type { EntryEvent } from '../../src/models/entry'
import type { CompLink } from '../../src/models/link'
import type { Win } from '../../src/models/win'
import {
    LINK_COLLECTION,
    loadRecords,
    storeRecords,
    WIN_COLLECTION,
} from '../../src/services/local/collections'
import { createDatabase } from '../../src/services/local/database'
import { storeEvents } from '../../src/services/local/entries'
import { readDayEvents } from '../../src/services/local/events'
import type { KeyValueStorage } from '../../src/types/device'
import { TODAY } from '../test-data/records'

export interface SeedRecords {
    events?: EntryEvent[]
    wins?: Win[]
    links?: CompLink[]
}

export const seedStorage = async (
    storage: KeyValueStorage,
    { events = [], wins = [], links = [] }: SeedRecords,
) => {
    const database = createDatabase(storage)
    await storeEvents(database, events)
    await storeRecords(database, WIN_COLLECTION, wins)
    await storeRecords(database, LINK_COLLECTION, links)
}

export const readStoredEvents = (storage: KeyValueStorage, dayDate = TODAY) =>
    createDatabase(storage).runTransaction(transaction =>
        readDayEvents(transaction, dayDate),
    )

export const readStoredWins = (storage: KeyValueStorage) =>
    loadRecords(createDatabase(storage), WIN_COLLECTION)

export const readStoredLinks = (storage: KeyValueStorage) =>
    loadRecords(createDatabase(storage), LINK_COLLECTION)

export const failNextWrite = (storage: KeyValueStorage) => {
    // The app logs the failure.
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(
        new Error('Disk is full.'),
    )
}
