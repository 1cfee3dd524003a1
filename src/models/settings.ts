/** A local time as HH:mm. */
export type TimeOfDay = string

export interface Settings {
    soundOn: boolean
    confettiOn: boolean
    reminderTime: TimeOfDay | null
    /** The last request for notification permission was refused. */
    isReminderDenied: boolean
}

export const DEFAULT_SETTINGS: Settings = {
    soundOn: true,
    confettiOn: true,
    reminderTime: null,
    isReminderDenied: false,
}
