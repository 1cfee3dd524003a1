import { AxiosError } from 'axios'
import React from 'react'
import { View } from 'react-native'
import { AdjustableClock } from '../../dev/stand-ins/adjustableClock'
import { createEmitter } from '../../dev/stand-ins/emitter'
import { FakeBilling } from '../../dev/stand-ins/fakeBilling'
import { FakeConnectivity } from '../../dev/stand-ins/fakeConnectivity'
import { FakeReminders } from '../../dev/stand-ins/fakeReminders'
import { MemoryStorage } from '../../dev/stand-ins/memoryStorage'
import { MemoryTokenStorage } from '../../dev/stand-ins/memoryTokenStorage'
import type { DatePickerProps } from '../../src/types/device'
import type { Services } from '../../src/types/services'

const FakeDatePicker = (props: DatePickerProps) => (
    <View testID="date-picker" {...props} />
)

/** The stand-ins of one phone. Passing them to a second store or app is a restart. */
export const createTestServices = () => {
    const clock = new AdjustableClock()
    const lifecycleChanges = createEmitter<boolean>()
    const incomingUrls = createEmitter<string>()
    return {
        billing: new FakeBilling(clock),
        clipboard: { readText: jest.fn().mockResolvedValue('') },
        clock,
        connectivity: new FakeConnectivity(),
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
        transport: {
            baseUrl: 'https://server.test',
            httpAdapter: jest
                .fn()
                .mockRejectedValue(
                    new AxiosError('Network Error', AxiosError.ERR_NETWORK),
                ),
            openSocket: jest.fn(() => jest.fn()),
        },
    } satisfies Services
}

export type TestServices = ReturnType<typeof createTestServices>
