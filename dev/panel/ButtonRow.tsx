import React from 'react'
import { StyleSheet, View } from 'react-native'
import AppButton from '../../src/components/atoms/AppButton'
import LabelledField from '../../src/components/molecules/LabelledField'
import { SPACING } from '../../src/theme/metrics'

interface ButtonRowProps<Value> {
    label: string
    valuesByLabel: Record<string, Value>
    onPress: (value: Value) => void
}

const ButtonRow = <Value,>({
    label,
    valuesByLabel,
    onPress,
}: ButtonRowProps<Value>): React.ReactElement => (
    <LabelledField label={label}>
        <View style={styles.row}>
            {Object.entries(valuesByLabel).map(([buttonLabel, value]) => (
                <AppButton
                    key={buttonLabel}
                    label={buttonLabel}
                    variant="outlined"
                    onPress={() => onPress(value)}
                />
            ))}
        </View>
    </LabelledField>
)

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
})

export default ButtonRow
