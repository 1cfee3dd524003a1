import React from 'react'
import { useCloudMerge } from '../../hooks/useCloudMerge'
import { formatCount, formatEntryCount } from '../../models/text'
import type { CloudSummary } from '../../store/backup/thunks'
import AppButton from '../atoms/AppButton'
import EmptyState from '../molecules/EmptyState'

interface RestoreOfferProps {
    summary: CloudSummary
    onStarted: () => void
}

const RestoreOffer: React.FC<RestoreOfferProps> = ({ summary, onStarted }) => {
    const { isPending, startRestore } = useCloudMerge()
    const contents = `${formatEntryCount(summary.entryCount)}, ${formatCount(summary.winCount, 'win')} and ${formatCount(summary.linkCount, 'link')}`

    const restoreBackup = async (): Promise<void> => {
        if (await startRestore()) {
            onStarted()
        }
    }

    return (
        <EmptyState
            icon="cloud-download-outline"
            title={`Your backup has ${contents}`}
            message="Restoring adds them to whatever is already on this phone.">
            <AppButton
                label="Restore from cloud"
                isLoading={isPending}
                onPress={restoreBackup}
            />
        </EmptyState>
    )
}

export default RestoreOffer
