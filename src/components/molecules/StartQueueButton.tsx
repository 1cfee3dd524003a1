import React from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { useAppSelector } from '../../hooks/useAppStore'
import { useLinkQueueActions } from '../../hooks/useLinkQueueActions'
import { formatCount } from '../../models/text'
import { selectDueLinkCount } from '../../store/links/selectors'
import AppButton from '../atoms/AppButton'

interface StartQueueButtonProps {
    style?: StyleProp<ViewStyle>
}

/** Renders nothing when no link is due. */
const StartQueueButton: React.FC<StartQueueButtonProps> = ({ style }) => {
    const dueLinkCount = useAppSelector(selectDueLinkCount)
    const { startQueue } = useLinkQueueActions()

    if (dueLinkCount === 0) {
        return null
    }
    return (
        <AppButton
            label={`Start ${formatCount(dueLinkCount, 'link')}`}
            icon="play"
            onPress={startQueue}
            style={style}
        />
    )
}

export default StartQueueButton
