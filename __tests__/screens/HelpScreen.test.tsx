import { screen } from '@testing-library/react-native'
import { version } from '../../package.json'
import { launchApp, openFromMore } from '../support/app'

describe('Help', () => {
    it('shows the app’s version', async () => {
        await launchApp()

        await openFromMore('Help')

        expect(screen.getByText(`Luckpenny ${version}`)).toBeVisible()
    })
})
