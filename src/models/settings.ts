/** A local time as HH:mm. */
export type TimeOfDay = string

export interface Settings {
    soundOn: boolean
    confettiOn: boolean
    reminderTime: TimeOfDay | null
}

export const DEFAULT_SETTINGS: Settings = {
    soundOn: true,
    confettiOn: true,
    reminderTime: null,
}
