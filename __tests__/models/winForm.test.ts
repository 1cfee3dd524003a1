import {
    createWinFormValues,
    toWinFields,
    validateItem,
    validatePounds,
} from '../../src/models/winForm'
import { TODAY } from '../test-data/records'

describe('validateItem', () => {
    it('accepts 120 code points outside the Basic Multilingual Plane', () => {
        expect(validateItem('😀'.repeat(120))).toBeUndefined()
    })

    it('counts a variation selector as a code point', () => {
        expect(validateItem('❤️'.repeat(61))).toBe(
            'Use up to 120 characters. This has 122.',
        )
    })

    it('refuses white space', () => {
        expect(validateItem(' \n')).toBe('Say what you won.')
    })
})

describe('validatePounds', () => {
    it.each(['', '0', '1,000,000.00'])('accepts %j', pounds => {
        expect(validatePounds(pounds)).toBeUndefined()
    })

    it('refuses a penny over the limit', () => {
        expect(validatePounds('1000000.01')).toBe('Enter up to £1,000,000.00.')
    })
})

describe('toWinFields', () => {
    it('removes the characters that the server cannot store', () => {
        const values = {
            ...createWinFormValues(TODAY),
            notes: 'a\0b\ud83dc\ude00 😀',
        }

        expect(toWinFields(values).notes).toBe('abc 😀')
    })
})
