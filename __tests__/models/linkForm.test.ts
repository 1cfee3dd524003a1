import { suggestTitle, validateClosingDate } from '../../src/models/linkForm'
import { linkFactory, TODAY, YESTERDAY } from '../test-data/records'

describe('suggestTitle', () => {
    it('leaves out the separator before the URL', () => {
        const url = 'https://example.com/win'

        expect(suggestTitle(`Hamper - ${url}`, url)).toBe('Hamper')
    })
})

describe('validateClosingDate', () => {
    it('accepts the stored dates of a link that was closed on its first day', () => {
        const link = linkFactory.build({
            startDate: TODAY,
            closingDate: YESTERDAY,
        })

        expect(validateClosingDate(link, link)).toBeUndefined()
    })

    it('refuses a start date that was moved past the stored closing date', () => {
        const link = linkFactory.build({ closingDate: '2027-01-20' })

        expect(
            validateClosingDate({ ...link, startDate: '2027-01-25' }, link),
        ).toBe('Choose a day on or after the start date.')
    })
})
