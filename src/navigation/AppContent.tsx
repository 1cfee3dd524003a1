import React, { useEffect } from 'react'
import ConfettiOverlay from '../components/organisms/ConfettiOverlay'
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore'
import { useClockUpdates } from '../hooks/useClockUpdates'
import StartupScreen from '../screens/StartupScreen'
import { selectIsConfettiVisible } from '../store/celebration/slice'
import { selectHasCounts } from '../store/startup/slice'
import { loadStoredData } from '../store/startup/thunks'
import RootNavigator from './RootNavigator'

/** Loads the stored data, then shows the navigator. */
const AppContent: React.FC = () => {
    const dispatch = useAppDispatch()
    const hasCounts = useAppSelector(selectHasCounts)
    const isConfettiVisible = useAppSelector(selectIsConfettiVisible)

    useEffect(() => {
        dispatch(loadStoredData())
    }, [dispatch])
    useClockUpdates()

    if (!hasCounts) {
        return <StartupScreen />
    }
    return (
        <>
            <RootNavigator />
            {isConfettiVisible && <ConfettiOverlay />}
        </>
    )
}

export default AppContent
