import { suggestTitle } from '../../src/models/linkForm'

describe('suggestTitle', () => {
    it('leaves out the separator before the URL', () => {
        const url = 'https://example.com/win'

        expect(suggestTitle(`Hamper - ${url}`, url)).toBe('Hamper')
    })
})
