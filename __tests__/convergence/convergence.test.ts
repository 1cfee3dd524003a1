import fc from 'fast-check'
import range from 'lodash/range'
import { selectBackupStatus } from '../../src/store/backup/statusSelectors'
import {
    CREDENTIALS,
    normalizeRecords,
    normalizeRecordSet,
    readRecordSet,
} from '../support/phone'
import { NOW } from '../test-data/records'
import * as account from './accountCommands'
import * as fault from './faultCommands'
import { Model } from './model'
import * as record from './recordCommands'
import { getLabel } from './recordKinds'
import { settleSystem, startSystem, type System } from './system'

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 0)
const SEED_COUNT = Number(process.env.SEED_COUNT ?? 150)
const TIMEOUT_MS = 300_000 + SEED_COUNT * 2000

// Sequential ids make a seed repeat exactly.
let mockIdCount = 0
jest.mock('uuid', () => ({
    ...jest.requireActual('uuid'),
    v4: () =>
        `00000000-0000-4000-8000-${String(++mockIdCount).padStart(12, '0')}`,
}))

// The app logs each operation that a kill interrupts.
jest.spyOn(console, 'warn').mockImplementation()

// The commands that queue every record again are rare, because they repair earlier faults.
const anyCommand = fc.oneof(
    { weight: 24, arbitrary: record.saveRecord },
    { weight: 16, arbitrary: record.tapTile },
    { weight: 10, arbitrary: record.undoTap },
    { weight: 1, arbitrary: record.pickDay },
    { weight: 6, arbitrary: fault.failNextRequest },
    { weight: 6, arbitrary: fault.setLatency },
    { weight: 6, arbitrary: fault.killAfterWrites },
    { weight: 3, arbitrary: fault.setClock },
    { weight: 3, arbitrary: fault.setConnected },
    { weight: 2, arbitrary: fault.setForeground },
    { weight: 2, arbitrary: fault.expireTokens },
    { weight: 2, arbitrary: fault.dumpDatabase },
    { weight: 1, arbitrary: fault.restoreDatabase },
    { weight: 1, arbitrary: fault.killProcess },
    { weight: 5, arbitrary: account.pressSignIn },
    { weight: 3, arbitrary: account.pressRestore },
    { weight: 1, arbitrary: account.pressSignOut },
    { weight: 1, arbitrary: account.pressBackupOff },
    { weight: 1, arbitrary: account.pressDeleteCloudData },
)

/** The sums other than 0, by "dayDate category". They are not clamped, so a double undo shows. */
const getDeltaSums = ({ summaries }) =>
    Object.fromEntries(
        Object.values(summaries)
            .flatMap(month => Object.entries(month))
            .flatMap(([dayDate, { deltaSums }]) =>
                Object.entries(deltaSums).map(([category, sum]) => [
                    `${dayDate} ${category}`,
                    sum,
                ]),
            )
            .filter(([, sum]) => sum !== 0),
    )

const getCloudRecords = ({ server }: System) =>
    normalizeRecordSet(server.getBackup(CREDENTIALS.email).getRecords())

const assertNothingLost = (model: Model, system: System) => {
    const { entryEvents, wins, links } = getCloudRecords(system)
    const entries = entryEvents.filter(event => event.delta === 1)
    expect(entries.map(entry => entry.createdAt).sort()).toEqual(
        model.entries.map(entry => entry.createdAt).sort(),
    )

    const latestVersions = model.getLatestVersions()
    expect(wins.length + links.length).toBe(Object.keys(latestVersions).length)
    for (const version of [...wins, ...links]) {
        expect(latestVersions[version.id]).toContainEqual({
            label: getLabel(version),
            deleted: version.deleted,
        })
    }
}

const assertConverged = async (model: Model, system: System) => {
    const cloudRecords = getCloudRecords(system)
    for (const { services, store } of system.phones) {
        const state = store.getState()
        expect(await readRecordSet(services.storage)).toEqual(cloudRecords)
        expect(normalizeRecords(state.wins)).toEqual(cloudRecords.wins)
        expect(normalizeRecords(state.links)).toEqual(cloudRecords.links)
        expect(getDeltaSums(state)).toEqual(model.getEntryCounts())
        expect(selectBackupStatus(state)).toBe('upToDate')
    }
}

const property = fc.asyncProperty(
    fc.commands([anyCommand], { maxCommands: 100, size: 'max' }),
    async commands => {
        mockIdCount = 0
        jest.setSystemTime(new Date(NOW))
        // Jest keeps every mock call, and through it each earlier run's store.
        jest.clearAllMocks()
        const model = new Model()
        const system = await startSystem()
        try {
            await fc.asyncModelRun(() => ({ model, real: system }), commands)
            await settleSystem(system)
            assertNothingLost(model, system)
            await assertConverged(model, system)
        } finally {
            system.phones.forEach(phone => phone.killProcess())
        }
    },
)

test(
    'phones converge and lose nothing',
    async () => {
        for (const seed of range(FIRST_SEED, FIRST_SEED + SEED_COUNT)) {
            await fc.assert(property, {
                seed,
                numRuns: 1,
                unbiased: true,
                includeErrorInReport: true,
            })
        }
        expect.hasAssertions()
    },
    TIMEOUT_MS,
)
