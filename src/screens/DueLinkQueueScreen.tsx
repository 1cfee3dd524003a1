import React, { useEffect } from 'react'
import AppButton from '../components/atoms/AppButton'
import EmptyState from '../components/molecules/EmptyState'
import QueueUndoButton from '../components/molecules/QueueUndoButton'
import StartQueueButton from '../components/molecules/StartQueueButton'
import QueueStep from '../components/organisms/QueueStep'
import { useAppSelector } from '../hooks/useAppStore'
import { useSaveChange } from '../hooks/useSaveChange'
import { formatOutcomeCounts } from '../models/linkQueue'
import {
    selectCurrentLink,
    selectIsQueueActive,
} from '../store/linkQueue/selectors'
import { selectLinkQueue } from '../store/linkQueue/slice'
import { endLinkQueue } from '../store/linkQueue/thunks'
import type { RootScreenProps } from '../types/navigation'

const DueLinkQueueScreen: React.FC<RootScreenProps<'DueLinkQueue'>> = ({
    navigation,
}) => {
    const saveChange = useSaveChange()
    const queue = useAppSelector(selectLinkQueue)
    const isActive = useAppSelector(selectIsQueueActive)
    const link = useAppSelector(selectCurrentLink)

    // Leaving ends the queue. A kill by the phone does not, so the queue resumes.
    useEffect(
        () =>
            navigation.addListener('beforeRemove', () =>
                saveChange(endLinkQueue()),
            ),
        [navigation, saveChange],
    )

    if (!isActive) {
        return (
            <EmptyState
                icon="weather-sunset-up"
                title="It’s a new day"
                message={
                    queue.currentLinkId === null
                        ? undefined
                        : 'The last link you opened has not been marked as entered.'
                }>
                <StartQueueButton />
                <AppButton
                    label="Done"
                    variant="text"
                    onPress={() => navigation.goBack()}
                />
            </EmptyState>
        )
    }
    if (link === undefined) {
        return (
            <EmptyState
                icon="check-all"
                title="That’s all for today"
                message={`${formatOutcomeCounts(queue)}. Good luck!`}>
                <AppButton label="Done" onPress={() => navigation.goBack()} />
                <QueueUndoButton />
            </EmptyState>
        )
    }
    return <QueueStep link={link} />
}

export default DueLinkQueueScreen
