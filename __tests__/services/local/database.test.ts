import { MemoryStorage } from '../../../dev/stand-ins/memoryStorage'
import { createDatabase } from '../../../src/services/local/database'

let storage
let database

const incrementCounter = async transaction => {
    transaction.writeValue(
        'counter',
        (await transaction.readValue('counter', 0)) + 1,
    )
}

beforeEach(() => {
    storage = new MemoryStorage()
    database = createDatabase(storage)
})

describe('runTransaction', () => {
    it('runs concurrent transactions in turn', async () => {
        await Promise.all([
            database.runTransaction(incrementCounter),
            database.runTransaction(incrementCounter),
        ])

        expect(storage.values.get('counter')).toBe('2')
    })

    it('reads its own writes', async () => {
        await database.runTransaction(async transaction => {
            await incrementCounter(transaction)
            await incrementCounter(transaction)
        })

        expect(storage.values.get('counter')).toBe('2')
    })

    it('stores nothing when the operation rejects', async () => {
        const result = database.runTransaction(async transaction => {
            await incrementCounter(transaction)
            throw new Error('Operation failed.')
        })

        await expect(result).rejects.toThrow('Operation failed.')
        expect(storage.values.size).toBe(0)
    })

    it('does not write over a value that it cannot parse', async () => {
        storage.values.set('counter', '{')

        await expect(database.runTransaction(incrementCounter)).rejects.toThrow(
            /JSON/,
        )
        expect(storage.values.get('counter')).toBe('{')
    })

    it('reads more keys than one storage call allows', async () => {
        const keys = Array.from({ length: 1200 }, (_, index) => `key/${index}`)

        const values = await database.runTransaction(transaction =>
            transaction.readValues(keys, 0),
        )

        expect(values).toHaveLength(1200)
    })
})
