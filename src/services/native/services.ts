// Defines crypto.getRandomValues, which uuid calls and Hermes lacks.
import 'react-native-get-random-values'
import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import type { Services } from '../../types/services'
import { unavailableBilling } from './billing'
import { clipboard } from './clipboard'
import { createConnectivityService } from './connectivity'
import { haptics } from './haptics'
import { lifecycle } from './lifecycle'
import { createLinkingService } from './linking'
import NativeDatePicker from './NativeDatePicker'
import { pickFile } from './pickFile'
import { reminders } from './reminders'
import { shareFile } from './shareFile'
import { createSoundService } from './sounds'
import { tokenStorage } from './tokenStorage'
import { createTransport } from './transport'

/** Determines the SQLite file's path. A new name would hide all stored data. */
const DATABASE_NAME = 'luckpenny'

/**
 * Call once, at the top level of an entry point: this registers Notifee's
 * background handler, which Android calls without rendering any component.
 */
export const createNativeServices = (apiUrl: string): Services => ({
    billing: unavailableBilling,
    clipboard,
    clock: { getNow: () => new Date() },
    connectivity: createConnectivityService(),
    DatePicker: NativeDatePicker,
    files: { pickFile, shareFile },
    haptics,
    lifecycle,
    linking: createLinkingService(),
    reminders,
    sounds: createSoundService(),
    storage: createAsyncStorage(DATABASE_NAME),
    tokenStorage,
    transport: createTransport(apiUrl),
})
