import { screen } from '@testing-library/react-native'
import {
    getButton,
    launchApp,
    openFromMore,
    openTab,
    pressAndFinishTask,
    pressButton,
    resumeAppAt,
    selectChoice,
} from '../support/app'
import { readTotalEntries } from '../support/export'
import { createTestServices } from '../support/services'
import { getDayTotal, tapTile } from '../support/today'
import { entryEventFactory } from '../test-data/records'

describe('15 days after the first launch, without a purchase', () => {
    beforeEach(async () => {
        await resumeAppAt(await launchApp(), '2027-01-23T12:00')
        await pressButton('Carry on with Basic, free')
    })

    it('shows the upgrade prompt on Export', async () => {
        await openFromMore('Export')

        expect(getButton('Upgrade for £14.99 a year')).toBeVisible()
        expect(screen.queryByText('Share spreadsheet')).toBeNull()
    })

    it('still logs entries', async () => {
        await tapTile('Website')

        expect(getDayTotal()).toHaveTextContent('1')
    })
})

describe('a premium user with 7 entries last month and 2 this month', () => {
    let services

    beforeEach(async () => {
        services = createTestServices()
        await services.billing.purchaseYearly()
        const events = [
            ...entryEventFactory.buildList(3, { dayDate: '2026-12-01' }),
            ...entryEventFactory.buildList(4, { dayDate: '2026-12-31' }),
            ...entryEventFactory.buildList(2, { dayDate: '2027-01-01' }),
        ]
        await launchApp({ services, events })
    })

    it('sees 7 for last month on Stats', async () => {
        await openTab('Stats')
        await selectChoice('Month')
        await pressButton('Previous month')

        expect(screen.getByLabelText('Entries')).toHaveAccessibilityValue({
            text: '7',
        })
    })

    it('shares a CSV of last month with a total of 7', async () => {
        await openFromMore('Export')
        await pressButton('Previous month')
        await pressAndFinishTask('Share spreadsheet')

        const [file] = services.files.shareFile.mock.lastCall
        expect(file).toMatchObject({
            name: 'luckpenny-december-2026.csv',
            mimeType: 'text/csv',
        })
        expect(readTotalEntries(file)).toBe(7)
    })
})
