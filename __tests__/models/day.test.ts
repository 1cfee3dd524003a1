import {
    addDays,
    countDays,
    formatDayHeading,
    toDayDate,
} from '../../src/models/day'
import { TODAY } from '../test-data/records'

describe('calendar days', () => {
    it('gives the local day, not the UTC day, in summer', () => {
        expect(toDayDate(new Date('2027-06-30T23:30:00Z'))).toBe('2027-07-01')
    })

    it('adds the 25-hour day as one day', () => {
        expect(addDays('2027-10-31', 1)).toBe('2027-11-01')
    })

    it('counts the 23-hour day as one day', () => {
        expect(countDays('2027-03-28', '2027-03-29')).toBe(2)
    })

    it('names the year of a day in another year', () => {
        expect(formatDayHeading('2026-12-25', TODAY)).toBe('Fri, 25 Dec 2026')
    })
})
