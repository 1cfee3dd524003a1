import React from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppSelector } from '../../hooks/useAppStore'
import { useLinkQueueActions } from '../../hooks/useLinkQueueActions'
import type { CompLink } from '../../models/link'
import { countSteps } from '../../models/linkQueue'
import { formatInteger } from '../../models/text'
import { selectLinkQueue } from '../../store/linkQueue/slice'
import { selectDueLinkCount } from '../../store/links/selectors'
import { SPACING } from '../../theme/metrics'
import AppButton from '../atoms/AppButton'
import LabelledProgress from '../molecules/LabelledProgress'
import QueueUndoButton from '../molecules/QueueUndoButton'
import QueuedLinkCard from './QueuedLinkCard'
import StackScreenLayout from './StackScreenLayout'

interface QueueStepProps {
    link: CompLink
}

const QueueStep: React.FC<QueueStepProps> = ({ link }) => {
    const { advanceQueue } = useLinkQueueActions()
    const stepCount = countSteps(useAppSelector(selectLinkQueue))
    const remainingCount = useAppSelector(selectDueLinkCount)
    const totalCount = stepCount + remainingCount

    const footer = (
        <>
            <View style={styles.secondaryActions}>
                <AppButton
                    label="Skip today"
                    variant="text"
                    onPress={() => advanceQueue(link.id, 'skipped')}
                />
                <AppButton
                    label="Closed"
                    variant="text"
                    onPress={() => advanceQueue(link.id, 'closed')}
                />
                <QueueUndoButton />
            </View>
            <AppButton
                label={
                    remainingCount > 1
                        ? 'Entered, open next'
                        : 'Entered, finish'
                }
                icon="check"
                onPress={() => advanceQueue(link.id, 'entered')}
                style={styles.mainAction}
            />
        </>
    )

    return (
        <StackScreenLayout footer={footer}>
            <LabelledProgress
                label={`${formatInteger(stepCount + 1)} of ${formatInteger(totalCount)}`}
                progress={stepCount / totalCount}
            />
            <QueuedLinkCard link={link} />
        </StackScreenLayout>
    )
}

const styles = StyleSheet.create({
    secondaryActions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-around',
    },
    mainAction: { minHeight: 72, marginBottom: SPACING.sm },
})

export default QueueStep
