import React from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useTheme } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../theme/metrics'
import AppText from '../atoms/AppText'
import Icon, { type IconName } from '../atoms/Icon'

interface EmptyStateProps {
    icon: IconName
    title: string
    message?: string
    /** Buttons for what to do next. */
    children?: React.ReactNode
}

/** Fills a screen that has no content, or whose content failed to load. */
const EmptyState: React.FC<EmptyStateProps> = ({
    icon,
    title,
    message,
    children,
}) => {
    const { colors } = useTheme()
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            <View
                style={[
                    styles.circle,
                    { backgroundColor: colors.primaryContainer },
                ]}>
                <Icon name={icon} color="primary" size={44} />
            </View>
            <AppText variant="title" style={styles.text}>
                {title}
            </AppText>
            {message !== undefined && (
                <AppText color="secondaryText" style={styles.text}>
                    {message}
                </AppText>
            )}
            {children}
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.md,
        padding: SPACING.xl,
    },
    circle: { padding: SPACING.xl, borderRadius: RADIUS.pill },
    text: { maxWidth: '100%', textAlign: 'center' },
})

export default EmptyState
