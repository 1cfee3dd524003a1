import React from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../../hooks/useTheme'
import type { CategoryId } from '../../models/category'
import { CATEGORY_BADGE_SIZE, RADIUS } from '../../theme/metrics'
import CategoryGlyph from './CategoryGlyph'

const BACKGROUND_ALPHA = '22'

interface CategoryBadgeProps {
    category: CategoryId | null
}

const CategoryBadge: React.FC<CategoryBadgeProps> = ({ category }) => {
    const { categoryColors, colors } = useTheme()
    const color = category ? categoryColors[category] : colors.secondaryText

    return (
        <View
            style={[
                styles.badge,
                { backgroundColor: color + BACKGROUND_ALPHA },
            ]}>
            <CategoryGlyph category={category} color={color} />
        </View>
    )
}

const styles = StyleSheet.create({
    badge: {
        width: CATEGORY_BADGE_SIZE,
        height: CATEGORY_BADGE_SIZE,
        borderRadius: RADIUS.control,
        alignItems: 'center',
        justifyContent: 'center',
    },
})

export default React.memo(CategoryBadge)
