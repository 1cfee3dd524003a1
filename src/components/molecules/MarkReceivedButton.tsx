import React from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../../hooks/useTheme'
import { CATEGORY_BADGE_SIZE, RADIUS, SPACING } from '../../theme/metrics'
import AppText from '../atoms/AppText'
import Icon from '../atoms/Icon'
import Touchable from '../atoms/Touchable'

interface MarkReceivedButtonProps {
    item: string
    onPress: () => void
}

/** A small outlined button in a full-size touch target, aligned with the text of the RecordSummary above it. */
const MarkReceivedButton: React.FC<MarkReceivedButtonProps> = ({
    item,
    onPress,
}) => {
    const { colors } = useTheme()
    return (
        <Touchable
            aria-label={`Mark received: ${item}`}
            onPress={onPress}
            style={styles.target}>
            <View style={[styles.outline, { borderColor: colors.primary }]}>
                <Icon name="check" color="primary" size={16} />
                <AppText variant="captionStrong" color="primary">
                    Mark received
                </AppText>
            </View>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    target: {
        alignSelf: 'flex-start',
        justifyContent: 'center',
        marginTop: -SPACING.md,
        marginLeft: CATEGORY_BADGE_SIZE + 2 * SPACING.md,
    },
    outline: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.xs,
        borderWidth: 1,
        borderRadius: RADIUS.pill,
    },
})

export default MarkReceivedButton
