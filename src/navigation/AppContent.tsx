import React, { useEffect } from 'react'
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore'
import StartupScreen from '../screens/StartupScreen'
import { selectHasCounts } from '../store/startup/slice'
import { loadStoredData } from '../store/startup/thunks'
import LoadedApp from './LoadedApp'

/** Loads the stored data before anything that depends on it is mounted. */
const AppContent: React.FC = () => {
    const dispatch = useAppDispatch()
    const hasCounts = useAppSelector(selectHasCounts)

    useEffect(() => {
        dispatch(loadStoredData())
    }, [dispatch])

    return hasCounts ? <LoadedApp /> : <StartupScreen />
}

export default AppContent
