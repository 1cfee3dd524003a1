import { getTrialDaysLeft } from '../../src/models/plan'

describe('getTrialDaysLeft', () => {
    it.each([
        ['2027-03-01T12:00:00Z', 14],
        ['2027-03-21T11:59:59Z', 14],
        ['2027-03-21T12:00:00Z', 13],
        ['2027-04-03T11:59:59Z', 1],
        ['2027-04-03T12:00:00Z', 0],
    ])('at %s is %i for a trial from noon on 20 March', (now, expectedDays) => {
        expect(
            getTrialDaysLeft('2027-03-20T12:00:00.000Z', Date.parse(now)),
        ).toBe(expectedDays)
    })
})
