import notifee, { EventType, type Event } from '@notifee/react-native'
import { Linking, Platform } from 'react-native'
import type { LinkingService } from '../../types/device'

/** The reminder is the app's only notification. */
const REMINDER_URL = 'luckpenny://links'

export const createLinkingService = (): LinkingService => {
    const listeners = new Set<(url: string) => void>()

    const handleNotificationEvent = async ({ type }: Event): Promise<void> => {
        // Without a listener the app is still starting, and getInitialUrl reports the press.
        if (type !== EventType.PRESS || listeners.size === 0) {
            return
        }
        listeners.forEach(listener => listener(REMINDER_URL))
        // Android retains each press as the initial notification until it is
        // read, so the next launch of the activity would report it again.
        await notifee.getInitialNotification()
    }
    notifee.onForegroundEvent(handleNotificationEvent)
    notifee.onBackgroundEvent(handleNotificationEvent)

    return {
        // No canOpenURL check: on Android 11 and later it is false without a manifest query.
        async openUrl(url) {
            await Linking.openURL(url)
        },

        // Notifee's function does nothing on iOS.
        openNotificationSettings: () =>
            Platform.OS === 'android'
                ? notifee.openNotificationSettings()
                : Linking.openSettings(),

        async getInitialUrl() {
            const [url, notification] = await Promise.all([
                Linking.getInitialURL(),
                notifee.getInitialNotification(),
            ])
            return url ?? (notification ? REMINDER_URL : null)
        },

        onUrl(listener) {
            listeners.add(listener)
            const subscription = Linking.addEventListener('url', ({ url }) =>
                listener(url),
            )
            return () => {
                listeners.delete(listener)
                subscription.remove()
            }
        },
    }
}
