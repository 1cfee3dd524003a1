import type { TimeOfDay } from '../models/settings'

/** The part of AsyncStorage that the app uses. One setMany call is atomic. */
export interface KeyValueStorage {
    getMany(keys: string[]): Promise<Record<string, string | null>>
    setMany(entries: Record<string, string>): Promise<void>
}

export interface Clock {
    getNow(): Date
}

export interface LifecycleService {
    /** Reports moves between foreground and background. Returns the unsubscribe function. */
    onChange(listener: (isForeground: boolean) => void): () => void
}

export type SoundName = 'tap' | 'fanfare'

export interface SoundService {
    playSound(name: SoundName): void
}

export interface HapticService {
    triggerHaptic(): void
}

/** A modal picker that is open for as long as it is mounted. */
export interface DatePickerProps {
    mode: 'date' | 'time'
    title: string
    date: Date
    maximumDate?: Date
    onConfirm: (date: Date) => void
    onCancel: () => void
}

export interface ReminderService {
    /** Replaces the daily reminder. */
    scheduleReminder(time: TimeOfDay): Promise<void>
    cancelReminder(): Promise<void>
    /** Resolves to whether notifications are allowed. */
    requestPermission(): Promise<boolean>
}

export interface LinkingService {
    /** Rejects when no app can open `url`. */
    openUrl(url: string): Promise<void>
    openNotificationSettings(): Promise<void>
    /** The luckpenny:// URL that launched the app. A tap on the reminder is luckpenny://links. */
    getInitialUrl(): Promise<string | null>
    /** Reports such URLs while the app runs. Returns the unsubscribe function. */
    onUrl(listener: (url: string) => void): () => void
}

export interface SharedFile {
    name: string
    mimeType: string
    bytes: Uint8Array
}

export interface PickedFile {
    name: string
    /** Known before reading, so that an oversized file is refused without loading it. */
    byteCount: number
    readBytes(): Promise<Uint8Array>
}

export interface FileService {
    /** Opens the share sheet. Closing the sheet is not an error. */
    shareFile(file: SharedFile): Promise<void>
    /** Resolves to null when the user cancels. */
    pickFile(): Promise<PickedFile | null>
}

export interface ClipboardService {
    /** Resolves to an empty string when the clipboard holds no text. */
    readText(): Promise<string>
}
