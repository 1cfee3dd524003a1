import React from 'react'
import { StyleSheet, View } from 'react-native'
import type { CategoryId } from '../../models/category'
import { SPACING } from '../../theme/metrics'
import AppText from '../atoms/AppText'
import CategoryBadge from '../atoms/CategoryBadge'

const SEPARATOR = ' · '

interface RecordSummaryProps {
    category: CategoryId | null
    title: string
    /** Null items are omitted. */
    details: (string | null)[]
    /** A last detail, in the accent colour. */
    warning?: string | null
    children?: React.ReactNode
}

/** The content of a row for a win, a link or a category. */
const RecordSummary: React.FC<RecordSummaryProps> = ({
    category,
    title,
    details,
    warning = null,
    children,
}) => (
    <View style={styles.summary}>
        <CategoryBadge category={category} />
        <View style={styles.text}>
            <AppText variant="bodyStrong" numberOfLines={2}>
                {title}
            </AppText>
            <AppText variant="caption" color="secondaryText">
                {details.filter(detail => detail !== null).join(SEPARATOR)}
                {warning !== null && SEPARATOR}
                {warning !== null && (
                    <AppText variant="captionStrong" color="accent">
                        {warning}
                    </AppText>
                )}
            </AppText>
        </View>
        {children}
    </View>
)

const styles = StyleSheet.create({
    summary: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        padding: SPACING.md,
    },
    text: { flex: 1 },
})

export default RecordSummary
