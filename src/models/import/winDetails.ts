import memoize from 'lodash/memoize'
import { truncateText } from '../text'
import {
    MAX_ITEM_LENGTH,
    MAX_NOTES_LENGTH,
    MAX_PROMOTER_LENGTH,
    type WinFields,
} from '../win'
import {
    parseCategory,
    parseDeliveryStatus,
    parseNotificationMethod,
} from './aliases'
import { isPoundCurrency, parseAmount } from './amounts'
import { createCellGetter, quoteCell, unescapeCell } from './cells'
import {
    COLUMN_FIELD_LABELS,
    type ColumnField,
    isNotesHeading,
} from './columns'
import { normalizeLine } from './normalize'
import { isOwnExport, type WinTable } from './winTable'

const EMPTY_VALUE = /^(£?\s*[-–—]*|n\/a|uncategorised)$/i
const CURRENCY_HEADING = /^currency$/i

interface WinDetails {
    fields: Omit<WinFields, 'dayDate'>
    /** For the user: what was moved to the notes or shortened. */
    warnings: string[]
}

/** Returns the function that reads everything in a row except its date. It rejects no row. */
export const createDetailsReader = (
    table: WinTable,
): ((cells: string[]) => WinDetails) => {
    const getCell = createCellGetter(table)
    const isVerbatim = isOwnExport(table)
    const notePrefixes = table.headings.map(heading =>
        heading === '' || isNotesHeading(heading)
            ? ''
            : `${normalizeLine(heading).replace(/:$/, '')}: `,
    )
    const currencyIndex = table.headings.findIndex(heading =>
        CURRENCY_HEADING.test(heading),
    )
    // Memoised because these columns repeat a few values.
    const parsers = {
        amount: memoize(parseAmount),
        category: memoize(parseCategory),
        method: memoize(parseNotificationMethod),
        status: memoize(parseDeliveryStatus),
    }

    return cells => {
        const warnings: string[] = []
        const noteLines: string[] = []
        cells.forEach((cell, index) => {
            if (cell !== '' && (table.fields[index] ?? 'notes') === 'notes') {
                const text = isVerbatim ? cell : cell.replace(/\r\n?/g, '\n')
                noteLines.push((notePrefixes[index] ?? '') + unescapeCell(text))
            }
        })

        const readValue = <Value>(
            field: ColumnField,
            parseValue: (text: string) => Value | null,
        ): Value | null => {
            const text = getCell(cells, field)
            const value = parseValue(text)
            if (value === null && !EMPTY_VALUE.test(text)) {
                const label = COLUMN_FIELD_LABELS[field]
                noteLines.push(`${label}: ${text}`)
                warnings.push(`${label} ${quoteCell(text)} goes in the notes.`)
            }
            return value
        }

        const limitLength = (
            field: ColumnField,
            text: string,
            maxLength: number,
        ): string => {
            // UTF-16 length is an upper bound that saves counting code points.
            const result =
                text.length > maxLength ? truncateText(text, maxLength) : text
            if (result !== text) {
                warnings.push(
                    `${COLUMN_FIELD_LABELS[field]} shortened to ${maxLength} characters.`,
                )
            }
            return result
        }

        const readLine = (field: ColumnField, maxLength: number): string => {
            const cell = getCell(cells, field)
            const text = isVerbatim ? cell : normalizeLine(cell)
            const line = limitLength(field, text, maxLength)
            if (line !== text) {
                noteLines.push(`${COLUMN_FIELD_LABELS[field]}: ${text}`)
            }
            return line
        }

        const fields = {
            item: readLine('item', MAX_ITEM_LENGTH),
            valuePence: readValue('valuePence', text =>
                isPoundCurrency(cells[currencyIndex])
                    ? parsers.amount(text)
                    : null,
            ),
            promoter: readLine('promoter', MAX_PROMOTER_LENGTH) || null,
            category: readValue('category', parsers.category),
            notifiedBy: readValue('notifiedBy', parsers.method) ?? 'other',
            deliveryStatus: readValue('deliveryStatus', parsers.status),
            // Last, because the other fields append to noteLines.
            notes:
                limitLength('notes', noteLines.join('\n'), MAX_NOTES_LENGTH) ||
                null,
        }
        return { fields, warnings }
    }
}
