import React from 'react'
import { useAppSelector } from '../../hooks/useAppStore'
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard'
import { useSaveChange } from '../../hooks/useSaveChange'
import { selectLinkQueue } from '../../store/linkQueue/slice'
import { undoQueueStep } from '../../store/linkQueue/thunks'
import AppButton from '../atoms/AppButton'

const QueueUndoButton: React.FC = () => {
    const saveChange = useSaveChange()
    const { undoSteps } = useAppSelector(selectLinkQueue)
    const undoStep = useDoubleTapGuard(() => saveChange(undoQueueStep()))
    return (
        <AppButton
            label="Undo"
            variant="text"
            disabled={undoSteps.length === 0}
            onPress={undoStep}
        />
    )
}

export default QueueUndoButton
