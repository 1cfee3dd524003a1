import fc from 'fast-check'
import difference from 'lodash/difference'
import max from 'lodash/max'
import partition from 'lodash/partition'
import sortBy from 'lodash/sortBy'
import uniqueId from 'lodash/uniqueId'
import { dayPicked, selectShownDay } from '../../src/store/calendar/slice'
import { addEntry, undoEntry } from '../../src/store/entries/thunks'
import { readStoredEvents } from '../support/storage'
import { TODAY, YESTERDAY } from '../test-data/records'
import { defineCommand } from './command'
import { getLabel, RECORD_KINDS } from './recordKinds'

const categories = fc.constantFrom('website', 'postal')
const kinds = fc.constantFrom('wins', 'links')

export const pickDay = defineCommand(
    'pickDay',
    { dayDate: fc.constantFrom(TODAY, YESTERDAY, '2026-12-31') },
    ({ phone }, { dayDate }) => phone.store.dispatch(dayPicked(dayDate)),
)

export const tapTile = defineCommand(
    'tapTile',
    { category: categories },
    async ({ model, phone }, { category }) => {
        const createdAt = phone.services.clock.getNow().toISOString()
        const dayDate = selectShownDay(phone.store.getState())
        if (await phone.saveChange(addEntry(category))) {
            model.entries.push({ createdAt, dayDate, category })
        }
    },
)

export const undoTap = defineCommand(
    'undoTap',
    {},
    async ({ model, phone }) => {
        const events = await readStoredEvents(
            phone.services.storage,
            selectShownDay(phone.store.getState()),
        )
        const [entryTimes, undoneTimes] = partition(events, { delta: 1 }).map(
            group => group.map(event => event.createdAt),
        )
        const latestTime = max(difference(entryTimes, undoneTimes))
        if ((await phone.saveChange(undoEntry())) && latestTime) {
            model.undoneCreationTimes.add(latestTime)
        }
    },
)

/** Creates a record where the phone has none at `recordIndex`. Otherwise edits or deletes it. */
export const saveRecord = defineCommand(
    'saveRecord',
    {
        kind: kinds,
        recordIndex: fc.nat(1),
        isDeletion: fc.constantFrom(false, false, false, true),
    },
    async ({ model, phone }, { kind, recordIndex, isDeletion }) => {
        const getRecords = () =>
            sortBy(phone.store.getState()[kind], 'id').filter(
                record => !record.deleted,
            )
        const { addRecord, updateRecord } = RECORD_KINDS[kind]
        const previous = getRecords()[recordIndex]
        const label = uniqueId('Version ')
        const timeMs = phone.services.clock.getNow().getTime()

        if (previous === undefined) {
            if (await phone.saveChange(addRecord(label))) {
                const { id } = getRecords().find(
                    record => getLabel(record) === label,
                )
                model.addVersion({ id, label, deleted: false, timeMs })
            }
        } else if (
            await phone.saveChange(updateRecord(previous.id, label, isDeletion))
        ) {
            model.addVersion(
                { id: previous.id, label, deleted: isDeletion, timeMs },
                getLabel(previous),
            )
        }
    },
)
