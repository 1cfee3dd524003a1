import type { ComponentType } from 'react'
import type { BillingService } from './billing'
import type {
    ClipboardService,
    Clock,
    DatePickerProps,
    FileService,
    HapticService,
    KeyValueStorage,
    LifecycleService,
    LinkingService,
    ReminderService,
    SoundService,
} from './device'
import type { ConnectivityService, TokenStorage, Transport } from './network'

/** Everything outside JavaScript that the app uses. The entry point supplies it. */
export interface Services {
    billing: BillingService
    clipboard: ClipboardService
    clock: Clock
    connectivity: ConnectivityService
    DatePicker: ComponentType<DatePickerProps>
    files: FileService
    haptics: HapticService
    lifecycle: LifecycleService
    linking: LinkingService
    reminders: ReminderService
    sounds: SoundService
    storage: KeyValueStorage
    tokenStorage: TokenStorage
    transport: Transport
}
