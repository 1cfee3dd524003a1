import { parsePence } from '../money'
import { MAX_VALUE_PENCE } from '../win'
import { foldCase } from './normalize'

export const FOREIGN_CURRENCY = /[$€¥]|\b(usd|eur|euros?|dollars?)\b/i

const POUND_MARKERS = /£|gbp|pounds?|quid/g
const POUND_CURRENCY = /^$|£|gbp|pound|sterling/i
const ESTIMATE_PREFIX = /^(~|about|approx|around|circa|c|est|rrp|worth)[.:]?/
const ESTIMATE_SUFFIX = /[(-]?(approx|est|ish|rrp)\.?\)?$/
const WHOLE_PENCE = /^(\d+)p$/
const THOUSANDS = /^([\d.]+)k$/
const DECIMAL_COMMA = /^(\d+|\d{1,3}(\.\d{3})+),(\d{1,2}|\d{4,})$/
// The result of a formula. Three decimals are ambiguous: 1.250 can mean 1,250.
const UNROUNDED_POUNDS = /^\d+(\.\d{4,}|(\.\d+)?e[+-]\d+)$/

const convertToPence = (amount: string): number | null => {
    if (WHOLE_PENCE.test(amount)) {
        return parseInt(amount, 10)
    }
    if (THOUSANDS.test(amount)) {
        const pence = parsePence(amount.slice(0, -1))
        return pence && pence * 1000
    }
    if (DECIMAL_COMMA.test(amount)) {
        return convertToPence(amount.replaceAll('.', '').replace(',', '.'))
    }
    if (UNROUNDED_POUNDS.test(amount)) {
        return parsePence(Number(amount).toFixed(2))
    }
    return parsePence(amount)
}

/** A blank `currency` means pounds. */
export const isPoundCurrency = (currency: string = ''): boolean =>
    POUND_CURRENCY.test(currency)

/** Reads an amount in pounds as pence. Null for another currency, or above the limit for a win. */
export const parseAmount = (text: string): number | null => {
    const pence = convertToPence(
        foldCase(text)
            .replace(ESTIMATE_PREFIX, '')
            .replace(ESTIMATE_SUFFIX, '')
            .replace(/(\d)[\s'’](?=\d{3}\b)/g, '$1')
            .replace(POUND_MARKERS, ' ')
            .trim(),
    )
    return pence !== null && pence <= MAX_VALUE_PENCE ? pence : null
}
