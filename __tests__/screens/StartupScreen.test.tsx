import { screen } from '@testing-library/react-native'
import { launchApp, pressButton, restartApp } from '../support/app'
import { getDayTotal } from '../support/today'
import { entryEventFactory } from '../test-data/records'

let services

beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation()
    services = await launchApp({ events: entryEventFactory.buildList(2) })
})

describe('a failed read', () => {
    beforeEach(async () => {
        jest.spyOn(services.storage, 'getMany').mockRejectedValueOnce(
            new Error('Database is locked.'),
        )
        await restartApp(services)
    })

    it('shows an error instead of zeros', () => {
        expect(screen.getByText('We couldn’t open your comps')).toBeVisible()
        expect(screen.queryByTestId('day-total')).toBeNull()
    })

    it('shows the stored counts after a retry', async () => {
        await pressButton('Try again')

        expect(getDayTotal()).toHaveTextContent('2')
    })
})

describe('a corrupt value', () => {
    it.each(['installation', 'months', 'summaries/2027-01', 'wins/00'])(
        'in %s shows the error and is not overwritten',
        async key => {
            services.storage.values.set(key, '{"trunc')
            const expectedValues = new Map(services.storage.values)

            await restartApp(services)

            expect(
                screen.getByText('We couldn’t open your comps'),
            ).toBeVisible()
            expect(services.storage.values).toEqual(expectedValues)
        },
    )
})

describe('storage in a newer format', () => {
    it('asks for an update', async () => {
        services.storage.values.set('installation', '{"formatVersion":2}')

        await restartApp(services)

        expect(screen.getByText('Please update Luckpenny')).toBeVisible()
    })
})
