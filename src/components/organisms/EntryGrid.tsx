import chunk from 'lodash/chunk'
import React, { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { CATEGORY_IDS, type CategoryId } from '../../models/category'
import { SPACING } from '../../theme/metrics'
import EntryTile from '../molecules/EntryTile'
import EntryCountDialog from './EntryCountDialog'
import EntryMenu from './EntryMenu'

// Screen widths at 100% text size below which the longest label does not fit.
const MIN_REGULAR_WIDTH = 360
const MIN_THREE_COLUMN_WIDTH = 290

const EntryGrid: React.FC = () => {
    const { width, fontScale } = useWindowDimensions()
    const [menuCategory, setMenuCategory] = useState<CategoryId | null>(null)
    const [editedCategory, setEditedCategory] = useState<CategoryId | null>(
        null,
    )
    const scaledWidth = width / fontScale
    const columnCount = scaledWidth < MIN_THREE_COLUMN_WIDTH ? 2 : 3

    return (
        <View style={styles.grid}>
            {chunk(CATEGORY_IDS, columnCount).map(categories => (
                <View key={categories[0]} style={styles.row}>
                    {categories.map(category => (
                        <EntryTile
                            key={category}
                            category={category}
                            isCompact={scaledWidth < MIN_REGULAR_WIDTH}
                            onOpenMenu={setMenuCategory}
                        />
                    ))}
                </View>
            ))}
            {menuCategory !== null && (
                <EntryMenu
                    category={menuCategory}
                    onSetCount={() => setEditedCategory(menuCategory)}
                    onClose={() => setMenuCategory(null)}
                />
            )}
            {editedCategory !== null && (
                <EntryCountDialog
                    category={editedCategory}
                    onClose={() => setEditedCategory(null)}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    grid: { flexGrow: 1, gap: SPACING.sm },
    row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
})

export default EntryGrid
