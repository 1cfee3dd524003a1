import { useRef, useState } from 'react'

interface BusyState {
    isBusy: boolean
    /** Does nothing while an earlier task runs. */
    runTask: (task: () => Promise<void>) => Promise<void>
}

const waitForFrame = (): Promise<void> =>
    new Promise(resolve => requestAnimationFrame(() => resolve()))

/** For tasks that block the JavaScript thread: the busy state is drawn before the task starts. */
export const useBusyState = (): BusyState => {
    const [isBusy, setIsBusy] = useState(false)
    // A ref, because the second press of a double tap can come before a render.
    const isRunningRef = useRef(false)

    const runTask: BusyState['runTask'] = async task => {
        if (isRunningRef.current) {
            return
        }
        isRunningRef.current = true
        setIsBusy(true)
        try {
            // The first frame's callback runs before that frame is drawn.
            await waitForFrame()
            await waitForFrame()
            await task()
        } finally {
            isRunningRef.current = false
            setIsBusy(false)
        }
    }

    return { isBusy, runTask }
}
