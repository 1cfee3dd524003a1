import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import noop from 'lodash/noop'
import fanfareUrl from '../../assets/sounds/fanfare.wav'
import tapUrl from '../../assets/sounds/tap.wav'
import type { LifecycleService, LinkingService } from '../../src/types/device'
import type { ConnectivityService, TokenStorage } from '../../src/types/network'
import type { PlatformServices } from '../panel/devServices'
import { FakeReminders } from '../stand-ins/fakeReminders'
import BrowserDatePicker from './BrowserDatePicker'
import { browserFiles } from './files'
import { browserTransport } from './transport'

const SOUND_URLS = { tap: tapUrl, fanfare: fanfareUrl }
const TOKENS_KEY = 'tokens'

const connectivity: ConnectivityService = {
    onChange: listener => {
        const reportState = (): void => listener(navigator.onLine)
        const controller = new AbortController()
        window.addEventListener('online', reportState, {
            signal: controller.signal,
        })
        window.addEventListener('offline', reportState, {
            signal: controller.signal,
        })
        reportState()
        return () => controller.abort()
    },
}

const lifecycle: LifecycleService = {
    onChange: listener => {
        const reportVisibility = (): void => listener(!document.hidden)
        document.addEventListener('visibilitychange', reportVisibility)
        return () =>
            document.removeEventListener('visibilitychange', reportVisibility)
    },
}

const linking: LinkingService = {
    openUrl: async url => {
        window.open(url, '_blank', 'noopener')
    },
    openNotificationSettings: async () => {},
    // /?open=luckpenny://links stands in for a launch by that URL.
    getInitialUrl: async () =>
        new URLSearchParams(window.location.search).get('open'),
    onUrl: () => noop,
}

const tokenStorage: TokenStorage = {
    readTokens: async () =>
        JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null'),
    writeTokens: async tokens =>
        localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
}

export const browserServices: PlatformServices = {
    clipboard: { readText: () => navigator.clipboard.readText() },
    connectivity,
    DatePicker: BrowserDatePicker,
    files: browserFiles,
    haptics: { triggerHaptic: noop },
    lifecycle,
    linking,
    reminders: new FakeReminders(),
    sounds: { playSound: name => new Audio(SOUND_URLS[name]).play() },
    storage: createAsyncStorage('luckpenny'),
    tokenStorage,
    transport: browserTransport,
}
