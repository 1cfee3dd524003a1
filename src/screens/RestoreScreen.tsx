import React, { useState } from 'react'
import AppButton from '../components/atoms/AppButton'
import LoadingIndicator from '../components/atoms/LoadingIndicator'
import EmptyState from '../components/molecules/EmptyState'
import FirstBackupOffer from '../components/organisms/FirstBackupOffer'
import RestoreOffer from '../components/organisms/RestoreOffer'
import RestoreStatus from '../components/organisms/RestoreStatus'
import { useCloudSummary } from '../hooks/useCloudSummary'
import { describeFailure } from '../text/failures'
import type { RootScreenProps } from '../types/navigation'

const RestoreScreen: React.FC<RootScreenProps<'Restore'>> = ({
    navigation,
    route,
}) => {
    const { outcome, loadSummary } = useCloudSummary()
    const [hasStarted, setHasStarted] = useState(false)

    if (outcome === null) {
        return <LoadingIndicator />
    }
    if (!outcome.isSuccess) {
        return (
            <EmptyState
                icon="cloud-alert-outline"
                title="We couldn’t check your backup"
                message={describeFailure(outcome)}>
                {outcome.code === 'sign_in_required' ? (
                    <AppButton
                        label="Sign in again"
                        onPress={() =>
                            navigation.replace('SignIn', route.params)
                        }
                    />
                ) : (
                    <AppButton label="Try again" onPress={loadSummary} />
                )}
            </EmptyState>
        )
    }
    const summary = outcome.value
    if (summary.entryCount + summary.winCount + summary.linkCount === 0) {
        return (
            <FirstBackupOffer
                isBackupRequested={route.params.isBackupRequested ?? false}
            />
        )
    }
    return hasStarted ? (
        <RestoreStatus />
    ) : (
        <RestoreOffer summary={summary} onStarted={() => setHasStarted(true)} />
    )
}

export default RestoreScreen
