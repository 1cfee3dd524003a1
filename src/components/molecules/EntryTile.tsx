import React from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppSelector } from '../../hooks/useAppStore'
import { useSaveChange } from '../../hooks/useSaveChange'
import { useTheme } from '../../hooks/useTheme'
import { type CategoryId, getCategoryLabel } from '../../models/category'
import { selectShownEntryCount } from '../../store/entries/selectors'
import { addEntry, undoEntry } from '../../store/entries/thunks'
import { RADIUS, SPACING } from '../../theme/metrics'
import AnimatedCount from '../atoms/AnimatedCount'
import AppText from '../atoms/AppText'
import CategoryBadge from '../atoms/CategoryBadge'
import Icon from '../atoms/Icon'
import Touchable from '../atoms/Touchable'

const MENU_ACTION = { name: 'longpress', label: 'More actions' }
const UNDO_ACTION = { name: 'undo', label: 'Undo last entry' }

interface EntryTileProps {
    category: CategoryId
    isCompact: boolean
    onOpenMenu: (category: CategoryId) => void
}

const EntryTile: React.FC<EntryTileProps> = ({
    category,
    isCompact,
    onOpenMenu,
}) => {
    const { categoryColors, colors } = useTheme()
    const saveChange = useSaveChange()
    const count = useAppSelector(state =>
        selectShownEntryCount(state, category),
    )
    const label = getCategoryLabel(category)
    const maxLargeCount = isCompact ? 99 : 999
    const nonZeroVariant = count > maxLargeCount ? 'title' : 'headline'

    return (
        <Touchable
            aria-label={`Add ${label} entry`}
            aria-valuetext={String(count)}
            accessibilityActions={
                count > 0 ? [UNDO_ACTION, MENU_ACTION] : [MENU_ACTION]
            }
            onAccessibilityAction={({ nativeEvent }) =>
                nativeEvent.actionName === UNDO_ACTION.name
                    ? saveChange(undoEntry(category))
                    : onOpenMenu(category)
            }
            onPress={() => saveChange(addEntry(category))}
            onLongPress={() => onOpenMenu(category)}
            // Android's own click would play over the tap sound.
            android_disableSound
            style={[
                styles.tile,
                isCompact && styles.compactTile,
                { backgroundColor: colors.surface },
            ]}>
            <View style={styles.row}>
                <CategoryBadge category={category} />
                <AnimatedCount
                    testID={`entry-count-${category}`}
                    count={count}
                    variant={count > 0 ? nonZeroVariant : 'headlineLight'}
                    color={count > 0 ? 'text' : 'secondaryText'}
                />
            </View>
            <View style={styles.row}>
                <AppText
                    variant={isCompact ? 'small' : 'label'}
                    style={styles.label}>
                    {label}
                </AppText>
                <View
                    style={[
                        styles.plus,
                        { backgroundColor: categoryColors[category] },
                    ]}>
                    <Icon name="plus" color="surface" size={16} />
                </View>
            </View>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    tile: {
        flex: 1,
        justifyContent: 'space-around',
        gap: SPACING.xs,
        paddingHorizontal: 10,
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.card,
    },
    compactTile: { paddingHorizontal: SPACING.sm },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
    label: { flexShrink: 1 },
    plus: { padding: 1, borderRadius: RADIUS.pill },
})

export default React.memo(EntryTile)
