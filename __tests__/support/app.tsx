import {
    act,
    fireEvent,
    render,
    screen,
    userEvent,
} from '@testing-library/react-native'
import React from 'react'
import App from '../../App'
import { createTestServices, type TestServices } from './services'
import { seedStorage } from './storage'
import type { StartOptions } from './store'

type Name = string | RegExp

export const advanceTime = (durationMs: number) =>
    act(() => jest.advanceTimersByTimeAsync(durationMs))

/** Lets pending storage calls and renders finish. */
export const flushUpdates = () => advanceTime(0)

/** Renders the whole app, with its real store and navigator, and returns its stand-ins. */
export const launchApp = async ({
    services = createTestServices(),
    ...records
}: StartOptions = {}) => {
    await seedStorage(services.storage, records)
    render(<App services={services} />)
    await flushUpdates()
    return services
}

export const restartApp = async (services: TestServices) => {
    screen.unmount()
    await launchApp({ services })
}

/** Sends the app to the background and resumes it at local time `time`. */
export const resumeAppAt = async (services: TestServices, time: string) => {
    act(() => services.lifecycle.setForeground(false))
    services.clock.setNow(time)
    act(() => services.lifecycle.setForeground(true))
    await flushUpdates()
}

export const getButton = (name: Name) => screen.getByRole('button', { name })

const pressByRole = async (role: string, name: Name) => {
    await userEvent.press(screen.getByRole(role, { name }))
    await flushUpdates()
}

export const pressButton = (name: Name) => pressByRole('button', name)

/** For a button whose task starts only after its busy state is drawn. */
export const pressAndFinishTask = async (name: Name) => {
    await pressButton(name)
    await advanceTime(100)
}

export const selectChoice = (name: Name) => pressByRole('radio', name)

export const toggleSwitch = (name: Name) => pressByRole('switch', name)

export const openTab = (name: string) =>
    pressButton(new RegExp(`^${name}, tab`))

export const openFromMore = async (name: string) => {
    await openTab('More')
    await pressButton(name)
}

export const fillField = async (label: Name, text: string) => {
    fireEvent.changeText(screen.getByLabelText(label), text)
    await flushUpdates()
}

/** Confirms the open picker with local time `time`. */
export const confirmPicker = async (time: string) => {
    fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(time))
    await flushUpdates()
}
