import React from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useTheme } from '../../hooks/useTheme'

const LoadingIndicator: React.FC = () => {
    const { colors } = useTheme()
    return (
        <ActivityIndicator
            aria-label="Loading"
            size="large"
            color={colors.primary}
            style={styles.indicator}
        />
    )
}

const styles = StyleSheet.create({
    indicator: { flex: 1 },
})

export default LoadingIndicator
