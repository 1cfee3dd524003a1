import React from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { useTheme } from '../../hooks/useTheme'
import { RADIUS, SPACING } from '../../theme/metrics'

interface CardProps extends ViewProps {
    /** Off for a card of rows, which have their own padding. */
    isPadded?: boolean
}

const Card: React.FC<CardProps> = ({
    isPadded = false,
    style,
    ...viewProps
}) => {
    const { colors } = useTheme()
    return (
        <View
            style={[
                styles.card,
                isPadded && styles.padded,
                { backgroundColor: colors.surface },
                style,
            ]}
            {...viewProps}
        />
    )
}

const styles = StyleSheet.create({
    card: { borderRadius: RADIUS.card, overflow: 'hidden' },
    padded: { padding: SPACING.lg, gap: SPACING.md },
})

export default Card
