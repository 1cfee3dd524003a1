import { useCallback, useLayoutEffect, useRef } from 'react'

const DOUBLE_TAP_INTERVAL_MS = 300

/**
 * Ignores calls while `action` runs and just after it. For an action that puts
 * another record under the finger. The returned function never changes.
 */
export const useDoubleTapGuard = <ActionParameters extends unknown[]>(
    action: (...parameters: ActionParameters) => Promise<unknown>,
): ((...parameters: ActionParameters) => void) => {
    const actionRef = useRef(action)
    const isLockedRef = useRef(false)

    useLayoutEffect(() => {
        actionRef.current = action
    })

    return useCallback(async (...parameters) => {
        if (isLockedRef.current) {
            return
        }
        isLockedRef.current = true
        try {
            await actionRef.current(...parameters)
        } finally {
            setTimeout(
                () => (isLockedRef.current = false),
                DOUBLE_TAP_INTERVAL_MS,
            )
        }
    }, [])
}
