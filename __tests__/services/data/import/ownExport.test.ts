import fc from 'fast-check'
import omit from 'lodash/omit'
import sortBy from 'lodash/sortBy'
import { CATEGORY_IDS } from '../../../../src/models/category'
import { addDays } from '../../../../src/models/day'
import { sanitizeText } from '../../../../src/models/text'
import {
    DELIVERY_STATUS_LABELS,
    MAX_VALUE_PENCE,
    NOTIFICATION_METHOD_LABELS,
} from '../../../../src/models/win'
import { createCsvExport } from '../../../../src/services/data/csvExport'
import { selectStats } from '../../../../src/store/stats/selectors'
import { readWinContent } from '../../../support/import'
import { startStore } from '../../../support/store'
import {
    entryEventFactory,
    TODAY,
    winFactory,
} from '../../../test-data/records'

const textArbitrary = fc
    .string({
        unit: fc.oneof(
            fc.constantFrom(
                ...'\'"=+-@,;|\t\r\n é🎁',
                'Total',
                'Date',
                'n/a',
                ', "',
            ),
            fc.string({ unit: 'binary', maxLength: 2 }),
        ),
    })
    .map(sanitizeText)
    .filter(text => text !== '')

const winArbitrary = fc
    .record({
        id: fc.uuid({ version: [4, 5] }),
        dayDate: fc.nat(90).map(offset => addDays(TODAY, -offset)),
        item: textArbitrary,
        valuePence: fc.option(fc.nat(MAX_VALUE_PENCE)),
        promoter: fc.option(textArbitrary),
        category: fc.option(fc.constantFrom(...CATEGORY_IDS)),
        notifiedBy: fc.constantFrom(...Object.keys(NOTIFICATION_METHOD_LABELS)),
        deliveryStatus: fc.option(
            fc.constantFrom(...Object.keys(DELIVERY_STATUS_LABELS)),
        ),
        notes: fc.option(textArbitrary),
        imported: fc.boolean(),
    })
    .map(win =>
        winFactory.build({ ...win, imported: win.imported || !win.category }),
    )

const omitVersions = wins =>
    sortBy(wins, 'id').map(win => omit(win, 'updatedAt'))

describe('an export', () => {
    it('imports to the same wins', async () => {
        const events = [entryEventFactory.build({ dayDate: '2026-10-01' })]
        const winsArbitrary = fc.uniqueArray(winArbitrary, {
            selector: win => win.id,
        })

        await fc.assert(
            fc.asyncProperty(winsArbitrary, async wins => {
                const { store } = await startStore({ events, wins })
                const stats = selectStats(store.getState(), {
                    kind: 'all',
                    offset: 0,
                })

                const result = await readWinContent(
                    createCsvExport(stats, 'All time').bytes,
                )

                expect(omitVersions(result.wins)).toEqual(omitVersions(wins))
                expect(result).toMatchObject({ errors: [], warnings: [] })
            }),
            { seed: 2027, numRuns: 100 },
        )
    })
})
