import React from 'react'
import { StyleSheet, View } from 'react-native'
import type { CategoryId } from '../../models/category'
import type { StatusText } from '../../models/text'
import { SPACING } from '../../theme/metrics'
import AppText from '../atoms/AppText'
import CategoryBadge from '../atoms/CategoryBadge'

const SEPARATOR = ' · '
const NO_BREAK_SPACE = '\u00a0'

interface RecordSummaryProps {
    category: CategoryId | null
    title: string
    /** Null items are omitted. */
    details: (string | null)[]
    /** The last detail, kept on one line. An urgent one has the accent colour. */
    status?: StatusText | null
    /** Shown after the title, or below it when it would leave too little width. */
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
            <View style={styles.titleLine}>
                <AppText
                    variant="bodyStrong"
                    numberOfLines={2}
                    style={styles.title}>
                    {title}
                </AppText>
                {children ? (
                    <View style={styles.trailing}>{children}</View>
                ) : null}
            </View>
            <AppText variant="caption" color="secondaryText">
                {details.filter(detail => detail !== null).join(SEPARATOR)}
                {status && SEPARATOR}
                {status && (
                    <AppText
                        variant={status.isUrgent ? 'captionStrong' : 'caption'}
                        color={status.isUrgent ? 'accent' : 'secondaryText'}>
                        {status.text.replaceAll(' ', NO_BREAK_SPACE)}
                    </AppText>
                )}
            </AppText>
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
    content: { flex: 1 },
    titleLine: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: SPACING.sm,
    },
    title: { flexGrow: 1, flexShrink: 1, flexBasis: 90 },
    trailing: { paddingRight: SPACING.md },
})

export default RecordSummary
