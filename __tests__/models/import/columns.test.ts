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

    it.each([
        ['Description', 'Prize', 'item'],
        ['Date', 'Date won', 'dayDate'],
        ['Date (entered)', 'Date (won)', 'dayDate'],
        ['Value (sold for)', 'Value (RRP)', 'valuePence'],
        ['Amount', 'Value 2026', 'valuePence'],
    ])('passes over "%s" for "%s"', (firstHeading, secondHeading, field) => {
        expect(matchColumns([firstHeading, secondHeading])).toEqual([
            'notes',
            field,
        ])
    })

    it.each([
        'Value ($)',
        'Value (£k)',
        'Value (pence)',
        'Closing date',
        'Imported',
        '',
    ])('sends "%s" to the notes', heading => {
        expect(matchColumns([heading])).toEqual(['notes'])
    })
})

describe('assignField', () => {
    it('sends the previous column of the field to the notes', () => {
        expect(assignField(['item', 'promoter'], 1, 'item')).toEqual([
            'notes',
            'item',
        ])
    })
})
