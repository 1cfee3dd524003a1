import React from 'react'
import { View } from 'react-native'
import { AdjustableClock } from '../../dev/stand-ins/adjustableClock'
import { addAirplaneMode } from '../../dev/stand-ins/airplaneMode'
import { createEmitter } from '../../dev/stand-ins/emitter'
import { FakeBilling } from '../../dev/stand-ins/fakeBilling'
import { FakeConnectivity } from '../../dev/stand-ins/fakeConnectivity'
import { FakeReminders } from '../../dev/stand-ins/fakeReminders'
import { FakeServer } from '../../dev/stand-ins/fakeServer/fakeServer'
import { MemoryStorage } from '../../dev/stand-ins/memoryStorage'
import { MemoryTokenStorage } from '../../dev/stand-ins/memoryTokenStorage'
import type { DatePickerProps } from '../../src/types/device'
import type { Transport } from '../../src/types/network'
import type { Services } from '../../src/types/services'

const FakeDatePicker = (props: DatePickerProps) => (
    <View testID="date-picker" {...props} />
)

/**
 * The stand-ins of one phone. Passing them to a second store or app is a restart.
 * Phones that are given the same `server` can share an account.
 */
export const createTestServices = (server: Transport = new FakeServer()) => {
    const clock = new AdjustableClock()
    const connectivity = new FakeConnectivity()
    const lifecycleChanges = createEmitter<boolean>()
    const incomingUrls = createEmitter<string>()
    return {
        billing: new FakeBilling(clock),
        clipboard: { readText: jest.fn().mockResolvedValue('') },
        clock,
        connectivity,
        DatePicker: FakeDatePicker,
        files: {
            shareFile: jest.fn().mockResolvedValue(undefined),
            pickFile: jest.fn().mockResolvedValue(null),
        },
        haptics: { triggerHaptic: jest.fn() },
        lifecycle: {
            onChange: lifecycleChanges.addListener,
            setForeground: lifecycleChanges.emitValue,
        },
        linking: {
            openUrl: jest.fn().mockResolvedValue(undefined),
            openNotificationSettings: jest.fn().mockResolvedValue(undefined),
            getInitialUrl: jest.fn().mockResolvedValue(null),
            onUrl: incomingUrls.addListener,
            emitUrl: incomingUrls.emitValue,
        },
        reminders: new FakeReminders(),
        sounds: { playSound: jest.fn() },
        storage: new MemoryStorage(),
        tokenStorage: new MemoryTokenStorage(),
        transport: addAirplaneMode(server, connectivity),
    } satisfies Services
}

export type TestServices = ReturnType<typeof createTestServices>
