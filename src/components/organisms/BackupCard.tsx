import React from 'react'
import { StyleSheet, View } from 'react-native'
import { useShowSnackbar } from '../../context/snackbarContext'
import { useAccountRequest } from '../../hooks/useAccountRequest'
import { useAppSelector } from '../../hooks/useAppStore'
import { useCloudMerge } from '../../hooks/useCloudMerge'
import { formatInstant } from '../../models/day'
import { formatCount } from '../../models/text'
import { selectAccount } from '../../store/account/slice'
import {
    selectFailedCount,
    selectUnsentCount,
} from '../../store/backup/queueSelectors'
import {
    selectHasValidSyncMarks,
    selectIsBackupOn,
    selectLastBackupAt,
} from '../../store/backup/selectors'
import { selectBackupStatus } from '../../store/backup/statusSelectors'
import { retryBackup, turnOffBackup } from '../../store/backup/thunks'
import { selectToday } from '../../store/calendar/slice'
import { selectHasPremiumFeatures } from '../../store/plan/selectors'
import { BACKUP_STATUS_TEXTS } from '../../text/backup'
import { SPACING } from '../../theme/metrics'
import AppButton from '../atoms/AppButton'
import Card from '../atoms/Card'
import InlineNote from '../molecules/InlineNote'
import RestoreProgress from '../molecules/RestoreProgress'
import SwitchRow from '../molecules/SwitchRow'

const BackupCard: React.FC = () => {
    const { isPending, startBackup } = useCloudMerge()
    const { sendRequest } = useAccountRequest()
    const showSnackbar = useShowSnackbar()
    const account = useAppSelector(selectAccount)
    const status = useAppSelector(selectBackupStatus)
    const isOn = useAppSelector(selectIsBackupOn)
    const lastBackupAt = useAppSelector(selectLastBackupAt)
    const hasValidSyncMarks = useAppSelector(selectHasValidSyncMarks)
    const unsentCount = useAppSelector(selectUnsentCount)
    const failedCount = useAppSelector(selectFailedCount)
    const today = useAppSelector(selectToday)
    const isLocked = !useAppSelector(selectHasPremiumFeatures)

    const switchBackup = (isTurnedOn: boolean): void => {
        if (isLocked) {
            showSnackbar({ text: 'Upgrade to Premium to turn backup on.' })
        } else if (isTurnedOn) {
            startBackup()
        } else {
            sendRequest(turnOffBackup())
        }
    }

    return (
        <Card>
            <SwitchRow
                icon={isLocked ? 'lock-outline' : 'cloud-upload-outline'}
                title="Backup"
                description={
                    isPending ? 'Turning on…' : BACKUP_STATUS_TEXTS[status]
                }
                isOn={isOn && !isLocked}
                disabled={isPending}
                onChange={switchBackup}
            />
            {account && (
                <View style={styles.details}>
                    <RestoreProgress />
                    <InlineNote icon="account-outline" text={account.email} />
                    <InlineNote
                        icon="clock-outline"
                        text={`Last backup: ${lastBackupAt ? formatInstant(lastBackupAt, today) : 'none yet'}`}
                    />
                    {hasValidSyncMarks && unsentCount > 0 && (
                        <InlineNote
                            icon="tray-full"
                            text={`${formatCount(unsentCount, 'change')} not sent yet`}
                        />
                    )}
                    {hasValidSyncMarks && failedCount > 0 && (
                        <InlineNote
                            isWarning
                            text={`${formatCount(failedCount, 'change')} refused, and safe on this phone`}
                        />
                    )}
                    {(status === 'failed' || status === 'retrying') && (
                        <AppButton
                            label="Try again"
                            variant="outlined"
                            onPress={() => sendRequest(retryBackup())}
                        />
                    )}
                </View>
            )}
        </Card>
    )
}

const styles = StyleSheet.create({
    details: {
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingBottom: SPACING.lg,
    },
})

export default BackupCard
