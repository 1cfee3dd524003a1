import { WIN_HEADINGS } from '../exportFormat'
import { FOREIGN_CURRENCY } from './amounts'
import { createAliasLookup, splitWords } from './normalize'

/** Where a column's cells go. Only `notes` and `ignored` can have several columns. */
export type ColumnField = keyof typeof WIN_HEADINGS | 'ignored'

export const COLUMN_FIELD_LABELS: Record<ColumnField, string> = {
    ...WIN_HEADINGS,
    valuePence: 'Value',
    ignored: 'Leave out',
}

export const REQUIRED_FIELDS: ColumnField[] = ['dayDate', 'item']

const MAX_HEADING_LENGTH = 60
const OTHER_UNIT = /\((p|£?k|£?000s?)\)|pence/i

const STOP_WORDS = splitWords(
    'the of my i you was did it in s gbp pounds approx approximate est estimated name',
)

/** Headings that take a field from a plain "Date" in another column. */
const findExplicitField = createAliasLookup(
    {
        dayDate:
            'date won, won date, win date, date of win, winning date, won on, when won',
    },
    STOP_WORDS,
)

const findPrimaryField = createAliasLookup<keyof typeof WIN_HEADINGS>(
    {
        dayDate: 'date, day date',
        item: 'prize, prizes, prize won, item, items, item won, what I won, what did you win, prize description, prize/item, item/prize',
        valuePence:
            'value, prize value, value of prize, retail value, cash value, worth, rrp, value (rrp), £, (£), GBP',
        promoter:
            'promoter, promotor, company, brand, promoter/brand, brand/promoter, company/brand, promoter/company, company/promoter',
        category:
            'category, platform, where entered, how entered, entered via, entry method, method of entry, entry type, comp type, competition type, type of comp, type of competition',
        notifiedBy:
            'notified by, notified via, how notified, notification, notification method, contacted by, how contacted, how I heard, how I found out',
        deliveryStatus:
            'status, delivery status, received, prize received, arrived, delivered',
        notes: 'notes, note, comments, comment, remarks',
        imported: WIN_HEADINGS.imported,
        createdAt: WIN_HEADINGS.createdAt,
        id: WIN_HEADINGS.id,
    },
    STOP_WORDS,
)

/** Vaguer headings, for a field that no other column has. */
const findSecondaryField = createAliasLookup(
    {
        dayDate:
            'when, day, date notified, notification date, notified on, timestamp',
        item: 'win, wins, won, what, description, product, prize details',
        valuePence: 'amount, price, cost, total value',
        promoter:
            'from, won from, who, who from, sponsor, host, organiser, run by',
        category: 'type, where, source, method, channel, via, how, entry',
        notifiedBy: 'notified, contact, told by',
    },
    STOP_WORDS,
)

const EXPORT_FIELDS: ColumnField[] = ['imported', 'createdAt']

/** Removes a year, or a hint such as "(dd/mm/yyyy)". */
const removeHint = (heading: string): string =>
    heading.replace(/(.)\(.*\)/, '$1').replace(/\b20\d\d\b/, '')

/** In order of precedence. */
const FIELD_LOOKUPS: ((heading: string) => ColumnField | null)[] = [
    findExplicitField,
    heading => findExplicitField(removeHint(heading)),
    findPrimaryField,
    heading => findPrimaryField(removeHint(heading)),
    heading => findSecondaryField(removeHint(heading)),
]

const isMatchable = (heading: string): boolean =>
    heading !== '' &&
    heading.length <= MAX_HEADING_LENGTH &&
    !FOREIGN_CURRENCY.test(heading) &&
    !OTHER_UNIT.test(heading)

export const isNotesHeading = (heading: string): boolean =>
    findPrimaryField(heading) === 'notes'

/** Returns one field for each heading. An unmatched column goes into the notes. */
export const matchColumns = (headings: string[]): ColumnField[] => {
    const fields = headings.map((): ColumnField => 'notes')
    const candidates = [...headings.entries()].filter(([, heading]) =>
        isMatchable(heading),
    )
    for (const findField of FIELD_LOOKUPS) {
        for (const [index, heading] of candidates) {
            const field = findField(heading)
            if (field && fields[index] === 'notes' && !fields.includes(field)) {
                fields[index] = field
            }
        }
    }
    return fields.includes('id')
        ? fields
        : fields.map(field => (EXPORT_FIELDS.includes(field) ? 'notes' : field))
}

export const countMatchedColumns = (fields: ColumnField[]): number =>
    fields.filter(field => field !== 'notes').length

export const hasRequiredColumns = (fields: ColumnField[]): boolean =>
    REQUIRED_FIELDS.every(field => fields.includes(field))

/** The column that had `field` before goes into the notes. */
export const assignField = (
    fields: ColumnField[],
    columnIndex: number,
    field: ColumnField,
): ColumnField[] =>
    fields.map((currentField, index) => {
        if (index === columnIndex) {
            return field
        }
        return currentField === field && field !== 'ignored'
            ? 'notes'
            : currentField
    })
