import type { Services } from '../../src/types/services'
import { AdjustableClock } from '../stand-ins/adjustableClock'
import { createEmitter } from '../stand-ins/emitter'
import { FakeBilling } from '../stand-ins/fakeBilling'
import { type DevSettings, updateDevSettings } from './devSettings'
import { createSwitchedNetwork } from './switchedNetwork'

/** What differs between the phone and the browser. */
export type PlatformServices = Omit<Services, 'billing' | 'clock'>

export interface DevServices {
    services: Services
    applySettings(settings: DevSettings): void
    setForeground(isForeground: boolean): void
}

/** Puts the dev panel's switches in front of `platformServices`. */
export const createDevServices = (
    platformServices: PlatformServices,
): DevServices => {
    const clock = new AdjustableClock()
    const billing = new FakeBilling(clock)
    const network = createSwitchedNetwork(platformServices)
    const lifecycleChanges = createEmitter<boolean>()
    let isNotificationDenied = false

    billing.onChange(({ subscription }) => updateDevSettings({ subscription }))
    platformServices.lifecycle.onChange(lifecycleChanges.emitValue)
    const { reminders } = platformServices

    return {
        services: {
            ...platformServices,
            billing,
            clock,
            connectivity: network.connectivity,
            transport: network.transport,
            lifecycle: { onChange: lifecycleChanges.addListener },
            reminders: {
                scheduleReminder: time => reminders.scheduleReminder(time),
                cancelReminder: () => reminders.cancelReminder(),
                requestPermission: async () =>
                    !isNotificationDenied && reminders.requestPermission(),
            },
        },
        applySettings: settings => {
            network.applySettings(settings)
            clock.offsetMs = settings.clockOffsetMs
            billing.outcome = settings.billingOutcome
            billing.subscription = settings.subscription
            isNotificationDenied = settings.isNotificationDenied
        },
        setForeground: lifecycleChanges.emitValue,
    }
}
