import { act, screen } from '@testing-library/react-native'
import {
    createServerWithBackup,
    submitCredentials,
    waitForBackup,
} from '../support/account'
import {
    fillField,
    launchApp,
    openFromMore,
    pressButton,
    toggleSwitch,
} from '../support/app'
import { createTestNetwork, loseRequest } from '../support/network'
import {
    CREDENTIALS,
    getCloudStatus,
    OTHER_CREDENTIALS,
} from '../support/phone'
import { createTestServices } from '../support/services'
import { entryEventFactory, winFactory } from '../test-data/records'

let server
let network
let services

beforeEach(async () => {
    ;({ server } = await createServerWithBackup({
        events: entryEventFactory.buildList(3),
        wins: [winFactory.build()],
    }))
    network = createTestNetwork(server)
    services = await launchApp({
        services: createTestServices(network),
        events: entryEventFactory.buildList(2),
    })
    await openFromMore('Plan & account')
    await toggleSwitch('Backup')
})

describe('signing in', () => {
    it('says what the backup holds', async () => {
        await submitCredentials('Sign in')

        expect(
            screen.getByText('Your backup has 3 entries, 1 win and 0 links'),
        ).toBeVisible()
    })

    it('refuses a wrong password', async () => {
        await submitCredentials('Sign in', {
            ...CREDENTIALS,
            password: 'wrong',
        })

        expect(
            screen.getByText('That email and password don’t match.'),
        ).toBeVisible()
    })

    it('leaves no error on Create account', async () => {
        await submitCredentials('Sign in', {
            ...CREDENTIALS,
            password: 'wrong',
        })

        await pressButton('New here? Create an account')

        expect(screen.queryByText(/don’t match/)).toBeNull()
    })

    it('says when the phone is offline', async () => {
        act(() => services.connectivity.setConnected(false))

        await submitCredentials('Sign in')

        expect(screen.getByText(/Check your connection/)).toBeVisible()
    })

    it('shows the password on request', async () => {
        expect(screen.getByLabelText('Password')).toHaveProp(
            'secureTextEntry',
            true,
        )

        await pressButton('Show password')

        expect(screen.getByLabelText('Password')).toHaveProp(
            'secureTextEntry',
            false,
        )
    })
})

describe('creating an account', () => {
    beforeEach(() => pressButton('New here? Create an account'))

    it('backs up what is on the phone', async () => {
        await submitCredentials('Create account', OTHER_CREDENTIALS)
        await waitForBackup()

        expect(getCloudStatus(server, OTHER_CREDENTIALS.email).entryCount).toBe(
            2,
        )
    })

    it('says what the first backup has still to send', async () => {
        network.interceptAll('/sync/push', loseRequest)

        await submitCredentials('Create account', OTHER_CREDENTIALS)

        expect(screen.getByText(/^2 changes still to send/)).toBeVisible()
    })

    it('shows the server’s objection beside the password', async () => {
        await submitCredentials('Create account', {
            ...OTHER_CREDENTIALS,
            password: 'short',
        })

        expect(screen.getByRole('alert')).toHaveTextContent(
            'Use at least 8 characters.',
        )
    })

    it('says when the email already has an account', async () => {
        await submitCredentials('Create account')

        expect(
            screen.getByText(/^That email already has an account/),
        ).toBeVisible()
    })
})

describe('a forgotten password', () => {
    const requestLink = async () => {
        await fillField('Email', CREDENTIALS.email)
        await pressButton('Forgotten password?')
        await pressButton('Send the link')
        await waitForBackup()
    }

    it('confirms the request for the typed address', async () => {
        await requestLink()

        expect(
            screen.getByText(/^If pat@example.com has an account/),
        ).toBeVisible()
    })

    it('says when the request fails', async () => {
        server.isFailing = true

        await requestLink()

        expect(
            screen.getByText(/^Something went wrong at our end/),
        ).toBeVisible()
    })
})
