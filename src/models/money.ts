import { formatInteger } from './text'

const POUNDS_PATTERN =
    /^£?\s*(?=\.?\d)([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/

/** Reads pounds such as `45.5`, `£45.50` or `1,250`. Returns null for anything else. */
export const parsePence = (poundsText: string): number | null => {
    const match = POUNDS_PATTERN.exec(poundsText.trim())
    if (!match) {
        return null
    }
    const [, pounds, decimals = ''] = match
    return Number(pounds.replaceAll(',', '') + decimals.padEnd(2, '0'))
}

const formatDecimals = (pence: number): string =>
    String(pence % 100).padStart(2, '0')

/** "1250.00", for a form field or a spreadsheet cell. */
export const formatDecimalPounds = (pence: number): string =>
    `${Math.floor(pence / 100)}.${formatDecimals(pence)}`

/** "£1,250.00" */
export const formatPounds = (pence: number): string =>
    `£${formatInteger(Math.floor(pence / 100))}.${formatDecimals(pence)}`
