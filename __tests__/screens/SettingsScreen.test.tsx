import { screen } from '@testing-library/react-native'
import {
    fillField,
    launchApp,
    openFromMore,
    pressButton,
    restartApp,
    selectChoice,
    toggleSwitch,
} from '../support/app'
import { failNextWrite } from '../support/storage'
import { tapTile } from '../support/today'

const restartWithSettingOff = async (name: string) => {
    const services = await launchApp()
    await openFromMore('Settings')
    await toggleSwitch(name)
    await restartApp(services)
    return services
}

const recordWin = async () => {
    await pressButton('Record win')
    await fillField('What did you win?', 'Mug')
    await selectChoice('Raffle')
    await pressButton('Save')
}

describe('sounds and confetti', () => {
    it('plays no tap sound with sounds off', async () => {
        const services = await restartWithSettingOff('Sounds')

        await tapTile('Website')

        expect(services.sounds.playSound).not.toHaveBeenCalled()
    })

    it('plays no fanfare with sounds off', async () => {
        const services = await restartWithSettingOff('Sounds')

        await recordWin()

        expect(services.sounds.playSound).not.toHaveBeenCalled()
    })

    it('shows no confetti with confetti off', async () => {
        await restartWithSettingOff('Confetti')

        await recordWin()

        expect(screen.queryByTestId('confetti')).toBeNull()
    })

    it('leaves a switch unchanged when the write fails', async () => {
        const services = await launchApp()
        await openFromMore('Settings')
        failNextWrite(services.storage)

        await toggleSwitch('Sounds')

        expect(screen.getByRole('switch', { name: 'Sounds' })).toBeChecked()
    })
})
