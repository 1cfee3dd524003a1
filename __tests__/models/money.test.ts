import fc from 'fast-check'
import {
    formatDecimalPounds,
    formatPounds,
    parsePence,
} from '../../src/models/money'
import { MAX_VALUE_PENCE } from '../../src/models/win'

describe('parsePence', () => {
    it.each([
        ['45.5', 4550],
        ['£45.50', 4550],
        ['1,250', 125000],
        [' 19.99 ', 1999],
        ['.5', 50],
        ['7.', 700],
        ['0', 0],
    ])('reads %j as %i', (text, expectedPence) => {
        expect(parsePence(text)).toBe(expectedPence)
    })

    it.each(['', '.', '£', '45.505', '-1', '45,50', '0,500', '1e3', '$120'])(
        'refuses %j',
        text => {
            expect(parsePence(text)).toBeNull()
        },
    )

    it.each([formatPounds, formatDecimalPounds])(
        'reads back every output of %p',
        formatPence => {
            fc.assert(
                fc.property(fc.nat(MAX_VALUE_PENCE), pence => {
                    expect(parsePence(formatPence(pence))).toBe(pence)
                }),
                { seed: 1 },
            )
        },
    )
})

describe('formatPounds', () => {
    it.each([
        [0, '£0.00'],
        [5, '£0.05'],
        [10059, '£100.59'],
        [100000000, '£1,000,000.00'],
    ])('formats %i as %s', (pence, expectedText) => {
        expect(formatPounds(pence)).toBe(expectedText)
    })
})
