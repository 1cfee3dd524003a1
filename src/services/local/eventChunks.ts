import range from 'lodash/range'
import type { DayDate } from '../../models/day'
import type { EntryEvent } from '../../models/entry'
import type { Transaction } from './database'

// Part of the stored format. A tap rewrites one chunk, which is at most 7 kB.
export const EVENTS_PER_CHUNK = 32

/** Events are only appended, so an event's address never changes. */
export interface ChunkAddress {
    dayDate: DayDate
    chunkIndex: number
}

const getChunkKey = ({ dayDate, chunkIndex }: ChunkAddress): string =>
    `events/${dayDate}/${chunkIndex}`

export const getChunkIndex = (eventIndex: number): number =>
    Math.floor(eventIndex / EVENTS_PER_CHUNK)

export const listChunkAddresses = (
    dayDate: DayDate,
    eventCount: number,
): ChunkAddress[] =>
    range(Math.ceil(eventCount / EVENTS_PER_CHUNK)).map(chunkIndex => ({
        dayDate,
        chunkIndex,
    }))

export const readChunks = (
    transaction: Transaction,
    addresses: ChunkAddress[],
): Promise<EntryEvent[][]> =>
    transaction.readValues<EntryEvent[]>(addresses.map(getChunkKey), [])

export const writeChunk = (
    transaction: Transaction,
    address: ChunkAddress,
    events: EntryEvent[],
): void => transaction.writeValue(getChunkKey(address), events)
