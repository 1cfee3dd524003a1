import { Factory } from 'fishery'
import { v5 } from 'uuid'
import type { EntryEvent } from '../../src/models/entry'
import type { CompLink } from '../../src/models/link'
import type { Win } from '../../src/models/win'

export const TODAY = '2027-01-08'
export const YESTERDAY = '2027-01-07'
export const NOW = '2027-01-08T12:00:00.000Z'

const EARLIER_TODAY = '2027-01-08T09:00:00.000Z'

const createId = (name: string) => v5(name, v5.URL)

export const entryEventFactory = Factory.define<EntryEvent>(({ sequence }) => ({
    id: createId(`event-${sequence}`),
    dayDate: TODAY,
    category: 'website',
    delta: 1,
    createdAt: EARLIER_TODAY,
    linkId: null,
    syncedAt: null,
}))

export const winFactory = Factory.define<Win>(({ sequence }) => ({
    id: createId(`win-${sequence}`),
    dayDate: TODAY,
    item: `Prize ${sequence}`,
    valuePence: null,
    promoter: null,
    category: 'website',
    notifiedBy: 'email',
    notes: null,
    deliveryStatus: null,
    imported: false,
    createdAt: EARLIER_TODAY,
    updatedAt: EARLIER_TODAY,
    deleted: false,
    syncedAt: null,
}))

export const linkFactory = Factory.define<CompLink>(({ sequence }) => ({
    id: createId(`link-${sequence}`),
    title: `Comp ${sequence}`,
    url: `https://example.com/comp-${sequence}`,
    category: 'website',
    recurrence: 'daily',
    startDate: TODAY,
    closingDate: null,
    lastEnteredDate: null,
    skippedDate: null,
    archived: false,
    updatedAt: EARLIER_TODAY,
    deleted: false,
    syncedAt: null,
}))
