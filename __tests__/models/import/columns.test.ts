import { assignField, matchColumns } from '../../../src/models/import/columns'

describe('matchColumns', () => {
    it('ignores letter case, punctuation and hints', () => {
        expect(
            matchColumns([
                'DATE_WON (dd/mm/yy)',
                'What I won',
                'Est. value (£)',
            ]),
        ).toEqual(['dayDate', 'item', 'valuePence'])
    })

    it('prefers a specific heading to an earlier vague one', () => {
        expect(matchColumns(['Description', 'Prize'])).toEqual([
            'notes',
            'item',
        ])
    })

    it.each(['Value ($)', 'Value (pence)', 'Closing date', 'Imported', ''])(
        'sends "%s" to the notes',
        heading => {
            expect(matchColumns([heading])).toEqual(['notes'])
        },
    )
})

describe('assignField', () => {
    it('sends the previous column of the field to the notes', () => {
        expect(assignField(['item', 'promoter'], 1, 'item')).toEqual([
            'notes',
            'item',
        ])
    })
})
