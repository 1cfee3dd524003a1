import React from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../../hooks/useTheme'
import type { CategoryId } from '../../models/category'
import { RADIUS, SPACING } from '../../theme/metrics'
import AppText from './AppText'
import CategoryGlyph from './CategoryGlyph'
import Touchable from './Touchable'

interface ChoiceChipProps {
    label: string
    isSelected: boolean
    onPress: () => void
    /** Adds this category's icon before the label. */
    category?: CategoryId
    isStretched: boolean
}

const ChoiceChip: React.FC<ChoiceChipProps> = ({
    label,
    isSelected,
    onPress,
    category,
    isStretched,
}) => {
    const { categoryColors, colors } = useTheme()
    const pillColors = isSelected
        ? { backgroundColor: colors.primary, borderColor: colors.primary }
        : { backgroundColor: colors.surface, borderColor: colors.divider }

    return (
        <Touchable
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.target, isStretched && styles.stretchedTarget]}>
            <View
                style={[
                    styles.pill,
                    isStretched && styles.stretchedPill,
                    pillColors,
                ]}>
                {category && (
                    <CategoryGlyph
                        category={category}
                        color={
                            isSelected
                                ? colors.onFill
                                : categoryColors[category]
                        }
                    />
                )}
                <AppText
                    variant="label"
                    color={isSelected ? 'onFill' : 'text'}
                    style={styles.label}>
                    {label}
                </AppText>
            </View>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    target: {
        justifyContent: 'center',
        maxWidth: '100%',
        paddingVertical: SPACING.xs,
    },
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.xs,
        minHeight: 40,
        paddingHorizontal: SPACING.md,
        borderRadius: RADIUS.pill,
        borderWidth: 1,
    },
    stretchedTarget: { flexGrow: 1 },
    stretchedPill: { paddingHorizontal: SPACING.xs },
    label: { flexShrink: 1 },
})

export default ChoiceChip
