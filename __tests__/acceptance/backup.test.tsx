import { act, screen } from '@testing-library/react-native'
import {
    createServerWithBackup,
    launchBackedUpApp,
    submitCredentials,
    waitForBackup,
} from '../support/account'
import {
    advanceTime,
    launchApp,
    openFromMore,
    openTab,
    pressButton,
} from '../support/app'
import { getCloudStatus, readRecordSet } from '../support/phone'
import { createTestServices } from '../support/services'
import { getDayTotal, tapTile } from '../support/today'
import {
    entryEventFactory,
    linkFactory,
    TODAY,
    winFactory,
} from '../test-data/records'

describe('5 entries logged in airplane mode', () => {
    let server
    let services

    const reconnectPhone = async () => {
        act(() => services.connectivity.setConnected(true))
        await waitForBackup()
    }

    beforeEach(async () => {
        ;({ server, services } = await launchBackedUpApp())
        act(() => services.connectivity.setConnected(false))
        await tapTile('Website', 5)
        await openFromMore('Plan & account')
        await advanceTime(30 * 60 * 1000)
    })

    it('are shown as not sent', () => {
        expect(screen.getByText('5 changes not sent yet')).toBeVisible()
    })

    it('reach the server within seconds of reconnecting', async () => {
        await reconnectPhone()

        expect(getCloudStatus(server).entryCount).toBe(5)
    })

    it('update the last backup time on reconnecting', async () => {
        await reconnectPhone()

        expect(screen.getByText('Last backup: today at 12:30')).toBeVisible()
    })
})

describe('a reinstall, a sign-in and a restore', () => {
    let previousServices
    let services

    beforeEach(async () => {
        const backup = await createServerWithBackup({
            events: entryEventFactory.buildList(3),
            wins: [
                winFactory.build({ item: 'Hamper', deliveryStatus: 'pending' }),
            ],
            links: [
                linkFactory.build({ title: 'Spa draw', skippedDate: TODAY }),
            ],
        })
        previousServices = backup.services
        services = createTestServices(backup.server)
        await services.billing.purchaseYearly()
        await launchApp({ services })
        await pressButton('New phone? Restore my backup')
        await submitCredentials('Sign in')
        await pressButton('Restore from cloud')
        await waitForBackup()
        await pressButton('Done')
    })

    it('brings back the entries', () => {
        expect(getDayTotal()).toHaveTextContent('3')
    })

    it.each([
        ['Wins', 'Hamper'],
        ['Links', 'Spa draw'],
    ])('brings back the %s', async (tabName, expectedText) => {
        await openTab(tabName)

        expect(screen.getByText(expectedText)).toBeVisible()
    })

    it('stores the same records as the previous phone', async () => {
        expect(await readRecordSet(services.storage)).toEqual(
            await readRecordSet(previousServices.storage),
        )
    })
})
