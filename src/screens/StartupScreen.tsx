import React from 'react'
import AppButton from '../components/atoms/AppButton'
import LoadingIndicator from '../components/atoms/LoadingIndicator'
import EmptyState from '../components/molecules/EmptyState'
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore'
import { selectStartupStatus } from '../store/startup/slice'
import { loadStoredData } from '../store/startup/thunks'

/** Shown until the stored counts are loaded. */
const StartupScreen: React.FC = () => {
    const dispatch = useAppDispatch()
    const status = useAppSelector(selectStartupStatus)

    if (status === 'unsupportedFormat') {
        return (
            <EmptyState
                icon="update"
                title="Please update Luckpenny"
                message="Your comps were saved by a newer version. They are safe, and will open once you update."
            />
        )
    }
    if (status === 'readFailed') {
        return (
            <EmptyState
                icon="alert-circle-outline"
                title="We couldn’t open your comps"
                message="Nothing has been changed or deleted. If this keeps happening, restart your phone.">
                <AppButton
                    label="Try again"
                    onPress={() => dispatch(loadStoredData())}
                />
            </EmptyState>
        )
    }
    return <LoadingIndicator />
}

export default StartupScreen
