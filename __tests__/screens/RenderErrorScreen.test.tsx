import { screen } from '@testing-library/react-native'
import { launchApp, pressButton } from '../support/app'
import { createTestServices } from '../support/services'
import { getDayTotal, tapTile } from '../support/today'

const FailingDatePicker = () => {
    throw new Error('Render failed.')
}

describe('a render error', () => {
    beforeEach(async () => {
        // React logs every error that a boundary catches.
        jest.spyOn(console, 'error').mockImplementation()
        await launchApp({
            services: {
                ...createTestServices(),
                DatePicker: FailingDatePicker,
            },
        })
        await tapTile('Website')
        await pressButton('Choose a day')
    })

    it('shows the recovery screen', () => {
        expect(screen.getByText('Something went wrong')).toBeVisible()
    })

    it('recovers with the stored entries', async () => {
        await pressButton('Back to Today')

        expect(getDayTotal()).toHaveTextContent('1')
    })
})
