import { useNavigation } from '@react-navigation/native'
import React, { useEffect, useEffectEvent } from 'react'
import { useAppSelector } from '../../hooks/useAppStore'
import { useCloudMerge } from '../../hooks/useCloudMerge'
import { formatCount } from '../../models/text'
import { selectUnsentCount } from '../../store/backup/queueSelectors'
import { selectIsBackupOn } from '../../store/backup/selectors'
import { selectHasPremiumFeatures } from '../../store/plan/selectors'
import AppButton from '../atoms/AppButton'
import EmptyState from '../molecules/EmptyState'

interface FirstBackupOfferProps {
    /** The user has already asked for backup, so it starts without another tap. */
    isBackupRequested: boolean
}

/** Shown instead of a restore when the account holds no records. */
const FirstBackupOffer: React.FC<FirstBackupOfferProps> = ({
    isBackupRequested,
}) => {
    const navigation = useNavigation()
    const { isPending, startBackup } = useCloudMerge()
    const isBackupOn = useAppSelector(selectIsBackupOn)
    const unsentCount = useAppSelector(selectUnsentCount)
    const hasPremiumFeatures = useAppSelector(selectHasPremiumFeatures)

    const startRequestedBackup = useEffectEvent(() => {
        if (isBackupRequested && hasPremiumFeatures) {
            startBackup()
        }
    })
    useEffect(() => startRequestedBackup(), [])

    const doneButton = (
        <AppButton label="Done" onPress={() => navigation.goBack()} />
    )

    if (!hasPremiumFeatures) {
        return (
            <EmptyState
                icon="cloud-outline"
                title="This account has no backup yet"
                message="Upgrade to Premium to back up every tap.">
                {doneButton}
            </EmptyState>
        )
    }
    if (isBackupOn) {
        return (
            <EmptyState
                icon="cloud-check-outline"
                title="Backup is on"
                message={
                    unsentCount > 0
                        ? `${formatCount(unsentCount, 'change')} still to send. Keep Luckpenny open, and carry on comping if you like.`
                        : 'Every tap is backed up within seconds. There is nothing more to do.'
                }>
                {doneButton}
            </EmptyState>
        )
    }
    return (
        <EmptyState
            icon="cloud-outline"
            title="This account has no backup yet"
            message="Turn it on, and your comps will be ready for a new phone.">
            <AppButton
                label="Turn on backup"
                isLoading={isPending}
                onPress={startBackup}
            />
        </EmptyState>
    )
}

export default FirstBackupOffer
