import { act, screen } from '@testing-library/react-native'
import {
    launchBackedUpApp,
    submitCredentials,
    waitForBackup,
} from '../support/account'
import {
    advanceTime,
    getButton,
    openFromMore,
    pressButton,
    resumeAppAt,
    toggleSwitch,
} from '../support/app'
import {
    CREDENTIALS,
    getCloudStatus,
    OTHER_CREDENTIALS,
} from '../support/phone'
import { readStoredEvents } from '../support/storage'
import { tapTile } from '../support/today'
import { entryEventFactory } from '../test-data/records'

let server
let services

const pressAndWait = async (...buttonNames: string[]) => {
    for (const name of buttonNames) {
        await pressButton(name)
        await waitForBackup()
    }
}

beforeEach(async () => {
    ;({ server, services } = await launchBackedUpApp({
        events: entryEventFactory.buildList(2),
    }))
})

describe('on Plan & account', () => {
    beforeEach(() => openFromMore('Plan & account'))

    it('turns backup off', async () => {
        await toggleSwitch('Backup')

        expect(screen.getByRole('switch', { name: 'Backup' })).not.toBeChecked()
    })

    it('leads from a restore with expired tokens through Sign in', async () => {
        await toggleSwitch('Backup')
        server.expireAllTokens()
        await pressAndWait('Restore from cloud', 'Sign in again')

        await submitCredentials('Sign in')

        expect(screen.getByText(/^Your backup has 2 entries/)).toBeVisible()
    })

    it('deletes the cloud data and keeps the phone’s', async () => {
        await pressAndWait('Delete my cloud data', 'Delete')

        expect(getCloudStatus(server).entryCount).toBe(0)
        expect(await readStoredEvents(services.storage)).toHaveLength(2)
    })

    it('says that deleting the account does not cancel a subscription', async () => {
        await pressButton('Delete account')

        expect(
            screen.getByText(/does not cancel a subscription/),
        ).toBeOnTheScreen()
    })

    it('deletes the account', async () => {
        await pressAndWait('Delete account', 'Delete')

        expect(server.accounts.findByEmail(CREDENTIALS.email)).toBeUndefined()
    })

    it('shows the progress of a data download', async () => {
        await pressButton('Download my data')

        expect(screen.getByText(/^Preparing your data/)).toBeVisible()
    })

    it('shares a finished data download', async () => {
        await pressButton('Download my data')
        await advanceTime(10_000)

        expect(services.files.shareFile).toHaveBeenCalledWith(
            expect.objectContaining({ mimeType: 'application/zip' }),
        )
    })
})

describe('the count of unsent changes', () => {
    it('is hidden once the cloud data is deleted', async () => {
        server.getBackup(CREDENTIALS.email).deleteRecords()
        await pressAndWait('Add Website entry')

        await openFromMore('Plan & account')

        expect(screen.queryByText(/not sent yet/)).not.toBeOnTheScreen()
    })
})

describe('signing out with an unsent change', () => {
    it('warns first', async () => {
        act(() => services.connectivity.setConnected(false))
        await tapTile('Website')
        await openFromMore('Plan & account')

        await pressButton('Sign out')

        expect(screen.getByText('1 change not backed up')).toBeOnTheScreen()
    })
})

describe('creating a second account on the phone', () => {
    beforeEach(async () => {
        await openFromMore('Plan & account')
        await pressAndWait('Sign out', 'Sign in', 'New here? Create an account')
        await submitCredentials('Create account', OTHER_CREDENTIALS)
    })

    it.each([
        ['Merge', 2],
        ['Cancel', 0],
    ])('after %s has %i entries in it', async (buttonName, expectedCount) => {
        await pressAndWait(buttonName)

        expect(getCloudStatus(server, OTHER_CREDENTIALS.email).entryCount).toBe(
            expectedCount,
        )
    })
})

describe('the notice on Today', () => {
    it('leads through Sign in again to a complete backup', async () => {
        server.expireAllTokens()
        await pressAndWait(
            'Add Website entry',
            'Sign in again to keep backing up',
        )

        await submitCredentials('Sign in')

        expect(getCloudStatus(server).entryCount).toBe(3)
    })

    it('leads from a refused change to Try again', async () => {
        server.isRefusing = true
        await pressAndWait(
            'Add Website entry',
            'Some changes weren’t backed up',
        )
        server.isRefusing = false

        await pressAndWait('Try again')

        expect(getCloudStatus(server).entryCount).toBe(3)
    })

    it('leads to Plan & account when premium has lapsed', async () => {
        await resumeAppAt(services, '2028-02-01T12:00')

        await pressButton('Backup has stopped')

        expect(screen.getByText(/^Stopped on Basic/)).toBeVisible()
    })

    it('can be dismissed', async () => {
        server.isRefusing = true

        await pressAndWait('Add Website entry', 'Dismiss notice')

        expect(screen.getByText(/^Tap a tile/)).toBeVisible()
    })

    it('is absent while offline', async () => {
        act(() => services.connectivity.setConnected(false))

        await pressAndWait('Add Website entry')

        expect(screen.getByText(/^Tap a tile/)).toBeVisible()
    })

    it('says when another phone has deleted the cloud data', async () => {
        server.getBackup(CREDENTIALS.email).deleteRecords()

        await pressAndWait('Add Website entry')

        expect(getButton('Cloud data deleted. Backup is off')).toBeVisible()
    })
})
