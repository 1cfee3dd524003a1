import { parseAmount } from '../../../src/models/import/amounts'

describe('parseAmount', () => {
    it.each([
        ['£1,250', 125_000],
        ['GBP 12.50', 1250],
        ['12 pounds', 1200],
        ['12,50 £', 1250],
        ['1.250,00', 125_000],
        ['1\u00A0250.00', 125_000],
        ['１２.５', 1250],
        ['1.25E+01', 1250],
        ['19.989999999999998', 1999],
        ['19,989999999999998', 1999],
        ['75p', 75],
        ['£1.5k', 150_000],
        ['approx. £20', 2000],
        ['£20 (approx)', 2000],
        ['RRP: £20', 2000],
        ['£20 RRP', 2000],
        ['worth £20', 2000],
        ['0', 0],
    ])('reads %s as %d pence', (text, expectedPence) => {
        expect(parseAmount(text)).toBe(expectedPence)
    })

    it.each([
        '$120',
        '120 EUR',
        '1.250',
        '-5',
        '£10-£20',
        '2 x £5',
        '£10 £20',
        '1000000.01',
        'TBC',
        '',
    ])('returns null for "%s"', text => {
        expect(parseAmount(text)).toBeNull()
    })
})
