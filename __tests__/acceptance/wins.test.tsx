import { screen } from '@testing-library/react-native'
import {
    fillField,
    getButton,
    launchApp,
    openTab,
    pressButton,
    restartApp,
    selectChoice,
} from '../support/app'
import { readStoredWins } from '../support/storage'
import { TODAY } from '../test-data/records'

describe('recording a £45.50 hamper', () => {
    let services

    beforeEach(async () => {
        services = await launchApp()
        await pressButton('Record win')
        await fillField('What did you win?', 'Hamper')
        await fillField(/^Value/, '45.50')
        await fillField(/^Promoter/, 'Local Deli')
        await selectChoice('Instagram')
        await selectChoice('DM')
        await pressButton('Save')
    })

    it('plays the fanfare', () => {
        expect(services.sounds.playSound.mock.calls).toEqual([['fanfare']])
    })

    it('shows confetti', () => {
        expect(screen.getByTestId('confetti')).toBeVisible()
    })

    it('returns to Today', () => {
        expect(screen.getByText('Today, 8 January')).toBeVisible()
    })

    it('stores what was entered', async () => {
        expect(await readStoredWins(services.storage)).toMatchObject([
            {
                item: 'Hamper',
                valuePence: 4550,
                promoter: 'Local Deli',
                category: 'instagram',
                notifiedBy: 'dm',
                dayDate: TODAY,
            },
        ])
    })

    it('shows a total of £45.50 for this month', async () => {
        await openTab('Wins')

        expect(
            screen.getByRole('heading', { name: 'January 2027' }),
        ).toHaveTextContent(/£45\.50/)
    })

    it('lists the win after a restart', async () => {
        await restartApp(services)
        await openTab('Wins')

        expect(getButton('Hamper')).toHaveTextContent(/Local Deli/)
    })
})
