import { screen } from '@testing-library/react-native'
import { launchApp, openTab, pressButton, selectChoice } from '../support/app'
import { tapTile } from '../support/today'
import { entryEventFactory, winFactory, YESTERDAY } from '../test-data/records'

const openStats = async records => {
    await launchApp(records)
    await openTab('Stats')
}

describe('Stats', () => {
    it('shows wins without entries, and no rate', async () => {
        await openStats({ wins: [winFactory.build()] })

        expect(screen.getByLabelText('Wins')).toHaveAccessibilityValue({
            text: '1',
        })
        expect(screen.getByLabelText('Win rate')).toHaveAccessibilityValue({
            text: '—',
        })
    })

    it('says that imported wins are not in the win rate', async () => {
        await openStats({ wins: [winFactory.build({ imported: true })] })

        expect(screen.getByText(/^Imported wins count/)).toBeVisible()
    })

    it('says how many days the average covers', async () => {
        await openStats({
            events: entryEventFactory.buildList(3, { dayDate: YESTERDAY }),
        })

        expect(screen.getByLabelText('Daily average')).toHaveAccessibilityValue(
            { text: '1.5, 2 days' },
        )
    })

    it('gives the graph a text alternative', async () => {
        await openStats({
            events: entryEventFactory.buildList(3, { dayDate: YESTERDAY }),
        })

        expect(screen.getByRole('img')).toHaveAccessibleName(
            'Entries per day. Thursday 7 January: 3. Friday 8 January: 0',
        )
    })

    it('sets a category’s share of entries beside its shares of wins and value', async () => {
        await openStats({
            events: [
                ...entryEventFactory.buildList(3),
                entryEventFactory.build({ category: 'postal' }),
            ],
            wins: [
                winFactory.build({ valuePence: 100 }),
                winFactory.build({ category: 'postal', valuePence: 900 }),
            ],
        })

        expect(
            screen.getByRole('summary', { name: 'Postal' }),
        ).toHaveTextContent(/Entries25%Wins50%Value90%/)
    })

    it('steps back to last year', async () => {
        await openStats({
            wins: [
                winFactory.build({
                    item: 'Old mug',
                    dayDate: '2026-06-01',
                    valuePence: 600,
                }),
            ],
        })

        await selectChoice('Year')
        await pressButton('Previous year')

        expect(screen.getByText('Old mug')).toBeVisible()
    })

    it('includes taps made since it was last shown', async () => {
        await openStats({ events: [entryEventFactory.build()] })
        await openTab('Today')
        await tapTile('Website')

        await openTab('Stats')

        expect(screen.getByLabelText('Entries')).toHaveAccessibilityValue({
            text: '2',
        })
    })
})
