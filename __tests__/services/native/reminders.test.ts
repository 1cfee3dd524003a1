import notifee, {
    AlarmType,
    AuthorizationStatus,
    RepeatFrequency,
} from '@notifee/react-native'
import { reminders } from '../../../src/services/native/reminders'

jest.mock('@notifee/react-native', () =>
    require('@notifee/react-native/jest-mock'),
)

const scheduleReminder = async time => {
    await reminders.scheduleReminder(time)
    const [notification, trigger] =
        notifee.createTriggerNotification.mock.lastCall
    return { notification, trigger }
}

afterEach(() => jest.useRealTimers())

describe('scheduleReminder', () => {
    it.each([
        ['later today', '2027-01-08T08:59:00Z', '2027-01-08T09:00:00Z'],
        [
            'tomorrow when the time is now',
            '2027-01-08T09:00:00Z',
            '2027-01-09T09:00:00Z',
        ],
        [
            'at local time after the clocks go forward',
            '2027-03-27T20:00:00Z',
            '2027-03-28T08:00:00Z',
        ],
        [
            'at local time after the clocks go back',
            '2027-10-30T20:00:00Z',
            '2027-10-31T09:00:00Z',
        ],
    ])('starts %s', async (_, now, expected) => {
        jest.useFakeTimers({ now: new Date(now) })

        const { trigger } = await scheduleReminder('09:00')

        expect(new Date(trigger.timestamp)).toEqual(new Date(expected))
    })

    it('repeats daily with an inexact alarm', async () => {
        const { trigger } = await scheduleReminder('09:00')

        expect(trigger).toMatchObject({
            repeatFrequency: RepeatFrequency.DAILY,
            alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        })
    })

    it('creates the Android channel that the notification uses', async () => {
        const { notification } = await scheduleReminder('09:00')

        expect(notifee.createChannel).toHaveBeenLastCalledWith(
            expect.objectContaining({ id: notification.android.channelId }),
        )
    })
})

describe('cancelReminder', () => {
    it('cancels the scheduled notification', async () => {
        const { notification } = await scheduleReminder('09:00')

        await reminders.cancelReminder()

        expect(notifee.cancelNotification).toHaveBeenCalledWith(notification.id)
    })
})

describe('requestPermission', () => {
    it('does not ask again when the permission is granted', async () => {
        notifee.getNotificationSettings.mockResolvedValue({
            authorizationStatus: AuthorizationStatus.AUTHORIZED,
        })
        notifee.requestPermission.mockClear()

        await reminders.requestPermission()

        expect(notifee.requestPermission).not.toHaveBeenCalled()
    })

    it.each([
        [true, 'AUTHORIZED', false],
        [true, 'PROVISIONAL', false],
        [false, 'DENIED', false],
        [false, 'NOT_DETERMINED', false],
        [false, 'AUTHORIZED', true],
    ])(
        'resolves to %s for status %s with isChannelBlocked %s',
        async (expected, status, isChannelBlocked) => {
            notifee.getNotificationSettings.mockResolvedValue({
                authorizationStatus: AuthorizationStatus.DENIED,
            })
            notifee.requestPermission.mockResolvedValue({
                authorizationStatus: AuthorizationStatus[status],
            })
            notifee.isChannelBlocked.mockResolvedValue(isChannelBlocked)

            expect(await reminders.requestPermission()).toBe(expected)
        },
    )
})
