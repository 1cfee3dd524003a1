import React from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../theme/metrics'
import AppText from '../atoms/AppText'
import Icon, { type IconName } from '../atoms/Icon'

interface InlineNoteProps {
    text: string
    icon?: IconName
    isWarning?: boolean
}

const InlineNote: React.FC<InlineNoteProps> = ({
    text,
    isWarning = false,
    icon = isWarning ? 'alert-circle-outline' : 'information-outline',
}) => (
    <View style={styles.note}>
        <Icon name={icon} color={isWarning ? 'accent' : 'primary'} size={20} />
        <AppText
            accessibilityLiveRegion={isWarning ? 'polite' : 'none'}
            variant="label"
            color={isWarning ? 'accent' : 'secondaryText'}
            style={styles.text}>
            {text}
        </AppText>
    </View>
)

const styles = StyleSheet.create({
    note: { flexDirection: 'row', gap: SPACING.sm },
    text: { flex: 1, minWidth: 0 },
})

export default InlineNote
