import { useNavigation } from '@react-navigation/native'
import React from 'react'
import { useAppSelector } from '../../hooks/useAppStore'
import { selectBackup } from '../../store/backup/selectors'
import { selectBackupStatus } from '../../store/backup/statusSelectors'
import { selectHasPremiumFeatures } from '../../store/plan/selectors'
import { BACKUP_STATUS_TEXTS } from '../../text/backup'
import AppButton from '../atoms/AppButton'
import EmptyState from '../molecules/EmptyState'
import RestoreProgress from '../molecules/RestoreProgress'

/** Follows a restore that has started. */
const RestoreStatus: React.FC = () => {
    const navigation = useNavigation()
    const { isCloudDeleted, restore } = useAppSelector(selectBackup)
    const status = useAppSelector(selectBackupStatus)
    const hasPremiumFeatures = useAppSelector(selectHasPremiumFeatures)

    if (isCloudDeleted) {
        return (
            <EmptyState
                icon="cloud-remove-outline"
                title="The restore has stopped"
                message="Your cloud data was deleted on another phone."
            />
        )
    }
    if (restore !== null) {
        return (
            <EmptyState
                icon="cloud-download-outline"
                title={BACKUP_STATUS_TEXTS[status]}
                message="You can carry on comping while it finishes.">
                <RestoreProgress />
                <AppButton
                    label="Carry on"
                    variant="outlined"
                    onPress={() => navigation.goBack()}
                />
            </EmptyState>
        )
    }
    return (
        <EmptyState
            icon="cloud-check-outline"
            title="Your comps are back"
            message={
                hasPremiumFeatures
                    ? 'Backup is on for this phone too.'
                    : 'Upgrade to Premium to back up new ones too.'
            }>
            <AppButton label="Done" onPress={() => navigation.goBack()} />
        </EmptyState>
    )
}

export default RestoreStatus
