import { screen } from '@testing-library/react-native'
import { launchApp, openTab } from '../support/app'
import { entryEventFactory, winFactory } from '../test-data/records'

describe('20 entries and 1 win in the last 7 days', () => {
    it('shows a win rate of 5.0% and odds of 1 in 20', async () => {
        await launchApp({
            events: entryEventFactory.buildList(20, { dayDate: '2027-01-02' }),
            wins: [winFactory.build()],
        })

        await openTab('Stats')

        expect(screen.getByLabelText('Win rate')).toHaveAccessibilityValue({
            text: '5.0%, 1 in 20',
        })
    })
})
