import React from 'react'
import { StyleSheet, View } from 'react-native'
import type { CategoryId } from '../../models/category'
import type { StatusText } from '../../models/text'
import { SPACING } from '../../theme/metrics'
import AppText from '../atoms/AppText'
import CategoryBadge from '../atoms/CategoryBadge'

const SEPARATOR = ' · '

interface RecordSummaryProps {
    category: CategoryId | null
    title: string
    /** Null items are omitted. */
    details: (string | null)[]
    /** The last detail. An urgent one has the accent colour. */
    status?: StatusText | null
    /** Shown at the end, or below the text when it would leave too little width. */
    children?: React.ReactNode
}

/** The content of a row for a win, a link or a category. */
const RecordSummary: React.FC<RecordSummaryProps> = ({
    category,
    title,
    details,
    status,
    children,
}) => (
    <View style={styles.summary}>
        <CategoryBadge category={category} />
        <View style={styles.content}>
            <View style={styles.text}>
                <AppText variant="bodyStrong" numberOfLines={2}>
                    {title}
                </AppText>
                <AppText variant="caption" color="secondaryText">
                    {details.filter(detail => detail !== null).join(SEPARATOR)}
                    {status && SEPARATOR}
                    {status?.isUrgent ? (
                        <AppText variant="captionStrong" color="accent">
                            {status.text}
                        </AppText>
                    ) : (
                        status?.text
                    )}
                </AppText>
            </View>
            {children ? <View style={styles.trailing}>{children}</View> : null}
        </View>
    </View>
)

const styles = StyleSheet.create({
    summary: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingVertical: SPACING.md,
        paddingLeft: SPACING.md,
    },
    content: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: SPACING.sm,
    },
    text: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
    trailing: { paddingRight: SPACING.md },
})

export default RecordSummary
