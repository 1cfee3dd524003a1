import React from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../theme/metrics'
import AppText from '../atoms/AppText'

interface LabelledFieldProps {
    label: string
    errorMessage?: string
    children: React.ReactNode
}

const LabelledField: React.FC<LabelledFieldProps> = ({
    label,
    errorMessage,
    children,
}) => (
    <View style={styles.field}>
        <AppText variant="label" color="secondaryText" style={styles.text}>
            {label}
        </AppText>
        {children}
        {errorMessage !== undefined && (
            <AppText
                role="alert"
                variant="label"
                color="error"
                style={styles.text}>
                {errorMessage}
            </AppText>
        )}
    </View>
)

const styles = StyleSheet.create({
    field: { gap: SPACING.xs },
    text: { paddingHorizontal: SPACING.xs },
})

export default LabelledField
