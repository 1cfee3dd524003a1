import { fireEvent, screen } from '@testing-library/react-native'
import {
    flushUpdates,
    getButton,
    launchApp,
    openTab,
    pressButton,
} from '../support/app'
import { readStoredWins } from '../support/storage'
import { winFactory } from '../test-data/records'

const openWins = async wins => {
    const services = await launchApp({ wins })
    await openTab('Wins')
    return services
}

const getMonthHeading = (name: string) => screen.getByRole('heading', { name })

describe('the list', () => {
    const wins = [
        winFactory.build({
            item: 'Prize B',
            dayDate: '2027-01-03',
            valuePence: 8060,
        }),
        winFactory.build({
            item: 'Prize C',
            dayDate: '2026-12-19',
            valuePence: 125000,
        }),
        winFactory.build({
            item: 'Prize A',
            dayDate: '2027-01-05',
            valuePence: 1999,
        }),
    ]

    it('shows the newest win first', async () => {
        await openWins(wins)

        const items = screen
            .getAllByText(/^Prize/)
            .map(text => text.props.children)

        expect(items).toEqual(['Prize A', 'Prize B', 'Prize C'])
    })

    it('totals each month to the penny', async () => {
        await openWins(wins)

        expect(getMonthHeading('January 2027')).toHaveTextContent(/£100\.59/)
        expect(getMonthHeading('December 2026')).toHaveTextContent(/£1,250\.00/)
    })
})

describe('deleting a win', () => {
    let services

    beforeEach(async () => {
        services = await openWins([winFactory.build({ item: 'Mug' })])
        fireEvent(getButton('Mug'), 'accessibilityAction', {
            nativeEvent: { actionName: 'delete' },
        })
        await flushUpdates()
    })

    it('keeps the win when cancelled', async () => {
        await pressButton('Cancel')

        expect(screen.getByText('Mug')).toBeVisible()
    })

    it('removes the win from the list when confirmed', async () => {
        await pressButton('Delete')

        expect(screen.queryByText('Mug')).toBeNull()
    })

    it('stores a tombstone for the backup', async () => {
        await pressButton('Delete')

        expect(await readStoredWins(services.storage)).toMatchObject([
            { deleted: true, syncedAt: null },
        ])
    })
})
