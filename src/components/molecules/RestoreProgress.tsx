import React from 'react'
import { useAppSelector } from '../../hooks/useAppStore'
import { formatShare } from '../../models/statsFormat'
import { selectRestoreProgress } from '../../store/backup/selectors'
import LabelledProgress from './LabelledProgress'

/** Renders nothing unless a restore is in progress. */
const RestoreProgress: React.FC = () => {
    const progress = useAppSelector(selectRestoreProgress)
    return progress === null ? null : (
        <LabelledProgress
            label={`${formatShare(progress)} restored`}
            progress={progress}
        />
    )
}

export default RestoreProgress
