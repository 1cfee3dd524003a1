import notifee, {
    AlarmType,
    AuthorizationStatus,
    RepeatFrequency,
    TriggerType,
    type Notification,
    type NotificationSettings,
} from '@notifee/react-native'
import dayjs from 'dayjs'
import { addDays, toDayDate } from '../../models/day'
import type { TimeOfDay } from '../../models/settings'
import type { ReminderService } from '../../types/device'

const CHANNEL_ID = 'reminders'

/** Scheduling with the same id replaces the previous reminder. */
const NOTIFICATION_ID = 'daily-links'

const NOTIFICATION: Notification = {
    id: NOTIFICATION_ID,
    title: 'Time for your dailies',
    body: 'See which comps are due today. Good luck!',
    android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        // Without a press action, a tap does not open the app.
        pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
}

/** The first occurrence of `time` after now. Notifee rejects any earlier timestamp. */
const getNextTimestamp = (time: TimeOfDay): number => {
    const now = dayjs()
    const today = toDayDate(now)
    const isLaterToday = dayjs(`${today}T${time}`).isAfter(now)
    const dayDate = isLaterToday ? today : addDays(today, 1)
    return dayjs(`${dayDate}T${time}`).valueOf()
}

const isAuthorized = (settings: NotificationSettings): boolean =>
    settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED

export const reminders: ReminderService = {
    // Android repeats every 24 hours, so after a clock change the reminder is an
    // hour out until it is scheduled again.
    async scheduleReminder(time) {
        await notifee.createChannel({
            id: CHANNEL_ID,
            name: 'Daily reminder',
            sound: 'default',
        })
        await notifee.createTriggerNotification(NOTIFICATION, {
            type: TriggerType.TIMESTAMP,
            timestamp: getNextTimestamp(time),
            repeatFrequency: RepeatFrequency.DAILY,
            // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
            alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        })
    },

    cancelReminder: () => notifee.cancelNotification(NOTIFICATION_ID),

    async requestPermission() {
        // On Android a request pauses and resumes the app even when it is already
        // granted, and the app renews its reminder on each resume.
        const isGranted =
            isAuthorized(await notifee.getNotificationSettings()) ||
            isAuthorized(await notifee.requestPermission())
        // An Android user can allow the app's notifications but block this channel.
        return isGranted && !(await notifee.isChannelBlocked(CHANNEL_ID))
    },
}
