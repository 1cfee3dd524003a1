import { act } from '@testing-library/react-native'
import { BackHandler } from 'react-native'
import { flushUpdates } from './app'

/** Call before launchApp. Returns the function that presses Android's back button. */
export const mockBackButton = () => {
    const handlers = new Set<() => unknown>()
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation(
        (_eventName, handler) => {
            handlers.add(handler)
            return { remove: () => handlers.delete(handler) }
        },
    )

    return async () => {
        // Android calls the latest handler first, and stops at one that returns true.
        act(() => {
            Array.from(handlers)
                .reverse()
                .some(handler => handler())
        })
        await flushUpdates()
    }
}
