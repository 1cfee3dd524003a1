import { useIsFocused } from '@react-navigation/native'
import { useRef } from 'react'
import type { RootState } from '../store/types'
import { useAppSelector } from './useAppStore'

/**
 * Like useAppSelector, but a screen that is out of focus keeps the state that it
 * last showed, so a memoised `selector` does no work for taps on another tab.
 */
export const useFocusedSelector = <T>(selector: (state: RootState) => T): T => {
    const isFocused = useIsFocused()
    const shownStateRef = useRef<RootState | null>(null)

    return useAppSelector(state => {
        if (isFocused || shownStateRef.current === null) {
            shownStateRef.current = state
        }
        return selector(shownStateRef.current)
    })
}
