import { fireEvent, screen } from '@testing-library/react-native'
import {
    fillField,
    flushUpdates,
    getButton,
    launchApp,
    openTab,
    pressButton,
    selectChoice,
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

    it('says when a win has no category', async () => {
        await openWins([winFactory.build({ category: null, imported: true })])

        expect(screen.getByText(/Uncategorised/)).toBeVisible()
    })

    it('shows the newest win first', async () => {
        await openWins(wins)

        const items = screen
            .getAllByText(/^Prize/)
            .map(text => text.props.children)

        expect(items).toEqual(['Prize A', 'Prize B', 'Prize C'])
    })

    it('shows no total for a month whose values are all unknown', async () => {
        await openWins([winFactory.build()])

        expect(getMonthHeading('January 2027')).toHaveTextContent(
            'January 2027',
        )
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

describe('search', () => {
    it.each(['HAMP', 'cafe hamper', 'pat’s', 'pats', 'collect'])(
        'finds a win by %j',
        async query => {
            await openWins([
                winFactory.build({
                    item: 'Hamper',
                    promoter: "Pat's Café",
                    notes: 'Collect by June',
                }),
                winFactory.build({ item: 'Mug' }),
            ])

            await pressButton('Search wins')
            await fillField('Search wins', query)

            expect(screen.getByText('Hamper')).toBeVisible()
            expect(screen.queryByText('Mug')).toBeNull()
        },
    )
})

describe('prize delivery', () => {
    it('is marked received with one tap', async () => {
        await openWins([
            winFactory.build({ item: 'Mug', deliveryStatus: 'pending' }),
        ])

        await pressButton('Mark received: Mug')

        expect(getButton('Mug')).toHaveTextContent(/Received/)
    })

    it('lists only waiting prizes under Still waiting', async () => {
        await openWins([
            winFactory.build({ item: 'Prize A', deliveryStatus: 'pending' }),
            winFactory.build({ deliveryStatus: 'received' }),
            winFactory.build({ deliveryStatus: null }),
        ])

        await selectChoice('Still waiting')

        expect(screen.getByText(/^Prize/)).toHaveTextContent('Prize A')
    })

    it.each([
        ['2026-12-09', /Waiting$/],
        ['2026-12-08', /Waiting over 30 days$/],
    ])('describes a prize won on %s as %p', async (dayDate, expectedText) => {
        await openWins([
            winFactory.build({
                item: 'Mug',
                dayDate,
                deliveryStatus: 'pending',
            }),
        ])

        expect(getButton('Mug')).toHaveTextContent(expectedText)
    })

    it('does not mark an old win without a status as late', async () => {
        await openWins([
            winFactory.build({
                item: 'Mug',
                dayDate: '2020-05-01',
                imported: true,
            }),
        ])

        expect(getButton('Mug')).toHaveTextContent(/1 May$/)
    })

    it('leaves a prize that never arrived out of the month total', async () => {
        await openWins([
            winFactory.build({ item: 'Mug', valuePence: 600 }),
            winFactory.build({ valuePence: 100 }),
        ])

        await pressButton('Mug')
        await selectChoice('Never arrived')
        await pressButton('Save')

        expect(getMonthHeading('January 2027')).toHaveTextContent(/£1\.00/)
    })
})
