import React from 'react'
import { useAppSelector } from '../../hooks/useAppStore'
import { useSaveChange } from '../../hooks/useSaveChange'
import { selectLinkQueue } from '../../store/linkQueue/slice'
import { undoQueueStep } from '../../store/linkQueue/thunks'
import AppButton from '../atoms/AppButton'

const QueueUndoButton: React.FC = () => {
    const saveChange = useSaveChange()
    const { undoSteps } = useAppSelector(selectLinkQueue)
    return (
        <AppButton
            label="Undo"
            variant="text"
            disabled={undoSteps.length === 0}
            onPress={() => saveChange(undoQueueStep())}
        />
    )
}

export default QueueUndoButton
