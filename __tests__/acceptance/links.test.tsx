import {
    confirmPicker,
    fillField,
    openTab,
    pressButton,
    selectChoice,
} from '../support/app'
import { getSectionCounts, openLinks } from '../support/links'
import { getTileCount } from '../support/today'
import { linkFactory, YESTERDAY } from '../test-data/records'

describe('a new daily link that started yesterday', () => {
    beforeEach(async () => {
        await openLinks([])
        await pressButton('Add link')
        await fillField('Web address', 'https://example.com/spin')
        await fillField('Title', 'Coffee spin')
        await selectChoice('App')
        await pressButton('Start date')
        await confirmPicker(`${YESTERDAY}T12:00`)
        await pressButton('Save')
    })

    it('is under Overdue', () => {
        expect(getSectionCounts()).toEqual({ Overdue: 1 })
    })

    it('moves to Upcoming when marked entered', async () => {
        await pressButton('Mark entered: Coffee spin')

        expect(getSectionCounts()).toEqual({ Upcoming: 1 })
    })

    it('adds 1 to its category on Today when marked entered', async () => {
        await pressButton('Mark entered: Coffee spin')
        await openTab('Today')

        expect(getTileCount('app')).toHaveTextContent('1')
    })
})

describe('a one-off link due today', () => {
    beforeEach(() => openLinks([linkFactory.build({ recurrence: 'oneoff' })]))

    it('is under Due today', () => {
        expect(getSectionCounts()).toEqual({ 'Due today': 1 })
    })

    it('moves to Done when marked entered', async () => {
        await pressButton(/^Mark entered/)

        expect(getSectionCounts()).toEqual({ Done: 1 })
    })
})
