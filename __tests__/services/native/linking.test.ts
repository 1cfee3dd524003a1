import notifee, { EventType } from '@notifee/react-native'
import { Linking, Platform } from 'react-native'
import { createLinkingService } from '../../../src/services/native/linking'

jest.mock('@notifee/react-native', () =>
    require('@notifee/react-native/jest-mock'),
)

const SHARED_URL = 'luckpenny://links/new?url=https%3A%2F%2Fexample.com'

let linking
let listener
let retainedPresses

/** Emits a press and, like Android, retains it until it is read. */
const pressReminder = async registrationName => {
    retainedPresses.push({ notification: {} })
    const [emitEvent] = notifee[registrationName].mock.lastCall
    await emitEvent({ type: EventType.PRESS })
}

beforeEach(() => {
    jest.clearAllMocks()
    retainedPresses = []
    notifee.getInitialNotification.mockImplementation(
        async () => retainedPresses.pop() ?? null,
    )
    Linking.getInitialURL.mockResolvedValue(null)
    linking = createLinkingService()
    listener = jest.fn()
})

describe('getInitialUrl', () => {
    it('is null after an ordinary launch', async () => {
        expect(await linking.getInitialUrl()).toBeNull()
    })

    it('is the URL that launched the app', async () => {
        Linking.getInitialURL.mockResolvedValue(SHARED_URL)

        expect(await linking.getInitialUrl()).toBe(SHARED_URL)
    })

    it('is the Links URL when the reminder launched the app', async () => {
        await pressReminder('onBackgroundEvent')

        expect(await linking.getInitialUrl()).toBe('luckpenny://links')
    })

    it('omits a press that a listener has received', async () => {
        linking.onUrl(listener)
        await pressReminder('onBackgroundEvent')

        expect(await linking.getInitialUrl()).toBeNull()
    })
})

describe('onUrl', () => {
    it('reports a URL that arrives while the app runs', () => {
        linking.onUrl(listener)

        const [, emitEvent] = Linking.addEventListener.mock.lastCall
        emitEvent({ url: SHARED_URL })

        expect(listener.mock.calls).toEqual([[SHARED_URL]])
    })

    it.each(['onForegroundEvent', 'onBackgroundEvent'])(
        'reports a reminder press from %s as the Links URL',
        async registrationName => {
            linking.onUrl(listener)

            await pressReminder(registrationName)

            expect(listener.mock.calls).toEqual([['luckpenny://links']])
        },
    )

    it('ignores the delivery of the reminder', async () => {
        linking.onUrl(listener)

        const [emitEvent] = notifee.onForegroundEvent.mock.lastCall
        await emitEvent({ type: EventType.DELIVERED })

        expect(listener).not.toHaveBeenCalled()
    })

    it('reports no press after unsubscribing', async () => {
        const unsubscribe = linking.onUrl(listener)

        unsubscribe()
        await pressReminder('onForegroundEvent')

        expect(listener).not.toHaveBeenCalled()
    })
})

describe('openUrl', () => {
    it('rejects when no app can open the URL', async () => {
        Linking.openURL.mockRejectedValue(new Error('No Activity found'))

        await expect(linking.openUrl('https://example.com')).rejects.toThrow(
            'No Activity found',
        )
    })
})

describe('openNotificationSettings', () => {
    it.each([
        ['android', notifee.openNotificationSettings],
        ['ios', Linking.openSettings],
    ])('opens the settings on %s', async (platform, expectedFunction) => {
        jest.replaceProperty(Platform, 'OS', platform)

        await linking.openNotificationSettings()

        expect(expectedFunction).toHaveBeenCalledTimes(1)
    })
})
