import { useEffect } from 'react'
import { useServices } from '../context/servicesContext'
import { readClock, reportLifecycleChange } from '../store/calendar/thunks'
import { useAppDispatch } from './useAppStore'

const CLOCK_INTERVAL_MS = 10_000

/** Keeps the store's day current in an app that is left open or resumed. */
export const useClockUpdates = (): void => {
    const dispatch = useAppDispatch()
    const { lifecycle } = useServices()

    useEffect(() => {
        const interval = setInterval(
            () => dispatch(readClock()),
            CLOCK_INTERVAL_MS,
        )
        return () => clearInterval(interval)
    }, [dispatch])

    useEffect(
        () =>
            lifecycle.onChange(isForeground =>
                dispatch(reportLifecycleChange(isForeground)),
            ),
        [dispatch, lifecycle],
    )
}
