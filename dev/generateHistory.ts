import { faker } from '@faker-js/faker/locale/en_GB'
import times from 'lodash/times'
import type { CategoryId } from '../src/models/category'
import { addDays, type DayDate } from '../src/models/day'
import { createUndoEvent, type EntryEvent } from '../src/models/entry'
import type { CompLink } from '../src/models/link'
import type { Win } from '../src/models/win'
import {
    LINK_COLLECTION,
    storeRecords,
    WIN_COLLECTION,
} from '../src/services/local/collections'
import type { Database } from '../src/services/local/database'
import { storeEvents } from '../src/services/local/entries'

const UNDO_PROBABILITY = 0.02
const LINK_PROBABILITY = 0.1
const NOTES_PROBABILITY = 0.25

const CATEGORY_WEIGHTS: Record<CategoryId, number> = {
    website: 45,
    instagram: 18,
    facebook: 14,
    x_twitter: 6,
    tiktok: 4,
    text: 2,
    phone: 1,
    app: 4,
    raffle: 1,
    email: 3,
    postal: 1,
    youtube: 1,
}

const WEIGHTED_CATEGORIES = (
    Object.keys(CATEGORY_WEIGHTS) as CategoryId[]
).flatMap(category => times(CATEGORY_WEIGHTS[category], () => category))

const PRIZES = [
    'Air fryer',
    'Book bundle',
    'Cinema tickets',
    'Coffee machine',
    'Garden vouchers',
    'Hamper',
    'Headphones',
    'Spa day',
    'Weekend in York',
]

const PROMOTERS = [
    'City Radio',
    'Corner Shop',
    'Kitchen Weekly',
    'Local Deli',
    'Picture House',
    'Village Hall',
]

const NOTES = [
    'Claim within a month',
    'Sent my address, and they’ll post it next week',
    'Tie-breaker, with a photo of the dog',
]

export interface HistorySize {
    dayCount: number
    /** The exact mean. A day has from half to one and a half times as many. */
    eventsPerDay: number
    winCount: number
    linkCount: number
}

const pickCategory = (): CategoryId =>
    faker.helpers.arrayElement(WEIGHTED_CATEGORIES)

/** Opposite deviations come in pairs, so that the total is exact. */
const generateEventCounts = ({
    dayCount,
    eventsPerDay,
}: HistorySize): number[] => {
    const deviations = times(Math.floor(dayCount / 2), () =>
        faker.number.int(eventsPerDay / 2),
    ).flatMap(deviation => [deviation, -deviation])
    return faker.helpers.shuffle(
        times(dayCount, index => eventsPerDay + (deviations[index] ?? 0)),
    )
}

const generateDayEvents = (
    dayDate: DayDate,
    eventCount: number,
    links: CompLink[],
): EntryEvent[] => {
    const enteredLinks = links.filter(
        ({ lastEnteredDate }) =>
            lastEnteredDate !== null && lastEnteredDate > dayDate,
    )
    const events = times(eventCount).flatMap(index => {
        const link =
            enteredLinks.length > 0 && faker.datatype.boolean(LINK_PROBABILITY)
                ? faker.helpers.arrayElement(enteredLinks)
                : null
        const entry: EntryEvent = {
            id: faker.string.uuid(),
            dayDate,
            category: link?.category ?? pickCategory(),
            delta: 1,
            createdAt: new Date(
                Date.parse(dayDate) + index * 20_000 + faker.number.int(19_999),
            ).toISOString(),
            linkId: link?.id ?? null,
            syncedAt: null,
        }
        return faker.datatype.boolean(UNDO_PROBABILITY)
            ? [entry, createUndoEvent(entry)]
            : [entry]
    })
    return events.slice(0, eventCount)
}

const generateWin = (today: DayDate, dayCount: number): Win => {
    const ageInDays = faker.number.int(dayCount - 1)
    const dayDate = addDays(today, -ageInDays)
    const createdAt = new Date(dayDate).toISOString()
    return {
        id: faker.string.uuid(),
        dayDate,
        item: faker.helpers.arrayElement(PRIZES),
        valuePence: faker.number.int({ min: 500, max: 15_000, multipleOf: 50 }),
        promoter: faker.helpers.arrayElement(PROMOTERS),
        category: pickCategory(),
        notifiedBy: faker.helpers.arrayElement(['email', 'dm', 'post']),
        notes: faker.datatype.boolean(NOTES_PROBABILITY)
            ? faker.helpers.arrayElement(NOTES)
            : null,
        deliveryStatus:
            ageInDays < 45 && faker.datatype.boolean() ? 'pending' : 'received',
        imported: false,
        createdAt,
        updatedAt: createdAt,
        deleted: false,
        syncedAt: null,
    }
}

const generateLink = (today: DayDate): CompLink => ({
    id: faker.string.uuid(),
    title: `${faker.helpers.arrayElement(PRIZES)} ${faker.helpers.arrayElement(['draw', 'giveaway', 'quiz', 'spin'])}`,
    url: `https://${faker.internet.domainWord()}.example.com/win/${faker.string.alphanumeric(8)}`,
    category: pickCategory(),
    recurrence: faker.helpers.arrayElement([
        'daily',
        'daily',
        'weekly',
        'monthly',
        'oneoff',
    ]),
    startDate: addDays(today, -30),
    closingDate:
        faker.helpers.maybe(() => addDays(today, faker.number.int(40))) ?? null,
    lastEnteredDate: addDays(today, -faker.number.int(2)),
    skippedDate: null,
    archived: false,
    updatedAt: new Date(today).toISOString(),
    deleted: false,
    syncedAt: null,
})

/** Adds made-up records that end on `today`. A seed must not be used twice on one database. */
export const generateHistory = async (
    database: Database,
    size: HistorySize,
    today: DayDate,
    seed: number,
): Promise<void> => {
    faker.seed(seed)
    const links = times(size.linkCount, () => generateLink(today))
    for (const [index, eventCount] of generateEventCounts(size).entries()) {
        const dayDate = addDays(today, index + 1 - size.dayCount)
        await storeEvents(
            database,
            generateDayEvents(dayDate, eventCount, links),
        )
    }
    await storeRecords(
        database,
        WIN_COLLECTION,
        times(size.winCount, () => generateWin(today, size.dayCount)),
    )
    await storeRecords(database, LINK_COLLECTION, links)
}
