import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import {
    fillField,
    flushUpdates,
    getButton,
    launchApp,
    openTab,
    pressButton,
    selectChoice,
} from '../support/app'
import { mockBackButton } from '../support/backButton'
import { failNextWrite, readStoredWins } from '../support/storage'
import { pickDay } from '../support/today'
import { winFactory, YESTERDAY } from '../test-data/records'

describe('a new win with its required fields', () => {
    let services
    let pressBack

    beforeEach(async () => {
        pressBack = mockBackButton()
        services = await launchApp()
        await pressButton('Record win')
        await fillField('What did you win?', 'Mug')
        await selectChoice('Raffle')
    })

    it('has an unknown value and the method "other"', async () => {
        await pressButton('Save')

        expect(await readStoredWins(services.storage)).toMatchObject([
            { valuePence: null, notifiedBy: 'other' },
        ])
    })

    it('is waiting for its prize', async () => {
        await pressButton('Save')

        expect(await readStoredWins(services.storage)).toMatchObject([
            { deliveryStatus: 'pending' },
        ])
    })

    it('is stored once after a double tap on Save', async () => {
        const saveButton = getButton('Save')
        fireEvent.press(saveButton)
        fireEvent.press(saveButton)
        await flushUpdates()

        expect(await readStoredWins(services.storage)).toHaveLength(1)
    })

    it('is refused with three decimals in its value', async () => {
        await fillField(/^Value/, '45.505')
        await pressButton('Save')

        expect(screen.getByRole('alert')).toHaveTextContent(
            'Enter pounds and pence, like 45.50.',
        )
    })

    it('can be saved again after a failed write', async () => {
        failNextWrite(services.storage)
        await pressButton('Save')
        await pressButton('Save')

        expect(await readStoredWins(services.storage)).toMatchObject([
            { item: 'Mug' },
        ])
    })

    it('is not celebrated after a failed write', async () => {
        failNextWrite(services.storage)
        await pressButton('Save')

        expect(services.sounds.playSound).not.toHaveBeenCalled()
    })

    it('shows no confetti under reduced motion', async () => {
        jest.mocked(
            AccessibilityInfo.isReduceMotionEnabled,
        ).mockResolvedValueOnce(true)
        await pressButton('Save')

        expect(screen.queryByTestId('confetti')).toBeNull()
    })

    it('stays in the form when the user keeps editing', async () => {
        await pressBack()
        await pressButton('Keep editing')

        expect(screen.getByDisplayValue('Mug')).toBeVisible()
    })

    it('closes when the user discards it', async () => {
        await pressBack()
        await pressButton('Discard')

        expect(screen.getByText('Today, 8 January')).toBeVisible()
    })
})

describe('an empty form', () => {
    it('names both missing fields on Save', async () => {
        await launchApp()
        await pressButton('Record win')

        await pressButton('Save')

        const messages = screen
            .getAllByRole('alert')
            .map(alert => alert.props.children)
        expect(messages).toEqual([
            'Say what you won.',
            'Choose how you entered.',
        ])
    })

    it('suggests an earlier promoter', async () => {
        await launchApp({
            wins: winFactory.buildList(2, { promoter: 'Local Deli' }),
        })
        await pressButton('Record win')

        await fillField(/^Promoter/, 'del')
        await pressButton('Local Deli')

        expect(screen.getByLabelText(/^Promoter/)).toHaveDisplayValue(
            'Local Deli',
        )
    })

    it('is dated with the day that Today shows', async () => {
        await launchApp()
        await pickDay(YESTERDAY)

        await pressButton('Record win')

        expect(getButton('Date won')).toHaveAccessibilityValue({
            text: '7 January 2027',
        })
    })
})

describe('an existing win', () => {
    const openWin = async (fields = {}) => {
        const services = await launchApp({
            wins: [
                winFactory.build({ item: 'Mug', valuePence: 600, ...fields }),
            ],
        })
        await openTab('Wins')
        await pressButton('Mug')
        return services
    }

    it('is changed in place', async () => {
        const services = await openWin()

        await fillField(/^Value/, '7')
        await pressButton('Save')

        expect(await readStoredWins(services.storage)).toMatchObject([
            { item: 'Mug', valuePence: 700 },
        ])
    })

    it('is not celebrated again', async () => {
        const services = await openWin()

        await pressButton('Save')

        expect(services.sounds.playSound).not.toHaveBeenCalled()
    })

    it('can stay uncategorised when it was imported', async () => {
        const services = await openWin({ category: null, imported: true })

        await fillField(/^Notes/, 'Chipped')
        await pressButton('Save')

        expect(await readStoredWins(services.storage)).toMatchObject([
            { category: null, notes: 'Chipped' },
        ])
    })

    it('can be given a status when it was imported without one', async () => {
        const services = await openWin({ imported: true })

        await selectChoice('Received')
        await pressButton('Save')

        expect(await readStoredWins(services.storage)).toMatchObject([
            { deliveryStatus: 'received' },
        ])
    })

    it('can be deleted from the form', async () => {
        await openWin()

        await pressButton('Delete win')
        await pressButton('Delete')

        expect(screen.getByText(/^No wins yet/)).toBeVisible()
    })
})
