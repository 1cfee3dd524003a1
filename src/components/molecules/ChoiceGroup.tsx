import React from 'react'
import { StyleSheet, View } from 'react-native'
import type { Choice } from '../../models/choice'
import { SPACING } from '../../theme/metrics'
import ChoiceChip from '../atoms/ChoiceChip'

interface ChoiceGroupProps<Value extends string> {
    label: string
    choices: Choice<Value>[]
    value: Value | null
    onChange: (value: Value) => void
    /** Shares the row's width between the chips. */
    isStretched?: boolean
}

const ChoiceGroup = <Value extends string>({
    label,
    choices,
    value,
    onChange,
    isStretched = false,
}: ChoiceGroupProps<Value>): React.ReactElement => (
    <View role="radiogroup" aria-label={label} style={styles.group}>
        {choices.map(choice => (
            <ChoiceChip
                key={choice.value}
                label={choice.label}
                category={choice.category}
                isStretched={isStretched}
                isSelected={choice.value === value}
                onPress={() => onChange(choice.value)}
            />
        ))}
    </View>
)

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
})

export default ChoiceGroup
