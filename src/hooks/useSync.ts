import { useEffect } from 'react'
import { selectIsReady } from '../store/startup/slice'
import { startSync } from '../store/sync/thunks'
import { useAppDispatch, useAppSelector } from './useAppStore'

/** Syncs from the end of start-up until the app is unmounted. */
export const useSync = (): void => {
    const dispatch = useAppDispatch()
    const isReady = useAppSelector(selectIsReady)

    useEffect(
        () => (isReady ? dispatch(startSync()) : undefined),
        [dispatch, isReady],
    )
}
